import type { Coordinate } from '../records'
import { calculateDistanceM } from './coordinates'

const POINT_SPACING_M = 5
const POINT_INTERVAL_MS = 5000
const MAX_ACCURACY_M = 20
/** 36 km/h, which allows for a tractor or a motorcycle. */
const MAX_SPEED_M_PER_S = 10
/** An edge longer than this cannot come from consecutive fixes. */
const MAX_RECORDED_EDGE_M = 20

export interface LocationFix {
  coordinate: Coordinate
  /** The radius of uncertainty. */
  accuracyM: number
  timestampMs: number
}

export interface WalkSampler {
  /** The latest accurate fix, even if it was dropped as a jump. */
  previousFix: LocationFix | null
  /** The latest fix that was not dropped. */
  acceptedFix: LocationFix | null
  /** The latest fix that became a point. */
  recordedFix: LocationFix | null
}

export const INITIAL_SAMPLER: WalkSampler = {
  previousFix: null,
  acceptedFix: null,
  recordedFix: null,
}

export function isFixAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M
}

/** Absolute, because the phone's clock can be set back during a walk. */
function getElapsedMs(start: LocationFix, end: LocationFix): number {
  return Math.abs(end.timestampMs - start.timestampMs)
}

function isReachable(start: LocationFix, end: LocationFix): boolean {
  const maxTravelM = (MAX_SPEED_M_PER_S * getElapsedMs(start, end)) / 1000
  const distanceM = calculateDistanceM(start.coordinate, end.coordinate)
  return distanceM <= maxTravelM + start.accuracyM + end.accuracyM
}

function isPlausible({ previousFix, acceptedFix }: WalkSampler, fix: LocationFix): boolean {
  // The first fix is often a cached position from elsewhere, so it only serves to check the second.
  if (previousFix === null || !isReachable(previousFix, fix)) return false
  return acceptedFix === null || isReachable(acceptedFix, fix)
}

// The platforms' own options cannot express "5 m or 5 s": Android requires both, iOS has no interval.
function isPointDue({ recordedFix }: WalkSampler, fix: LocationFix): boolean {
  return (
    recordedFix === null ||
    getElapsedMs(recordedFix, fix) >= POINT_INTERVAL_MS ||
    calculateDistanceM(recordedFix.coordinate, fix.coordinate) >= POINT_SPACING_M
  )
}

/** Decides whether `fix` becomes a point of the walk, and returns the sampler for the next fix. */
export function sampleFix(
  sampler: WalkSampler,
  fix: LocationFix,
): { sampler: WalkSampler; isRecorded: boolean } {
  if (!isFixAccurate(fix)) return { sampler, isRecorded: false }
  if (!isPlausible(sampler, fix)) {
    return { sampler: { ...sampler, previousFix: fix }, isRecorded: false }
  }
  const isRecorded = isPointDue(sampler, fix)
  const recordedFix = isRecorded ? fix : sampler.recordedFix
  return { sampler: { previousFix: fix, acceptedFix: fix, recordedFix }, isRecorded }
}

/**
 * Returns the length of the longest unrecorded part of a walk, or null if there is none. With
 * `isClosed`, the edge from the last point back to the first counts too.
 */
export function findLongestGapM(points: readonly Coordinate[], isClosed: boolean): number | null {
  const path = isClosed ? [...points, ...points.slice(0, 1)] : points
  const edgeLengthsM = path.slice(1).map((point, index) => calculateDistanceM(path[index], point))
  const longestEdgeM = Math.max(0, ...edgeLengthsM)
  return longestEdgeM > MAX_RECORDED_EDGE_M ? longestEdgeM : null
}
