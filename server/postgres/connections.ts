import { DrizzleQueryError } from 'drizzle-orm'
import { type NodePgDatabase, drizzle } from 'drizzle-orm/node-postgres'
import { DatabaseError, Pool, type PoolClient } from 'pg'

import { ApiError } from '../errors'

// A request ends at its first timeout, and the phone waits 10 s for the answer.
const CONNECTION_TIMEOUT_MS = 5000
const QUERY_TIMEOUT_MS = 4000
const MAX_CONNECTION_COUNT = 10

export type Database = NodePgDatabase

function ignoreError(): void {}

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // These two make PostgreSQL release the locks of a client that has timed out or vanished.
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  })
  // An 'error' event with no listener ends the process. The pool replaces a lost connection by
  // itself, and a query that was using the connection rejects.
  pool.on('error', ignoreError)
  pool.on('connect', (client) => client.on('error', ignoreError))
  return pool
}

/** Omits the messages of Drizzle and PostgreSQL, which quote the query's parameters. */
function describeFailure(error: unknown): string {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  if (cause instanceof DatabaseError) return `SQLSTATE ${cause.code}`
  const { code, message } = cause as NodeJS.ErrnoException
  return code ?? message
}

/**
 * Runs `operation` on one pooled connection. A failure becomes a 503 and closes the connection,
 * which rolls back an open transaction without waiting for a server that may not answer.
 */
export async function runOnConnection<Result>(
  pool: Pool,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  let client: PoolClient | undefined
  try {
    client = await pool.connect()
    const result = await operation(drizzle({ client, casing: 'snake_case' }))
    client.release()
    return result
  } catch (error) {
    client?.release(true)
    const logDetail = describeFailure(error)
    throw new ApiError(503, 'database_unavailable', 'The database is unavailable', logDetail)
  }
}
