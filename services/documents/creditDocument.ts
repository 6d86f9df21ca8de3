import type { Ledger } from '@/db/ledger'
import { type CreditLine, isPayment } from '@/domain/credit'
import type { Language } from '@/domain/language'
import { formatRupees } from '@/domain/money'
import { joinFacts } from '@/locales/formatter'

import type { CreditAccount } from '../credit'
import { html } from './html'
import {
  type DocumentContext,
  type PrintableDocument,
  formatTableDate,
  createDocumentContext,
  renderPage,
  renderTable,
} from './layout'

/** Fills "farmer owes" or "farmer is owed", so that the reader needs no sign convention. */
function formatBalanceCells(balancePaise: number): string[] {
  return balancePaise >= 0 ? [formatRupees(balancePaise), ''] : ['', formatRupees(-balancePaise)]
}

function describeLine({ t, formatter }: DocumentContext, { record }: CreditLine): string {
  if (isPayment(record)) return joinFacts(t(`credit.direction.${record.direction}`), record.note)
  return joinFacts(
    t(`terms.category.${record.category}`),
    formatter.formatQuantityDetails(record),
    record.note,
  )
}

export function buildCreditDocument(
  ledger: Ledger,
  account: CreditAccount,
  language: Language,
): PrintableDocument {
  const context = createDocumentContext(ledger, language)
  const { t, settings } = context
  const table = renderTable(
    [
      { heading: t('common.date'), widthPercent: 14 },
      { heading: t('documents.details') },
      ...[t('common.amount'), t('credit.farmerOwes'), t('credit.farmerIsOwed')].map((heading) => ({
        heading,
        isNumber: true,
        widthPercent: 17,
      })),
    ],
    account.lines.map((line) => [
      formatTableDate(line.record.date),
      describeLine(context, line),
      formatRupees(line.record.amountPaise),
      ...formatBalanceCells(line.balancePaise),
    ]),
    ['', t('terms.outstanding'), '', ...formatBalanceCells(account.balancePaise)],
  )
  const farmerText = joinFacts(settings.farmerName, settings.village)
  const body = [
    farmerText !== '' && html`<p><b>${t('credit.farmer')}:</b> ${farmerText}</p>`,
    table,
    html`<p class="caption">${t('documents.ownRecords')}</p>`,
  ]
  const title = t('credit.statementTitle')
  return {
    nameParts: [title, context.date, account.name],
    html: renderPage(context, title, account.name, body),
  }
}
