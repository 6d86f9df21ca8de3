import { type SQL, and, eq, exists, or, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'

import type { Sharecropper } from '@/domain/records'

import { type Ledger, runTransaction } from './ledger'
import { advances, entries, sharecroppers } from './schema'

function buildHasDependentsCondition({ database }: Ledger): SQL | undefined {
  const ownAdvances = database
    .select({ id: advances.id })
    .from(advances)
    .where(and(eq(advances.sharecropperId, sharecroppers.id), eq(advances.deleted, false)))
  const handledEntries = database
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.handledBySharecropperId, sharecroppers.id), eq(entries.deleted, false)))
  const earlier = alias(sharecroppers, 'earlier')
  const carriedAccounts = database
    .select({ id: earlier.id })
    .from(earlier)
    .where(eq(earlier.carriedToSharecropperId, sharecroppers.id))
  return or(exists(carriedAccounts), exists(ownAdvances), exists(handledEntries))
}

/**
 * Lists the accounts, active and settled, in the order in which they were added. One that another
 * phone deleted stays for as long as money is recorded against it.
 */
export function listSharecroppers(ledger: Ledger): Sharecropper[] {
  return ledger.database
    .select()
    .from(sharecroppers)
    .where(or(eq(sharecroppers.deleted, false), buildHasDependentsCondition(ledger)))
    .orderBy(sql`rowid`)
    .all()
}

/** Whether an advance, an entry or an opening balance depends on the account. */
export function hasSharecropperDependents(ledger: Ledger, sharecropperId: string): boolean {
  const row = ledger.database
    .select({ id: sharecroppers.id })
    .from(sharecroppers)
    .where(and(eq(sharecroppers.id, sharecropperId), buildHasDependentsCondition(ledger)))
    .get()
  return row !== undefined
}

/** The photo's name stays on this phone, so the record is neither stamped nor queued. */
export function saveIdPhotoName(
  ledger: Ledger,
  sharecropperId: string,
  photoName: string | null,
): void {
  runTransaction(ledger, (commit) => {
    ledger.database
      .update(sharecroppers)
      .set({ idPhotoLocalUri: photoName })
      .where(eq(sharecroppers.id, sharecropperId))
      .run()
    commit.recordTypes.add('sharecropper')
  })
}
