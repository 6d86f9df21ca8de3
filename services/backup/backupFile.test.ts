import { deleteRecord, updateRecord } from '@/db/records'
import { saveFarmSetting } from '@/db/settings'
import { saveIdPhotoName } from '@/db/sharecroppers'
import { countQueuedChanges } from '@/db/syncQueue'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import {
  dumpRecords,
  insertCrop,
  insertEveryRecordType,
  insertExpense,
  insertSharecropper,
  listLiveRecords,
  openTestLedger,
} from '@/test/ledger'

import { buildBackupFile, restoreBackupFile } from './backupFile'

let source
let target
let expense

beforeEach(async () => {
  source = await openTestLedger()
  target = await openTestLedger()
  expense = insertExpense(source, insertCrop(source), { rupees: 500, note: 'ખાતર, "DAP" 🌱\n' })
})

function restoreText(ledger, text, confirmRestore = async () => true) {
  return restoreBackupFile(
    ledger,
    {
      sizeBytes: Buffer.byteLength(text),
      readText: async () => text,
    },
    confirmRestore,
  )
}

it('restores every type of record unchanged', async () => {
  insertEveryRecordType(source)

  await restoreText(target, buildBackupFile(source))

  expect(dumpRecords(target)).toEqual(dumpRecords(source))
  expect(Object.values(dumpRecords(target))).not.toContainEqual([])
})

it('changes nothing when the same file is restored twice', async () => {
  await restoreText(target, buildBackupFile(source))

  expect(await restoreText(target, buildBackupFile(source))).toEqual({ restoredCount: 0 })
  expect(dumpRecords(target)).toEqual(dumpRecords(source))
})

it('keeps an edit that is newer than the file', async () => {
  const text = buildBackupFile(source)
  updateRecord(source, 'entry', expense.id, { amountPaise: 900_00 })

  await restoreText(source, text)

  expect(listLiveRecords(source, 'entry')).toMatchObject([{ amountPaise: 900_00 }])
})

it('applies a deletion that is newer than the phone', async () => {
  await restoreText(target, buildBackupFile(source))
  deleteRecord(source, 'entry', expense.id)

  await restoreText(target, buildBackupFile(source))

  expect(listLiveRecords(target, 'entry')).toEqual([])
})

it('queues the restored records for backup', async () => {
  await restoreText(target, buildBackupFile(source))

  expect(countQueuedChanges(target).map(({ recordType }) => recordType)).toEqual([
    'crop_season',
    'entry',
    'field',
  ])
})

it("names the file's farmer, and stores nothing if the user declines", async () => {
  saveFarmSetting(source, 'farmerName', 'Mahesh')
  const confirmRestore = jest.fn().mockResolvedValue(false)

  await restoreText(target, buildBackupFile(source), confirmRestore)

  expect(confirmRestore).toHaveBeenCalledWith({ farmerName: 'Mahesh', entryCount: 1 })
  expect(Object.values(dumpRecords(target)).flat()).toEqual([])
})

it('leaves ID photos out', () => {
  saveIdPhotoName(source, insertSharecropper(source, []).id, 'photo.jpg')

  expect(buildBackupFile(source)).not.toMatch(/photo/i)
})

it('reads a file that an editor saved with a BOM, indentation and CRLF', async () => {
  const text = `\ufeff${JSON.stringify(JSON.parse(buildBackupFile(source)), null, 2).replaceAll('\n', '\r\n')}`

  expect(await restoreText(target, text)).toEqual({ restoredCount: 3 })
})

it.each([
  ['cut short', (text) => text.slice(0, -40), 'damaged'],
  ['empty', () => '', 'foreign'],
  ['a PDF', () => '%PDF-1.7', 'foreign'],
  ["another app's JSON", () => '{"version":1,"changes":[]}', 'foreign'],
  ['from a newer version', (text) => text.replace('"version":1', '"version":2'), 'newer_version'],
  [
    'holding an amount as text',
    (text) => text.replace('"amountPaise":50000', '"amountPaise":"500"'),
    'damaged',
  ],
  [
    'holding an impossible date',
    (text) => text.replace('"date":"2027-01-08"', '"date":"2027-02-30"'),
    'damaged',
  ],
])('refuses a file that is %s, and stores nothing', async (_description, alterText, problem) => {
  expect(await restoreText(target, alterText(buildBackupFile(source)))).toEqual({ problem })
  expect(Object.values(dumpRecords(target)).flat()).toEqual([])
})

it('refuses a file over 100 MB without reading it', async () => {
  const readText = jest.fn()

  expect(await restoreBackupFile(target, { sizeBytes: 100_000_001, readText })).toEqual({
    problem: 'too_large',
  })
  expect(readText).not.toHaveBeenCalled()
})

it('stores nothing when the phone is full', async () => {
  const device = createFakeDevice()
  const fullLedger = await openTestLedger(device)
  device.setState({ isStorageFull: true })

  await expect(restoreText(fullLedger, buildBackupFile(source))).rejects.toThrow('commit')
  expect(Object.values(dumpRecords(fullLedger)).flat()).toEqual([])
})
