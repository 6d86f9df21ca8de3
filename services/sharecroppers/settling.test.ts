import { getRecord } from '@/db/records'
import { listReminders } from '@/db/reminders'
import {
  insertAdvance,
  insertCrop,
  insertSale,
  insertSharecropper,
  openTestLedger,
} from '@/test/ledger'

import { findSharecropperAccount, listSharecropperBalances } from './accounts'
import { reopenAccount, settleAccount, settleAndCarryAccount } from './settling'
import { moveSettlementReminder } from '../reminders/editing'

let ledger
let cotton
let ramesh

beforeEach(async () => {
  ledger = await openTestLedger()
  cotton = insertCrop(ledger)
  ramesh = insertSharecropper(ledger, [cotton], { sharePercent: 25 })
  insertSale(ledger, cotton, { rupees: 40_000 })
  insertAdvance(ledger, ramesh, { rupees: 12_000 })
})

const listBalancesPaise = () =>
  listSharecropperBalances(ledger).map(({ balancePaise }) => balancePaise)

it('keeps the settled figure when an entry is added later, and reports the change', () => {
  settleAccount(ledger, ramesh.id)

  insertSale(ledger, cotton, { rupees: 4_000 })

  expect(findSharecropperAccount(ledger, ramesh.id)).toMatchObject({
    settlement: { balancePaise: -2_000_00 },
    hasChangedSinceSettling: true,
  })
})

it('lists a settled account as owed nothing', () => {
  settleAccount(ledger, ramesh.id)

  expect(listBalancesPaise()).toEqual([0])
})

it('completes the settlement reminder', () => {
  moveSettlementReminder(ledger, ramesh.id, '2027-03-22')

  settleAccount(ledger, ramesh.id)

  expect(listReminders(ledger)).toMatchObject([{ done: true }])
})

it("opens next season's account on the same terms, with the balance", () => {
  const nextId = settleAndCarryAccount(ledger, ramesh.id)

  expect(getRecord(ledger, 'sharecropper', nextId)).toMatchObject({
    name: 'Ramesh',
    sharePercent: 25,
    status: 'active',
    cropSeasonIds: [],
  })
  expect(listBalancesPaise()).toEqual([0, -2_000_00])
})

it('takes a carried balance back on reopening', () => {
  settleAndCarryAccount(ledger, ramesh.id)

  reopenAccount(ledger, ramesh.id)

  expect(listBalancesPaise()).toEqual([-2_000_00, 0])
})

it('carries a corrected balance into the same next account', () => {
  settleAndCarryAccount(ledger, ramesh.id)
  reopenAccount(ledger, ramesh.id)
  insertSale(ledger, cotton, { rupees: 4_000 })

  settleAndCarryAccount(ledger, ramesh.id)

  expect(listBalancesPaise()).toEqual([0, -1_000_00])
})

it('refuses to carry one balance twice', () => {
  settleAndCarryAccount(ledger, ramesh.id)

  expect(() => settleAndCarryAccount(ledger, ramesh.id)).toThrow('already settled')
  expect(listBalancesPaise()).toEqual([0, -2_000_00])
})

it('refuses to reopen an account whose balance is frozen in the next one', () => {
  settleAccount(ledger, settleAndCarryAccount(ledger, ramesh.id))

  expect(() => reopenAccount(ledger, ramesh.id)).toThrow('carried into a settled account')
})
