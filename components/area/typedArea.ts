import type { TFunction } from 'i18next'
import { type Schema, lazy, mixed } from 'yup'

import { createDecimalRule } from '@/components/ui/formRules'
import { type AreaSettings, getUnitAreaM2 } from '@/domain/areaUnits'
import { parseDecimal } from '@/domain/decimal'

const AREA_DECIMALS = 4
const MAX_AREA_IN_UNITS = 10_000

/**
 * The value of an area input: the stored square metres until the user types, and then the text
 * in the chosen unit. An untouched area is therefore never rounded by being displayed.
 */
export type TypedArea = number | string

export function createTypedArea(areaM2: number | null): TypedArea {
  return areaM2 ?? ''
}

export function createAreaRule(t: TFunction): ReturnType<typeof lazy<Schema>> {
  const textRule = createDecimalRule(t, { maximum: MAX_AREA_IN_UNITS, maxDecimals: AREA_DECIMALS })
  return lazy<Schema>((area: TypedArea) => (typeof area === 'string' ? textRule : mixed()))
}

export function readTypedAreaM2(area: TypedArea, settings: AreaSettings): number | null {
  if (typeof area === 'number') return area
  const { value } = parseDecimal(area, AREA_DECIMALS)
  return value === null ? null : value * getUnitAreaM2(settings)
}
