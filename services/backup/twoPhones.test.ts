import { findOrCreateCounterparty } from '@/db/counterparties'
import { listCrops } from '@/db/cropSeasons'
import { deleteField, listFields } from '@/db/fields'
import { createRecord, deleteRecord, getRecord, updateRecord } from '@/db/records'
import { getSettings, saveDeviceSettings, saveFarmSetting } from '@/db/settings'
import { saveIdPhotoName } from '@/db/sharecroppers'
import { createRestoredClient, createTestBackend } from '@/test/backend'
import {
  insertAdvance,
  insertCrop,
  insertExpense,
  insertSharecropper,
  listLiveRecords,
} from '@/test/ledger'

import { summarizeCrops } from '../cropProfits'
import { listSharecropperBalances } from '../sharecroppers/accounts'
import { settleAndCarryAccount } from '../sharecroppers/settling'

let phone
let otherPhone
let cotton

beforeEach(async () => {
  const backend = await createTestBackend()
  phone = await createRestoredClient(backend)
  cotton = insertCrop(phone.ledger)
  await phone.runner.runBackup()
  otherPhone = await createRestoredClient(backend)
})

async function exchangeChanges() {
  for (const client of [phone, otherPhone, phone]) await client.runner.runBackup()
}

describe('two phones on one account', () => {
  it("share the farm's settings but not the language", async () => {
    saveFarmSetting(phone.ledger, 'bighaM2', 2529.3)
    saveDeviceSettings(phone.ledger, { language: 'hi' })

    await exchangeChanges()

    expect(getSettings(otherPhone.ledger)).toMatchObject({ bighaM2: 2529.3, language: 'gu' })
  })

  it('keep an ID photo when the other phone edits its account', async () => {
    const sharecropper = insertSharecropper(phone.ledger, [])
    saveIdPhotoName(phone.ledger, sharecropper.id, 'photo.jpg')
    await exchangeChanges()

    updateRecord(otherPhone.ledger, 'sharecropper', sharecropper.id, { name: 'Suresh' })
    await exchangeChanges()

    expect(getRecord(phone.ledger, 'sharecropper', sharecropper.id)).toMatchObject({
      name: 'Suresh',
      idPhotoLocalUri: 'photo.jpg',
    })
  })

  it('still show and count an entry whose field the other phone deleted', async () => {
    insertExpense(phone.ledger, cotton, { rupees: 700 })
    deleteField(otherPhone.ledger, cotton.fieldId)

    await exchangeChanges()

    expect(listFields(phone.ledger)).toMatchObject([{ name: 'North plot', deleted: true }])
    expect(summarizeCrops(phone.ledger, listCrops(phone.ledger)).profit.netPaise).toBe(-700_00)
  })

  it('still count an advance whose account the other phone deleted', async () => {
    const sharecropper = insertSharecropper(phone.ledger, [])
    await exchangeChanges()
    insertAdvance(phone.ledger, sharecropper, { rupees: 700 })
    deleteRecord(otherPhone.ledger, 'sharecropper', sharecropper.id)

    await exchangeChanges()

    expect(listSharecropperBalances(phone.ledger)).toMatchObject([{ balancePaise: -700_00 }])
  })

  it('carry a balance once when both settle the account offline', async () => {
    const sharecropper = insertSharecropper(phone.ledger, [])
    insertAdvance(phone.ledger, sharecropper, { rupees: 700 })
    await exchangeChanges()

    settleAndCarryAccount(phone.ledger, sharecropper.id)
    settleAndCarryAccount(otherPhone.ledger, sharecropper.id)
    await exchangeChanges()

    expect(listSharecropperBalances(phone.ledger).map((account) => account.balancePaise)).toEqual([
      0, -700_00,
    ])
  })

  it('count a carried balance once when a later edit on the other phone reopens its account', async () => {
    const sharecropper = insertSharecropper(phone.ledger, [])
    insertAdvance(phone.ledger, sharecropper, { rupees: 700 })
    await exchangeChanges()
    settleAndCarryAccount(phone.ledger, sharecropper.id)

    otherPhone.ledger.clock.setNow('2027-01-09T10:00:00+05:30')
    updateRecord(otherPhone.ledger, 'sharecropper', sharecropper.id, { name: 'Suresh' })
    await exchangeChanges()

    expect(listSharecropperBalances(phone.ledger).map((account) => account.balancePaise)).toEqual([
      -700_00, 0,
    ])
  })

  it('keep one account for a shop that both add offline', async () => {
    findOrCreateCounterparty(phone.ledger, 'Patel Agro')
    findOrCreateCounterparty(otherPhone.ledger, 'patel agro')

    await exchangeChanges()

    expect(listLiveRecords(phone.ledger, 'counterparty')).toHaveLength(1)
  })

  it('report a record from a newer app version, and still receive the others', async () => {
    createRecord(otherPhone.ledger, 'advance', {
      sharecropperId: cotton.id,
      kind: 'gift',
      amountPaise: 1,
      date: '2027-01-08',
      note: '',
    })
    insertExpense(otherPhone.ledger, cotton, { rupees: 700 })

    await exchangeChanges()

    expect(getSettings(phone.ledger).unreadableChangeCount).toBe(1)
    expect(listLiveRecords(phone.ledger, 'entry')).toHaveLength(1)
  })
})
