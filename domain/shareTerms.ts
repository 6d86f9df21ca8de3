import { type Category, EXPENSE_CATEGORIES } from './categories'
import type { CategoryExpenseRules, ExpenseRule, Sharecropper } from './records'

export const SHARE_FRACTIONS = [
  { name: 'half', figure: '1/2', sharePercent: 100 / 2 },
  { name: 'third', figure: '1/3', sharePercent: 100 / 3 },
  { name: 'quarter', figure: '1/4', sharePercent: 100 / 4 },
  { name: 'fifth', figure: '1/5', sharePercent: 100 / 5 },
] as const

/** Absorbs the binary rounding of one third. */
const PERCENT_TOLERANCE = 1e-9

export type ExpenseTerms = Pick<Sharecropper, 'expenseRule' | 'categoryExpenseRules'>
export type ShareTerms = ExpenseTerms &
  Pick<Sharecropper, 'sharePercent' | 'cropSeasonIds' | 'settlementDate'>

export function findShareFraction(
  sharePercent: number,
): (typeof SHARE_FRACTIONS)[number] | undefined {
  return SHARE_FRACTIONS.find((fraction) => fraction.sharePercent === sharePercent)
}

export function getExpenseRule(terms: ExpenseTerms, category: Category): ExpenseRule {
  const exception = category === 'produce_sale' ? undefined : terms.categoryExpenseRules[category]
  return exception ?? terms.expenseRule
}

/** Returns only the category rules that differ from the general rule. */
export function getExceptions(terms: ExpenseTerms): CategoryExpenseRules {
  const exceptions = EXPENSE_CATEGORIES.map((category) => [
    category,
    getExpenseRule(terms, category),
  ])
  return Object.fromEntries(exceptions.filter(([, rule]) => rule !== terms.expenseRule))
}

export function areTermsEqual(first: ShareTerms, second: ShareTerms): boolean {
  return (
    first.sharePercent === second.sharePercent &&
    first.settlementDate === second.settlementDate &&
    EXPENSE_CATEGORIES.every(
      (category) => getExpenseRule(first, category) === getExpenseRule(second, category),
    ) &&
    first.cropSeasonIds.length === second.cropSeasonIds.length &&
    first.cropSeasonIds.every((id) => second.cropSeasonIds.includes(id))
  )
}

export function filterLinkedSharecroppers(
  sharecroppers: readonly Sharecropper[],
  crops: readonly { id: string }[],
): Sharecropper[] {
  return sharecroppers.filter(({ cropSeasonIds }) =>
    crops.some((crop) => cropSeasonIds.includes(crop.id)),
  )
}

export function sumSharePercents(
  sharecroppers: readonly Pick<Sharecropper, 'sharePercent'>[],
): number {
  return sharecroppers.reduce((total, { sharePercent }) => total + sharePercent, 0)
}

/** Returns the first crop of `terms` whose shares would total more than 100%. */
export function findOverSharedCropId(
  terms: Pick<ShareTerms, 'sharePercent' | 'cropSeasonIds'>,
  otherSharecroppers: readonly Sharecropper[],
): string | undefined {
  return terms.cropSeasonIds.find((id) => {
    const totalPercent = sumSharePercents([
      terms,
      ...filterLinkedSharecroppers(otherSharecroppers, [{ id }]),
    ])
    return totalPercent > 100 + PERCENT_TOLERANCE
  })
}
