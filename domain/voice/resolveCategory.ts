import type { ExpenseCategory } from '../categories'
import { filterKind, hasKind, type Token, type TokenOf } from './tokens'

export function mentionsLabour(clause: Token[]): boolean {
  return (
    filterKind(clause, 'keyword').some(
      ({ category, isWeak }) => category === 'labour' && !isWeak,
    ) || filterKind(clause, 'unit', 'quantity', 'rate').some(({ unit }) => unit === 'worker_day')
  )
}

/** ભાડું is machine hire, freight or land rent, by what was hired. */
function resolveHireCategory(clause: Token[]): ExpenseCategory | null {
  const categories = filterKind(clause, 'keyword').map(({ category }) => category)
  const hired = (['transport', 'machinery', 'irrigation', 'rent'] as const).find((category) =>
    categories.includes(category),
  )
  if (hired) return hired
  // Seed and fertiliser cannot be hired, so their ભાડું is freight.
  if (categories.includes('seed') || categories.includes('fertiliser')) return 'transport'
  const hasArea = filterKind(clause, 'quantity').some(
    ({ unit }) => unit === 'bigha' || unit === 'acre',
  )
  if (hasArea || hasKind(clause, 'land', 'field')) return 'rent'
  return hasKind(clause, 'sale', 'market') ? 'transport' : null
}

/** In "બિયારણની દવા" the last noun is what was bought. A list of inputs has no one category. */
function chooseKeyword(clause: Token[], keywords: TokenOf<'keyword'>[]): ExpenseCategory | null {
  if (keywords.length === 0) return null
  const last = keywords[keywords.length - 1]
  if (keywords.every(({ category }) => category === last.category)) return last.category
  const between = clause.slice(clause.indexOf(keywords[0]), clause.lastIndexOf(last))
  const isList = hasKind(between, 'conjunction', 'pause') || !hasKind(between, 'of', 'from', 'in')
  return isList ? null : last.category
}

export function resolveExpenseCategory(clause: Token[]): ExpenseCategory | null {
  if (mentionsLabour(clause)) return 'labour'
  if (hasKind(clause, 'insurance')) return 'other'
  if (hasKind(clause, 'hire')) return resolveHireCategory(clause)
  const keywords = filterKind(clause, 'keyword')
  const strongKeywords = keywords.filter(({ isWeak }) => !isWeak)
  return chooseKeyword(clause, strongKeywords.length > 0 ? strongKeywords : keywords)
}
