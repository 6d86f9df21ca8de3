import { File } from 'expo-file-system'
import {
  type SQLiteDatabase,
  type SQLiteStatement,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite'

import type { DatabaseFile, SqliteConnection } from '../DatabaseFile'

const DATABASE_NAME = 'khetvahi.db'

function createConnection(database: SQLiteDatabase): SqliteConnection {
  function runStatement<Rows>(sql: string, readRows: (statement: SQLiteStatement) => Rows): Rows {
    const statement = database.prepareSync(sql)
    try {
      return readRows(statement)
    } finally {
      statement.finalizeSync()
    }
  }

  return {
    queryObjects: (sql, parameters) =>
      runStatement(sql, (statement) => statement.executeSync(parameters).getAllSync()),
    queryArrays: (sql, parameters) =>
      runStatement(sql, (statement) => statement.executeForRawResultSync(parameters).getAllSync()),
    close: () => database.closeSync(),
  }
}

export const databaseFile: DatabaseFile = {
  // The background task opens and closes its own connection, which must not be the app's.
  open: async () =>
    createConnection(await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true })),

  async remove() {
    await deleteDatabaseAsync(DATABASE_NAME)
    for (const suffix of ['-wal', '-shm']) {
      const journalFile = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix)
      if (journalFile.exists) journalFile.delete()
    }
  },
}
