import type { Category } from './categories'
import { sumPaise } from './money'
import type { Entry } from './records'

/** One entry, or the sum of the entries that agree in every property but the amount. */
export type EntrySum = Pick<
  Entry,
  'cropSeasonId' | 'type' | 'category' | 'handledBySharecropperId' | 'amountPaise'
>

export interface Profit {
  salesPaise: number
  expensesPaise: number
  netPaise: number
}

export interface CategoryTotal {
  category: Category
  amountPaise: number
}

export type Outcome = 'profit' | 'loss' | 'unsold' | 'break_even' | 'no_entries'

export function calculateProfit(entries: readonly Pick<Entry, 'type' | 'amountPaise'>[]): Profit {
  const salesPaise = sumPaise(entries.filter((entry) => entry.type === 'sale'))
  const expensesPaise = sumPaise(entries.filter((entry) => entry.type === 'expense'))
  return { salesPaise, expensesPaise, netPaise: salesPaise - expensesPaise }
}

/** A negative net is a loss only once something has been sold. */
export function getOutcome({ salesPaise, expensesPaise, netPaise }: Profit): Outcome {
  if (salesPaise === 0) return expensesPaise === 0 ? 'no_entries' : 'unsold'
  if (netPaise === 0) return 'break_even'
  return netPaise > 0 ? 'profit' : 'loss'
}

/** Totals the entries by category, largest first. */
export function sumByCategory(entries: readonly CategoryTotal[]): CategoryTotal[] {
  const totals = new Map<Category, number>()
  for (const { category, amountPaise } of entries) {
    totals.set(category, (totals.get(category) ?? 0) + amountPaise)
  }
  return [...totals]
    .map(([category, amountPaise]) => ({ category, amountPaise }))
    .sort((first, second) => second.amountPaise - first.amountPaise)
}
