import { sql } from 'drizzle-orm'

import type { Store } from '../Store'
import { createSession, deleteAccount, deleteSession, findAccount } from './accountQueries'
import { deleteCodesRequestedBefore, updateSignInCodes } from './codeQueries'
import { type Database, createPool, runOnConnection } from './connections'
import { listRecords, saveRecords } from './recordQueries'

export interface PostgresStore extends Store {
  /** Forgets each address whose latest request for a code was before `time`. */
  deleteCodesRequestedBefore(time: Date): Promise<void>
  close(): Promise<void>
}

async function checkHealth(database: Database): Promise<void> {
  await database.execute(sql`select 1`)
}

export function createPostgresStore(databaseUrl: string): PostgresStore {
  const pool = createPool(databaseUrl)

  function bindToPool<Args extends unknown[], Result>(
    query: (database: Database, ...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => runOnConnection(pool, (database) => query(database, ...args))
  }

  return {
    checkHealth: bindToPool(checkHealth),
    updateSignInCodes: bindToPool(updateSignInCodes),
    deleteCodesRequestedBefore: bindToPool(deleteCodesRequestedBefore),
    createSession: bindToPool(createSession),
    findAccount: bindToPool(findAccount),
    deleteSession: bindToPool(deleteSession),
    saveRecords: bindToPool(saveRecords),
    listRecords: bindToPool(listRecords),
    deleteAccount: bindToPool(deleteAccount),
    close: () => pool.end(),
  }
}
