import { type DecimalResult, parseDecimal } from './decimal'
import { groupDigits } from './digits'

export const MAX_AMOUNT_PAISE = 1_00_00_000_00

const MINUS_SIGN = '−'
const CURRENCY_WORD = '(?:rupees?|rs|inr|રૂપિયા|રૂ|રુ|रुपये|रुपए|रूपये|रु|रू)\\.?'
// "₹.50" is left unmatched, because people write it for both ₹50 and 50 paise.
const CURRENCY_PREFIX = new RegExp(`^(?:₹(?!\\.)|${CURRENCY_WORD})`, 'i')
const CURRENCY_SUFFIX = new RegExp(`(?:₹|/-|/=|${CURRENCY_WORD})$`, 'i')

/** Parses a typed rupee amount. The result holds integer paise or the cause of the refusal. */
export function parseAmount(text: string): DecimalResult {
  const numberText = text.trim().replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '')
  const rupees = parseDecimal(numberText, 2)
  return rupees.error === null ? { value: Math.round(rupees.value * 100), error: null } : rupees
}

/** Returns the typed amount in paise, or null when `parseAmount` refuses it. */
export function parseRupees(text: string): number | null {
  return parseAmount(text).value
}

/** Rounds to whole paise, half away from zero. */
export function roundPaise(paise: number): number {
  // toFixed removes binary noise, which would turn an exact half such as 100.5 into 100.49999.
  const magnitude = Math.round(Number(Math.abs(paise).toFixed(5)))
  return paise < 0 && magnitude > 0 ? -magnitude : magnitude
}

export function sumPaise(records: readonly { amountPaise: number }[]): number {
  return records.reduce((totalPaise, record) => totalPaise + record.amountPaise, 0)
}

/** Formats the magnitude with no currency sign, as an amount input shows it: `1,250.10`. */
export function formatAmountDigits(paise: number): string {
  if (!Number.isSafeInteger(paise)) {
    throw new RangeError(`paise must be a safe integer, received ${paise}`)
  }
  const rupeeDigits = groupDigits(String(Math.floor(Math.abs(paise) / 100)))
  const remainderPaise = Math.abs(paise) % 100
  if (remainderPaise === 0) return rupeeDigits
  return `${rupeeDigits}.${String(remainderPaise).padStart(2, '0')}`
}

export function formatRupees(paise: number): string {
  return `${paise < 0 ? MINUS_SIGN : ''}₹${formatAmountDigits(paise)}`
}

/** Like `formatRupees`, with a plus sign on positive amounts. */
export function formatSignedRupees(paise: number): string {
  return `${paise > 0 ? '+' : ''}${formatRupees(paise)}`
}
