import type { Unit } from './tokens'

export const WEIGHT_UNITS: Unit[] = ['kg', 'maund', 'quintal', 'tonne']

/** Returns how many `toUnit` make one `fromUnit`, or null when the two do not convert. */
export function getConversionFactor(fromUnit: Unit, toUnit: Unit, maundKg: number): number | null {
  if (fromUnit === toUnit) return 1
  const scales: Partial<Record<Unit, number | null>>[] = [
    { gram: 0.001, kg: 1, maund: maundKg, quintal: 100, tonne: 1_000 },
    { millilitre: 0.001, litre: 1 },
    { minute: 1, hour: 60 },
    { worker_day: 1, day: 1 },
  ]
  for (const { [fromUnit]: fromSize, [toUnit]: toSize } of scales) {
    if (fromSize && toSize) return fromSize / toSize
  }
  return null
}
