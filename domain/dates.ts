import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

/** A calendar day in the phone's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string

/** A calendar month, as `YYYY-MM`. */
export type LocalMonth = string

export function toLocalDate(instant: Date): LocalDate {
  return format(instant, 'yyyy-MM-dd')
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date)
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount))
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount))
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate))
}

/** An entry, an advance or a payment may be dated at most one day ahead. */
export function getLatestEntryDate(today: LocalDate): LocalDate {
  return addDaysToDate(today, 1)
}

/** Orders dates, months or timestamps of one format from the earliest to the latest. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarMonths(parseLocalDate(endDate), parseLocalDate(startDate))
}
