import { WEIGHT_UNITS } from './parseMeasures'
import { mentionsLabour } from './resolveCategory'
import { filterKind, hasKind, isKind, type Token, type TokenKind } from './tokens'

function mentionsCost(clause: Token[]): boolean {
  return hasKind(clause, 'keyword', 'hire') || mentionsLabour(clause)
}

function hasNumeralBefore(clause: Token[], kind: TokenKind): boolean {
  return clause.some((token, index) => token.kind === 'numeral' && isKind(clause[index + 1], kind))
}

/** "કપાસ વેચ્યો તેનું ભાડું" and "गेहूं बेचकर खाद ली" have a sale word, but the amount is a cost. */
function isCostAfterSale(clause: Token[]): boolean {
  const hasFee = filterKind(clause, 'keyword').some(({ category }) => category === 'other')
  const laterTokens = clause.slice(clause.findIndex(({ kind }) => kind === 'sale'))
  const endsInPurchase = hasKind(laterTokens, 'keyword') && hasKind(laterTokens, 'verb')
  return hasFee || endsInPurchase || hasKind(clause, 'hire') || mentionsLabour(clause)
}

/** True when the "received" or "came" at `verbIndex` is said of money, not of goods or workers. */
function isMoneyReceived(clause: Token[], verbIndex: number): boolean {
  // "तीन सौ में मिला" gives the price of goods.
  if (hasNumeralBefore(clause, 'in')) return false

  const moneyNouns: TokenKind[] = ['payment', 'paise', 'currency', 'subsidy', 'insurance']
  const nouns: TokenKind[] = [...moneyNouns, 'keyword', 'hire', 'crop']
  const subject =
    filterKind(clause.slice(0, verbIndex), ...nouns).pop() ?? filterKind(clause, ...nouns).shift()
  if (subject && moneyNouns.includes(subject.kind)) return true
  // So does "खाद मिली तेरह सौ की".
  if (hasNumeralBefore(clause, 'of')) return false

  const previous: Token | undefined = clause[verbIndex - 1]
  const isReceived = clause[verbIndex].kind === 'received'
  // "किराया मिला" is income, but "किराया आया" is also "the hire came to".
  if (mentionsCost(clause)) return isReceived && isKind(previous, 'numeral', 'hire', 'repayment')
  if (subject?.kind === 'crop' || isKind(previous, 'numeral')) return true
  return isReceived && !isKind(previous, 'unknown') && isKind(clause[verbIndex + 1], 'numeral')
}

/** "1425 ના ભાવે વીસ મણ કપાસ આપ્યો". */
function isCropGivenAtRate(clause: Token[]): boolean {
  const hasWeight = filterKind(clause, 'quantity').some(({ unit }) => WEIGHT_UNITS.includes(unit))
  return hasWeight && hasKind(clause, 'crop') && hasKind(clause, 'gave') && hasKind(clause, 'rate')
}

/** True when the clause is income. A sale is the book's only income type, so a subsidy is one too. */
export function isSale(clause: Token[]): boolean {
  const verbIndex = clause.findIndex((token) => isKind(token, 'received', 'arrived'))
  if (hasKind(clause, 'deduction') && hasKind(clause, 'sale', 'received')) return true
  if (hasKind(clause, 'sale')) return !isCostAfterSale(clause)
  if (hasKind(clause, 'expense', 'advance', 'loan')) return false
  if (verbIndex >= 0) return isMoneyReceived(clause, verbIndex)
  if (mentionsCost(clause)) return false
  if (hasKind(clause, 'subsidy')) return !hasKind(clause, 'verb')
  return hasKind(clause, 'buyer') || isCropGivenAtRate(clause)
}
