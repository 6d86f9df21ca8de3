import { isKind, type Match, mayBeAmount, rewriteTokens, type Token } from './tokens'
import { getConversionFactor } from './units'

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

/** In "50 किलो की 4 बोरी" the weight only describes the bags. */
function matchPackSize(tokens: Token[], index: number): Match | null {
  const isLinked = isKind(tokens[index + 1], 'of', 'ofOrCorrection', 'ofKind')
  const pack = tokens[index + 2]
  const isPack = isKind(pack, 'quantity') && (pack.unit === 'bag' || pack.unit === 'piece')
  const size = tokens[index]
  return size.kind === 'quantity' && isLinked && isPack && size.unit !== pack.unit
    ? { tokens: [], length: 2 }
    : null
}

/** Replaces each numeral that counts something by a `quantity`, so that it is never the amount. */
export function parseQuantities(tokens: Token[], maundKg: number): Token[] {
  const quantityTokens = rewriteTokens(
    tokens,
    (_, index) => matchQuantity(tokens, index, maundKg) ?? matchCountedKeyword(tokens, index),
  )
  return rewriteTokens(quantityTokens, matchPackSize)
}
