import { listCrops } from '@/db/cropSeasons'
import { type EntryFilter, listEntryMonths, sumEntriesByMonth } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { type CropMetrics, calculateCropMetrics } from '@/domain/cropMetrics'
import { type FieldCrop, isSameCropName } from '@/domain/crops'
import type { LocalDate, LocalMonth } from '@/domain/dates'
import { type CategoryTotal, type Profit, calculateProfit, sumByCategory } from '@/domain/profit'
import { type CropPeriod, getDefaultSeason, isInPeriod, listCropPeriods } from '@/domain/seasons'
import type { Formatter } from '@/locales/formatter'

import { getMetricUnits } from './cropMetrics'

/** A month selects entries by their date; a season or a year selects them by their crop. */
export type ReportPeriod = LocalMonth | CropPeriod

export type PeriodKind = 'month' | 'season' | 'year'

export interface ReportSelection {
  period: ReportPeriod
  /** Limits the report to one crop, on all its fields. */
  cropName?: string
}

export interface ReportCrop extends CropMetrics {
  crop: FieldCrop
}

/** What the Reports screen and its PDF both show. */
export interface Report {
  selection: ReportSelection
  /** Selects exactly the entries that the figures sum. */
  filter: EntryFilter
  profit: Profit
  /** Only the crops that have an entry in the period. */
  cropProfits: ReportCrop[]
  expenseTotals: CategoryTotal[]
  months: { month: LocalMonth; profit: Profit }[]
}

export function formatReportPeriod(period: ReportPeriod, formatter: Formatter): string {
  return typeof period === 'string' ? formatter.formatMonth(period) : formatter.formatPeriod(period)
}

/** Lists the periods on offer, latest first, and the one to open on: the latest with figures. */
export function listReportPeriods(
  ledger: Ledger,
  kind: PeriodKind,
  today: LocalDate,
): { periods: ReportPeriod[]; defaultPeriod: ReportPeriod } {
  if (kind === 'month') {
    const months = [...new Set([...listEntryMonths(ledger), today.slice(0, 7)])]
    return { periods: [...months].sort().reverse(), defaultPeriod: months[0] }
  }
  const crops = listCrops(ledger)
  const season = getDefaultSeason(crops, today)
  return {
    periods: listCropPeriods([...crops, season]).filter(
      ({ seasonName }) => (seasonName === null) === (kind === 'year'),
    ),
    defaultPeriod: kind === 'year' ? { seasonName: null, year: season.year } : season,
  }
}

export function buildReport(ledger: Ledger, selection: ReportSelection): Report {
  const { period, cropName } = selection
  const isMonth = typeof period === 'string'
  const crops = listCrops(ledger).filter(
    (crop) =>
      (isMonth || isInPeriod(crop, period)) &&
      (cropName === undefined || isSameCropName(crop.cropName, cropName)),
  )
  const filter = {
    // Without a list of crops, SQLite reads a month through the date index.
    cropSeasonIds: isMonth && cropName === undefined ? undefined : crops.map((crop) => crop.id),
    month: isMonth ? period : undefined,
  }
  const sums = sumEntriesByMonth(ledger, filter)
  const units = getMetricUnits(ledger)

  return {
    selection,
    filter,
    profit: calculateProfit(sums),
    cropProfits: crops.flatMap((crop) => {
      const cropSums = sums.filter((sum) => sum.cropSeasonId === crop.id)
      return cropSums.length === 0
        ? []
        : [{ crop, ...calculateCropMetrics(cropSums, crop.sownAreaM2, units) }]
    }),
    expenseTotals: sumByCategory(sums.filter((sum) => sum.type === 'expense')),
    months: [...new Set(sums.map((sum) => sum.month))].sort().map((month) => ({
      month,
      profit: calculateProfit(sums.filter((sum) => sum.month === month)),
    })),
  }
}
