import { groupDecimal } from './decimal'
import type { Field } from './records'

export const AREA_UNITS = ['bigha', 'acre'] as const
export type AreaUnit = (typeof AREA_UNITS)[number]

export const ACRE_M2 = 4046.86

export const BIGHA_PRESETS = [
  { name: 'gujarat', bighaM2: 1618.7 },
  { name: 'large_gujarat', bighaM2: 2322.5 },
  { name: 'pucca', bighaM2: 2529.3 },
  { name: 'kachcha', bighaM2: 843.1 },
] as const

export interface AreaSettings {
  areaUnit: AreaUnit
  bighaM2: number
}

export function getUnitAreaM2({ areaUnit, bighaM2 }: AreaSettings): number {
  return areaUnit === 'acre' ? ACRE_M2 : bighaM2
}

/** Formats `areaM2` in the chosen unit to two decimals, without the unit's name. */
export function formatAreaValue(areaM2: number, settings: AreaSettings): string {
  return groupDecimal((areaM2 / getUnitAreaM2(settings)).toFixed(2))
}

export function getFieldAreaM2(field: Pick<Field, 'manualAreaM2' | 'areaM2'>): number | null {
  return field.manualAreaM2 ?? field.areaM2
}
