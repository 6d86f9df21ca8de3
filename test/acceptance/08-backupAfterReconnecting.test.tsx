import { screen, waitFor } from '@testing-library/react-native'

import { getSettings } from '@/db/settings'
import { countQueuedChanges } from '@/db/syncQueue'

import { TEST_EMAIL, createTestBackend, signInPhone } from '../backend'
import { insertCrop, insertExpense, listLiveRecords } from '../ledger'
import { createPhone, launchApp, setDeviceState, tapControls, typeText } from '../phone'

let backend
let phone
let entries

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await createPhone({ backupServer: backend })
  await signInPhone(phone, backend)
  phone.device.setState({ isOnline: false })
  const cotton = insertCrop(phone.ledger)
  entries = [100, 200, 300].map((rupees) => insertExpense(phone.ledger, cotton, { rupees }))
  await launchApp(phone)
})

async function reconnectPhone() {
  await setDeviceState(phone, { isOnline: true })
  await waitFor(() => expect(getSettings(phone.ledger).lastBackupAt).not.toBeNull())
}

it('backs nothing up while offline', () => {
  expect(getSettings(phone.ledger).lastBackupAt).toBeNull()
})

it('empties the queue and records the time once online', async () => {
  await reconnectPhone()

  expect(countQueuedChanges(phone.ledger)).toEqual([])
  expect(getSettings(phone.ledger).lastBackupAt).toBe('2027-01-08T04:30:00.000Z')
})

it('restores the entries after a reinstall and a sign-in', async () => {
  await reconnectPhone()
  screen.unmount()
  const newPhone = await createPhone({ language: null, backupServer: backend })
  await launchApp(newPhone)

  await tapControls('English')
  await typeText('Email address', TEST_EMAIL)
  await tapControls('Send the code')
  await screen.findByLabelText('6-digit code')
  await typeText('6-digit code', backend.getLatestCode(TEST_EMAIL))
  await tapControls('Sign in')

  expect(await screen.findByLabelText('So far, −₹600')).toBeOnTheScreen()
  expect(listLiveRecords(newPhone.ledger, 'entry')).toEqual(entries)
})
