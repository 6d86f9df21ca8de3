import { ACRE_M2 } from '../areaUnits'
import { MAX_POINT_COUNT, type Outline } from './draft'
import { type MeasuredBoundary, removeLoops, removeRepeatedPoints } from './loops'

const MIN_POINT_COUNT = 3
/** Anything smaller would be shown as 0.00 acre. */
const MIN_AREA_M2 = 0.005 * ACRE_M2
/** Catches corners that were tapped on a map zoomed out to a district. */
const MAX_AREA_M2 = 10_000 * ACRE_M2
/** GPS noise makes loops of up to about 2% of a one-acre field; a wrong turn makes far more. */
const MAX_WALKED_LOOP_FRACTION = 0.05

export type BoundaryProblem =
  'too_few_points' | 'too_many_points' | 'zero_area' | 'too_large' | 'self_crossing'

export type BoundaryValidation =
  { problem: null; measured: MeasuredBoundary } | { problem: BoundaryProblem; measured?: undefined }

/** Returns the ring and the area to save, or the reason that the outline cannot be saved. */
export function validateBoundary({ points, source }: Outline): BoundaryValidation {
  if (points.length < MIN_POINT_COUNT) return { problem: 'too_few_points' }
  if (points.length > MAX_POINT_COUNT) return { problem: 'too_many_points' }

  const { removedLoopCount, removedAreaM2, ...measured } = removeLoops(removeRepeatedPoints(points))
  const totalAreaM2 = measured.areaM2 + removedAreaM2
  if (measured.areaM2 < MIN_AREA_M2) return { problem: 'zero_area' }
  if (measured.areaM2 > MAX_AREA_M2) return { problem: 'too_large' }

  const isGpsNoise = source === 'walked' && removedAreaM2 <= MAX_WALKED_LOOP_FRACTION * totalAreaM2
  if (removedLoopCount > 0 && !isGpsNoise) return { problem: 'self_crossing' }
  return { problem: null, measured }
}
