const DEVANAGARI_DIGITS = '०१२३४५६७८९'
const GUJARATI_DIGITS = '૦૧૨૩૪૫૬૭૮૯'

/** Replaces Devanagari and Gujarati digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[૦-૯]/g, (digit) => String(GUJARATI_DIGITS.indexOf(digit)))
}

/** Inserts Indian group separators: `1234567` becomes `12,34,567`. */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d{2})*\d{3}$)/g, '$1,')
}
