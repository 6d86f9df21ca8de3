import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm'

import type { Change } from '@/domain/backupProtocol'
import { buildChange } from '@/domain/changes'
import type { RecordType } from '@/domain/records'

import { type Ledger, runTransaction } from './ledger'
import { type QueueFailureReason, RECORD_TABLES, type RecordTable, syncQueue } from './schema'

export interface QueuedChange {
  sequence: number
  recordType: RecordType
  change: Change
}

export interface QueueCount {
  recordType: RecordType
  /** Null for the changes that are waiting. */
  failureReason: QueueFailureReason | null
  changeCount: number
}

/** A record that is already queued keeps its position, and any failure is forgotten. */
export function enqueueRecords(
  ledger: Ledger,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  const queuedAt = ledger.clock.getNow().toISOString()
  runTransaction(ledger, (commit) => {
    // The ids travel as one JSON parameter, so there can be any number of them.
    ledger.database.run(sql`
      insert into ${syncQueue} (record_type, record_id, op, queued_at, attempt_count)
      select ${recordType}, id, iif(deleted, 'delete', 'upsert'), ${queuedAt}, 0
      from ${RECORD_TABLES[recordType]}
      where id in (select ids.value from json_each(${JSON.stringify(recordIds)}) as ids)
      on conflict (record_type, record_id)
      do update set op = excluded.op, attempt_count = 0, failure_reason = null`)
    commit.hasQueuedChanges ||= recordIds.length > 0
  })
}

export function dequeueRecords(
  ledger: Ledger,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  ledger.database
    .delete(syncQueue)
    .where(and(eq(syncQueue.recordType, recordType), inArray(syncQueue.recordId, recordIds)))
    .run()
}

/** Reads the current version of the records at the given queue positions. */
function readChanges(
  ledger: Ledger,
  rows: readonly Omit<QueuedChange, 'change'>[],
): QueuedChange[] {
  const changes = [...new Set(rows.map((row) => row.recordType))].flatMap((recordType) => {
    const sequences = rows.filter((row) => row.recordType === recordType).map((row) => row.sequence)
    const table: RecordTable = RECORD_TABLES[recordType]
    return ledger.database
      .select({ sequence: syncQueue.sequence, record: table })
      .from(syncQueue)
      .innerJoin(table, eq(table.id, syncQueue.recordId))
      .where(inArray(syncQueue.sequence, sequences))
      .all()
      .map(({ sequence, record }) => ({
        sequence,
        recordType,
        change: buildChange(recordType, record),
      }))
  })
  return changes.sort((first, second) => first.sequence - second.sequence)
}

/** Lists the changes that have not failed, oldest first. */
export function listWaitingChanges(ledger: Ledger, limit: number): QueuedChange[] {
  const { sequence, recordType, failureReason } = syncQueue
  return readChanges(
    ledger,
    ledger.database
      .select({ sequence, recordType })
      .from(syncQueue)
      .where(isNull(failureReason))
      .orderBy(sequence)
      .limit(limit)
      .all(),
  )
}

/** The server's answer applies only to a record that has not been edited since it was sent. */
function listUnchangedSequences(ledger: Ledger, sentChanges: readonly QueuedChange[]): number[] {
  const getVersionKey = ({ change }: QueuedChange): string =>
    `${change.recordType}/${change.recordId}/${change.updatedAt}`
  const sentVersions = new Set(sentChanges.map(getVersionKey))
  return readChanges(ledger, sentChanges)
    .filter((current) => sentVersions.has(getVersionKey(current)))
    .map(({ sequence }) => sequence)
}

export function acknowledgeChanges(ledger: Ledger, sentChanges: readonly QueuedChange[]): void {
  runTransaction(ledger, () => {
    ledger.database
      .delete(syncQueue)
      .where(inArray(syncQueue.sequence, listUnchangedSequences(ledger, sentChanges)))
      .run()
  })
}

/** With a null `failureReason`, the changes keep waiting. */
export function recordFailedAttempt(
  ledger: Ledger,
  sentChanges: readonly QueuedChange[],
  failureReason: QueueFailureReason | null,
): void {
  runTransaction(ledger, () => {
    ledger.database
      .update(syncQueue)
      .set({ attemptCount: sql`${syncQueue.attemptCount} + 1`, failureReason })
      .where(inArray(syncQueue.sequence, listUnchangedSequences(ledger, sentChanges)))
      .run()
  })
}

/** Puts the changes that failed for one of `reasons` back among the waiting ones. */
export function clearFailures(ledger: Ledger, reasons: QueueFailureReason[]): void {
  runTransaction(ledger, () => {
    ledger.database
      .update(syncQueue)
      .set({ failureReason: null })
      .where(inArray(syncQueue.failureReason, reasons))
      .run()
  })
}

export function countQueuedChanges(ledger: Ledger): QueueCount[] {
  const { recordType, failureReason } = syncQueue
  return ledger.database
    .select({ recordType, failureReason, changeCount: count() })
    .from(syncQueue)
    .groupBy(recordType, failureReason)
    .all()
}
