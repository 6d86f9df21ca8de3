import type { ExpenseCategory } from '../categories'
import type { LocalDate } from '../dates'
import type { QuantityUnit } from '../quantity'

/** What a number can count. Only a `QuantityUnit` is stored, but any unit can carry a rate. */
export type Unit =
  | QuantityUnit
  | 'tonne'
  | 'gram'
  | 'millilitre'
  | 'bigha'
  | 'acre'
  | 'hectare'
  | 'minute'
  | 'day'
  | 'week'
  | 'month'
  | 'year'
  | 'piece'
  | 'load'
  // A size, a strength or a time of day, which never multiplies a rate.
  | 'specification'

/** A word class whose words carry no value. */
export type Marker =
  | 'currency'
  | 'paise'
  | 'decimalPoint'
  | 'andHalf'
  | 'conjunction'
  | 'pause'
  | 'correction'
  // ના and `no` mean both "of" and "no".
  | 'ofOrCorrection'
  | 'of'
  | 'in'
  | 'to'
  // ને means both "to" and "and".
  | 'toOrConjunction'
  | 'from'
  // The English "to" and "from" precede their noun; the other particles follow theirs.
  | 'toPreposition'
  | 'fromPreposition'
  | 'agent'
  | 'or'
  | 'per'
  // "A" and पर mean "per" only before a unit.
  | 'perOrFiller'
  | 'rateNoun'
  | 'ratePrefix'
  | 'rateSuffix'
  // વાળું and वाला: "two bags of the 1,350 kind".
  | 'ofKind'
  | 'total'
  | 'expense'
  | 'sale'
  | 'received'
  // "Came" is said of money, goods, workers and costs alike.
  | 'arrived'
  | 'payment'
  | 'subsidy'
  // A claim when it is received, and a premium otherwise.
  | 'insurance'
  | 'loan'
  // A trader as the subject of the verb: વેપારીએ, "व्यापारी ने".
  | 'buyer'
  | 'deduction'
  | 'advance'
  | 'repayment'
  | 'sharecropperRole'
  | 'honorific'
  | 'credit'
  | 'creditPayment'

  // Money that has yet to come: "લેવાના છે", "आने बाकी".
  | 'receivable'
  | 'hire'
  | 'land'
  | 'market'
  | 'numberLabel'
  | 'dayOfMonth'
  | 'lastMonth'
  | 'ago'
  | 'gave'
  | 'verb'
  // Recognizers write these for a number word: साथ for साठ.
  | 'numberSoundalike'
  | 'filler'

export type Token =
  | { kind: Marker }
  | { kind: 'unknown'; word: string }
  | {
      kind: 'number'
      /** NaN when the number cannot be read, such as "12,50". */
      value: number
      /** `tens` takes a following digit word, as in "fifty two". `clock` is "8:30" for 8.5. */
      form: 'word' | 'tens' | 'homograph' | 'digits' | 'clock'
      hasRupeeSign?: boolean
    }
  | { kind: 'multiplier'; value: number; isHomograph?: boolean }
  | { kind: 'fraction'; offset: number }
  | { kind: 'unit'; unit: Unit }
  | { kind: 'keyword'; category: ExpenseCategory; isWeak: boolean; isDailyWage?: boolean }
  | { kind: 'crop'; cropName: string }
  | { kind: 'field'; cropSeasonIds: string[] }
  | { kind: 'person'; sharecropperIds: string[]; counterpartyIds: string[] }
  | { kind: 'relativeDay'; daysAgo: number }
  | { kind: 'ordinal'; day: number }
  | { kind: 'weekday'; weekdayIndex: number }
  | { kind: 'month'; monthIndex: number }
  // Later stages produce the kinds below. A null value is a number that could not be read.
  | { kind: 'identifier' }
  | { kind: 'numeral'; value: number | null; hasCurrency: boolean; multiplierCount: number }
  | { kind: 'quantity'; value: number | null; unit: Unit }
  | { kind: 'rate'; value: number | null; unit: Unit | null }
  | { kind: 'date'; date: LocalDate }

export type TokenKind = Token['kind']
export type TokenOf<Kind extends TokenKind> = Token & { kind: Kind }

/** Replaces `length` input items with `tokens`. */
export interface Match {
  tokens: Token[]
  length: number
}

export function isKind<Kind extends TokenKind>(
  token: Token | undefined,
  ...kinds: Kind[]
): token is TokenOf<Kind> {
  return token !== undefined && kinds.includes(token.kind as Kind)
}

export function filterKind<Kind extends TokenKind>(
  tokens: Token[],
  ...kinds: Kind[]
): TokenOf<Kind>[] {
  return tokens.filter((token): token is TokenOf<Kind> => kinds.includes(token.kind as Kind))
}

export function hasKind(tokens: Token[], ...kinds: TokenKind[]): boolean {
  return tokens.some((token) => kinds.includes(token.kind))
}

export type NumberPart = TokenOf<'number' | 'multiplier' | 'fraction'>

export function isNumberPart(token: Token | undefined): token is NumberPart {
  return isKind(token, 'number', 'multiplier', 'fraction')
}

/** A smaller bare number is a count or another word: दो is also "give", and એક is also "a". */
export const MIN_BARE_AMOUNT = 20

export function mayBeAmount(token: Token): boolean {
  if (token.kind !== 'numeral') return false
  return token.hasCurrency || token.value === null || token.value >= MIN_BARE_AMOUNT
}

export function isPrice(token: Token): boolean {
  return token.kind === 'rate' || mayBeAmount(token)
}

/** Scans left to right, replacing each match and keeping the tokens between matches. */
export function rewriteTokens(
  tokens: Token[],
  findMatch: (tokens: Token[], index: number) => Match | null,
): Token[] {
  const output: Token[] = []
  for (let index = 0; index < tokens.length;) {
    const match = findMatch(tokens, index)
    if (match === null) output.push(tokens[index])
    else output.push(...match.tokens)
    index += match?.length ?? 1
  }
  return output
}
