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

/** Gives a number Indian grouping. Any other text is returned unchanged. */
export function groupDecimal(text: string): string {
  const match = /^([\d,]{1,20})(\.\d*)?$/.exec(normalizeDigits(text))
  if (match === null) return text
  const [, integerPart, fractionPart = ''] = match
  return groupDigits(integerPart.replaceAll(',', '')) + fractionPart
}

/**
 * Groups a number while it is typed. A comma that the user typed or pasted is left for validation
 * to judge, because it may be meant as a decimal point.
 */
export function regroupTypedDecimal(text: string, previousText: string): string {
  const isOneKeystroke = Math.abs(text.length - previousText.length) === 1
  const hasNewComma = text.split(',').length > previousText.split(',').length
  const areCommasAutomatic =
    isOneKeystroke && !hasNewComma && previousText === groupDecimal(previousText)
  return areCommasAutomatic || !text.includes(',') ? groupDecimal(text) : text
}

/** Formats a non-negative number with Indian grouping and no trailing zeros. */
export function formatDecimal(value: number, maxDecimals: number): string {
  return groupDecimal(String(Number(value.toFixed(maxDecimals))))
}
