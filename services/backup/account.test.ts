import { runTransaction } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import { countQueuedChanges } from '@/db/syncQueue'
import { DEFAULT_SETTINGS } from '@/domain/settings'
import {
  createBackupClient,
  createRestoredClient,
  createTestBackend,
  signInClient,
} from '@/test/backend'
import {
  dumpRecords,
  insertCrop,
  insertEveryRecordType,
  insertExpense,
  listLiveRecords,
} from '@/test/ledger'

import { deleteAllData, removeLedgerFromPhone, signOut } from './account'
import { createBackupRunner } from './runner'

let backend
let phone
let cotton

beforeEach(async () => {
  backend = await createTestBackend()
  phone = await createRestoredClient(backend)
  cotton = insertCrop(phone.ledger)
  insertExpense(phone.ledger, cotton, { rupees: 500 })
  await phone.runner.runBackup()
})

describe('signing in', () => {
  it('restores every type of record unchanged', async () => {
    insertEveryRecordType(phone.ledger)
    const expectedRecords = dumpRecords(phone.ledger)
    await phone.runner.runBackup()

    const newPhone = await createRestoredClient(backend)

    expect(dumpRecords(newPhone.ledger)).toEqual(expectedRecords)
  })

  it("merges the phone's records with the account's", async () => {
    const newPhone = await createBackupClient(backend)
    insertExpense(newPhone.ledger, insertCrop(newPhone.ledger), { rupees: 900 })

    await signInClient(newPhone, backend)
    await newPhone.runner.runBackup()
    await phone.runner.runBackup()

    expect(listLiveRecords(phone.ledger, 'entry')).toHaveLength(2)
    expect(dumpRecords(newPhone.ledger)).toEqual(dumpRecords(phone.ledger))
  })

  it('resumes an interrupted restore after a restart, from the next page', async () => {
    runTransaction(phone.ledger, () =>
      Array.from({ length: 597 }, () => insertExpense(phone.ledger, cotton, { rupees: 1 })),
    )
    await phone.runner.runBackup()
    const newPhone = await createBackupClient(backend)
    await signInClient(newPhone, backend)
    jest
      .spyOn(newPhone.adapters.backupServer, 'fetch')
      .mockImplementationOnce(backend.fetch)
      .mockRejectedValueOnce(new TypeError('Network request failed'))
    await newPhone.runner.runBackup()
    const onProgress = jest.fn()

    await createBackupRunner(newPhone.ledger, newPhone.adapters, onProgress).runBackup()

    expect(onProgress).toHaveBeenCalledWith(expect.objectContaining({ pulledCount: 100 }))
    expect(listLiveRecords(newPhone.ledger, 'entry')).toHaveLength(598)
  })

  it('copies records that were already backed up into a different account', async () => {
    await signOut(phone)

    await signInClient(phone, backend, 'other@example.com')
    await phone.runner.runBackup()

    const newPhone = await createRestoredClient(backend, 'other@example.com')
    expect(listLiveRecords(newPhone.ledger, 'entry')).toHaveLength(1)
  })
})

describe('signing out', () => {
  it('keeps the ledger and its queue, even offline', async () => {
    insertExpense(phone.ledger, cotton, { rupees: 900 })
    backend.switches.isOffline = true

    await signOut(phone)

    expect(listLiveRecords(phone.ledger, 'entry')).toHaveLength(2)
    expect(countQueuedChanges(phone.ledger)).toMatchObject([{ changeCount: 1 }])
  })

  it('forgets the token', async () => {
    await signOut(phone)

    expect(await phone.adapters.tokenStore.getToken()).toBeNull()
  })
})

it("leaves the server's copy when the ledger is removed from the phone", async () => {
  await removeLedgerFromPhone(phone)

  expect(listLiveRecords(phone.ledger, 'entry')).toEqual([])
  expect(listLiveRecords((await createRestoredClient(backend)).ledger, 'entry')).toHaveLength(1)
})

describe('deleting all data', () => {
  it("removes the server's copy", async () => {
    await deleteAllData(phone)

    expect(listLiveRecords((await createRestoredClient(backend)).ledger, 'entry')).toEqual([])
  })

  it('erases the database, the files, the token and the notifications', async () => {
    const { files, notifier, tokenStore } = phone.adapters
    files.set('photos/id.jpg', '')
    await notifier.schedule('reminder', new Date(), '', '')

    await deleteAllData(phone)

    expect(Object.values(dumpRecords(phone.ledger)).flat()).toEqual([])
    expect(getSettings(phone.ledger)).toEqual(DEFAULT_SETTINGS)
    expect([files.size, notifier.scheduled.size, await tokenStore.getToken()]).toEqual([0, 0, null])
  })

  it("keeps the phone's data when the server fails", async () => {
    backend.switches.refusalStatus = 503

    expect(await deleteAllData(phone)).toBe('server_failed')
    expect(listLiveRecords(phone.ledger, 'entry')).toHaveLength(1)
  })

  it('sends no request if no account was ever used', async () => {
    const newPhone = await createBackupClient(backend)
    backend.switches.isOffline = true

    expect(await deleteAllData(newPhone)).toBe('deleted')
  })

  it('is not undone by a restore that was in flight', async () => {
    const newPhone = await createBackupClient(backend)
    await signInClient(newPhone, backend)
    let deletion
    jest.spyOn(newPhone.adapters.backupServer, 'fetch').mockImplementationOnce((...request) => {
      deletion = deleteAllData(newPhone)
      return backend.fetch(...request)
    })

    await newPhone.runner.runBackup()
    await deletion

    expect(listLiveRecords(newPhone.ledger, 'entry')).toEqual([])
  })
})
