import { type SQL, and, eq, exists, or, sql } from 'drizzle-orm'

import { type FieldCrop, buildFieldCrops } from '@/domain/crops'
import { toLocalDate } from '@/domain/dates'
import type { CropSeason } from '@/domain/records'
import { type Season, getCalendarSeason, getSeasonStartDate, isSamePeriod } from '@/domain/seasons'

import type { Ledger } from './ledger'
import { createRecord } from './records'
import { cropSeasons, entries, fields } from './schema'

export function buildHasEntriesCondition(ledger: Ledger): SQL {
  return exists(
    ledger.database
      .select({ deleted: entries.deleted })
      .from(entries)
      .where(and(eq(entries.cropSeasonId, cropSeasons.id), eq(entries.deleted, false))),
  )
}

/** A crop that another phone deleted stays visible for as long as it has entries. */
export function buildCropVisibleCondition(ledger: Ledger): SQL | undefined {
  return or(eq(cropSeasons.deleted, false), buildHasEntriesCondition(ledger))
}

/** Lists every visible crop of the farm in the order in which the crops were added. */
export function listCrops(ledger: Ledger): FieldCrop[] {
  const { id, name, surveyNumber, archived, areaM2, manualAreaM2 } = fields
  return buildFieldCrops(
    ledger.database
      .select()
      .from(cropSeasons)
      .where(buildCropVisibleCondition(ledger))
      .orderBy(sql`rowid`)
      .all(),
    ledger.database
      .select({ id, name, surveyNumber, archived, areaM2, manualAreaM2 })
      .from(fields)
      .all(),
  )
}

export function findCrop(ledger: Ledger, cropSeasonId: string): FieldCrop | null {
  return listCrops(ledger).find((crop) => crop.id === cropSeasonId) ?? null
}

export function addCrop(
  ledger: Ledger,
  fieldId: string,
  cropName: string,
  season: Season,
): CropSeason {
  const today = toLocalDate(ledger.clock.getNow())
  return createRecord(ledger, 'crop_season', {
    fieldId,
    cropName,
    seasonName: season.seasonName,
    year: season.year,
    startDate: isSamePeriod(season, getCalendarSeason(today)) ? today : getSeasonStartDate(season),
    endDate: null,
    areaM2: null,
  })
}
