import {
  filterKind,
  isKind,
  type Match,
  rewriteTokens,
  type Token,
  type TokenOf,
  type Unit,
} from './tokens'
import { WEIGHT_UNITS } from './units'

function createRate(numeral: { value: number | null }, unit: Unit | null, length: number): Match {
  return { tokens: [{ kind: 'rate', value: numeral.value, unit }], length }
}

function isOf(token: Token | undefined): boolean {
  return isKind(token, 'of', 'ofOrCorrection')
}

/** Counts the tokens of "ના ભાવે" or "के हिसाब से" at `index`. In "ભાવ 1500" the rate follows instead. */
function countRateSuffix(tokens: Token[], index: number): number {
  const length = isOf(tokens[index]) ? 2 : 1
  const word = tokens[index + length - 1]
  const isBeforeRate = length === 1 && isKind(tokens[index + 1], 'numeral')
  return isKind(word, 'rateSuffix') || (isKind(word, 'rateNoun') && !isBeforeRate) ? length : 0
}

/** `basis` is the token after "per": a unit, or a quantity such as "20 kg". */
function createRatePer(numeral: TokenOf<'numeral'>, basis: Token | undefined): Match {
  if (isKind(basis, 'unit')) return createRate(numeral, basis.unit, 3)
  if (isKind(basis, 'quantity') && basis.value && numeral.value !== null) {
    return createRate({ value: numeral.value / basis.value }, basis.unit, 3)
  }
  // A rate per unknown unit converts to no quantity.
  return createRate(numeral, 'specification', 2)
}

/** "પંદરસોના ભાવે", "2400 प्रति क्विंटल", "20 रुपये किलो". */
function matchTrailingRate(tokens: Token[], index: number, quantityCount: number): Match | null {
  const [numeral, second, third] = tokens.slice(index, index + 3)
  if (!isKind(numeral, 'numeral')) return null
  if (isKind(second, 'per')) return createRatePer(numeral, third)
  // "300 a bag", "1350 की बोरी". "500 રૂપિયા મજૂરને" is a payment to a worker.
  const unitOffset = (isOf(second) || isKind(second, 'perOrFiller')) && quantityCount > 0 ? 2 : 1
  const unitWord = tokens[index + unitOffset]
  if (isKind(unitWord, 'unit')) {
    const suffixLength = countRateSuffix(tokens, index + unitOffset + 1)
    const isWeight = WEIGHT_UNITS.includes(unitWord.unit)
    const isPayee = unitWord.unit === 'worker_day'
    if (suffixLength > 0 || isWeight || (quantityCount > 0 && !isPayee)) {
      return createRate(numeral, unitWord.unit, unitOffset + 1 + suffixLength)
    }
  }
  // "300 ની એક થેલી".
  if (isOf(second) && isKind(third, 'numeral', 'quantity') && third.value === 1) {
    const unit = third.kind === 'quantity' ? third.unit : null
    if (quantityCount > (unit === null ? 0 : 1)) return createRate(numeral, unit, 3)
  }
  if (isKind(second, 'ofKind') && quantityCount > 0) return createRate(numeral, null, 2)
  const suffixLength = countRateSuffix(tokens, index + 1)
  return suffixLength > 0 ? createRate(numeral, null, 1 + suffixLength) : null
}

/** Reads the words that announce a rate: "ભાવ", "at", "प्रति बोरी", "મણના", "એક મણના", "મણ દીઠ". */
function readRatePrefix(
  tokens: Token[],
  index: number,
  quantityCount: number,
): { unit: Unit | null; length: number } | null {
  const [first, second] = tokens.slice(index, index + 2)
  if (isKind(first, 'rateNoun', 'ratePrefix')) {
    const hasLink =
      isOf(second) || (first.kind === 'rateNoun' && isKind(second, 'filler', 'pause', 'received'))
    return { unit: null, length: hasLink ? 2 : 1 }
  }
  if (first.kind === 'per' && isKind(second, 'unit')) {
    const hasParticle = isOf(tokens[index + 2]) || isKind(tokens[index + 2], 'to')
    return { unit: second.unit, length: hasParticle ? 3 : 2 }
  }
  const isOneOfSeveral = first.kind === 'quantity' && first.value === 1 && quantityCount > 1
  if (first.kind !== 'unit' && !isOneOfSeveral) return null
  const rateWordOffset = isOf(second) ? 2 : 1
  if (isKind(tokens[index + rateWordOffset], 'rateNoun', 'rateSuffix')) {
    return { unit: first.unit, length: rateWordOffset + 1 }
  }
  const isWeight = WEIGHT_UNITS.includes(first.unit)
  if (
    first.kind === 'unit' &&
    isKind(second, 'numeral') &&
    quantityCount > 0 &&
    (isWeight || first.unit === 'hour')
  ) {
    return { unit: first.unit, length: 1 }
  }
  return isOf(second) && (isWeight || quantityCount > 0) ? { unit: first.unit, length: 2 } : null
}

function matchLeadingRate(tokens: Token[], index: number, quantityCount: number): Match | null {
  const prefix = readRatePrefix(tokens, index, quantityCount)
  const numeral = prefix && tokens[index + prefix.length]
  if (prefix === null || numeral?.kind !== 'numeral') return null
  // The rate may be marked on both sides: "at 1400 per 20 kg".
  const trailingMatch = matchTrailingRate(tokens, index + prefix.length, quantityCount)
  if (trailingMatch === null) return createRate(numeral, prefix.unit, prefix.length + 1)
  const [rate] = filterKind(trailingMatch.tokens, 'rate')
  return createRate(rate, rate.unit ?? prefix.unit, prefix.length + trailingMatch.length)
}

/** In "दस क्विंटल गेहूं 2400 क्विंटल के भाव" the second quantity is the rate. */
function matchQuantityAsRate(tokens: Token[], index: number, quantityCount: number): Match | null {
  const token = tokens[index]
  if (token.kind !== 'quantity' || quantityCount < 2) return null
  const suffixLength = countRateSuffix(tokens, index + 1)
  if (suffixLength === 0 || isKind(tokens[index + 1 + suffixLength], 'numeral')) return null
  return createRate(token, token.unit, 1 + suffixLength)
}

/** Replaces each numeral that the words around it mark as a unit price by a `rate`. */
export function parseRates(tokens: Token[]): Token[] {
  const quantityCount = filterKind(tokens, 'quantity').length
  return rewriteTokens(tokens, (_, index) =>
    tokens[index].kind === 'numeral'
      ? matchTrailingRate(tokens, index, quantityCount)
      : (matchLeadingRate(tokens, index, quantityCount) ??
        matchQuantityAsRate(tokens, index, quantityCount)),
  )
}
