import { screen, waitFor } from '@testing-library/react-native'

import { deleteRecord } from '@/db/records'
import { listReminders } from '@/db/reminders'
import { getSettings } from '@/db/settings'
import { moveSettlementReminder } from '@/services/reminders/editing'
import { TEST_EMAIL, createRestoredClient, createTestBackend } from '@/test/backend'
import {
  insertAdvance,
  insertCrop,
  insertExpense,
  insertReminder,
  insertSharecropper,
  listLiveRecords,
} from '@/test/ledger'
import { createPhone, getControl, launchApp, tapControls, typeText } from '@/test/phone'

const COMPLETE_STATUS = 'Everything is backed up'
let backend
let phone

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await createPhone({ backupServer: backend })
  insertExpense(phone.ledger, insertCrop(phone.ledger), { rupees: 500 })
  await launchApp(phone)
  await tapControls('Settings')
})

async function requestCode(email) {
  await tapControls('Backup is off')
  await typeText('Email address', email)
  await tapControls('Send the code')
}

async function enterCode(email) {
  await requestCode(email)
  await screen.findByLabelText('6-digit code')
  await typeText('6-digit code', backend.getLatestCode(email))
  await tapControls('Sign in')
}

async function signInAndBackUp() {
  await enterCode(TEST_EMAIL)
  await screen.findByText(COMPLETE_STATUS)
}

describe('signing in', () => {
  it('accepts an address with spaces and capitals, and a code in Gujarati digits', async () => {
    await requestCode(' Farmer@Example.com ')
    await screen.findByLabelText('6-digit code')

    await typeText(
      '6-digit code',
      backend.getLatestCode(TEST_EMAIL).replace(/\d/g, (digit) => `${'૦૧૨૩૪૫૬૭૮૯'[digit]} `),
    )
    await tapControls('Sign in')

    expect(await screen.findByText(COMPLETE_STATUS)).toBeOnTheScreen()
  })

  it('names a malformed address', async () => {
    await requestCode('farmer.example.com')

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen()
  })

  it('names a wrong code', async () => {
    await requestCode(TEST_EMAIL)
    await screen.findByLabelText('6-digit code')

    await typeText(
      '6-digit code',
      backend.getLatestCode(TEST_EMAIL) === '000000' ? '111111' : '000000',
    )
    await tapControls('Sign in')

    expect(await screen.findByText('The code is wrong or has expired.')).toBeOnTheScreen()
  })

  it('names an unreachable server', async () => {
    backend.switches.isOffline = true

    await requestCode(TEST_EMAIL)

    expect(await screen.findByText(/The server could not be reached/)).toBeOnTheScreen()
  })

  it('restores deletions as deletions, and schedules the remaining reminders', async () => {
    const { ledger, runner } = await createRestoredClient(backend)
    const ramesh = insertSharecropper(ledger, [])
    moveSettlementReminder(ledger, ramesh.id, '2027-03-22')
    deleteRecord(ledger, 'reminder', listReminders(ledger)[0].id)
    deleteRecord(ledger, 'advance', insertAdvance(ledger, ramesh, { rupees: 700 }).id)
    insertReminder(ledger, { dueDate: '2027-02-01', notifyDaysBefore: 0 })
    await runner.runBackup()

    await signInAndBackUp()

    expect(listLiveRecords(phone.ledger, 'advance')).toEqual([])
    await waitFor(() =>
      expect([...phone.notifier.scheduled.values()]).toMatchObject([{ title: 'Land rent' }]),
    )
  })

  it.each([
    ['Copy it into this account', 1],
    ['Remove it from the phone', 0],
  ])('to another account with the answer %p leaves %p entries', async (answer, expectedCount) => {
    await signInAndBackUp()
    await tapControls(COMPLETE_STATUS, 'Sign out')
    await screen.findByText(/Backup will stop/)
    await tapControls('Sign out', 'Back')
    await enterCode('other@example.com')

    await tapControls(answer)

    await waitFor(() =>
      expect(getSettings(phone.ledger)).toMatchObject({
        email: 'other@example.com',
        isRestorePending: false,
      }),
    )
    expect(listLiveRecords(phone.ledger, 'entry')).toHaveLength(expectedCount)
  })
})

describe('when signed in', () => {
  beforeEach(signInAndBackUp)

  it('shows what failed, and sends it again on Retry', async () => {
    backend.switches.refusalStatus = 400
    await tapControls('Show area in', 'acre', 'Part of the backup failed')
    expect(screen.getByLabelText('Settings, The server refused it, 1')).toBeOnTheScreen()
    backend.switches.refusalStatus = null

    await tapControls('Try again')

    expect(await screen.findByText(COMPLETE_STATUS)).toBeOnTheScreen()
  })

  it('asks on Home for a new sign-in after a 401', async () => {
    backend.switches.refusalStatus = 401

    await tapControls(COMPLETE_STATUS, 'Back up now', 'Back', 'Back')

    expect(await screen.findByText('Sign in again to continue the backup')).toBeOnTheScreen()
  })

  it('deletes nothing until the word is typed', async () => {
    await tapControls('Delete my data')

    await typeText('Type “DELETE” to confirm', 'delet')

    expect(getControl('Delete everything')).toBeDisabled()
  })

  it('returns to onboarding after deleting everything', async () => {
    await tapControls('Delete my data')
    await typeText('Type “DELETE” to confirm', 'delete ')

    await tapControls('Delete everything')

    expect(await screen.findByText('Your data has been deleted.')).toBeOnTheScreen()
    expect(getControl('English')).toBeOnTheScreen()
  })

  it('says so when the server cannot delete its copy', async () => {
    backend.switches.isOffline = true
    await tapControls('Delete my data')
    await typeText('Type “DELETE” to confirm', 'DELETE')

    await tapControls('Delete everything')

    expect(await screen.findByText(/nothing on this phone was erased/)).toBeOnTheScreen()
  })
})
