import { mentionsLabour } from './resolveCategory'
import { filterKind, hasKind, isKind, mayBeAmount, type Token, type TokenKind } from './tokens'
import { WEIGHT_UNITS } from './units'

const MONEY_NOUNS: TokenKind[] = ['payment', 'paise', 'currency', 'subsidy']
const NOUNS: TokenKind[] = [...MONEY_NOUNS, 'insurance', 'expense', 'keyword', 'hire', 'crop']

function mentionsCost(clause: Token[]): boolean {
  return hasKind(clause, 'keyword', 'hire') || mentionsLabour(clause)
}

function sliceFromKind(tokens: Token[], kind: TokenKind): Token[] {
  const index = tokens.findIndex((token) => token.kind === kind)
  return index < 0 ? [] : tokens.slice(index)
}

function hasNumeralBefore(clause: Token[], kind: TokenKind): boolean {
  return clause.some((token, index) => token.kind === 'numeral' && isKind(clause[index + 1], kind))
}

/** "કપાસ વેચ્યો તેનું ભાડું" and "गेहूं बेचकर खाद ली" have a sale word, but the amount is a cost. */
function isCostAfterSale(clause: Token[]): boolean {
  const hasFee = filterKind(clause, 'keyword').some(({ category }) => category === 'other')
  const endsInPurchase = hasKind(
    sliceFromKind(sliceFromKind(clause, 'sale'), 'keyword'),
    'verb',
    'gave',
  )
  return hasFee || endsInPurchase || hasKind(clause, 'hire') || mentionsLabour(clause)
}

/** "तीन सौ में मिला" is a price, and in "पैसा मिला तो 4000 की खाद ली" a later verb has the amount. */
function isAmountSpent(clause: Token[], verbIndex: number): boolean {
  const amountIndex = clause.findIndex(mayBeAmount)
  const hasLaterVerb = amountIndex > verbIndex && hasKind(clause.slice(amountIndex), 'verb', 'gave')
  return hasLaterVerb || hasNumeralBefore(clause, 'in')
}

/** Returns the last noun before the verb, or else, as in English, the first one after it. */
function findReceivedNoun(clause: Token[], verbIndex: number): Token | undefined {
  return filterKind(clause.slice(0, verbIndex), ...NOUNS).pop() ?? filterKind(clause, ...NOUNS)[0]
}

/** True when the "received" or "came" at `verbIndex` is said of money, not of goods or workers. */
function isMoneyReceived(clause: Token[], verbIndex: number): boolean {
  if (isAmountSpent(clause, verbIndex)) return false
  const nounKind = findReceivedNoun(clause, verbIndex)?.kind
  if (nounKind && MONEY_NOUNS.includes(nounKind)) return true

  // "बिल आया", "इल्ली आई": a cost or an unknown thing came.
  const previous: Token | undefined = clause[verbIndex - 1]
  if (hasKind(clause, 'expense') || isKind(previous, 'unknown')) return false
  if (nounKind === 'insurance') return true
  // "खाद मिली तेरह सौ की" gives the price of goods.
  if (hasNumeralBefore(clause, 'of')) return false

  // "किराया मिला" is income, but "किराया आया" is also "the hire came to".
  const isReceived = clause[verbIndex].kind === 'received'
  if (mentionsCost(clause)) return isReceived && isKind(previous, 'numeral', 'hire', 'repayment')
  if (nounKind === 'crop' || isKind(previous, 'numeral')) return true
  return isReceived && isKind(clause[verbIndex + 1], 'numeral')
}

/** A crop priced by weight is a sale unless a verb says "bought": "વીસ મણ કપાસ 1425 ના ભાવે ગયો". */
function isCropSoldAtRate(clause: Token[]): boolean {
  const hasWeight = filterKind(clause, 'quantity').some(({ unit }) => WEIGHT_UNITS.includes(unit))
  return hasWeight && hasKind(clause, 'crop') && hasKind(clause, 'rate') && !hasKind(clause, 'verb')
}

/** True when the clause is income. A sale is the book's only income type, so a subsidy is one too. */
export function isSale(clause: Token[]): boolean {
  const verbIndex = clause.findIndex((token) => isKind(token, 'received', 'arrived'))
  const hasProceeds = hasKind(clause, 'sale', 'received') || hasNumeralBefore(clause, 'arrived')
  if (hasProceeds && hasKind(clause, 'deduction')) return true
  if (hasKind(clause, 'sale')) return !isCostAfterSale(clause)
  if (hasKind(clause, 'advance', 'loan')) return false
  if (verbIndex >= 0) return isMoneyReceived(clause, verbIndex)
  if (hasKind(clause, 'expense') || mentionsCost(clause)) return false
  // A subsidy is income unless the speaker, and no one else, paid for something.
  if (hasKind(clause, 'subsidy')) {
    return hasKind(clause, 'agent') || !hasKind(clause, 'verb', 'gave')
  }
  if (hasKind(clause, 'buyer')) return hasKind(clause, 'crop', 'gave')
  return hasKind(clause, 'receivable') || isCropSoldAtRate(clause)
}
