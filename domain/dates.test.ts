import { addDaysToDate, addMonthsToDate, countDaysBetween, toLocalDate } from './dates'

it('dates 00:30 on 1 November in India as 1 November', () => {
  expect(toLocalDate(new Date('2026-11-01T00:30:00+05:30'))).toBe('2026-11-01')
})

it('adds days across a year end', () => {
  expect(addDaysToDate('2026-12-31', 1)).toBe('2027-01-01')
})

it('clamps to the last day of a shorter month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28')
})

it('counts days to a past date as negative', () => {
  expect(countDaysBetween('2027-01-08', '2027-01-05')).toBe(-3)
})
