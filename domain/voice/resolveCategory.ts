import type { ExpenseCategory } from '../categories'
import { WEIGHT_UNITS } from './parseMeasures'
import { filterKind, hasKind, type Token, type TokenOf } from './tokens'

function mentionsLabour(clause: Token[]): boolean {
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
  if (hasKind(clause, 'hire')) return resolveHireCategory(clause)
  const keywords = filterKind(clause, 'keyword')
  const strongKeywords = keywords.filter(({ isWeak }) => !isWeak)
  return chooseKeyword(clause, strongKeywords.length > 0 ? strongKeywords : keywords)
}

/** "કપાસ વેચ્યો તેનું ભાડું" has a sale word, but its amount is a cost of the sale. */
export function isSale(clause: Token[]): boolean {
  if (hasKind(clause, 'deduction') && hasKind(clause, 'sale', 'received')) return true
  if (hasKind(clause, 'sale')) {
    const hasFee = filterKind(clause, 'keyword').some(({ category }) => category === 'other')
    // "गेहूं बेचकर खाद ली".
    const laterTokens = clause.slice(clause.findIndex(({ kind }) => kind === 'sale'))
    const endsInPurchase = hasKind(laterTokens, 'keyword') && hasKind(laterTokens, 'verb')
    return !hasFee && !endsInPurchase && !hasKind(clause, 'hire') && !mentionsLabour(clause)
  }
  // "કપાસના પચાસ હજાર આવ્યા", "1425 ના ભાવે કપાસ આપ્યો".
  const isTraded =
    hasKind(clause, 'received') ||
    (hasKind(clause, 'gave') &&
      hasKind(clause, 'rate') &&
      filterKind(clause, 'quantity').some(({ unit }) => WEIGHT_UNITS.includes(unit)))
  return (
    isTraded &&
    hasKind(clause, 'crop') &&
    !hasKind(clause, 'keyword', 'hire', 'advance', 'expense') &&
    !mentionsLabour(clause)
  )
}
