import { resemblesNumber } from './resemblesNumber'
import { isKind, isNumberPart, MIN_BARE_AMOUNT, type Token } from './tokens'

/** True when the word at `index` stands between two numbers and may be a misheard part of both. */
function interruptsNumeral(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1]
  if (!isNumberPart(previous) || !isNumberPart(tokens[index + 1])) return false
  const awaitsMultiplier =
    previous.kind === 'fraction' || (previous.kind === 'number' && previous.form === 'word')
  return (
    tokens[index].kind === 'unknown' ||
    (awaitsMultiplier && isKind(tokens[index], 'numberSoundalike', 'market', 'filler', 'of', 'to'))
  )
}

function hasDoubtfulStart(tokens: Token[], start: number, end: number, value: number): boolean {
  const first = tokens[start]
  const previous: Token | undefined = tokens[start - 1]
  // A label, a field name or a date can end in the number that the multiplier belongs to.
  if (first.kind === 'multiplier') {
    return isKind(previous, 'unknown', 'numberSoundalike', 'identifier', 'field', 'date')
  }
  if (!isKind(previous, 'unknown')) return false
  const isDigits = first.kind === 'number' && first.form === 'digits'
  const mayBeLastPlace =
    !isDigits && value < 100 && !isKind(tokens[end], 'unit', 'dayOfMonth', 'month')
  return mayBeLastPlace || resemblesNumber(previous.word)
}

function hasDoubtfulNextWord(tokens: Token[], end: number): boolean {
  const last = tokens[end - 1]
  const next: Token | undefined = tokens[end]
  if (isKind(next, 'unknown') && isKind(tokens[end + 1], 'currency')) return true
  if (last.kind === 'number' && last.value > 100) return false
  // "ચારસો … નું ખાતર" puts the unknown word inside the amount.
  const isBeforeItem =
    isKind(tokens[end + 1], 'of', 'ofOrCorrection') && isKind(tokens[end + 2], 'keyword', 'crop')
  if (last.kind === 'multiplier' && isKind(next, 'unknown') && isBeforeItem) return true
  return isKind(next, 'numberSoundalike') || (isKind(next, 'unknown') && resemblesNumber(next.word))
}

/**
 * Inside a sentence, a small last number may not be rupees: "पांच सौ दो" is also "give 500", and
 * "એક લાખ વીસ" is also 1,20,000. A currency word or a unit after it settles the matter.
 */
function hasDoubtfulLastNumber(tokens: Token[], start: number, end: number): boolean {
  const multiplier = tokens[end - 2]
  const last = tokens[end - 1]
  if (end - start < 2 || !isKind(multiplier, 'multiplier') || last.kind !== 'number') return false
  if (end - start === tokens.length || isKind(tokens[end], 'currency', 'unit')) return false
  if (multiplier.value >= 1_00_000) return last.value < 100
  return last.value < 10 && !isKind(tokens[end], 'of', 'ofOrCorrection', 'in', 'rateSuffix')
}

/**
 * Few entries are under ₹100, so the word after such a number is more likely a misheard multiplier:
 * લાહ for લાખ, or બજાર (market) for હજાર.
 */
function mayLackMultiplier(value: number, next: Token | undefined): boolean {
  return value >= MIN_BARE_AMOUNT && value < 100 && isKind(next, 'unknown', 'market')
}

/** True when the numeral from `start` up to `end` may not be the whole number that was spoken. */
export function mayBePartial(tokens: Token[], start: number, end: number, value: number): boolean {
  return (
    interruptsNumeral(tokens, start - 1) ||
    interruptsNumeral(tokens, end) ||
    hasDoubtfulStart(tokens, start, end, value) ||
    hasDoubtfulNextWord(tokens, end) ||
    mayLackMultiplier(value, tokens[end]) ||
    hasDoubtfulLastNumber(tokens, start, end)
  )
}
