import { isKind, type NumberPart, type TokenOf } from './tokens'

const MULTIPLIERS = [1_00_00_000, 1_00_000, 1_000, 100]

/** Recognizers write the multiplier after a fraction in digits: "साढ़े 4,000", "ढाई ₹100". */
function expandRoundDigits(part: NumberPart, previous: NumberPart | undefined): NumberPart[] {
  if (part.kind !== 'number' || previous === undefined || part.value === 0) return [part]
  const value = MULTIPLIERS.find((multiplier) => part.value % multiplier === 0)
  if (value === undefined) return [part]
  const multiplier: NumberPart = { kind: 'multiplier', value }
  if (previous.kind === 'fraction') return [{ ...part, value: part.value / value }, multiplier]
  const isAfterFraction = previous.kind === 'number' && !Number.isInteger(previous.value)
  return isAfterFraction && part.value === value ? [multiplier] : [part]
}

/** Evaluates the words between two multipliers. */
function evaluateCoefficient(parts: NumberPart[]): number | null {
  const [first, second] = parts
  if (parts.length === 1) return first.kind === 'fraction' ? 1 + first.offset : first.value
  if (parts.length > 2 || !isKind(second, 'number')) return null
  if (!Number.isInteger(second.value) || second.value < 1) return null
  if (first.kind === 'fraction') return second.value < 100 ? second.value + first.offset : null
  const isCompound = first.kind === 'number' && first.form === 'tens' && second.value < 10
  return isCompound ? first.value + second.value : null
}

/** સવા and પોણો can stand for 1.25 and 0.75, but સાડા always needs a number. */
function isLoneHalf(parts: NumberPart[]): boolean {
  return parts.length === 1 && parts[0].kind === 'fraction' && parts[0].offset === 0.5
}

/** Returns the value of adjacent number words, or null when they do not form one numeral. */
export function evaluateNumeral(spokenParts: NumberPart[]): number | null {
  const parts = spokenParts.flatMap((part, index) =>
    expandRoundDigits(part, spokenParts[index - 1]),
  )
  const lastPart = parts[parts.length - 1]
  if (lastPart.kind === 'number' && lastPart.form === 'clock') return null
  if (lastPart.kind !== 'multiplier') parts.push({ kind: 'multiplier', value: 1 })

  let total = 0
  let termLimit = Infinity
  let coefficientParts: NumberPart[] = []
  for (const part of parts) {
    if (part.kind !== 'multiplier') {
      coefficientParts.push(part)
      continue
    }
    const coefficient = coefficientParts.length === 0 ? 1 : evaluateCoefficient(coefficientParts)
    if (coefficient === null || Number.isNaN(coefficient) || isLoneHalf(coefficientParts)) {
      return null
    }
    if (coefficient * part.value >= termLimit) return null
    total += coefficient * part.value
    // A fraction has already filled the next lower place, up to a quarter of the multiplier.
    termLimit = Number.isInteger(coefficient) ? part.value : part.value / 4
    coefficientParts = []
  }
  return total
}

/** Evaluates the words after a spoken decimal point: "शून्य तीन" is 0.03 and "इकहत्तर" is 0.71. */
export function evaluateDecimals(numbers: TokenOf<'number'>[]): number {
  return Number(`0.${numbers.map(({ value }) => value).join('')}`)
}
