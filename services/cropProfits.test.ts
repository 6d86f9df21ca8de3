import { listCrops } from '@/db/cropSeasons'
import { updateRecord } from '@/db/records'
import {
  insertCrop,
  insertExpense,
  insertSale,
  insertSharecropper,
  openTestLedger,
} from '@/test/ledger'

import { getCropSummary, getHomeSummary } from './cropProfits'

const TODAY = '2027-01-08'
let ledger
let cotton
let wheat

beforeEach(async () => {
  ledger = await openTestLedger()
  cotton = insertCrop(ledger, { fieldAreaM2: 8_000 })
  wheat = insertCrop(ledger, { cropName: 'wheat', fieldName: 'South plot', seasonName: 'rabi' })
  insertSale(ledger, cotton, { rupees: 80_000 })
  insertExpense(ledger, wheat, { rupees: 5_000 })
})

describe('getHomeSummary', () => {
  it('totals only the calendar season', () => {
    expect(getHomeSummary(ledger, null, TODAY).profit.netPaise).toBe(-5_000_00)
  })

  it('totals a whole year when one is selected', () => {
    expect(getHomeSummary(ledger, { seasonName: null, year: 2026 }, TODAY).profit.netPaise).toBe(
      75_000_00,
    )
  })

  it.each([
    [null, 1],
    [TODAY, 1],
    ['2027-01-07', 0],
  ])("with an end date of %p lists another season's crop %p times", (endDate, expectedCount) => {
    updateRecord(ledger, 'crop_season', cotton.id, { endDate })

    expect(getHomeSummary(ledger, null, TODAY).otherActiveCrops).toHaveLength(expectedCount)
  })

  it("leaves out another season's crop on an archived field", () => {
    updateRecord(ledger, 'field', cotton.fieldId, { archived: true })

    expect(getHomeSummary(ledger, null, TODAY).otherActiveCrops).toEqual([])
  })
})

describe('getCropSummary', () => {
  it('sums one crop over the fields and seasons of its year', () => {
    insertSale(ledger, insertCrop(ledger, { fieldName: 'South plot', seasonName: 'summer' }), {
      rupees: 1_000,
    })
    insertSale(ledger, insertCrop(ledger, { year: 2025 }), { rupees: 7 })

    expect(getCropSummary(ledger, cotton.id, 'year').profit.netPaise).toBe(81_000_00)
  })

  it("gives the whole farm's total in the year scope", () => {
    expect(getCropSummary(ledger, cotton.id, 'year').farmYearProfit.netPaise).toBe(75_000_00)
  })

  it('gives what the owner keeps only on a shared crop', () => {
    insertSharecropper(ledger, [cotton], { sharePercent: 25 })

    expect(
      [cotton, wheat].map(({ id }) => getCropSummary(ledger, id, 'season').ownerNetPaise),
    ).toEqual([60_000_00, null])
  })
})

describe('the sown area', () => {
  it("is the field's area for its only crop", () => {
    expect(listCrops(ledger)[0].sownAreaM2).toBe(8_000)
  })

  it('is unknown once the field has a second crop in that season', () => {
    insertCrop(ledger, { cropName: 'castor' })

    expect(listCrops(ledger)[0].sownAreaM2).toBeNull()
  })
})
