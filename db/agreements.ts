import { and, desc, eq } from 'drizzle-orm'

import type { Agreement } from '@/domain/records'

import type { Ledger } from './ledger'
import { agreements } from './schema'

export function listAgreements(ledger: Ledger, sharecropperId: string): Agreement[] {
  return ledger.database
    .select()
    .from(agreements)
    .where(and(eq(agreements.sharecropperId, sharecropperId), eq(agreements.deleted, false)))
    .orderBy(desc(agreements.createdAt))
    .all()
}
