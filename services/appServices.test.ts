import { countQueuedChanges } from '@/db/syncQueue'
import { createRestoredClient, createTestBackend } from '@/test/backend'
import { insertCrop, insertReminder } from '@/test/ledger'

import { runBackgroundTask } from './appServices'

let backend
let phone

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await createRestoredClient(backend)
})

function runTaskWithAppClosed() {
  const { databaseFile, clock, createId } = phone.ledger
  return runBackgroundTask({ ...phone.adapters, databaseFile, clock, createId })
}

it('drains the queue while the app is closed', async () => {
  insertCrop(phone.ledger)

  expect(await runTaskWithAppClosed()).toBe(true)
  expect(countQueuedChanges(phone.ledger)).toEqual([])
})

it('schedules a reminder that another phone added', async () => {
  const otherPhone = await createRestoredClient(backend)
  insertReminder(otherPhone.ledger, { dueDate: '2027-02-01' })
  await otherPhone.runner.runBackup()

  await runTaskWithAppClosed()

  expect(phone.adapters.notifier.scheduled.size).toBe(2)
})
