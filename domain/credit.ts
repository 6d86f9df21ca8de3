// A counterparty's running account. Like every balance, it is positive when the owner owes.
import { compareDates } from './dates'
import type { Entry, EntryType, Payment, PaymentDirection } from './records'

export interface CreditLine {
  id: string
  record: Entry | Payment
  /** The balance after this line. */
  balancePaise: number
}

const BALANCE_SIGNS: Record<EntryType | PaymentDirection, 1 | -1> = {
  expense: 1,
  paid: -1,
  sale: -1,
  received: 1,
}

export function getBalanceChangePaise(
  kind: EntryType | PaymentDirection,
  amountPaise: number,
): number {
  return BALANCE_SIGNS[kind] * amountPaise
}

export function isPayment(record: Entry | Payment): record is Payment {
  return 'direction' in record
}

/** Orders the lines by date. Within a day, entries come before the payments that settle them. */
export function buildCreditLines(
  entries: readonly Entry[],
  payments: readonly Payment[],
): CreditLine[] {
  const records = [...entries, ...payments].sort((first, second) =>
    compareDates(first.date, second.date),
  )
  let balancePaise = 0
  return records.map((record) => {
    balancePaise += getBalanceChangePaise(
      isPayment(record) ? record.direction : record.type,
      record.amountPaise,
    )
    return { id: record.id, record, balancePaise }
  })
}
