// Opens a ledger on real SQLite and stores records in it through the production write path.
import { randomUUID } from 'node:crypto'

import initSqlJs from 'sql.js/dist/sql-wasm-inline.js'

import { addCrop } from '@/db/cropSeasons'
import { addField, listFields } from '@/db/fields'
import { openLedger } from '@/db/ledger'
import { createRecord, listRecords, updateRecord } from '@/db/records'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { createSqlJsDatabaseFile } from '@/dev/fakes/sqlJsDatabaseFile'
import { addSampleFarm } from '@/dev/sampleFarm/addSampleFarm'
import { RECORD_TYPES } from '@/domain/recordChecks'
import { addReminder } from '@/services/reminders/editing'
import { settleAndCarryAccount } from '@/services/sharecroppers/settling'

import {
  buildAdvance,
  buildAgreement,
  buildExpense,
  buildSale,
  buildSharecropper,
} from './factories'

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
  return listRecords(ledger, recordType).filter((record) => !record.deleted)
}

export function insertReminder(ledger, overrides) {
  return addReminder(ledger, {
    kind: 'rent',
    title: null,
    amountPaise: null,
    notifyDaysBefore: 3,
    repeatIntervalMonths: null,
    ...overrides,
  })
}

/** Adds the sample farm, and a value for each type and nested structure that it lacks. */
export function insertEveryRecordType(ledger) {
  addSampleFarm(ledger, 'gu')
  settleAndCarryAccount(ledger, listRecords(ledger, 'sharecropper')[0].id)
  updateRecord(ledger, 'field', listFields(ledger)[0].id, {
    boundary: [
      [22.3, 70.8],
      [22.3, 70.801],
      [22.301, 70.8],
    ],
    areaM2: 5705.123456789,
  })
  insertSharecropper(ledger, [], { sharePercent: 100 / 3 })
  insertReminder(ledger, { dueDate: '2027-02-01', title: 'ભાડું 🌾', repeatIntervalMonths: 12 })
  createRecord(ledger, 'agreement', buildAgreement())
}

/** Returns every stored record, deleted ones included, by type and in id order. */
export function dumpRecords(ledger) {
  const sortById = (records) => records.sort((first, second) => (first.id < second.id ? -1 : 1))
  return Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, sortById(listRecords(ledger, recordType))]),
  )
}
