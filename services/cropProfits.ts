import { listCrops } from '@/db/cropSeasons'
import { sumEntries } from '@/db/entries'
import type { Ledger } from '@/db/ledger'
import { listSharecroppers } from '@/db/sharecroppers'
import { type FieldCrop, isCropActive, isSameCropName } from '@/domain/crops'
import type { LocalDate } from '@/domain/dates'
import {
  type CategoryTotal,
  type EntrySum,
  type Profit,
  calculateProfit,
  sumByCategory,
} from '@/domain/profit'
import {
  type CropPeriod,
  compareSeasons,
  getDefaultSeason,
  isInPeriod,
  isSamePeriod,
  listCropPeriods,
} from '@/domain/seasons'
import { calculateOwnerNetPaise } from '@/domain/settlement'
import { filterLinkedSharecroppers } from '@/domain/shareTerms'

export interface ProfitSummary {
  profit: Profit
  crops: readonly FieldCrop[]
  entrySums: EntrySum[]
  categoryTotals: CategoryTotal[]
  /** The net less the share-croppers' entitlements; null when no crop is shared. */
  ownerNetPaise: number | null
}

export interface HomeSummary extends ProfitSummary {
  period: CropPeriod
  selectablePeriods: CropPeriod[]
  /** Crops outside `period` that are still active: kharif cotton is sold well into rabi. */
  otherActiveCrops: FieldCrop[]
}

export type CropScope = 'season' | 'year'

export interface CropSummary extends ProfitSummary {
  crop: FieldCrop
  /** The whole farm's result for the crop's year; null in the season scope. */
  farmYearProfit: Profit | null
}

/** Queries only for a crop outside `summary`, so Home pays for such a crop only when it is drawn. */
export function getCropProfit(
  ledger: Ledger,
  summary: ProfitSummary,
  cropSeasonId: string,
): Profit {
  const isSummed = summary.crops.some(({ id }) => id === cropSeasonId)
  const entrySums = isSummed ? summary.entrySums : sumEntries(ledger, [cropSeasonId])
  return calculateProfit(entrySums.filter((entrySum) => entrySum.cropSeasonId === cropSeasonId))
}

export function summarizeCrops(ledger: Ledger, crops: readonly FieldCrop[]): ProfitSummary {
  const entrySums = sumEntries(
    ledger,
    crops.map((crop) => crop.id),
  )
  const sharecroppers = filterLinkedSharecroppers(listSharecroppers(ledger), crops)
  return {
    profit: calculateProfit(entrySums),
    ownerNetPaise:
      sharecroppers.length === 0 ? null : calculateOwnerNetPaise(entrySums, sharecroppers),
    crops,
    entrySums,
    categoryTotals: sumByCategory(entrySums),
  }
}

/** Falls back to the default season when `selectedPeriod` is null or has no crop. */
export function getHomeSummary(
  ledger: Ledger,
  selectedPeriod: CropPeriod | null,
  today: LocalDate,
): HomeSummary {
  const crops = listCrops(ledger)
  const selectablePeriods = listCropPeriods(crops)
  const period =
    selectablePeriods.find(
      (candidate) => selectedPeriod && isSamePeriod(candidate, selectedPeriod),
    ) ?? getDefaultSeason(crops, today)
  const periodCrops = crops.filter((crop) => isInPeriod(crop, period))
  const otherActiveCrops = crops.filter(
    (crop) => !isInPeriod(crop, period) && isCropActive(crop, today),
  )

  return {
    ...summarizeCrops(ledger, periodCrops),
    period,
    selectablePeriods,
    otherActiveCrops: otherActiveCrops.sort((first, second) => compareSeasons(second, first)),
  }
}

/** In the year scope, sums the same crop over all fields and seasons of its year. */
export function getCropSummary(
  ledger: Ledger,
  cropSeasonId: string,
  scope: CropScope,
): CropSummary | null {
  const crops = listCrops(ledger)
  const crop = crops.find((candidate) => candidate.id === cropSeasonId)
  if (crop === undefined) return null
  if (scope === 'season') return { ...summarizeCrops(ledger, [crop]), crop, farmYearProfit: null }

  const yearCrops = crops.filter((candidate) => candidate.year === crop.year)
  const sameCrops = yearCrops.filter((candidate) =>
    isSameCropName(candidate.cropName, crop.cropName),
  )
  return {
    ...summarizeCrops(ledger, sameCrops),
    crop,
    farmYearProfit: summarizeCrops(ledger, yearCrops).profit,
  }
}
