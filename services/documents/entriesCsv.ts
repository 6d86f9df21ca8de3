import { unparse } from 'papaparse'

import { listCrops } from '@/db/cropSeasons'
import { listEntries } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { listRecords } from '@/db/records'
import { getSettings } from '@/db/settings'

import { createDocumentContext } from './layout'

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff'
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/
const NUMBER_OR_DATE = /^\d[\d\s.,:/%e-]*$/i
/** LibreOffice also splits an unquoted cell at these by default. */
const OTHER_DELIMITERS = /[;\t]/

/** Prefixes text that a spreadsheet would run as a formula, or convert: a field may be named 12/3. */
function protectText(text: string): string {
  return FORMULA_START.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text
}

function formatPlainAmount(paise: number | null): string {
  return paise === null ? '' : (paise / 100).toFixed(2)
}

/** Exports every entry, oldest first, with headings in the interface language. */
export function buildEntriesCsv(ledger: Ledger): string {
  const { t, formatter } = createDocumentContext(ledger, getSettings(ledger).language)
  const cropCells = new Map(
    listCrops(ledger).map((crop) => [
      crop.id,
      [
        protectText(formatter.formatCropName(crop.cropName)),
        protectText(crop.fieldName),
        formatter.formatPeriod(crop),
      ],
    ]),
  )
  const accounts = [...listRecords(ledger, 'counterparty'), ...listRecords(ledger, 'sharecropper')]
  const accountNames = new Map<string | null, string>(
    accounts.map(({ id, name }) => [id, protectText(name)]),
  )

  const headings = [
    t('common.date'),
    t('history.type'),
    t('history.category'),
    t('csv.amount'),
    t('terms.crop'),
    t('terms.field'),
    t('common.season'),
    t('csv.quantity'),
    t('entry.unit'),
    t('csv.maundKg'),
    t('csv.unitPrice'),
    t('entry.deduction'),
    t('csv.counterparty'),
    t('csv.handler'),
    t('common.note'),
  ]
  const rows = listEntries(ledger, {})
    .reverse()
    .map((entry) => [
      entry.date,
      t(`terms.entryType.${entry.type}`),
      t(`terms.category.${entry.category}`),
      formatPlainAmount(entry.amountPaise),
      ...(cropCells.get(entry.cropSeasonId) ?? ['', '', '']),
      entry.quantity,
      entry.quantityUnit && t(`terms.quantityUnit.${entry.quantityUnit}`),
      entry.maundKg,
      formatPlainAmount(entry.unitPricePaise),
      formatPlainAmount(entry.deductionPaise),
      accountNames.get(entry.counterpartyId),
      accountNames.get(entry.handledBySharecropperId),
      protectText(entry.note),
    ])
  const csv = unparse([headings, ...rows], {
    quotes: (cell: unknown) => OTHER_DELIMITERS.test(String(cell)),
  })
  return `${BYTE_ORDER_MARK}${csv}\r\n`
}
