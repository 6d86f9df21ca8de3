// Opens a ledger on real SQLite and stores records in it through the production write path.
import { randomUUID } from 'node:crypto'

import initSqlJs from 'sql.js/dist/sql-wasm-inline.js'

import { addCrop } from '@/db/cropSeasons'
import { addField, listFields } from '@/db/fields'
import { openLedger } from '@/db/ledger'
import { createRecord } from '@/db/records'
import { RECORD_TABLES } from '@/db/schema'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { createSqlJsDatabaseFile } from '@/dev/fakes/sqlJsDatabaseFile'

import { buildAdvance, buildExpense, buildSale, buildSharecropper } from './factories'

export const loadSqlJs = () => initSqlJs()

/** Stands still, at 10:00 on 8 January 2027 in India, until `setNow` moves it. */
export function createTestClock() {
  let now = new Date('2027-01-08T10:00:00+05:30')
  return {
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant)
    },
  }
}

export async function openTestLedger(device = createFakeDevice()) {
  const databaseFile = createSqlJsDatabaseFile(await loadSqlJs(), device)
  return openLedger({ databaseFile, clock: createTestClock(), createId: randomUUID })
}

/** Adds the field too, unless one has that name. */
export function insertCrop(
  ledger,
  {
    cropName = 'cotton',
    fieldName = 'North plot',
    fieldAreaM2 = null,
    seasonName = 'kharif',
    year = 2026,
  } = {},
) {
  const field =
    listFields(ledger).find(({ name }) => name === fieldName) ??
    addField(ledger, { name: fieldName, surveyNumber: null, manualAreaM2: fieldAreaM2 })
  return addCrop(ledger, field.id, cropName, { seasonName, year })
}

export function insertExpense(ledger, crop, overrides) {
  return createRecord(ledger, 'entry', buildExpense({ cropSeasonId: crop.id, ...overrides }))
}

export function insertSale(ledger, crop, overrides) {
  return createRecord(ledger, 'entry', buildSale({ cropSeasonId: crop.id, ...overrides }))
}

export function insertSharecropper(ledger, crops, overrides = {}) {
  return createRecord(
    ledger,
    'sharecropper',
    buildSharecropper({ cropSeasonIds: crops.map(({ id }) => id), ...overrides }),
  )
}

export function insertAdvance(ledger, sharecropper, overrides) {
  return createRecord(
    ledger,
    'advance',
    buildAdvance({ sharecropperId: sharecropper.id, ...overrides }),
  )
}

/** Lists the stored records of one type that are not deleted. */
export function listLiveRecords(ledger, recordType) {
  return ledger.database
    .select()
    .from(RECORD_TABLES[recordType])
    .all()
    .filter((record) => !record.deleted)
}
