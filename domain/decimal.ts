import { groupDigits, normalizeDigits } from './digits'

export type DecimalError =
  | 'empty'
  | 'negative'
  | 'not_a_number'
  | 'several_decimal_points'
  | 'misplaced_separator'
  | 'too_many_decimals'
  | 'too_large'

export type DecimalResult = { value: number; error: null } | { value: null; error: DecimalError }

/** Keeps a value times 100 far inside the safe integer range. */
const MAX_INTEGER_DIGITS = 12
const GROUP_SEPARATOR = /,\s*|\s+/g
const GROUPED_INTEGER = /^(\d*|\d{1,2}(,\d{2})*,\d{3}|\d{1,3}(,\d{3})+)$/

function findDecimalError(text: string, maxDecimals: number): DecimalError | null {
  if (text === '') return 'empty'
  if (/^[-−–]/.test(text)) return 'negative'
  if (!/^[\d,.]+$/.test(text) || !/\d/.test(text)) return 'not_a_number'

  const [integerPart, fractionPart = '', ...extraParts] = text.split('.')
  if (extraParts.length > 0) return 'several_decimal_points'
  if (integerPart.replaceAll(',', '').length > MAX_INTEGER_DIGITS) return 'too_large'
  // "12,50" could mean 12.50 or 1,250, so only Indian and international grouping is accepted.
  if (!GROUPED_INTEGER.test(integerPart) || fractionPart.includes(',')) return 'misplaced_separator'
  if (fractionPart.length > maxDecimals) return 'too_many_decimals'
  return null
}

/** Parses a typed non-negative number in any of the three digit scripts. */
export function parseDecimal(text: string, maxDecimals: number): DecimalResult {
  const normalizedText = normalizeDigits(text).trim().replace(GROUP_SEPARATOR, ',')
  const error = findDecimalError(normalizedText, maxDecimals)
  if (error !== null) return { value: null, error }
  return { value: Number(normalizedText.replaceAll(',', '')), error: null }
}

/** Regroups a number while it is typed. Any other text is returned unchanged, for validation. */
export function regroupTypedDecimal(text: string): string {
  const match = /^([\d,]{1,20})(\.\d*)?$/.exec(normalizeDigits(text))
  if (match === null) return text
  const [, integerPart, fractionPart = ''] = match
  return groupDigits(integerPart.replaceAll(',', '')) + fractionPart
}

/** Formats a non-negative number with Indian grouping and no trailing zeros. */
export function formatDecimal(value: number, maxDecimals: number): string {
  return regroupTypedDecimal(String(Number(value.toFixed(maxDecimals))))
}
