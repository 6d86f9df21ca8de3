import type { QuantityUnit } from '../quantity'
import { isSale } from './isSale'
import { resolveExpenseCategory } from './resolveCategory'
import { filterKind, hasKind, type Token } from './tokens'
import type { EntryDraft } from './types'
import { getConversionFactor } from './units'

/** Far below any market price. These only blank an amount and never supply one. */
const MIN_RUPEES_PER_KG: Partial<Record<string, number>> = {
  cumin: 50,
  cotton: 20,
  castor: 18,
  chickpea: 18,
  groundnut: 18,
  mustard: 18,
  soybean: 15,
  wheat: 9,
  paddy: 8,
  sugarcane: 2,
}
const DEFAULT_MIN_RUPEES_PER_KG = 4
const MIN_RUPEES_PER_WORKER_DAY = 150
const MIN_RUPEES_PER_FERTILISER_BAG = 150
const MIN_RUPEES_PER_FUEL_LITRE = 50

/** Returns the lowest plausible price in rupees of one `unit` of what the clause is about. */
function getMinUnitPrice(clause: Token[], unit: QuantityUnit, maundKg: number): number {
  if (isSale(clause)) {
    const cropName = filterKind(clause, 'crop')[0]?.cropName ?? ''
    const unitKg = getConversionFactor(unit, 'kg', maundKg) ?? 0
    return unitKg * (MIN_RUPEES_PER_KG[cropName] ?? DEFAULT_MIN_RUPEES_PER_KG)
  }
  const category = resolveExpenseCategory(clause)
  if (unit === 'bag' && category === 'fertiliser') return MIN_RUPEES_PER_FERTILISER_BAG
  if (unit === 'litre' && category === 'machinery') return MIN_RUPEES_PER_FUEL_LITRE
  return unit === 'worker_day' ? MIN_RUPEES_PER_WORKER_DAY : 0
}

/** True when the spoken total may be a rate: "20 મણ કપાસ 1500 માં વેચ્યો". */
export function mayBeRate(
  clause: Token[],
  figures: Pick<EntryDraft, 'amountPaise' | 'quantity' | 'quantityUnit'>,
  maundKg: number,
): boolean {
  const { amountPaise, quantity, quantityUnit } = figures
  if (amountPaise === null || quantity === null || quantityUnit === null) return false
  if (quantity === 1 || hasKind(clause, 'rate', 'total')) return false
  if (hasKind(clause, 'rateNoun', 'rateSuffix', 'per')) return true
  return amountPaise / 100 / quantity < getMinUnitPrice(clause, quantityUnit, maundKg)
}
