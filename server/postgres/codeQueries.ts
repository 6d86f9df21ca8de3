import { eq, lt, sql } from 'drizzle-orm'

import type { CodeUpdate, SignInCode } from '../Store'
import type { Database } from './connections'
import { signInCodes } from './schema'

export async function updateSignInCodes<Result>(
  database: Database,
  email: string,
  update: (codes: SignInCode[]) => CodeUpdate<Result>,
): Promise<Result> {
  // Not `database.transaction`: after a timeout, its rollback would wait for a second timeout.
  await database.execute(sql`begin`)
  // Unlike SELECT FOR UPDATE, the upsert also locks an address that has no row yet.
  const [stored] = await database
    .insert(signInCodes)
    .values({ email, codes: [] })
    .onConflictDoUpdate({ target: signInCodes.email, set: { email } })
    .returning()

  const { codes, result } = update(stored.codes)
  const latestCode = codes.at(-1)
  if (latestCode === undefined) {
    await database.delete(signInCodes).where(eq(signInCodes.email, email))
  } else {
    await database
      .update(signInCodes)
      .set({ codes, lastRequestedAt: new Date(latestCode.requestedAtMs) })
      .where(eq(signInCodes.email, email))
  }
  await database.execute(sql`commit`)
  return result
}

export async function deleteCodesRequestedBefore(database: Database, time: Date): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.lastRequestedAt, time))
}
