// The single write path: a record and its sync queue row commit together.
import { desc, eq } from 'drizzle-orm'

import type { RecordType, RecordValues, RecordsByType, SyncedRecord } from '@/domain/records'

import { type Ledger, runTransaction } from './ledger'
import { RECORD_TABLES, type RecordTable } from './schema'
import { enqueueRecords } from './syncQueue'

/** Returns the stored record, even if it is marked deleted. */
export function findRecord<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  id: string,
): RecordsByType[Type] | null {
  const table: RecordTable = RECORD_TABLES[recordType]
  const row = ledger.database.select().from(table).where(eq(table.id, id)).get()
  return (row ?? null) as RecordsByType[Type] | null
}

/** Like `findRecord`, for a record that must exist. */
export function getRecord<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  id: string,
): RecordsByType[Type] {
  const record = findRecord(ledger, recordType, id)
  if (record === null) throw new Error(`No ${recordType} record has id ${id}`)
  return record
}

/** Lists every stored record of a type, including those marked deleted. */
export function listRecords<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
): RecordsByType[Type][] {
  const table: RecordTable = RECORD_TABLES[recordType]
  return ledger.database.select().from(table).all() as RecordsByType[Type][]
}

export function listDeletedRecords<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  limit: number,
): RecordsByType[Type][] {
  const table: RecordTable = RECORD_TABLES[recordType]
  return ledger.database
    .select()
    .from(table)
    .where(eq(table.deleted, true))
    .orderBy(desc(table.updatedAt))
    .limit(limit)
    .all() as RecordsByType[Type][]
}

function writeRecord<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  values: Omit<SyncedRecord, 'updatedAt'>,
  previous: SyncedRecord | null,
): RecordsByType[Type] {
  const now = ledger.clock.getNow()
  // An edit must win over the version that it edited, even if the clock has since gone back.
  const earliestTime = previous === null ? 0 : Date.parse(previous.updatedAt) + 1
  const updatedAt = new Date(Math.max(now.getTime(), earliestTime)).toISOString()
  const record = { ...values, updatedAt } as RecordsByType[Type]
  const table: RecordTable = RECORD_TABLES[recordType]

  runTransaction(ledger, (commit) => {
    ledger.database
      .insert(table)
      .values(record)
      .onConflictDoUpdate({ target: table.id, set: record })
      .run()
    enqueueRecords(ledger, recordType, [record.id])
    commit.recordTypes.add(recordType)
    commit.localWrites.push({ recordType, recordId: record.id, previous })
  })
  return record
}

/** Creates a record. Pass `id` only for a record whose id is fixed or derived; it replaces any stored one. */
export function createRecord<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  values: RecordValues<RecordsByType[Type]>,
  id?: string,
): RecordsByType[Type] {
  const previous = id === undefined ? null : findRecord(ledger, recordType, id)
  const record = { ...values, id: id ?? ledger.createId(), deleted: false }
  return writeRecord(ledger, recordType, record, previous)
}

export function updateRecord<Type extends RecordType>(
  ledger: Ledger,
  recordType: Type,
  id: string,
  changes: Partial<Omit<RecordsByType[Type], 'id' | 'updatedAt'>>,
): RecordsByType[Type] {
  const previous = getRecord(ledger, recordType, id)
  return writeRecord(ledger, recordType, { ...previous, ...changes, id }, previous)
}

/** Marks the record deleted. The row stays, so that the deletion can be backed up and undone. */
export function deleteRecord(ledger: Ledger, recordType: RecordType, id: string): void {
  updateRecord(ledger, recordType, id, { deleted: true })
}

export function undeleteRecord(ledger: Ledger, recordType: RecordType, id: string): void {
  updateRecord(ledger, recordType, id, { deleted: false })
}

/** Runs `write` in one transaction and returns the function that reverses its record writes. */
export function runUndoableTransaction(ledger: Ledger, write: () => void): () => void {
  const localWrites = runTransaction(ledger, (commit) => {
    write()
    return commit.localWrites
  })
  return () =>
    runTransaction(ledger, () => {
      for (const { recordType, recordId, previous } of localWrites.toReversed()) {
        updateRecord(ledger, recordType, recordId, previous ?? { deleted: true })
      }
    })
}
