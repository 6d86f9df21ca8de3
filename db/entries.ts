import { and, eq, sql } from 'drizzle-orm'

import type { EntrySum } from '@/domain/profit'
import type { Entry } from '@/domain/records'

import type { Ledger } from './ledger'
import { getRecord } from './records'
import { entries } from './schema'

/**
 * The query behind every profit and settlement figure. It is written out because drizzle's builder
 * and row mapping would cost more than SQLite does.
 */
export function sumEntries(ledger: Ledger, cropSeasonIds: readonly string[]): EntrySum[] {
  return ledger.database.all<EntrySum>(sql`
    select
      crop_season_id as cropSeasonId,
      category,
      type,
      handled_by_sharecropper_id as handledBySharecropperId,
      sum(amount_paise) as amountPaise
    from entries
    where crop_season_id in ${cropSeasonIds} and deleted = 0
    group by crop_season_id, category, type, handled_by_sharecropper_id`)
}

/** Returns the entry alone or, for a split cost, every entry of its group. */
export function listEntryParts(ledger: Ledger, entryId: string): Entry[] {
  const entry = getRecord(ledger, 'entry', entryId)
  if (entry.splitGroupId === null) return [entry]
  return ledger.database
    .select()
    .from(entries)
    .where(and(eq(entries.splitGroupId, entry.splitGroupId), eq(entries.deleted, entry.deleted)))
    .orderBy(sql`rowid`)
    .all()
}

export function listMatchingEntryIds(
  ledger: Ledger,
  match: Pick<Entry, 'cropSeasonId' | 'category' | 'amountPaise' | 'date'>,
): string[] {
  return ledger.database
    .select({ id: entries.id })
    .from(entries)
    .where(
      and(
        eq(entries.cropSeasonId, match.cropSeasonId),
        eq(entries.deleted, false),
        eq(entries.category, match.category),
        eq(entries.amountPaise, match.amountPaise),
        eq(entries.date, match.date),
      ),
    )
    .all()
    .map(({ id }) => id)
}
