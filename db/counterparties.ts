import { eq } from 'drizzle-orm'

import type { Counterparty } from '@/domain/records'
import { cleanName, foldText } from '@/domain/text'

import type { Ledger } from './ledger'
import { createRecord } from './records'
import { counterparties } from './schema'

export function listCounterparties(ledger: Ledger): Counterparty[] {
  return ledger.database
    .select()
    .from(counterparties)
    .where(eq(counterparties.deleted, false))
    .orderBy(counterparties.name)
    .all()
}

/** Names that differ only in letter case or spacing are the same counterparty. */
export function findOrCreateCounterparty(ledger: Ledger, name: string): Counterparty {
  const existing = listCounterparties(ledger).find(
    (counterparty) => foldText(counterparty.name) === foldText(name),
  )
  return existing ?? createRecord(ledger, 'counterparty', { name: cleanName(name) })
}
