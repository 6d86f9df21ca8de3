import { and, eq, inArray, sql, sum } from 'drizzle-orm'

import type { EntrySum } from '@/domain/profit'
import type { Entry } from '@/domain/records'

import type { Ledger } from './ledger'
import { getRecord } from './records'
import { entries } from './schema'

/** The query behind every profit and settlement figure. Deleted entries are excluded. */
export function sumEntries(ledger: Ledger, cropSeasonIds: readonly string[]): EntrySum[] {
  const { cropSeasonId, category, type, handledBySharecropperId } = entries
  return ledger.database
    .select({
      cropSeasonId,
      category,
      type,
      handledBySharecropperId,
      amountPaise: sum(entries.amountPaise).mapWith(Number),
    })
    .from(entries)
    .where(and(inArray(cropSeasonId, cropSeasonIds), eq(entries.deleted, false)))
    .groupBy(cropSeasonId, category, type, handledBySharecropperId)
    .all()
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
