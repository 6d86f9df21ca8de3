import { and, eq, exists, or, sql } from 'drizzle-orm'

import type { Field } from '@/domain/records'

import { buildCropVisibleCondition, buildHasEntriesCondition, listCrops } from './cropSeasons'
import { type Ledger, runTransaction } from './ledger'
import { createRecord, deleteRecord } from './records'
import { cropSeasons, fields } from './schema'

export type FieldDetails = Pick<Field, 'name' | 'surveyNumber' | 'manualAreaM2'>

/** Lists fields oldest first. One that another phone deleted stays while it has a visible crop. */
export function listFields(ledger: Ledger): Field[] {
  const visibleCrops = ledger.database
    .select({ id: cropSeasons.id })
    .from(cropSeasons)
    .where(and(eq(cropSeasons.fieldId, fields.id), buildCropVisibleCondition(ledger)))
  return ledger.database
    .select()
    .from(fields)
    .where(or(eq(fields.deleted, false), exists(visibleCrops)))
    .orderBy(fields.createdAt, sql`rowid`)
    .all()
}

export function addField(ledger: Ledger, details: FieldDetails): Field {
  return createRecord(ledger, 'field', {
    ...details,
    boundary: null,
    areaM2: null,
    archived: false,
    createdAt: ledger.clock.getNow().toISOString(),
  })
}

export function hasFieldEntries(ledger: Ledger, fieldId: string): boolean {
  const cropWithEntries = ledger.database
    .select({ id: cropSeasons.id })
    .from(cropSeasons)
    .where(and(eq(cropSeasons.fieldId, fieldId), buildHasEntriesCondition(ledger)))
    .get()
  return cropWithEntries !== undefined
}

/** Deletes a field that has no entries, together with its crops. */
export function deleteField(ledger: Ledger, fieldId: string): void {
  if (hasFieldEntries(ledger, fieldId)) {
    throw new Error(`Field ${fieldId} has entries and cannot be deleted`)
  }
  const crops = listCrops(ledger).filter((crop) => crop.fieldId === fieldId)
  runTransaction(ledger, () => {
    crops.forEach((crop) => deleteRecord(ledger, 'crop_season', crop.id))
    deleteRecord(ledger, 'field', fieldId)
  })
}
