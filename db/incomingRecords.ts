// The write path of records that come from the server or a backup file. They keep their timestamps.
import { type Column, getTableColumns, getTableName } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

import type { IncomingRecord } from '@/domain/changes'
import { splitIntoChunks } from '@/domain/lists'
import { RECORD_TYPES } from '@/domain/recordChecks'
import type { RecordType } from '@/domain/records'
import type { SqlValue } from '@/platform/DatabaseFile'

import { type Ledger, runTransaction } from './ledger'
import { RECORD_TABLES, type RecordTable } from './schema'
import { dequeueRecords, enqueueRecords } from './syncQueue'

type RecordSource = 'server' | 'file'

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500
/** On a tie the server's copy wins everywhere, so that all phones converge on it. */
const WINNING_COMPARISONS = { server: '>=', file: '>' }

/**
 * Returns the ids of the records that won. Columns that `records` lack, the local file names, are
 * kept. The SQL is written out because drizzle's builder costs more per value than SQLite does.
 */
function upsertRecords(
  ledger: Ledger,
  recordType: RecordType,
  records: IncomingRecord['record'][],
  source: RecordSource,
): string[] {
  const table: RecordTable = RECORD_TABLES[recordType]
  const columns = Object.entries<Column>(getTableColumns(table)).filter(
    ([key]) => key in records[0],
  )
  const names = columns.map(([key]) => toSnakeCase(key))
  const rowPlaceholders = `(${names.map(() => '?').join()})`
  const statement = `
    insert into ${getTableName(table)} as stored (${names.join()})
    values ${records.map(() => rowPlaceholders).join()}
    on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}
    where excluded.updated_at ${WINNING_COMPARISONS[source]} stored.updated_at
    returning id`
  const values = records.flatMap((record) =>
    columns.map(([key, column]) =>
      record[key] === null ? null : column.mapToDriverValue(record[key]),
    ),
  )
  return ledger.connection.queryArrays(statement, values as SqlValue[]).map(([id]) => String(id))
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
        const storedIds = upsertRecords(ledger, recordType, chunk, source)
        if (source === 'server') dequeueRecords(ledger, recordType, storedIds)
        else enqueueRecords(ledger, recordType, storedIds)
        if (storedIds.length > 0) commit.recordTypes.add(recordType)
        storedCount += storedIds.length
      }
    }
    return storedCount
  })
}
