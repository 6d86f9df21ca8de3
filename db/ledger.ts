import type { RecordType, SyncedRecord } from '@/domain/records'
import type { Clock } from '@/platform/Clock'
import type { DatabaseFile, SqliteConnection } from '@/platform/DatabaseFile'

import { type Database, prepareDatabase } from './database'

export interface LedgerAdapters {
  databaseFile: DatabaseFile
  clock: Clock
  createId: () => string
}

export interface LocalWrite {
  recordType: RecordType
  recordId: string
  /** Null when the write created the record. */
  previous: SyncedRecord | null
}

/** Describes one committed transaction. */
export interface LedgerCommit {
  /** The types whose queries must run again. Empty for device settings and the sync queue. */
  recordTypes: Set<RecordType>
  /** Whether the transaction added to the sync queue. */
  hasQueuedChanges: boolean
  /** What an undo must reverse. */
  localWrites: LocalWrite[]
}

export type LedgerListener = (commit: LedgerCommit) => void

/** The open account book. Every query and write takes it as its first parameter. */
export interface Ledger extends LedgerAdapters {
  connection: SqliteConnection
  database: Database
  listeners: Set<LedgerListener>
  /** Collects the changes of the open transaction; null when none is open. */
  pendingCommit: LedgerCommit | null
}

export async function openLedger({
  databaseFile,
  clock,
  createId,
}: LedgerAdapters): Promise<Ledger> {
  const connection = await databaseFile.open()
  const database = await prepareDatabase(connection)
  return {
    databaseFile,
    clock,
    createId,
    connection,
    database,
    listeners: new Set(),
    pendingCommit: null,
  }
}

/** Calls `listener` after each commit, and returns the function that unsubscribes it. */
export function subscribeToLedger(ledger: Ledger, listener: LedgerListener): () => void {
  ledger.listeners.add(listener)
  return () => {
    ledger.listeners.delete(listener)
  }
}

/**
 * Runs `write` atomically and then notifies the listeners. A nested call joins the open
 * transaction. `write` must be synchronous: the driver would commit at its first `await`.
 */
export function runTransaction<Result>(
  ledger: Ledger,
  write: (commit: LedgerCommit) => Result,
): Result {
  if (ledger.pendingCommit !== null) return write(ledger.pendingCommit)

  const commit: LedgerCommit = { recordTypes: new Set(), hasQueuedChanges: false, localWrites: [] }
  let result: Result
  ledger.pendingCommit = commit
  try {
    result = ledger.database.transaction(() => {
      const writeResult = write(commit)
      if (writeResult instanceof Promise) {
        throw new TypeError('runTransaction: write returned a promise; it must be synchronous')
      }
      return writeResult
    })
  } finally {
    ledger.pendingCommit = null
  }
  ledger.listeners.forEach((listener) => listener(commit))
  return result
}
