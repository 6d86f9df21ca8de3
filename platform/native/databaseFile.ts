import { type SQLiteDatabase, type SQLiteStatement, openDatabaseAsync } from 'expo-sqlite'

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
}
