import { eq, sql } from 'drizzle-orm'

import type { Sharecropper } from '@/domain/records'

import type { Ledger } from './ledger'
import { sharecroppers } from './schema'

/** Lists the accounts, active and settled, in the order in which they were added. */
export function listSharecroppers(ledger: Ledger): Sharecropper[] {
  return ledger.database
    .select()
    .from(sharecroppers)
    .where(eq(sharecroppers.deleted, false))
    .orderBy(sql`rowid`)
    .all()
}
