import fc from 'fast-check'
import { parse } from 'papaparse'

import { deleteRecord } from '@/db/records'
import { saveDeviceSettings } from '@/db/settings'
import { CATEGORIES } from '@/domain/categories'
import { MAX_AMOUNT_PAISE, formatRupees, parseRupees } from '@/domain/money'
import {
  insertCrop,
  insertExpense,
  insertSale,
  insertSharecropper,
  openTestLedger,
} from '@/test/ledger'
import { listTableRows } from '@/test/tableRows'

import { compareWithLastYear } from './cropMetrics'
import { getCropSummary, getHomeSummary } from './cropProfits'
import { buildEntriesCsv } from './documents/entriesCsv'
import { buildReportDocument } from './documents/reportDocument'
import { buildReport } from './reports'
import { settleAccount, settleAndCarryAccount } from './sharecroppers/settling'

const KHARIF = { seasonName: 'kharif', year: 2026 }
const YEAR = { seasonName: null, year: 2026 }
const ALL_SECTIONS = { hasEntries: true, hasBalances: true }
let ledger
let cotton
let wheat

async function openFarm() {
  ledger = await openTestLedger()
  saveDeviceSettings(ledger, { language: 'en' })
  cotton = insertCrop(ledger)
  wheat = insertCrop(ledger, { cropName: 'wheat', seasonName: 'rabi' })
}

beforeEach(openFarm)

function buildPdfRows(selection, sections = ALL_SECTIONS) {
  return listTableRows(
    buildReportDocument(ledger, buildReport(ledger, selection), sections, 'en').html,
  )
}

it('totals October without the entry of 1 November', () => {
  insertExpense(ledger, cotton, { rupees: 100, date: '2026-10-31' })
  insertExpense(ledger, cotton, { rupees: 200, date: '2026-11-01' })

  expect(buildReport(ledger, { period: '2026-10' }).profit.expensesPaise).toBe(100_00)
})

it("counts a February sale in its crop's season", () => {
  insertSale(ledger, cotton, { rupees: 900, date: '2027-02-10' })

  expect(buildReport(ledger, { period: KHARIF }).profit.salesPaise).toBe(900_00)
})

it('compares a crop with the same crop on any field last year', () => {
  insertSale(ledger, insertCrop(ledger, { fieldName: 'South plot', year: 2025 }), { rupees: 700 })

  const { lastYearMetrics } = compareWithLastYear(ledger, [
    getCropSummary(ledger, cotton.id, 'season').crop,
  ])

  expect(lastYearMetrics.profit.netPaise).toBe(700_00)
})

it('reports a settled account as owed nothing', () => {
  insertSale(ledger, cotton, { rupees: 900 })
  settleAccount(ledger, insertSharecropper(ledger, [cotton]).id)

  expect(buildPdfRows({ period: KHARIF })).toContainEqual(['Ramesh · Half share', 'Settled', '₹0'])
})

it('reports a balance that was carried out of the period', () => {
  insertSale(ledger, cotton, { rupees: 900 })
  settleAndCarryAccount(ledger, insertSharecropper(ledger, [cotton]).id)

  expect(buildPdfRows({ period: KHARIF })).toContainEqual([
    'Ramesh · Half share',
    'To pay to Ramesh',
    '₹450',
  ])
})

it('leaves the entries and the share-croppers out when they are switched off', () => {
  insertSale(ledger, cotton, { rupees: 900, note: 'Private' })
  insertSharecropper(ledger, [cotton])

  expect(
    buildPdfRows({ period: KHARIF }, { hasEntries: false, hasBalances: false }).join(),
  ).not.toMatch(/Private|Ramesh/)
})

it('gives the same totals on the screen, in the PDF and in the CSV', async () => {
  const anyEntry = fc.record({
    amountPaise: fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }),
    category: fc.constantFrom('produce_sale', 'produce_sale', ...CATEGORIES),
    date: fc.constantFrom('2026-09-30', '2026-10-01', '2026-10-31', '2026-11-01'),
    note: fc.string(),
    isWheat: fc.boolean(),
    isDeleted: fc.constantFrom(false, false, true),
  })
  const selections = [
    [{ period: YEAR }, () => true],
    [{ period: KHARIF }, (row) => row.Season === 'Kharif 2026–27'],
    [{ period: '2026-10' }, (row) => row.Date.startsWith('2026-10')],
    [
      { period: '2026-10', cropName: 'wheat' },
      (row) => row.Date.startsWith('2026-10') && row.Crop === 'Wheat',
    ],
  ]
  const sumTexts = (texts) => texts.reduce((total, text) => total + (parseRupees(text) ?? 0), 0)

  const property = fc.asyncProperty(
    fc.array(anyEntry, { maxLength: 70, size: 'max' }),
    async (entries) => {
      await openFarm()
      for (const { isWheat, isDeleted, ...values } of entries) {
        const entry = (values.category === 'produce_sale' ? insertSale : insertExpense)(
          ledger,
          isWheat ? wheat : cotton,
          values,
        )
        if (isDeleted) deleteRecord(ledger, 'entry', entry.id)
      }
      const csvRows = parse(buildEntriesCsv(ledger), { header: true, skipEmptyLines: true }).data

      expect(getHomeSummary(ledger, YEAR, '2027-01-08').profit).toEqual(
        buildReport(ledger, { period: YEAR }).profit,
      )
      for (const [selection, isRowSelected] of selections) {
        const { salesPaise, expensesPaise } = buildReport(ledger, selection).profit
        const sumCsv = (type) =>
          sumTexts(
            csvRows
              .filter((row) => isRowSelected(row) && row.Type === type)
              .map((row) => row['Amount (₹)']),
          )
        expect([sumCsv('Sale'), sumCsv('Expense')]).toEqual([salesPaise, expensesPaise])
        if (salesPaise + expensesPaise === 0) continue

        const pdfRows = buildPdfRows(selection)
        const entryRows = pdfRows.filter(([firstCell]) => /^\d\d-/.test(firstCell))
        expect([3, 4].map((column) => sumTexts(entryRows.map((row) => row[column])))).toEqual([
          salesPaise,
          expensesPaise,
        ])
        expect(pdfRows.find(([firstCell]) => firstCell === 'Total').slice(5, 7)).toEqual([
          formatRupees(salesPaise),
          formatRupees(expensesPaise),
        ])
      }
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 100 })
})
