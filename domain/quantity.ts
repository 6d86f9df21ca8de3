import { roundPaise } from './money'

export const QUANTITY_UNITS = [
  'maund',
  'quintal',
  'kg',
  'bag',
  'litre',
  'hour',
  'worker_day',
] as const
export type QuantityUnit = (typeof QUANTITY_UNITS)[number]

export const QUANTITY_DECIMALS = 4

export const MAUND_SIZES_KG = [20, 40] as const

/** Returns the kilograms in one `unit`, or null when `unit` is not a weight. */
export function getUnitWeightKg(unit: QuantityUnit, maundKg: number): number | null {
  const weightsKg: Partial<Record<QuantityUnit, number>> = { kg: 1, maund: maundKg, quintal: 100 }
  return weightsKg[unit] ?? null
}

export function calculateGrossPaise(quantity: number, unitPricePaise: number): number {
  return roundPaise(quantity * unitPricePaise)
}

/** Splits a weight into whole maunds and kilograms, unless a tenth of a kilogram is too coarse. */
export function splitMaunds(quantity: number, maundKg: number): { maunds: number; kg: number } {
  const maunds = Math.floor(quantity)
  const kg = Number(((quantity - maunds) * maundKg).toFixed(QUANTITY_DECIMALS))
  return kg === Number(kg.toFixed(1)) ? { maunds, kg } : { maunds: quantity, kg: 0 }
}
