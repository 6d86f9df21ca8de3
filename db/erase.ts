import { RECORD_TYPES } from '@/domain/recordChecks'

import { type Ledger, runTransaction } from './ledger'
import { RECORD_TABLES, deviceSettings, syncQueue } from './schema'

/**
 * Deletes every row and leaves no trace of it in the database's files. The connection stays open
 * throughout, so a screen or a service that reads meanwhile sees an empty ledger, not an error.
 */
export function eraseLedger(ledger: Ledger): void {
  runTransaction(ledger, (commit) => {
    for (const table of [...Object.values(RECORD_TABLES), syncQueue, deviceSettings]) {
      ledger.database.delete(table).run()
    }
    RECORD_TYPES.forEach((recordType) => commit.recordTypes.add(recordType))
  })
  // Deleted rows stay readable in free pages and in the write-ahead log until both are discarded.
  ledger.connection.queryArrays('VACUUM', [])
  ledger.connection.queryArrays('PRAGMA wal_checkpoint(TRUNCATE)', [])
}
