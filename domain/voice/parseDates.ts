import {
  addDaysToDate,
  addMonthsToDate,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../dates'
import { hasKind, isKind, type Match, rewriteTokens, type Token } from './tokens'

const NUMERIC_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](?:20)?(\d\d)$|^(\d{1,2})\/(\d{1,2})$/
const COMMON_FRACTIONS = ['1/2', '1/4', '3/4']
const MAX_DAY_OF_MONTH = 31
const MAX_PERIODS_AGO = 366
/** Reaches the last 29 February. */
const MAX_MONTHS_AGO = 48

/** Returns the most recent date, up to `today`, that has the given parts. */
function findRecentDate(
  today: LocalDate,
  day: number,
  monthIndex?: number,
  year?: number,
): LocalDate | null {
  const todayStart = parseLocalDate(today)
  for (let monthsAgo = 0; monthsAgo <= MAX_MONTHS_AGO; monthsAgo += 1) {
    const candidate = new Date(todayStart.getFullYear(), todayStart.getMonth() - monthsAgo, day)
    const isMatch =
      candidate.getDate() === day &&
      (monthIndex === undefined || candidate.getMonth() === monthIndex) &&
      (year === undefined || candidate.getFullYear() === year)
    if (isMatch && candidate <= todayStart) return toLocalDate(candidate)
  }
  return null
}

/** Reads a typed date, day first: `5/1`, `5/1/27`, `05-01-2027`. */
export function parseNumericDate(word: string, today: LocalDate): LocalDate | null {
  const match = NUMERIC_DATE.exec(word)
  if (match === null || COMMON_FRACTIONS.includes(word)) return null
  const [day, month, year] = match.slice(1).filter(Boolean).map(Number)
  return findRecentDate(today, day, month - 1, year === undefined ? undefined : 2000 + year)
}

function readCount(token: Token | undefined, maximum: number): number | null {
  if (!isKind(token, 'numeral') || token.hasCurrency || token.value === null) return null
  return Number.isInteger(token.value) && token.value >= 1 && token.value <= maximum
    ? token.value
    : null
}

function createMatch(date: LocalDate | null, length: number): Match {
  return { tokens: [date === null ? { kind: 'identifier' } : { kind: 'date', date }], length }
}

/** "ત્રણ દિવસ પહેલાં", "2 weeks ago". */
function matchPeriodAgo(tokens: Token[], index: number, today: LocalDate): Match | null {
  const hasCount = tokens[index].kind === 'numeral'
  const count = hasCount ? readCount(tokens[index], MAX_PERIODS_AGO) : 1
  const length = hasCount ? 3 : 2
  const period = tokens[index + length - 2]
  // English "back" is also a repayment word.
  const isPast = isKind(tokens[index + length - 1], 'ago', 'repayment')
  if (count === null || !isKind(period, 'unit') || !isPast) return null
  if (period.unit === 'day') return createMatch(addDaysToDate(today, -count), length)
  if (period.unit === 'week') return createMatch(addDaysToDate(today, -7 * count), length)
  return period.unit === 'month' ? createMatch(addMonthsToDate(today, -count), length) : null
}

/** "पांच तारीख", "25 ડિસેમ્બર", "5th of January 2027". */
function matchDayFirst(tokens: Token[], index: number, today: LocalDate): Match | null {
  const token = tokens[index]
  const day = token.kind === 'ordinal' ? token.day : readCount(token, MAX_DAY_OF_MONTH)
  if (day === null) return null
  let end = index + 1
  while (isKind(tokens[end], 'dayOfMonth')) end += 1
  const monthPosition = isKind(tokens[end], 'of') ? end + 1 : end
  const month = tokens[monthPosition]
  if (!isKind(month, 'month')) {
    if (end === index + 1) return null
    const isLastMonth = hasKind(tokens.slice(Math.max(index - 2, 0), end + 2), 'lastMonth')
    const latestDate = isLastMonth ? addDaysToDate(today, -parseLocalDate(today).getDate()) : today
    return createMatch(findRecentDate(latestDate, day), end - index)
  }
  const currentYear = parseLocalDate(today).getFullYear()
  const year = readCount(tokens[monthPosition + 1], currentYear) ?? 0
  const hasYear = year >= currentYear - 1
  const date = findRecentDate(today, day, month.monthIndex, hasYear ? year : undefined)
  return createMatch(date, monthPosition - index + (hasYear ? 2 : 1))
}

/** "તારીખ 5", "January 5". */
function matchDayLast(tokens: Token[], index: number, today: LocalDate): Match | null {
  const token = tokens[index]
  if (!isKind(token, 'dayOfMonth', 'month')) return null
  const day = readCount(tokens[index + 1], MAX_DAY_OF_MONTH)
  if (day === null || isKind(tokens[index + 2], 'unit', 'month')) return null
  return createMatch(
    findRecentDate(today, day, token.kind === 'month' ? token.monthIndex : undefined),
    2,
  )
}

/** Replaces spoken dates by `date` tokens. Entries are about the past, so કાલે is yesterday. */
export function parseDates(tokens: Token[], today: LocalDate): Token[] {
  return rewriteTokens(tokens, (_, index) => {
    const token = tokens[index]
    if (token.kind === 'relativeDay') return createMatch(addDaysToDate(today, -token.daysAgo), 1)
    if (token.kind === 'weekday') {
      const daysAgo = (parseLocalDate(today).getDay() - token.weekdayIndex + 7) % 7
      return createMatch(addDaysToDate(today, -daysAgo), 1)
    }
    if (token.kind === 'ordinal') return matchDayFirst(tokens, index, today)
    if (token.kind === 'unit') return matchPeriodAgo(tokens, index, today)
    if (token.kind !== 'numeral') return matchDayLast(tokens, index, today)
    return matchPeriodAgo(tokens, index, today) ?? matchDayFirst(tokens, index, today)
  })
}
