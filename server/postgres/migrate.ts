import { join } from 'node:path'

import { DrizzleQueryError } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Client } from 'pg'

const CONNECTION_TIMEOUT_MS = 10_000

/** Applies pending migrations. Instances that start together apply them one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // Not the pool: a migration may run longer than the pool's statement timeout.
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  // A lost connection also rejects the running query, which is reported below.
  client.on('error', () => {})
  try {
    await client.connect()
    // The lock lasts until the connection ends.
    await client.query(`select pg_advisory_lock(hashtext('khetvahi migrations'))`)
    await migrate(drizzle({ client }), { migrationsFolder: join(__dirname, 'migrations') })
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : error
    const { code, message } = cause as NodeJS.ErrnoException
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${message || code}`, { cause })
  } finally {
    await client.end()
  }
}
