// The write path of records that come from the server or a backup file. They keep their timestamps.
import { type SQL, getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

import type { IncomingRecord } from '@/domain/changes'
import { splitIntoChunks } from '@/domain/lists'
import { RECORD_TYPES } from '@/domain/recordChecks'
import type { RecordType, SyncedRecord } from '@/domain/records'

import { type Ledger, runTransaction } from './ledger'
import { RECORD_TABLES, type RecordTable } from './schema'
import { MAX_ROWS_PER_STATEMENT, dequeueRecords, enqueueRecords } from './syncQueue'

type RecordSource = 'server' | 'file'

/** Returns the records that won. Columns that `records` lack, the local file names, are kept. */
function upsertRecords(
  ledger: Ledger,
  recordType: RecordType,
  records: SyncedRecord[],
  source: RecordSource,
): Pick<SyncedRecord, 'id' | 'deleted'>[] {
  const table: RecordTable = RECORD_TABLES[recordType]
  const incomingColumns = Object.keys(records[0]).map((key): [string, SQL] => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ])
  // On a tie the server's copy wins everywhere, so that all phones converge on it.
  const isWinner =
    source === 'server'
      ? sql`excluded.updated_at >= ${table.updatedAt}`
      : sql`excluded.updated_at > ${table.updatedAt}`
  return ledger.database
    .insert(table)
    .values(records as RecordTable['$inferInsert'][])
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(incomingColumns),
      setWhere: isWinner,
    })
    .returning({ id: table.id, deleted: table.deleted })
    .all()
}

/**
 * Stores each record that is later than the local one, in one transaction, and returns how many
 * were stored. One from the server leaves the sync queue; one from a file joins it.
 */
export function mergeIncomingRecords(
  ledger: Ledger,
  incoming: readonly IncomingRecord[],
  source: RecordSource,
): number {
  return runTransaction(ledger, (commit) => {
    let storedCount = 0
    for (const recordType of RECORD_TYPES) {
      const records = incoming
        .filter((item) => item.recordType === recordType)
        .map((item) => item.record)
      for (const chunk of splitIntoChunks(records, MAX_ROWS_PER_STATEMENT)) {
        const storedRecords = upsertRecords(ledger, recordType, chunk, source)
        if (source === 'server') dequeueRecords(ledger, recordType, storedRecords)
        else enqueueRecords(ledger, recordType, storedRecords)
        if (storedRecords.length > 0) commit.recordTypes.add(recordType)
        storedCount += storedRecords.length
      }
    }
    return storedCount
  })
}
