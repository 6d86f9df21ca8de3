import { evaluateNumeral } from './evaluateNumeral'
import { mayBePartial } from './mayBePartial'
import { resolveNumberWords } from './resolveNumberWords'
import {
  filterKind,
  isKind,
  isNumberPart,
  type Match,
  mayBeAmount,
  type NumberPart,
  rewriteTokens,
  type Token,
  type TokenOf,
} from './tokens'

function readParts(tokens: Token[], start: number): NumberPart[] {
  let end = start
  while (isNumberPart(tokens[end])) end += 1
  return tokens.slice(start, end).filter(isNumberPart)
}

/** In "પાંચ હજાર બે થેલી" and "540 બે થેલી" the last number counts the unit by itself. */
function endsWithSeparateCount(parts: NumberPart[], next: Token | undefined): boolean {
  const lastPart = parts[parts.length - 1]
  if (parts.length < 2 || lastPart.kind !== 'number') return false
  if (!isKind(next, 'unit', 'dayOfMonth', 'month')) return false
  const leadingValue = evaluateNumeral(parts.slice(0, -1)) ?? 0
  if (evaluateNumeral(parts) === null || next.kind !== 'unit') return leadingValue >= 100
  return leadingValue >= 1_000 && next.unit !== 'kg' && lastPart.value < 100
}

/** Returns the nearest word, in direction `step`, that says what an amount is for. */
function findPurpose(tokens: Token[], start: number, step: 1 | -1): Token | null {
  for (let index = start; index >= 0 && index < tokens.length; index += step) {
    const token = tokens[index]
    if (isKind(token, 'keyword', 'hire', 'advance', 'sale', 'deduction')) return token
    if (isNumberPart(token) || isKind(token, 'conjunction', 'pause')) return null
  }
  return null
}

/** "બે હજાર ને પાંચસો મજૂરી" is one numeral, but "ખાતર બે હજાર ને પાંચસો મજૂરી" is two. */
function readContinuation(tokens: Token[], start: number, end: number): NumberPart[] {
  const isJoiner = isKind(tokens[end], 'conjunction', 'toOrConjunction', 'to', 'pause')
  if (!isJoiner || !isKind(tokens[end - 1], 'multiplier')) return []
  const nextParts = readParts(tokens, end + 1)
  const nextEnd = end + 1 + nextParts.length
  const parts = tokens.slice(start, nextEnd).filter(isNumberPart)
  if (evaluateNumeral(parts) === null) return []
  if (isKind(tokens[nextEnd], 'unit', 'dayOfMonth', 'month')) return []
  const hasTwoPurposes = findPurpose(tokens, start - 1, -1) && findPurpose(tokens, nextEnd, 1)
  return hasTwoPurposes ? [] : nextParts
}

function matchNumeral(tokens: Token[], start: number): Match | null {
  if (!isNumberPart(tokens[start])) return null
  const parts = readParts(tokens, start)
  if (endsWithSeparateCount(parts, tokens[start + parts.length])) parts.pop()
  let end = start + parts.length
  let continuation = readContinuation(tokens, start, end)
  while (continuation.length > 0) {
    parts.push(...continuation)
    end += 1 + continuation.length
    continuation = readContinuation(tokens, start, end)
  }
  const value = evaluateNumeral(parts)
  const isUnsure = value === null || mayBePartial(tokens, start, end, value)
  const numeral: Token = {
    kind: 'numeral',
    value: isUnsure ? null : value,
    hasCurrency: parts.some((part) => part.kind === 'number' && part.hasRupeeSign),
    multiplierCount: filterKind(parts, 'multiplier').length,
  }
  return { tokens: [numeral], length: end - start }
}

/** "બે કે ત્રણ હજાર", "दो से तीन बोरी" and "2000 or 2500" give no one value. */
function matchRange(tokens: Token[], index: number): Match | null {
  const low = tokens[index]
  const high = tokens[index + 2]
  if (low.kind !== 'numeral' || !isKind(high, 'numeral')) return null
  const isLowIncomplete =
    !low.hasCurrency &&
    low.value !== null &&
    low.value < 100 &&
    (high.multiplierCount > 0 || !mayBeAmount(low))
  const link = tokens[index + 1]
  const isRange =
    isKind(link, 'or', 'from') ||
    (isLowIncomplete && isKind(link, 'pause', 'toPreposition', 'conjunction'))
  return isRange ? { tokens: [{ ...high, value: null }], length: 3 } : null
}

/** Returns the rupee value of "પચાસ પૈસા". After 100 or more, પૈસા only means "money". */
function readPaise(tokens: Token[], index: number): number | null {
  const token: Token | undefined = tokens[index]
  if (!isKind(token, 'numeral') || !isKind(tokens[index + 1], 'paise')) return null
  return token.value !== null && token.value < 100 ? token.value / 100 : null
}

function createMoney(numeral: TokenOf<'numeral'>, value: number | null, length: number): Match {
  return { tokens: [{ ...numeral, value, hasCurrency: true }], length }
}

function matchCurrency(tokens: Token[], index: number): Match | null {
  const first = tokens[index]
  const second: Token | undefined = tokens[index + 1]
  if (first.kind === 'currency' && isKind(second, 'numeral')) {
    return isKind(tokens[index + 2], 'unit', 'currency')
      ? null
      : createMoney(second, second.value, 2)
  }
  if (first.kind !== 'numeral') return null
  if (isKind(second, 'paise')) return createMoney(first, readPaise(tokens, index) ?? first.value, 2)
  if (!isKind(second, 'currency')) return null

  const paiseOffset = isKind(tokens[index + 2], 'conjunction', 'toOrConjunction', 'to') ? 3 : 2
  const fraction = readPaise(tokens, index + paiseOffset)
  if (fraction === null) return createMoney(first, first.value, 2)
  return createMoney(first, first.value === null ? null : first.value + fraction, paiseOffset + 2)
}

/** Replaces each run of number words, with its currency word and paise, by one `numeral`. */
export function parseNumbers(tokens: Token[]): Token[] {
  let output = resolveNumberWords(tokens)
  output = rewriteTokens(output, matchNumeral)
  output = rewriteTokens(output, matchRange)
  return rewriteTokens(output, matchCurrency)
}
