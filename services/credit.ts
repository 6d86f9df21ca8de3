import { listCounterparties, sumCredit } from '@/db/counterparties'
import { listEntries } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { listPayments } from '@/db/payments'
import { findRecord } from '@/db/records'
import { type CreditLine, buildCreditLines, getBalanceChangePaise } from '@/domain/credit'
import type { Counterparty } from '@/domain/records'

export interface CreditBalance extends Counterparty {
  /** Positive when the owner owes. */
  balancePaise: number
}

export interface CreditAccount extends CreditBalance {
  lines: CreditLine[]
}

/** Lists the largest balances first. */
export function listCreditBalances(ledger: Ledger): CreditBalance[] {
  const creditSums = sumCredit(ledger)
  return listCounterparties(ledger)
    .map((counterparty) => ({
      ...counterparty,
      balancePaise: creditSums
        .filter(({ counterpartyId }) => counterpartyId === counterparty.id)
        .reduce(
          (total, { kind, amountPaise }) => total + getBalanceChangePaise(kind, amountPaise),
          0,
        ),
    }))
    .sort((first, second) => Math.abs(second.balancePaise) - Math.abs(first.balancePaise))
}

export function findCreditAccount(ledger: Ledger, counterpartyId: string): CreditAccount | null {
  const counterparty = findRecord(ledger, 'counterparty', counterpartyId)
  const lines = buildCreditLines(
    listEntries(ledger, { counterpartyId }).reverse(),
    listPayments(ledger, counterpartyId),
  )
  return counterparty && { ...counterparty, lines, balancePaise: lines.at(-1)?.balancePaise ?? 0 }
}
