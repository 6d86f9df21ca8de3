import { randomUUID } from 'node:crypto'

import { Client, type QueryResultRow } from 'pg'

export interface TestDatabase {
  url: string
  query(text: string, values?: unknown[]): Promise<QueryResultRow[]>
  drop(): Promise<void>
}

async function runQuery(url: string, text: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client(url)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database beside the one in `DATABASE_URL`, whose data is never touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL
  if (!adminUrl) throw new Error('DATABASE_URL is not set')
  const name = `khetvahi_test_${randomUUID().replaceAll('-', '')}`
  await runQuery(adminUrl, `create database ${name} template template0 encoding 'UTF8'`)
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href

  return {
    url,
    query: (text, values) => runQuery(url, text, values),
    async drop() {
      await runQuery(adminUrl, `drop database ${name} with (force)`)
    },
  }
}
