/** The order is the fixed order of the category grid. */
export const EXPENSE_CATEGORIES = [
  'seed',
  'fertiliser',
  'pesticide',
  'labour',
  'irrigation',
  'machinery',
  'rent',
  'transport',
  'other',
] as const
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number]

export const CATEGORIES = [...EXPENSE_CATEGORIES, 'produce_sale'] as const
export type Category = (typeof CATEGORIES)[number]
