import { screen } from '@testing-library/react-native'

import { countQueuedChanges } from '@/db/syncQueue'
import { insertCrop, insertExpense } from '@/test/ledger'
import { createPhone, launchApp, tapControls, typeText, waitForSharedFile } from '@/test/phone'

async function openSettings(phone) {
  await launchApp(phone)
  await tapControls('Settings')
  return phone
}

async function restoreText(text) {
  const phone = await openSettings(await createPhone())
  phone.exchange.setState({ pickedDocument: { text, sizeBytes: text.length } })
  await tapControls('Restore from a file')
}

it('offers no sign-in when the build has no API address', async () => {
  await openSettings(await createPhone({ backupServer: null }))

  expect(screen.queryByText('Backup is off')).toBeNull()
})

it('queues only the profile value that was changed', async () => {
  const phone = await openSettings(await createPhone())
  await tapControls('Your name and village')

  await typeText('Village', 'Dadva')
  await tapControls('Save')

  expect(countQueuedChanges(phone.ledger)).toMatchObject([
    { recordType: 'setting', changeCount: 1 },
  ])
})

it('downloads the offline model of a language that has one', async () => {
  await openSettings(await createPhone())

  await tapControls('Language you speak', 'हिन्दी', 'Speaking without internet')

  expect(await screen.findByText('The language is on this phone')).toBeOnTheScreen()
})

it('moves the ledger to another phone in a backup file', async () => {
  const oldPhone = await createPhone()
  insertExpense(oldPhone.ledger, insertCrop(oldPhone.ledger), { rupees: 500 })
  await openSettings(oldPhone)
  await tapControls('Send a backup file')
  const file = await waitForSharedFile(oldPhone)
  screen.unmount()

  await restoreText(file.text)
  await tapControls('Restore')
  await screen.findByText('Records restored: 3')
  await tapControls('Back')

  expect(screen.getByLabelText('So far, −₹500')).toBeOnTheScreen()
})

it('names the cause when a file cannot be restored', async () => {
  await restoreText('Date,Amount')

  expect(await screen.findByText(/This is not a Khetvahi backup file/)).toBeOnTheScreen()
})

it('shares the CSV export under a readable name', async () => {
  const phone = await openSettings(await createPhone())

  await tapControls('Export all entries')

  expect((await waitForSharedFile(phone)).fileName).toBe('Khetvahi-All-entries-2027-01-08.csv')
})
