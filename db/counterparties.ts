import { and, eq, exists, isNotNull, or, sum } from 'drizzle-orm'

import { deriveCounterpartyId } from '@/domain/derivedIds'
import type { Counterparty, EntryType, PaymentDirection } from '@/domain/records'
import { cleanName, foldText } from '@/domain/text'

import type { Ledger } from './ledger'
import { createRecord, listRecords } from './records'
import { counterparties, entries, payments } from './schema'

export interface CreditSum {
  counterpartyId: string | null
  kind: EntryType | PaymentDirection
  amountPaise: number
}

/** Lists those with an entry or a payment, so a mistyped name disappears once it is corrected. */
export function listCounterparties({ database }: Ledger): Counterparty[] {
  const isInUse = [entries, payments].map((table) =>
    exists(
      database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.counterpartyId, counterparties.id), eq(table.deleted, false))),
    ),
  )
  return database
    .select()
    .from(counterparties)
    .where(or(...isInUse))
    .orderBy(counterparties.name)
    .all()
}

/**
 * Names that differ only in letter case or spacing are the same counterparty. `preferredId` decides
 * between two of one name, which a rename on another phone can leave.
 */
export function findOrCreateCounterparty(
  ledger: Ledger,
  name: string,
  preferredId?: string | null,
): Counterparty {
  const candidates = [...listCounterparties(ledger), ...listRecords(ledger, 'counterparty')]
  const matches = candidates.filter(
    (counterparty) => foldText(counterparty.name) === foldText(name),
  )
  const existing = matches.find(({ id }) => id === preferredId) ?? matches.at(0)
  if (existing) return existing

  const derivedId = deriveCounterpartyId(name)
  // The derived id is taken if an account had this name before it was renamed.
  const isIdFree = !candidates.some(({ id }) => id === derivedId)
  return createRecord(
    ledger,
    'counterparty',
    { name: cleanName(name) },
    isIdFree ? derivedId : undefined,
  )
}

/** Sums each counterparty's credit entries by type, and its payments by direction. */
export function sumCredit({ database }: Ledger): CreditSum[] {
  const sources = [
    { table: entries, kind: entries.type },
    { table: payments, kind: payments.direction },
  ]
  return sources.flatMap(({ table, kind }) =>
    database
      .select({
        counterpartyId: table.counterpartyId,
        kind,
        amountPaise: sum(table.amountPaise).mapWith(Number),
      })
      .from(table)
      .where(and(isNotNull(table.counterpartyId), eq(table.deleted, false)))
      .groupBy(table.counterpartyId, kind)
      .all(),
  )
}
