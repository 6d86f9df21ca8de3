import {
  filterKind,
  isKind,
  type Match,
  mayBeAmount,
  rewriteTokens,
  type Token,
  type Unit,
} from './tokens'

export const WEIGHT_UNITS: Unit[] = ['kg', 'maund', 'quintal', 'tonne']

/** Returns how many `toUnit` make one `fromUnit`, or null when the two do not convert. */
export function getConversionFactor(fromUnit: Unit, toUnit: Unit, maundKg: number): number | null {
  if (fromUnit === toUnit) return 1
  const scales: Partial<Record<Unit, number | null>>[] = [
    { gram: 0.001, kg: 1, maund: maundKg, quintal: 100, tonne: 1_000 },
    { millilitre: 0.001, litre: 1 },
    { minute: 1, hour: 60 },
    { worker_day: 1, day: 1 },
  ]
  for (const { [fromUnit]: fromSize, [toUnit]: toSize } of scales) {
    if (fromSize && toSize) return fromSize / toSize
  }
  return null
}

/** "વીસ મણ", and "30 મણ 10 કિલો" as 30.5 maunds. */
function matchQuantity(tokens: Token[], index: number, maundKg: number): Match | null {
  const numeral = tokens[index]
  const unitWord = tokens[index + 1]
  if (numeral.kind !== 'numeral' || numeral.hasCurrency || !isKind(unitWord, 'unit')) return null
  const quantity: Token = { kind: 'quantity', value: numeral.value, unit: unitWord.unit }

  const restOffset = isKind(tokens[index + 2], 'conjunction', 'toOrConjunction', 'to') ? 3 : 2
  const [rest, restUnit] = tokens.slice(index + restOffset, index + restOffset + 2)
  if (isKind(rest, 'numeral') && !rest.hasCurrency && isKind(restUnit, 'unit')) {
    const factor = getConversionFactor(restUnit.unit, unitWord.unit, maundKg)
    if (factor !== null && factor < 1) {
      const value =
        numeral.value === null || rest.value === null ? null : numeral.value + rest.value * factor
      return { tokens: [{ ...quantity, value }], length: restOffset + 2 }
    }
  }
  return { tokens: [quantity], length: 2 }
}

/** A keyword after a small number is counted: "4 लेबर", "બે ટ્રેક્ટર ખાતર", "દસ પંપ". */
function matchCountedKeyword(tokens: Token[], index: number): Match | null {
  const count = tokens[index]
  const keyword = tokens[index + 1]
  if (count.kind !== 'numeral' || mayBeAmount(count) || !isKind(keyword, 'keyword')) return null
  if (keyword.category === 'labour' && !keyword.isWeak) {
    return { tokens: [{ kind: 'quantity', value: count.value, unit: 'worker_day' }], length: 2 }
  }
  if (!['machinery', 'transport', 'irrigation'].includes(keyword.category)) return null
  return {
    tokens: [
      { kind: 'quantity', value: count.value, unit: 'load' },
      { ...keyword, isWeak: true },
    ],
    length: 2,
  }
}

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

/** "પંદરસોના ભાવે", "2400 प्रति क्विंटल", "20 रुपये किलो". */
function matchTrailingRate(tokens: Token[], index: number, quantityCount: number): Match | null {
  const [numeral, second, third] = tokens.slice(index, index + 3)
  if (!isKind(numeral, 'numeral')) return null
  if (isKind(second, 'per')) {
    if (isKind(third, 'quantity') && third.value && numeral.value !== null) {
      return createRate({ value: numeral.value / third.value }, third.unit, 3)
    }
    // A rate per unknown unit converts to no quantity.
    if (!isKind(third, 'unit')) return createRate(numeral, 'specification', 2)
    return createRate(numeral, third.unit, 3 + countRateSuffix(tokens, index + 3))
  }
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

/** In "50 किलो की 4 बोरी" the weight only describes the bags. */
function matchPackSize(tokens: Token[], index: number): Match | null {
  const isLinked = isOf(tokens[index + 1]) || isKind(tokens[index + 1], 'ofKind')
  const pack = tokens[index + 2]
  const isPack = isKind(pack, 'quantity') && (pack.unit === 'bag' || pack.unit === 'piece')
  const size = tokens[index]
  return size.kind === 'quantity' && isLinked && isPack && size.unit !== pack.unit
    ? { tokens: [], length: 2 }
    : null
}

/** Turns the numerals that are quantities or rates into such tokens. The others may be amounts. */
export function parseMeasures(numeralTokens: Token[], maundKg: number): Token[] {
  const tokens = rewriteTokens(
    numeralTokens,
    (_, index) =>
      matchQuantity(numeralTokens, index, maundKg) ?? matchCountedKeyword(numeralTokens, index),
  )
  const quantityCount = filterKind(tokens, 'quantity').length
  return rewriteTokens(tokens, (_, index) =>
    tokens[index].kind === 'numeral'
      ? matchTrailingRate(tokens, index, quantityCount)
      : (matchLeadingRate(tokens, index, quantityCount) ??
        matchQuantityAsRate(tokens, index, quantityCount) ??
        matchPackSize(tokens, index)),
  )
}
