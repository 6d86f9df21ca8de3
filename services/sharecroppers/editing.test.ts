import { deleteRecord } from '@/db/records'
import { listReminders } from '@/db/reminders'
import {
  insertAdvance,
  insertCrop,
  insertExpense,
  insertSharecropper,
  openTestLedger,
} from '@/test/ledger'

import {
  addSharecropper,
  deleteSharecropper,
  findTermsConflict,
  updateSharecropper,
} from './editing'
import { settleAndCarryAccount } from './settling'

let ledger
let cotton
let details
let ramesh

beforeEach(async () => {
  ledger = await openTestLedger()
  cotton = insertCrop(ledger)
  details = {
    name: 'Ramesh',
    sharePercent: 100 / 3,
    expenseRule: 'owner_pays',
    categoryExpenseRules: {},
    cropSeasonIds: [cotton.id],
    settlementDate: '2027-03-22',
  }
  ramesh = addSharecropper(ledger, details)
})

describe('the settlement reminder', () => {
  it('is created with the account', () => {
    expect(listReminders(ledger)).toMatchObject([
      { kind: 'settlement', refId: ramesh.id, dueDate: '2027-03-22' },
    ])
  })

  it('moves with the date', () => {
    updateSharecropper(ledger, ramesh.id, { ...details, settlementDate: '2027-04-01' })

    expect(listReminders(ledger)).toMatchObject([{ dueDate: '2027-04-01' }])
  })

  it('is deleted with the date', () => {
    updateSharecropper(ledger, ramesh.id, { ...details, settlementDate: null })

    expect(listReminders(ledger)).toEqual([])
  })

  it('stays deleted through an edit that keeps the date', () => {
    deleteRecord(ledger, 'reminder', listReminders(ledger)[0].id)

    updateSharecropper(ledger, ramesh.id, { ...details, name: 'Rameshbhai' })

    expect(listReminders(ledger)).toEqual([])
  })
})

describe('findTermsConflict', () => {
  it('allows three one-third shares in a crop', () => {
    insertSharecropper(ledger, [cotton], { sharePercent: 100 / 3 })

    expect(findTermsConflict(ledger, undefined, details)).toBeNull()
  })

  it('refuses shares that total more than 100%', () => {
    expect(findTermsConflict(ledger, undefined, { ...details, sharePercent: 66.67 })).toEqual({
      reason: 'over_shared',
      cropSeasonId: cotton.id,
    })
  })

  it('refuses a crop that was settled in the account that this one continues', () => {
    const nextId = settleAndCarryAccount(ledger, ramesh.id)

    expect(findTermsConflict(ledger, nextId, details)).toEqual({
      reason: 'in_other_account',
      cropSeasonId: cotton.id,
    })
  })

  it('looks past a deleted crop', () => {
    const wheat = insertCrop(ledger, { cropName: 'wheat' })
    insertSharecropper(ledger, [wheat], { sharePercent: 50 })
    deleteRecord(ledger, 'crop_season', wheat.id)

    const conflict = findTermsConflict(ledger, undefined, {
      sharePercent: 75,
      cropSeasonIds: [wheat.id, cotton.id],
    })

    expect(conflict.cropSeasonId).toBe(cotton.id)
  })

  it('refuses to unlink a crop in which the share-cropper paid an expense', () => {
    insertExpense(ledger, cotton, { rupees: 100, handledBySharecropperId: ramesh.id })

    expect(findTermsConflict(ledger, ramesh.id, { ...details, cropSeasonIds: [] })).toEqual({
      reason: 'has_handled_entries',
      cropSeasonId: cotton.id,
    })
  })
})

it('refuses to delete an account that has an advance', () => {
  insertAdvance(ledger, ramesh, { rupees: 100 })

  expect(() => deleteSharecropper(ledger, ramesh.id)).toThrow('has dependent records')
})
