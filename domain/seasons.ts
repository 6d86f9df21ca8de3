import { type LocalDate, addMonthsToDate } from './dates'

/** In the order in which they occur within a crop year. */
export const SEASON_NAMES = ['kharif', 'rabi', 'summer'] as const
export type SeasonName = (typeof SEASON_NAMES)[number]

export interface Season {
  seasonName: SeasonName
  /** The start year of the crop year, which runs from June to May. */
  year: number
}

/** One season, or the whole crop year when `seasonName` is null. */
export interface CropPeriod {
  seasonName: SeasonName | null
  year: number
}

export function getCalendarSeason(date: LocalDate): Season {
  const [year, month] = date.split('-').map(Number)
  if (month <= 2) return { seasonName: 'rabi', year: year - 1 }
  if (month <= 5) return { seasonName: 'summer', year: year - 1 }
  if (month <= 10) return { seasonName: 'kharif', year }
  return { seasonName: 'rabi', year }
}

export function getSeasonStartDate({ seasonName, year }: Season): LocalDate {
  const startDates = { kharif: `${year}-06-01`, rabi: `${year}-11-01`, summer: `${year + 1}-03-01` }
  return startDates[seasonName]
}

export function formatCropYear(year: number): string {
  return `${year}–${String(year + 1).slice(-2)}`
}

/** Orders seasons from the earliest to the latest. */
export function compareSeasons(first: Season, second: Season): number {
  return (
    first.year - second.year ||
    SEASON_NAMES.indexOf(first.seasonName) - SEASON_NAMES.indexOf(second.seasonName)
  )
}

export function isInPeriod(season: Season, period: CropPeriod): boolean {
  return (
    season.year === period.year &&
    (period.seasonName === null || season.seasonName === period.seasonName)
  )
}

export function isSamePeriod(first: CropPeriod, second: CropPeriod): boolean {
  return first.year === second.year && first.seasonName === second.seasonName
}

/** Returns the calendar season or, if nothing is sown in it, the latest season with a crop. */
export function getDefaultSeason(sownSeasons: readonly Season[], today: LocalDate): Season {
  const calendarSeason = getCalendarSeason(today)
  if (sownSeasons.some((season) => isSamePeriod(season, calendarSeason))) return calendarSeason
  const { seasonName, year } = [...sownSeasons].sort(compareSeasons).at(-1) ?? calendarSeason
  return { seasonName, year }
}

/** Lists each year that has a crop, latest first, followed by its seasons that have one. */
export function listCropPeriods(sownSeasons: readonly Season[]): CropPeriod[] {
  const years = [...new Set(sownSeasons.map((season) => season.year))].sort(
    (first, second) => second - first,
  )
  return years
    .flatMap((year) => [null, ...SEASON_NAMES].map((seasonName) => ({ seasonName, year })))
    .filter((period) => sownSeasons.some((season) => isInPeriod(season, period)))
}

/**
 * Suggests the season for a crop that is added on `today`: the current one if the crop grows in
 * it, else one that starts within a month, else the crop's main season in this crop year.
 */
export function suggestSeason(usualSeasons: readonly SeasonName[], today: LocalDate): Season {
  const currentSeason = getCalendarSeason(today)
  const upcomingSeason = getCalendarSeason(addMonthsToDate(today, 1))
  const nearSeason = [currentSeason, upcomingSeason].find((season) =>
    usualSeasons.includes(season.seasonName),
  )
  return nearSeason ?? { seasonName: usualSeasons[0], year: currentSeason.year }
}
