import { eq, sql } from 'drizzle-orm'

import type { Account } from '../Store'
import type { Database } from './connections'
import { accounts, sessions } from './schema'

export async function createSession(
  database: Database,
  email: string,
  tokenHash: string,
): Promise<string> {
  const { rows } = await database.execute<{ account_id: string }>(sql`
    with account as (
      insert into accounts (email) values (${email})
      on conflict (email) do update set email = excluded.email
      returning id
    )
    insert into sessions (token_hash, account_id) select ${tokenHash}, id from account
    returning account_id
  `)
  return rows[0].account_id
}

export async function findAccount(database: Database, tokenHash: string): Promise<Account | null> {
  const [account] = await database
    .select({ id: accounts.id, lastSequence: accounts.lastSequence })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, tokenHash))
  return account ?? null
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
}

/** An upload in progress holds the account's row, so the cascade waits and removes its records too. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.execute(sql`
    with account as (delete from accounts where id = ${accountId} returning email)
    delete from sign_in_codes where email in (select email from account)
  `)
}
