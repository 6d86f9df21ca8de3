import { evaluateDecimals } from './evaluateNumeral'
import { filterKind, isKind, isNumberPart, type Match, rewriteTokens, type Token } from './tokens'
import { FERTILISER_GRADES } from './vocabulary/fertiliserGrades'

/** Recognizers join a grade into one number. Shorter joins, such as 20200, are likely amounts. */
const MIN_JOINED_GRADE = 1_00_000

function resolveHomograph(tokens: Token[], index: number): Match | null {
  const token = tokens[index]
  const previous: Token | undefined = tokens[index - 1]
  const ordinaryWord: Match = { tokens: [{ kind: 'filler' }], length: 1 }
  if (token.kind === 'number' && token.form === 'homograph') {
    const isNumber = isKind(tokens[index + 1], 'multiplier', 'unit', 'currency')
    return isNumber || tokens.length === 1 ? null : ordinaryWord
  }
  if (token.kind !== 'multiplier' || !token.isHomograph) return null
  if (isKind(previous, 'fraction') || (isKind(previous, 'number') && previous.value < 100)) {
    return null
  }
  // "બે હજાર સોનું" is either 2,100 or gold for 2,000.
  const isAmbiguous = isKind(previous, 'multiplier') && previous.value > token.value
  return isAmbiguous
    ? { tokens: [{ kind: 'number', value: NaN, form: 'word' }], length: 1 }
    : ordinaryWord
}

/** બસો is one word in the vocabulary, but combines with its neighbours like "બે સો". */
function expandHundreds(tokens: Token[], index: number): Match | null {
  const token = tokens[index]
  if (token.kind !== 'number' || token.form !== 'word' || !(token.value >= 100)) return null
  return {
    tokens: [
      { ...token, value: token.value / 100 },
      { kind: 'multiplier', value: 100 },
    ],
    length: 1,
  }
}

function matchFertiliserGrade(tokens: Token[], index: number): Match | null {
  const first = tokens[index]
  if (first.kind !== 'number' || first.hasRupeeSign) return null
  const isJoined = first.value >= MIN_JOINED_GRADE
  if (!isJoined && !isKind(tokens[index + 1], 'number')) return null
  for (const grade of FERTILISER_GRADES) {
    const length = isJoined ? 1 : grade.length
    const values = filterKind(tokens.slice(index, index + length), 'number').map(
      ({ value }) => value,
    )
    const isGrade = values.join(' ') === grade.join(isJoined ? '' : ' ')
    if (isGrade && !isKind(tokens[index + length], 'multiplier', 'unit')) {
      return { tokens: [{ kind: 'keyword', category: 'fertiliser', isWeak: true }], length }
    }
  }
  return null
}

/** "સર્વે નંબર 45" and "दो नंबर खेत" name a field. */
function matchLabelledNumber(tokens: Token[], index: number): Match | null {
  const [first, second, third] = tokens.slice(index, index + 3)
  if (first.kind === 'number' && isKind(second, 'numberLabel')) {
    return { tokens: [{ kind: 'identifier' }], length: 2 }
  }
  if (first.kind !== 'numberLabel' || !isKind(second, 'number') || second.hasRupeeSign) return null
  let end = index + 2
  if (second.form !== 'digits' || isKind(third, 'multiplier')) {
    while (isNumberPart(tokens[end])) end += 1
  }
  return { tokens: [{ kind: 'identifier' }], length: end - index }
}

function matchSpokenDecimal(tokens: Token[], index: number): Match | null {
  const first = tokens[index]
  const pointIndex = first.kind === 'number' ? index + 1 : index
  if (!isKind(tokens[pointIndex], 'decimalPoint')) return null
  let end = pointIndex + 1
  while (isKind(tokens[end], 'number')) end += 1
  const decimals = filterKind(tokens.slice(pointIndex + 1, end), 'number')
  if (decimals.length === 0) return null
  const value = (first.kind === 'number' ? first.value : 0) + evaluateDecimals(decimals)
  return { tokens: [{ kind: 'number', value, form: 'digits' }], length: end - index }
}

/** "One and a half lakh". After a multiplier the half has no sure value. */
function matchAndHalf(tokens: Token[], index: number): Match | null {
  if (!isKind(tokens[index + 1], 'andHalf')) return null
  const whole = tokens[index]
  const value = whole.kind === 'number' ? whole.value + 0.5 : NaN
  return { tokens: [{ kind: 'number', value, form: 'digits' }], length: 2 }
}

/** Leaves as number words only those that belong to an amount, a quantity or a date. */
export function resolveNumberWords(tokens: Token[]): Token[] {
  return rewriteTokens(tokens, (_, index) => {
    if (!isKind(tokens[index], 'number', 'multiplier', 'numberLabel', 'decimalPoint')) return null
    return (
      resolveHomograph(tokens, index) ??
      matchFertiliserGrade(tokens, index) ??
      matchLabelledNumber(tokens, index) ??
      matchSpokenDecimal(tokens, index) ??
      matchAndHalf(tokens, index) ??
      expandHundreds(tokens, index)
    )
  })
}
