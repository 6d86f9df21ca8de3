import { and, eq } from 'drizzle-orm'

import type { Payment } from '@/domain/records'

import type { Ledger } from './ledger'
import { payments } from './schema'

export function listPayments(ledger: Ledger, counterpartyId: string): Payment[] {
  return ledger.database
    .select()
    .from(payments)
    .where(and(eq(payments.counterpartyId, counterpartyId), eq(payments.deleted, false)))
    .all()
}
