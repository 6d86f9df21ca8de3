import { foldText } from '../text'

const NOTATION_RULES: [pattern: RegExp, replacement: string][] = [
  [/(\d) ?\/[-=]|(\d)₹/g, '$1$2 rupees '],
  [/(^|[^\d.,])(\d{1,3}(?:\.\d+)?)k(?![a-z])/g, '$1$2 thousand '],
  // A fertiliser grade has more colons than a time.
  [/(\d):(\d\d?):(\d\d?):?/g, '$1 $2 $3 '],
  // The full stop of an abbreviation is neither a pause nor a decimal point.
  [/(^|[\s\d])(rs|no|રૂ|રુ|रु|रू)\./g, '$1$2 '],
  [/₹ (?=\d)/g, '₹'],
]

const NUMERIC_DATE = /\d{1,2}\/\d{1,2}(?:\/\d{2,4})?(?!\d)|\d{1,2}[.-]\d{1,2}[.-]20\d\d/
const DIGITS = /₹?\d+(?:[.,:]\d+)*|(?:^| )\.\d+/
const LETTERS = /[a-z\u0900-\u0963\u0a80-\u0ae3]+/
const SYMBOL = /[,.;।!?₹@/&+%#×*]/
const WORD = new RegExp(
  [NUMERIC_DATE, DIGITS, LETTERS, SYMBOL].map(({ source }) => source).join('|'),
  'g',
)
const LATIN_ACCENT = /[\u0300-\u036f]/g

/** Folds `text` and splits it into words, numbers in digits and punctuation marks. */
export function splitWords(text: string): string[] {
  const normalizedText = NOTATION_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text.replaceAll('\n', ' ; ')).replace(LATIN_ACCENT, ''),
  )
  return (normalizedText.match(WORD) ?? []).map((word) => word.trim())
}
