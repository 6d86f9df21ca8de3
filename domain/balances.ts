export interface BalanceTotals {
  payablePaise: number
  receivablePaise: number
}

/** Totals balances, which are positive when the owner owes. One never offsets another's. */
export function sumBalances(balancesPaise: readonly number[]): BalanceTotals {
  return {
    payablePaise: balancesPaise.reduce((total, balance) => total + Math.max(balance, 0), 0),
    receivablePaise: balancesPaise.reduce((total, balance) => total + Math.max(-balance, 0), 0),
  }
}

export function getBalanceDirection(
  balancePaise: number,
): 'payable' | 'receivable' | 'nothingOwed' {
  if (balancePaise === 0) return 'nothingOwed'
  return balancePaise > 0 ? 'payable' : 'receivable'
}
