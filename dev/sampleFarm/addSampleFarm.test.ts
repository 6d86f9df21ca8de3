// The expected figures are added up in the comments, from sampleData.ts and without the app's code.
import { listCreditBalances } from '@/services/credit'
import { getCropProfit, getHomeSummary } from '@/services/cropProfits'
import { listSharecropperBalances } from '@/services/sharecroppers/accounts'
import { openTestLedger } from '@/test/ledger'

import { addSampleFarm } from './addSampleFarm'

let ledger
let yearSummary

beforeAll(async () => {
  ledger = await openTestLedger()
  ledger.clock.setNow('2027-05-31T10:00:00+05:30')
  addSampleFarm(ledger, 'en')
  yearSummary = getHomeSummary(ledger, { seasonName: null, year: 2026 }, '2027-05-31')
})

it('gives the profit of each crop', () => {
  expect(
    yearSummary.crops.map(({ id, cropName }) => [
      cropName,
      getCropProfit(ledger, yearSummary, id).netPaise,
    ]),
  ).toEqual([
    // 2,11,500 + 1,53,500 − 1,00,800 − 12/20 of the 7,500 power bill
    ['cotton', 2_59_700_00],
    // 1,88,000 − 60,800 − 8/20 of the power bill
    ['groundnut', 1_24_200_00],
    // 1,67,000 − 29,800
    ['cumin', 1_37_200_00],
  ])
})

it("gives the share-cropper's balance", () => {
  // 7,20,000 / 4 − 42,000 labour + 8,000 that he paid − 40 × 1,500 advances
  expect(listSharecropperBalances(ledger)).toMatchObject([{ balancePaise: 86_000_00 }])
})

it('gives what the owner keeps', () => {
  // 5,21,100 net − (1,80,000 − 42,000)
  expect(yearSummary.ownerNetPaise).toBe(3_83_100_00)
})

it('gives the credit balances', () => {
  expect(listCreditBalances(ledger).map(({ name, balancePaise }) => [name, balancePaise])).toEqual([
    // 1,53,500 sold − 1,00,000 received
    ['Shiv Traders', -53_500_00],
    // 92,800 bought − 76,000 paid at Diwali
    ['Kisan Agro', 16_800_00],
  ])
})
