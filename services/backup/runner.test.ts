import { updateRecord } from '@/db/records'
import { getSettings } from '@/db/settings'
import { countQueuedChanges } from '@/db/syncQueue'
import { createRestoredClient, createTestBackend, listUploads } from '@/test/backend'
import { insertCrop, insertExpense, insertSharecropper, listLiveRecords } from '@/test/ledger'

import { retryFailedChanges } from './account'

let backend
let phone
let cotton

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await createRestoredClient(backend)
  cotton = insertCrop(phone.ledger)
  await phone.runner.runBackup()
  backend.requests.length = 0
})

afterEach(() => jest.useRealTimers())

function insertExpenses(entryCount, overrides = {}) {
  return Array.from({ length: entryCount }, (_, index) =>
    insertExpense(phone.ledger, cotton, { rupees: index + 1, ...overrides }),
  )
}

async function listRestoredAmounts() {
  const newPhone = await createRestoredClient(backend)
  return listLiveRecords(newPhone.ledger, 'entry').map((entry) => entry.amountPaise)
}

describe('uploading', () => {
  it('sends the oldest change first', async () => {
    const expense = insertExpense(phone.ledger, cotton, { rupees: 1 })
    const sharecropper = insertSharecropper(phone.ledger, [])
    const laterExpense = insertExpense(phone.ledger, cotton, { rupees: 2 })

    await phone.runner.runBackup()

    expect(listUploads(backend)[0].map((change) => change.recordId)).toEqual([
      expense.id,
      sharecropper.id,
      laterExpense.id,
    ])
  })

  it('sends at most 500 changes in a request', async () => {
    insertExpenses(501)

    await phone.runner.runBackup()

    expect(listUploads(backend).map((changes) => changes.length)).toEqual([500, 1])
  })

  it('keeps a request within 2 MB, counted in bytes', async () => {
    insertExpenses(12, { note: 'ખ'.repeat(80_000) })

    await phone.runner.runBackup()

    expect(listUploads(backend).map((changes) => changes.length)).toEqual([8, 4])
  })

  it('stores one record when the response is lost and the upload is retried', async () => {
    insertExpense(phone.ledger, cotton, { rupees: 500 })
    jest.spyOn(phone.adapters.backupServer, 'fetch').mockImplementationOnce(async (...request) => {
      await backend.fetch(...request)
      throw new TypeError('Network request failed')
    })

    await phone.runner.runBackup()
    await phone.runner.runBackup()

    expect(await listRestoredAmounts()).toEqual([500_00])
  })

  it('also sends an edit made while the upload was in flight', async () => {
    const expense = insertExpense(phone.ledger, cotton, { rupees: 500 })
    jest.spyOn(phone.adapters.backupServer, 'fetch').mockImplementationOnce((...request) => {
      updateRecord(phone.ledger, 'entry', expense.id, { amountPaise: 900_00 })
      return backend.fetch(...request)
    })

    await phone.runner.runBackup()

    expect(await listRestoredAmounts()).toEqual([900_00])
  })

  it('lets an edit win over a version saved while the clock was a year ahead', async () => {
    phone.ledger.clock.setNow('2028-01-08T10:00:00+05:30')
    const expense = insertExpense(phone.ledger, cotton, { rupees: 500 })
    await phone.runner.runBackup()
    phone.ledger.clock.setNow('2027-01-08T10:05:00+05:30')

    updateRecord(phone.ledger, 'entry', expense.id, { amountPaise: 5_000_00 })
    await phone.runner.runBackup()

    expect(await listRestoredAmounts()).toEqual([5_000_00])
  })
})

describe('a failed upload', () => {
  it.each([
    [503, null],
    [401, null],
    [429, 'busy'],
    [408, 'busy'],
    [400, 'refused'],
  ])('with status %p keeps the change queued with the reason %p', async (status, failureReason) => {
    insertExpenses(1)
    backend.switches.refusalStatus = status

    await phone.runner.runBackup()

    expect(countQueuedChanges(phone.ledger)).toEqual([
      { recordType: 'entry', failureReason, changeCount: 1 },
    ])
  })

  it("keeps the change queued when a captive portal answers in the server's place", async () => {
    insertExpenses(1)
    phone.adapters.backupServer.fetch = async () => new Response('<html>Log in</html>')

    await phone.runner.runBackup()

    expect(countQueuedChanges(phone.ledger)).toEqual([
      { recordType: 'entry', failureReason: null, changeCount: 1 },
    ])
  })

  it('asks for a new sign-in after a 401', async () => {
    backend.switches.refusalStatus = 401

    await phone.runner.runBackup()

    expect(getSettings(phone.ledger).sessionStatus).toBe('expired')
  })

  it('marks only the change that the server rejects', async () => {
    insertExpenses(3)
    insertExpenses(1, { note: 'x'.repeat(300_000) })

    await phone.runner.runBackup()

    expect(countQueuedChanges(phone.ledger)).toEqual([
      { recordType: 'entry', failureReason: 'refused', changeCount: 1 },
    ])
  })

  it('isolates the one change for which a whole request is refused', async () => {
    const offendingId = insertExpenses(40)[17].id
    phone.adapters.backupServer.fetch = async (url, request) =>
      request.body?.includes(offendingId)
        ? new Response('{}', { status: 400 })
        : backend.fetch(url, request)

    await phone.runner.runBackup()

    expect(await listRestoredAmounts()).toHaveLength(39)
  })

  it('does not move the last backup time', async () => {
    const { lastBackupAt } = getSettings(phone.ledger)
    phone.ledger.clock.setNow('2027-01-09T10:00:00+05:30')
    insertExpenses(1, { note: 'x'.repeat(300_000) })

    await phone.runner.runBackup()

    expect(getSettings(phone.ledger).lastBackupAt).toBe(lastBackupAt)
  })

  it.each([
    [429, 'the next run', (client) => client.runner.runBackup()],
    [400, 'Retry', retryFailedChanges],
  ])('with status %p is sent again by %s', async (status, _trigger, sendAgain) => {
    insertExpenses(1)
    backend.switches.refusalStatus = status
    await phone.runner.runBackup()
    backend.switches.refusalStatus = null

    await sendAgain(phone)

    expect(countQueuedChanges(phone.ledger)).toEqual([])
  })

  it('halves the batch after a 10 second timeout', async () => {
    insertExpenses(500)
    jest.useFakeTimers()
    jest
      .spyOn(phone.adapters.backupServer, 'fetch')
      .mockImplementationOnce(
        (_url, { signal }) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      )
    await Promise.all([phone.runner.runBackup(), jest.advanceTimersByTimeAsync(10_000)])
    jest.useRealTimers()

    await phone.runner.runBackup()

    expect(listUploads(backend).map((changes) => changes.length)).toEqual([250, 250])
  })
})
