import { RECORD_TYPES } from '@/domain/recordChecks'

import { prepareDatabase } from './database'
import { type Ledger, runTransaction } from './ledger'
import { RECORD_TABLES, deviceSettings, syncQueue } from './schema'

export function deleteAllRows(ledger: Ledger): void {
  runTransaction(ledger, (commit) => {
    for (const table of [...Object.values(RECORD_TABLES), syncQueue, deviceSettings]) {
      ledger.database.delete(table).run()
    }
    RECORD_TYPES.forEach((recordType) => commit.recordTypes.add(recordType))
  })
}

/** Replaces the file with an empty one, because deleted rows can be recovered from its free pages. */
export async function recreateDatabaseFile(ledger: Ledger): Promise<void> {
  ledger.connection.close()
  try {
    await ledger.databaseFile.remove()
  } finally {
    ledger.connection = await ledger.databaseFile.open()
    ledger.database = await prepareDatabase(ledger.connection)
  }
}
