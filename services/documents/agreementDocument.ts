import type { Ledger } from '@/db/ledger'
import type { AgreementCrop, AgreementTerms } from '@/domain/agreement'
import { EXPENSE_CATEGORIES } from '@/domain/categories'
import { toLocalDate } from '@/domain/dates'
import { formatDecimal } from '@/domain/decimal'
import { type Agreement, EXPENSE_RULES } from '@/domain/records'
import { findShareFraction, getExpenseRule } from '@/domain/shareTerms'
import { createFormatter, joinFacts } from '@/locales/formatter'

import { html } from './html'
import {
  type DocumentContext,
  type PrintableDocument,
  createDocumentContext,
  renderPage,
  renderSignatures,
} from './layout'

const BLANK_LINE = '____________________'

function writeCropClause({ t, formatter }: DocumentContext, crop: AgreementCrop): string {
  const fieldFacts = [
    crop.surveyNumber !== null && `${t('terms.surveyNumber')} ${crop.surveyNumber}`,
    crop.areaM2 !== null && formatter.formatArea(crop.areaM2),
  ].filter(Boolean)
  return t('agreement.clause.crop', {
    crop: formatter.formatCropName(crop.cropName),
    season: formatter.formatPeriod(crop),
    field: `“${crop.fieldName}”${fieldFacts.length === 0 ? '' : ` (${fieldFacts.join(', ')})`}`,
  })
}

function writeShareClause({ t, formatter }: DocumentContext, sharePercent: number): string {
  const fraction = findShareFraction(sharePercent)
  const words = fraction
    ? formatter.formatShare(sharePercent)
    : t('agreement.clause.percentWords', { words: formatter.formatNumberInWords(sharePercent) })
  return t('agreement.clause.share', {
    figure: fraction?.figure ?? `${formatDecimal(sharePercent, 2)}%`,
    words: words.toLowerCase(),
  })
}

function writeCostClauses({ t }: DocumentContext, terms: AgreementTerms): string[] {
  const exceptionClauses = EXPENSE_RULES.filter((rule) => rule !== terms.expenseRule).flatMap(
    (rule) => {
      const names = EXPENSE_CATEGORIES.filter(
        (category) => getExpenseRule(terms, category) === rule,
      ).map((category) => t(`terms.category.${category}`).toLowerCase())
      if (names.length === 0) return []
      return t(`agreement.clause.${rule}`, {
        costs: t('agreement.clause.namedCosts', { categories: names.join(', ') }),
      })
    },
  )
  const costs = t(
    exceptionClauses.length === 0 ? 'agreement.clause.allCosts' : 'agreement.clause.otherCosts',
  )
  return [...exceptionClauses, t(`agreement.clause.${terms.expenseRule}`, { costs })]
}

function writeClauses(context: DocumentContext, terms: AgreementTerms): string[] {
  const { t } = context
  const { formatDate } = context.formatter
  const clauses = [
    t('agreement.clause.parties', {
      owner: terms.ownerName,
      sharecropper: terms.sharecropperName,
      village: terms.village,
    }),
    ...terms.crops.map((crop) => writeCropClause(context, crop)),
    writeShareClause(context, terms.sharePercent),
    ...writeCostClauses(context, terms),
    t('agreement.clause.advances'),
    t('agreement.clause.period', {
      startDate: formatDate(terms.startDate),
      endDate: formatDate(terms.endDate),
    }),
    t('agreement.clause.settlement', { date: formatDate(terms.settlementDate) }),
    terms.extraTerm,
  ]
  return clauses.filter((clause) => clause !== '')
}

/** Depends only on the stored agreement, so a copy made later reads the same. */
export function buildAgreementDocument(
  ledger: Ledger,
  { terms, createdAt }: Pick<Agreement, 'terms' | 'createdAt'>,
): PrintableDocument {
  const context = {
    ...createDocumentContext(ledger, terms.language),
    formatter: createFormatter(terms.language, terms),
    date: toLocalDate(new Date(createdAt)),
  }
  const { t } = context
  const signers = [
    `${t('documents.owner')}: ${terms.ownerName}`,
    `${t('terms.sharecropper')}: ${terms.sharecropperName}`,
    ...[1, 2].map((number) => `${t('agreement.witness', { number })}: ${BLANK_LINE}`),
  ]
  const body = html`
    <ol>
      ${writeClauses(context, terms).map((clause) => html`<li>${clause}</li>`)}
    </ol>
    <div class="unbroken">
      <p>${t('agreement.closing')}</p>
      <p><b>${t('agreement.location')}:</b> ${terms.village}</p>
      <p><b>${t('common.date')}:</b> ${BLANK_LINE}</p>
      ${renderSignatures(context, signers)}
    </div>
  `
  return {
    nameParts: [t('agreement.short'), context.date, terms.sharecropperName],
    html: renderPage(
      context,
      t('agreement.title'),
      joinFacts(terms.ownerName, terms.sharecropperName),
      body,
    ),
  }
}
