import { listAdvances } from '@/db/advances'
import { listEntries } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import type { Language } from '@/domain/language'
import { formatRupees, sumPaise } from '@/domain/money'
import { ADVANCE_KINDS, type Entry } from '@/domain/records'
import { joinFacts } from '@/locales/formatter'

import { type HtmlContent, html } from './html'
import {
  type DocumentContext,
  type PrintableDocument,
  formatTableDate,
  createDocumentContext,
  renderPage,
  renderSignatures,
  renderTable,
} from './layout'
import type { SharecropperAccount } from '../sharecroppers/accounts'
import {
  describeSettling,
  describeSharecropperBalance,
  listSettlementLines,
} from '../sharecroppers/settlementLines'

interface DatedAmount {
  date: string
  details: string
  amountPaise: number
}

function renderSum({ t, formatter }: DocumentContext, account: SharecropperAccount): HtmlContent {
  const { balancePaise } = account.settlement
  return renderTable(
    [{ heading: t('documents.details') }, { heading: t('common.amount'), isNumber: true }],
    listSettlementLines(account, t, formatter).map((line) => [
      joinFacts(line.label, line.caption),
      formatRupees(line.amountPaise),
    ]),
    [
      describeSharecropperBalance(account.sharecropper, balancePaise, t),
      formatRupees(Math.abs(balancePaise)),
    ],
  )
}

function renderDatedList(
  { t, formatter }: DocumentContext,
  heading: string,
  items: DatedAmount[],
): HtmlContent {
  if (items.length === 0) return null
  const table = renderTable(
    [
      { heading: t('common.date'), widthPercent: 16 },
      { heading: t('documents.details') },
      { heading: t('common.amount'), isNumber: true, widthPercent: 20 },
    ],
    items.map((item) => [formatTableDate(item.date), item.details, formatRupees(item.amountPaise)]),
    [t('common.total'), '', formatRupees(sumPaise(items))],
  )
  return html`<h2>${heading}</h2>
    ${table}`
}

function renderCosts({ t }: DocumentContext, { settlement }: SharecropperAccount): HtmlContent {
  return settlement.expenseShares.map((line) => {
    const table = renderTable(
      [{ heading: t('entry.category') }, { heading: t('documents.fullCost'), isNumber: true }],
      line.categoryTotals.map(({ category, amountPaise }) => [
        t(`terms.category.${category}`),
        formatRupees(amountPaise),
      ]),
      [t('common.total'), formatRupees(line.expensesPaise)],
    )
    return html`<h2>${t(`sharecroppers.line.${line.rule}`)}: ${formatRupees(line.sharePaise)}</h2>
      ${table}`
  })
}

export function buildSettlementDocument(
  ledger: Ledger,
  account: SharecropperAccount,
  language: Language,
): PrintableDocument {
  const context = createDocumentContext(ledger, language)
  const { t, formatter, settings } = context
  const { sharecropper, crops } = account
  const entries = listEntries(ledger, { cropSeasonIds: sharecropper.cropSeasonIds }).reverse()
  const advances = listAdvances(ledger, sharecropper.id).reverse()
  const sales = entries.filter((entry) => entry.type === 'sale')
  const paidExpenses = entries.filter(
    (entry) => entry.type === 'expense' && entry.handledBySharecropperId === sharecropper.id,
  )

  function describeEntry(entry: Entry): DatedAmount {
    const crop = crops.find(({ id }) => id === entry.cropSeasonId)
    const details = joinFacts(
      entry.type === 'expense' && t(`terms.category.${entry.category}`),
      crop && formatter.formatCropWithField(crop),
      formatter.formatQuantityDetails(entry),
      entry.type === 'sale' &&
        entry.handledBySharecropperId === sharecropper.id &&
        t('entry.receivedBy', { name: sharecropper.name }),
    )
    return { ...entry, details }
  }

  const settlingText = describeSettling(account, t, formatter)
  const body = [
    html`<p>
      ${crops.map((crop) => joinFacts(formatter.formatCropWithField(crop), formatter.formatPeriod(crop))).join('; ')}
    </p>`,
    renderSum(context, account),
    settlingText !== null &&
      html`<p class="notice">${t('sharecroppers.status.settled')}: ${settlingText}</p>`,
    account.hasChangedSinceSettling &&
      html`<p class="notice">${t('documents.changedAfterSettling')}</p>`,
    renderDatedList(context, t('crops.salesHeading'), sales.map(describeEntry)),
    renderCosts(context, account),
    renderDatedList(context, t('sharecroppers.line.expensesPaid'), paidExpenses.map(describeEntry)),
    ADVANCE_KINDS.map((kind) =>
      renderDatedList(
        context,
        t(`terms.advanceKind.${kind}`),
        advances
          .filter((advance) => advance.kind === kind)
          .map((advance) => ({ ...advance, details: advance.note })),
      ),
    ),
    renderSignatures(context, [
      `${t('documents.owner')}: ${settings.farmerName}`,
      `${t('terms.sharecropper')}: ${sharecropper.name}`,
    ]),
  ]
  const title = t('documents.settlementTitle')
  return {
    nameParts: [title, context.date, sharecropper.name],
    html: renderPage(
      context,
      title,
      joinFacts(sharecropper.name, formatter.formatShare(sharecropper.sharePercent)),
      body,
    ),
  }
}
