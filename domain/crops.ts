import { getFieldAreaM2 } from './areaUnits'
import { type LocalDate, countDaysBetween } from './dates'
import type { CropSeason, Field } from './records'
import { compareSeasons, getCalendarSeason } from './seasons'
import { foldText } from './text'

const USUAL_DAYS_TO_HARVEST = 120

/** A crop season together with the facts of its field. */
export interface FieldCrop extends CropSeason {
  fieldName: string
  surveyNumber: string | null
  isFieldArchived: boolean
  /** `areaM2`, else the field's area if this is its only crop that season, else null. */
  sownAreaM2: number | null
}

type FieldFacts = Pick<
  Field,
  'id' | 'name' | 'surveyNumber' | 'archived' | 'areaM2' | 'manualAreaM2'
>

type FieldSeason = Pick<CropSeason, 'fieldId' | 'year' | 'seasonName'>

function getFieldSeasonKey({ fieldId, year, seasonName }: FieldSeason): string {
  return `${fieldId}/${year}/${seasonName}`
}

export function buildFieldCrops(
  cropSeasons: readonly CropSeason[],
  fields: readonly FieldFacts[],
): FieldCrop[] {
  const cropCounts = new Map<string, number>()
  for (const cropSeason of cropSeasons) {
    const key = getFieldSeasonKey(cropSeason)
    cropCounts.set(key, (cropCounts.get(key) ?? 0) + 1)
  }

  return cropSeasons.map((cropSeason) => {
    // The field is missing while a restore has delivered the crop season before it.
    const field = fields.find(({ id }) => id === cropSeason.fieldId)
    const isOnlyCrop = cropCounts.get(getFieldSeasonKey(cropSeason)) === 1
    return {
      fieldName: field?.name ?? '',
      surveyNumber: field?.surveyNumber ?? null,
      isFieldArchived: field?.archived ?? false,
      sownAreaM2: cropSeason.areaM2 ?? (isOnlyCrop && field ? getFieldAreaM2(field) : null),
      ...cropSeason,
    }
  })
}

/** Selects the crops that are on one field in one season. */
export function filterCropsSharingField(
  crops: readonly FieldCrop[],
  fieldSeason: FieldSeason,
): FieldCrop[] {
  return crops.filter((crop) => getFieldSeasonKey(crop) === getFieldSeasonKey(fieldSeason))
}

export function isSameCropName(first: string, second: string): boolean {
  return foldText(first) === foldText(second)
}

export function isCropActive(crop: FieldCrop, today: LocalDate): boolean {
  return !crop.isFieldArchived && (crop.endDate === null || crop.endDate >= today)
}

/**
 * Lists the crops that a picker offers: the active ones, then the finished ones of this crop year
 * and the last, which still accept a late sale. `selectedIds` are always included.
 */
export function listSelectableCrops(
  crops: readonly FieldCrop[],
  today: LocalDate,
  selectedIds: readonly string[],
): FieldCrop[] {
  const previousYear = getCalendarSeason(today).year - 1
  const latestFirst = [...crops].sort((first, second) => compareSeasons(second, first))
  return [
    ...latestFirst.filter((crop) => isCropActive(crop, today)),
    ...latestFirst.filter(
      (crop) =>
        !isCropActive(crop, today) && (crop.year >= previousYear || selectedIds.includes(crop.id)),
    ),
  ]
}

/** Lists last year's crops of the same name if `crop` is too young on `saleDate` to be the one sold. */
export function listLateSaleCrops(
  crops: readonly FieldCrop[],
  crop: FieldCrop,
  saleDate: LocalDate,
): FieldCrop[] {
  if (countDaysBetween(crop.startDate, saleDate) >= USUAL_DAYS_TO_HARVEST) return []
  return crops.filter(
    (candidate) =>
      candidate.year === crop.year - 1 && isSameCropName(candidate.cropName, crop.cropName),
  )
}
