import { buildExpense, buildSale } from '@/test/factories'

import { calculateProfit, getOutcome, sumByCategory } from './profit'

it('subtracts expenses from sales', () => {
  const entries = [buildSale({ rupees: 80_000 }), buildExpense({ rupees: 30_000 })]

  expect(calculateProfit(entries)).toEqual({
    salesPaise: 80_000_00,
    expensesPaise: 30_000_00,
    netPaise: 50_000_00,
  })
})

it.each([
  [0, 0, 'no_entries'],
  [0, 100, 'unsold'],
  [50, 100, 'loss'],
  [100, 100, 'break_even'],
  [150, 100, 'profit'],
])('classifies sales of %p and expenses of %p as %s', (salesPaise, expensesPaise, expected) => {
  expect(getOutcome({ salesPaise, expensesPaise, netPaise: salesPaise - expensesPaise })).toBe(
    expected,
  )
})

it('totals each category, largest first', () => {
  const entries = [
    buildExpense({ rupees: 300, category: 'seed' }),
    buildExpense({ rupees: 200, category: 'labour' }),
    buildExpense({ rupees: 250, category: 'labour' }),
  ]

  expect(sumByCategory(entries)).toEqual([
    { category: 'labour', amountPaise: 450_00 },
    { category: 'seed', amountPaise: 300_00 },
  ])
})
