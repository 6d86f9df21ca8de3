import type { Database, SqlJsStatic, Statement } from 'sql.js'

import type { DatabaseFile, SqlValue } from '@/platform/DatabaseFile'

import type { FakeDevice } from './fakeDevice'

/** Keeps the database between page loads. Without it, the database lives in memory. */
export interface DatabasePersistence {
  initialBytes: Uint8Array | undefined
  saveBytes(bytes: Uint8Array | undefined): void
}

export interface FakeDatabaseFile extends DatabaseFile {
  /** Discards the data and frees its memory, as uninstalling the app would. */
  remove(): void
}

/** Real SQLite, compiled to WebAssembly. Its data outlives a connection, as a file's does. */
export function createSqlJsDatabaseFile(
  sqlJs: SqlJsStatic,
  device: FakeDevice,
  persistence?: DatabasePersistence,
): FakeDatabaseFile {
  let database: Database | null = new sqlJs.Database(persistence?.initialBytes)

  function runQuery<Row>(
    sql: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    if (sql === 'commit' && device.getState().isStorageFull) {
      throw new Error('database or disk is full')
    }
    database ??= new sqlJs.Database()
    const rows: Row[] = []
    const statement = database.prepare(sql, parameters)
    try {
      while (statement.step()) rows.push(readRow(statement))
    } finally {
      statement.free()
    }
    if (sql === 'commit') persistence?.saveBytes(database.export())
    return rows
  }

  return {
    async open() {
      if (device.getState().isDatabaseUnreadable) throw new Error('disk I/O error')
      // In the normal locking mode, sql.js never frees the shared memory of a write-ahead log.
      runQuery('PRAGMA locking_mode = EXCLUSIVE', [], (row) => row.get())
      return {
        queryObjects: (sql, parameters) => runQuery(sql, parameters, (row) => row.getAsObject()),
        queryArrays: (sql, parameters) => runQuery(sql, parameters, (row) => row.get()),
        close: () => {},
      }
    },
    remove() {
      database?.close()
      database = null
      persistence?.saveBytes(undefined)
    },
  }
}
