import { randomUUID } from 'node:crypto'

import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { createSqlJsDatabaseFile } from '@/dev/fakes/sqlJsDatabaseFile'
import { createTestClock, insertCrop, loadSqlJs } from '@/test/ledger'

import { eraseLedger } from './erase'
import { openLedger } from './ledger'
import { saveDeviceSettings } from './settings'

it('leaves no deleted text in the bytes of the database', async () => {
  const saveBytes = jest.fn()
  const databaseFile = createSqlJsDatabaseFile(await loadSqlJs(), createFakeDevice(), { saveBytes })
  const ledger = await openLedger({ databaseFile, clock: createTestClock(), createId: randomUUID })
  const isNameInFile = () => Buffer.from(saveBytes.mock.lastCall[0]).includes('Private name')
  insertCrop(ledger, { fieldName: 'Private name' })
  expect(isNameInFile()).toBe(true)

  eraseLedger(ledger)
  // The stand-in exposes its bytes only at a commit.
  saveDeviceSettings(ledger, { language: 'hi' })

  expect(isNameInFile()).toBe(false)
})
