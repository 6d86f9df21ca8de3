import { QUANTITY_DECIMALS, QUANTITY_UNITS, type QuantityUnit } from '../quantity'
import { filterKind, type Token, type TokenOf, type Unit } from './tokens'
import type { EntryDraft } from './types'
import { getConversionFactor } from './units'

export type Quantity = TokenOf<'quantity'>

const STORED_UNITS: Partial<Record<Unit, QuantityUnit>> = {
  tonne: 'quintal',
  gram: 'kg',
  millilitre: 'litre',
}

function getStoredUnit(unit: Unit): QuantityUnit | null {
  return QUANTITY_UNITS.find((storedUnit) => storedUnit === unit) ?? STORED_UNITS[unit] ?? null
}

/** Returns the one quantity that the clause is about, or null when there are none or several. */
export function chooseQuantity(
  clause: Token[],
  rateUnit: Unit | null,
  maundKg: number,
): Quantity | null {
  const quantities = filterKind(clause, 'quantity').filter(({ unit }) => unit !== 'specification')
  const workers = quantities.find(({ unit }) => unit === 'worker_day')
  const days = quantities.find(({ unit }) => unit === 'day')
  if (workers && days && quantities.length === 2) {
    const value = workers.value === null || days.value === null ? null : workers.value * days.value
    return { ...workers, value }
  }
  if (quantities.length === 1) return quantities[0]
  const candidates = quantities.filter(({ unit }) =>
    rateUnit === null ? getStoredUnit(unit) : getConversionFactor(unit, rateUnit, maundKg),
  )
  return candidates.length === 1 ? candidates[0] : null
}

/** Converts `quantity` to a unit that an entry can store. */
export function convertQuantity(
  quantity: Quantity | null,
  maundKg: number,
): Pick<EntryDraft, 'quantity' | 'quantityUnit'> {
  const quantityUnit = quantity && getStoredUnit(quantity.unit)
  if (!quantity?.value || quantityUnit === null) return { quantity: null, quantityUnit: null }
  const value = quantity.value * (getConversionFactor(quantity.unit, quantityUnit, maundKg) ?? 1)
  return { quantity: Number(value.toFixed(QUANTITY_DECIMALS)), quantityUnit }
}
