import { listCrops } from '@/db/cropSeasons'
import { sumEntriesByMonth } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import { getUnitAreaM2 } from '@/domain/areaUnits'
import {
  type CropMetrics,
  type MetricUnits,
  calculateCropMetrics,
  sumIfComplete,
} from '@/domain/cropMetrics'
import { type FieldCrop, isSameCropName } from '@/domain/crops'
import { getOutcome } from '@/domain/profit'

export interface CropComparison {
  metrics: CropMetrics
  /** The same crop in the same seasons of the year before; null if it has no entries there. */
  lastYearMetrics: CropMetrics | null
}

export function getMetricUnits(ledger: Ledger): MetricUnits {
  const settings = getSettings(ledger)
  return { unitAreaM2: getUnitAreaM2(settings), maundKg: settings.maundKg }
}

function measureCrops(ledger: Ledger, crops: readonly FieldCrop[]): CropMetrics {
  const entrySums = sumEntriesByMonth(ledger, { cropSeasonIds: crops.map((crop) => crop.id) })
  return calculateCropMetrics(
    entrySums,
    sumIfComplete(crops.map((crop) => crop.sownAreaM2)),
    getMetricUnits(ledger),
  )
}

export function compareWithLastYear(ledger: Ledger, crops: readonly FieldCrop[]): CropComparison {
  const lastYearCrops = listCrops(ledger).filter((candidate) =>
    crops.some(
      (crop) =>
        candidate.year === crop.year - 1 &&
        candidate.seasonName === crop.seasonName &&
        isSameCropName(candidate.cropName, crop.cropName),
    ),
  )
  const lastYearMetrics = measureCrops(ledger, lastYearCrops)
  return {
    metrics: measureCrops(ledger, crops),
    lastYearMetrics: getOutcome(lastYearMetrics.profit) === 'no_entries' ? null : lastYearMetrics,
  }
}
