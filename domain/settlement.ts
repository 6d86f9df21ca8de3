import { roundPaise, sumPaise } from './money'
import { type EntrySum, calculateProfit, sumByCategory } from './profit'
import type {
  Advance,
  AdvanceKind,
  ExpenseRule,
  ExpenseShareLine,
  Settlement,
  Sharecropper,
} from './records'
import { filterLinkedSharecroppers, getExpenseRule, sumSharePercents } from './shareTerms'

export type AdvanceSum = Pick<Advance, 'kind' | 'amountPaise'>

interface SettlementInputs {
  sharecropper: Sharecropper
  /** Entries of crops that are not linked to the share-cropper are ignored. */
  entries: readonly EntrySum[]
  advances: readonly AdvanceSum[]
  /** Every account of the farm. It matters where several share a crop, or a balance was carried. */
  allSharecroppers?: readonly Sharecropper[]
}

/**
 * Returns the fraction of `expense` borne by a share-cropper whose rule is to pay it in full.
 * No expense is charged twice, so all such payers divide what is left after those who pay by share.
 */
function calculateFullPayerFraction(
  sharecropper: Sharecropper,
  expense: EntrySum,
  allSharecroppers: readonly Sharecropper[],
): number {
  const others = filterLinkedSharecroppers(allSharecroppers, [{ id: expense.cropSeasonId }]).filter(
    ({ id }) => id !== sharecropper.id,
  )
  const filterByRule = (rule: ExpenseRule): Sharecropper[] =>
    others.filter((other) => getExpenseRule(other, expense.category) === rule)

  const remainingFraction = Math.max(0, 1 - sumSharePercents(filterByRule('shared_by_share')) / 100)
  const fullPayers = [sharecropper, ...filterByRule('sharecropper_pays')]
  const fullPayersPercent = sumSharePercents(fullPayers)
  if (fullPayersPercent === 0) return remainingFraction / fullPayers.length
  return remainingFraction * (sharecropper.sharePercent / fullPayersPercent)
}

function calculateExpenseShares(
  sharecropper: Sharecropper,
  expenses: readonly EntrySum[],
  allSharecroppers: readonly Sharecropper[],
): ExpenseShareLine[] {
  const lines = (['shared_by_share', 'sharecropper_pays'] as const).map((rule) => {
    const ruleExpenses = expenses.filter(
      (expense) => getExpenseRule(sharecropper, expense.category) === rule,
    )
    let exactSharePaise = 0
    for (const expense of ruleExpenses) {
      const fraction =
        rule === 'shared_by_share'
          ? sharecropper.sharePercent / 100
          : calculateFullPayerFraction(sharecropper, expense, allSharecroppers)
      exactSharePaise += fraction * expense.amountPaise
    }
    return {
      rule,
      categoryTotals: sumByCategory(ruleExpenses),
      expensesPaise: sumPaise(ruleExpenses),
      sharePaise: roundPaise(exactSharePaise),
    }
  })
  return lines.filter((line) => line.expensesPaise > 0)
}

/** Derived rather than stored, so that it ends whenever the earlier account becomes active again. */
function calculateOpeningBalancePaise(
  sharecropper: Sharecropper,
  allSharecroppers: readonly Sharecropper[],
): number {
  return allSharecroppers
    .filter((account) => account.carriedToSharecropperId === sharecropper.id)
    .reduce(
      (totalPaise, account) => totalPaise + (account.settlementSnapshot?.balancePaise ?? 0),
      0,
    )
}

export function calculateSettlement({
  sharecropper,
  entries,
  advances,
  allSharecroppers = [],
}: SettlementInputs): Settlement {
  const linkedEntries = entries.filter((entry) =>
    sharecropper.cropSeasonIds.includes(entry.cropSeasonId),
  )
  const expenses = linkedEntries.filter((entry) => entry.type === 'expense')
  const handled = calculateProfit(
    linkedEntries.filter((entry) => entry.handledBySharecropperId === sharecropper.id),
  )
  const sumAdvances = (kind: AdvanceKind): number =>
    sumPaise(advances.filter((advance) => advance.kind === kind))

  const { salesPaise } = calculateProfit(linkedEntries)
  const salesSharePaise = roundPaise((salesPaise * sharecropper.sharePercent) / 100)
  const expenseShares = calculateExpenseShares(sharecropper, expenses, allSharecroppers)
  const lines = {
    openingBalancePaise: calculateOpeningBalancePaise(sharecropper, allSharecroppers),
    salesPaise,
    salesSharePaise,
    expenseShares,
    entitlementPaise: expenseShares.reduce(
      (restPaise, line) => restPaise - line.sharePaise,
      salesSharePaise,
    ),
    expensesPaidPaise: handled.expensesPaise,
    salesReceivedPaise: handled.salesPaise,
    advancesPaise: sumAdvances('advance'),
    payoutsPaise: sumAdvances('payout'),
    repaymentsPaise: sumAdvances('repayment'),
  }
  const creditsPaise =
    lines.openingBalancePaise +
    lines.entitlementPaise +
    lines.expensesPaidPaise +
    lines.repaymentsPaise
  const debitsPaise = lines.salesReceivedPaise + lines.advancesPaise + lines.payoutsPaise
  return { ...lines, balancePaise: creditsPaise - debitsPaise }
}

/** Returns the net of `entries` less every share-cropper's entitlement in them. */
export function calculateOwnerNetPaise(
  entries: readonly EntrySum[],
  allSharecroppers: readonly Sharecropper[],
): number {
  return allSharecroppers
    .map((sharecropper) =>
      calculateSettlement({ sharecropper, entries, advances: [], allSharecroppers }),
    )
    .reduce(
      (restPaise, settlement) => restPaise - settlement.entitlementPaise,
      calculateProfit(entries).netPaise,
    )
}
