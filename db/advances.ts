import { and, desc, eq, sql, sum } from 'drizzle-orm'

import type { Advance } from '@/domain/records'
import type { AdvanceSum } from '@/domain/settlement'

import type { Ledger } from './ledger'
import { advances } from './schema'

export function sumAdvances(ledger: Ledger, sharecropperId: string): AdvanceSum[] {
  return ledger.database
    .select({ kind: advances.kind, amountPaise: sum(advances.amountPaise).mapWith(Number) })
    .from(advances)
    .where(and(eq(advances.sharecropperId, sharecropperId), eq(advances.deleted, false)))
    .groupBy(advances.kind)
    .all()
}

/** Lists one account's advances, repayments and payouts, latest first. */
export function listAdvances(ledger: Ledger, sharecropperId: string): Advance[] {
  return ledger.database
    .select()
    .from(advances)
    .where(and(eq(advances.sharecropperId, sharecropperId), eq(advances.deleted, false)))
    .orderBy(desc(advances.date), desc(sql`rowid`))
    .all()
}
