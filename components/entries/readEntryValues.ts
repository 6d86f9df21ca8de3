// Reads numbers and choices out of the form state, ignoring fields that the entry's type hides.
import type { Category } from '@/domain/categories'
import type { FieldCrop } from '@/domain/crops'
import { parseDecimal } from '@/domain/decimal'
import { parseRupees } from '@/domain/money'
import { QUANTITY_DECIMALS, type QuantityUnit, calculateGrossPaise } from '@/domain/quantity'
import type { QuantityDetails } from '@/domain/records'
import { allocateInteger } from '@/domain/split'
import type { CropWeight } from '@/services/entries'

import { type EntryValues, inferSplitMethod } from './entryFormValues'

export function getCategory(values: EntryValues): Category | null {
  return values.type === 'sale' ? 'produce_sale' : values.category
}

export function getQuantityUnit(values: EntryValues): QuantityUnit {
  if (values.quantityUnit !== null) return values.quantityUnit
  if (values.type === 'sale') return 'maund'
  const defaultUnits: Partial<Record<Category, QuantityUnit>> = {
    fertiliser: 'bag',
    pesticide: 'litre',
    labour: 'worker_day',
    irrigation: 'hour',
    machinery: 'hour',
  }
  return defaultUnits[values.category ?? 'other'] ?? 'kg'
}

export function readQuantityDetails(values: EntryValues): QuantityDetails {
  const unit = getQuantityUnit(values)
  const readNumber = (text: string): number => parseDecimal(text, QUANTITY_DECIMALS).value ?? 0
  const quantity =
    readNumber(values.quantity) +
    (unit === 'maund' ? readNumber(values.extraKg) / values.maundKg : 0)
  const hasQuantity = quantity > 0
  return {
    quantity: hasQuantity ? Number(quantity.toFixed(QUANTITY_DECIMALS)) : null,
    quantityUnit: hasQuantity ? unit : null,
    maundKg: hasQuantity && unit === 'maund' ? values.maundKg : null,
    unitPricePaise: parseRupees(values.unitPrice),
    deductionPaise: values.type === 'sale' ? parseRupees(values.deduction) : null,
  }
}

/** Returns quantity times rate less deductions, or null while either factor is missing or absurd. */
export function calculateNetPaise(values: EntryValues): number | null {
  const { quantity, unitPricePaise, deductionPaise } = readQuantityDetails(values)
  if (quantity === null || unitPricePaise === null) return null
  const netPaise = calculateGrossPaise(quantity, unitPricePaise) - (deductionPaise ?? 0)
  return Number.isSafeInteger(netPaise) ? netPaise : null
}

export function getHandlerId(values: EntryValues): string | null {
  return values.payment === 'cash' || values.payment === 'credit' ? null : values.payment
}

export function isSplitCost(values: EntryValues): boolean {
  return values.type === 'expense' && values.splitMethod !== null
}

export function listChosenCropIds(values: EntryValues): string[] {
  if (isSplitCost(values)) return values.splitCropSeasonIds
  return values.cropSeasonId === null ? [] : [values.cropSeasonId]
}

function isStoredSplitUnchanged({
  storedParts,
  splitMethod,
  splitCropSeasonIds,
}: EntryValues): boolean {
  return (
    storedParts.length === splitCropSeasonIds.length &&
    storedParts.every((part) => splitCropSeasonIds.includes(part.cropSeasonId)) &&
    inferSplitMethod(storedParts) === splitMethod
  )
}

/** In a split by area, a crop whose area is unknown has the weight 0. */
export function listCropWeights(values: EntryValues, crops: readonly FieldCrop[]): CropWeight[] {
  const isByArea = isSplitCost(values) && values.splitMethod === 'area'

  function getAreaWeight(cropSeasonId: string): number {
    // The areas may have changed since, and editing a note must not move money between crops.
    const weight = isStoredSplitUnchanged(values)
      ? values.storedParts.find((part) => part.cropSeasonId === cropSeasonId)?.amountPaise
      : crops.find((crop) => crop.id === cropSeasonId)?.sownAreaM2
    return weight ?? 0
  }

  return listChosenCropIds(values).map((cropSeasonId) => ({
    cropSeasonId,
    weight: isByArea ? getAreaWeight(cropSeasonId) : 1,
  }))
}

/** Returns the amount of each chosen crop, or null while the amount or an area is missing. */
export function calculatePartsPaise(
  values: EntryValues,
  crops: readonly FieldCrop[],
): number[] | null {
  const amountPaise = parseRupees(values.amount)
  const weights = listCropWeights(values, crops).map(({ weight }) => weight)
  return amountPaise === null || weights.includes(0) ? null : allocateInteger(amountPaise, weights)
}
