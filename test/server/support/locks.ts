import { setTimeout as sleep } from 'node:timers/promises'

import { Client } from 'pg'

export async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await sleep(10)
}

/** Runs `statement` in an open transaction, and returns the function that releases its locks. */
export async function holdLock(database, statement) {
  const client = new Client(database.url)
  await client.connect()
  await client.query(`begin; ${statement}`)
  return () => client.end()
}

/** Blocks every upload inside its statement until the returned function is called. */
export function blockUploads(database) {
  return holdLock(database, 'select from accounts for update')
}

export async function waitForBlockedQueries(database, queryCount) {
  await waitUntil(async () => {
    const rows = await database.query(`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `)
    return rows.length >= queryCount
  })
}
