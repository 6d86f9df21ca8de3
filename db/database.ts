import { drizzle } from 'drizzle-orm/expo-sqlite/driver'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import type { SQLiteDatabase } from 'expo-sqlite'

import type { SqlValue, SqliteConnection } from '@/platform/DatabaseFile'

import migrationBundle from './migrations/bundle.json'

export type Database = BaseSQLiteDatabase<'sync', unknown>

/**
 * Implements the part of expo-sqlite's client that drizzle's driver calls. The driver never
 * finalizes a statement, so preparation is deferred to `connection`, which does.
 */
function createDriverClient(connection: SqliteConnection): SQLiteDatabase {
  const prepareSync = (sql: string): object => ({
    executeSync(parameters: SqlValue[]) {
      const rows = connection.queryObjects(sql, parameters)
      return { getAllSync: () => rows, getFirstSync: () => rows[0] }
    },
    executeForRawResultSync(parameters: SqlValue[]) {
      const rows = connection.queryArrays(sql, parameters)
      return { getAllSync: () => rows }
    },
  })
  return { prepareSync } as SQLiteDatabase
}

/** Applies pending migrations in one transaction. A failure leaves the stored data unchanged. */
export async function prepareDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    connection.queryArrays('PRAGMA journal_mode = WAL', [])
    connection.queryArrays('PRAGMA synchronous = FULL', [])
    const database = drizzle(createDriverClient(connection), { casing: 'snake_case' })
    await migrate(database, migrationBundle)
    return database
  } catch (error) {
    connection.close()
    throw error
  }
}
