import { listEntries } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { isSameAccountSeries } from '@/domain/derivedIds'
import type { Language } from '@/domain/language'
import { formatRupees } from '@/domain/money'
import type { Sharecropper } from '@/domain/records'
import { filterLinkedSharecroppers } from '@/domain/shareTerms'
import { joinFacts } from '@/locales/formatter'

import { type Report, formatReportPeriod } from '../reports'
import { type HtmlContent, html } from './html'
import {
  type DocumentContext,
  type PrintableDocument,
  formatTableDate,
  createDocumentContext,
  renderPage,
  renderTable,
} from './layout'
import { renderSummaryPage } from './reportSummaryPage'
import { listSharecropperBalances } from '../sharecroppers/accounts'
import { describeSharecropperBalance } from '../sharecroppers/settlementLines'

export interface ReportSections {
  hasEntries: boolean
  hasBalances: boolean
}

function renderEntries(
  ledger: Ledger,
  { t, formatter }: DocumentContext,
  report: Report,
): HtmlContent {
  const cropTexts = new Map(
    report.cropProfits.map(({ crop }) => [crop.id, formatter.formatCropWithField(crop)]),
  )
  const rows = listEntries(ledger, report.filter)
    .reverse()
    .map((entry) => [
      formatTableDate(entry.date),
      cropTexts.get(entry.cropSeasonId) ?? '',
      joinFacts(
        t(`terms.category.${entry.category}`),
        formatter.formatQuantityDetails(entry),
        entry.isOnCredit && t('terms.credit'),
        entry.note,
      ),
      entry.type === 'sale' && formatRupees(entry.amountPaise),
      entry.type === 'expense' && formatRupees(entry.amountPaise),
    ])
  const table = renderTable(
    [
      { heading: t('common.date'), widthPercent: 13 },
      { heading: t('terms.crop'), widthPercent: 23 },
      { heading: t('documents.details') },
      { heading: t('crops.salesHeading'), isNumber: true, widthPercent: 16 },
      { heading: t('terms.expenses'), isNumber: true, widthPercent: 16 },
    ],
    rows,
    [
      t('common.total'),
      '',
      '',
      formatRupees(report.profit.salesPaise),
      formatRupees(report.profit.expensesPaise),
    ],
  )
  return html`<h2>${t('reports.includeEntries')}</h2>
    ${table}`
}

function renderBalances(
  ledger: Ledger,
  { t, formatter }: DocumentContext,
  report: Report,
): HtmlContent {
  const balances = listSharecropperBalances(ledger)
  const linkedAccounts = filterLinkedSharecroppers(
    balances.map(({ sharecropper }) => sharecropper),
    report.cropProfits.map(({ crop }) => crop),
  )
  // A later account of the same person holds any balance that was carried out of this period.
  const isReported = (account: Sharecropper): boolean =>
    linkedAccounts.some(
      ({ id }) =>
        id === account.id || (account.status === 'active' && isSameAccountSeries(id, account.id)),
    )
  const rows = balances
    .filter(({ sharecropper }) => isReported(sharecropper))
    .map(({ sharecropper, balancePaise }) => [
      joinFacts(sharecropper.name, formatter.formatShare(sharecropper.sharePercent)),
      sharecropper.status === 'settled'
        ? t('sharecroppers.status.settled')
        : describeSharecropperBalance(sharecropper, balancePaise, t),
      formatRupees(Math.abs(balancePaise)),
    ])
  if (rows.length === 0) return null

  const table = renderTable(
    [
      { heading: t('terms.sharecropper') },
      { heading: t('documents.details') },
      { heading: t('common.amount'), isNumber: true },
    ],
    rows,
  )
  return html`<div class="unbroken">
    <h2>${t('reports.includeBalances')}</h2>
    ${table}
    <p class="caption">${t('reports.balancesNote')}</p>
  </div>`
}

export function buildReportDocument(
  ledger: Ledger,
  report: Report,
  sections: ReportSections,
  language: Language,
): PrintableDocument {
  const context = createDocumentContext(ledger, language)
  const { t, formatter } = context
  const { period, cropName } = report.selection
  const subtitle = joinFacts(
    formatReportPeriod(period, formatter),
    cropName && formatter.formatCropName(cropName),
  )
  const details = [
    sections.hasEntries && renderEntries(ledger, context, report),
    sections.hasBalances && renderBalances(ledger, context, report),
  ].filter(Boolean)
  const body = [
    renderSummaryPage(context, report),
    details.length > 0 && html`<div class="new-page">${details}</div>`,
  ]
  return {
    nameParts: [t('common.appName'), t('reports.title'), subtitle],
    html: renderPage(context, t('reports.documentTitle'), subtitle, body),
  }
}
