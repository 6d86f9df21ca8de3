import { evaluateNumeral } from './evaluateNumeral'
import { resemblesNumber } from './resemblesNumber'
import { resolveNumberWords } from './resolveNumberWords'
import {
  hasKind,
  isKind,
  isNumberPart,
  type Match,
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

/** True when a neighbour that was not understood may be a part of the numeral. */
function mayBePartial(tokens: Token[], start: number, end: number, value: number): boolean {
  const first = tokens[start]
  const last = tokens[end - 1]
  const previous: Token | undefined = tokens[start - 1]
  const next: Token | undefined = tokens[end]
  if (first.kind === 'multiplier' && isKind(previous, 'unknown', 'identifier', 'field', 'date')) {
    return true
  }
  if (isKind(previous, 'unknown')) {
    const isDigits = first.kind === 'number' && first.form === 'digits'
    const mayBeLastPlace = !isDigits && value < 100 && !isKind(next, 'unit', 'dayOfMonth', 'month')
    if (mayBeLastPlace || isNumberPart(tokens[start - 2]) || resemblesNumber(previous.word)) {
      return true
    }
  }
  if (!isKind(next, 'unknown')) return false
  if (isNumberPart(tokens[end + 1]) || isKind(tokens[end + 1], 'currency')) return true
  const isComplete = last.kind === 'number' && last.value >= 100
  return !isComplete && resemblesNumber(next.word)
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
  const numeral: Token = {
    kind: 'numeral',
    value: value === null || mayBePartial(tokens, start, end, value) ? null : value,
    hasCurrency: parts.some((part) => part.kind === 'number' && part.hasRupeeSign),
    hasMultiplier: hasKind(parts, 'multiplier'),
  }
  return { tokens: [numeral], length: end - start }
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
  return rewriteTokens(rewriteTokens(resolveNumberWords(tokens), matchNumeral), matchCurrency)
}
