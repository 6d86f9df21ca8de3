// An assumed model of a person with a phone, not a recording: one fix a second, drifting noise.
import { type Offset, offsetCoordinate } from '@/domain/boundary/coordinates'
import { type BoundaryDraft, addWalkedPoint, createDraft } from '@/domain/boundary/draft'
import { INITIAL_SAMPLER, type LocationFix, sampleFix } from '@/domain/boundary/walk'
import type { Coordinate } from '@/domain/records'

export const WALK_ORIGIN: Coordinate = [22.3, 70.8]
export const ACRE_SIDE_M = 63.6

const SPEED_M_PER_S = 1.2
const NOISE_AUTOCORRELATION = 0.95

export interface WalkOptions {
  seed?: number
  sideM?: number
  /** The standard deviation of the position error on each axis. */
  noiseM?: number
  /** The accuracy that each fix claims. */
  accuracyM?: number
  cornerPauseS?: number
  /** How far past the starting corner the walk may end. */
  maxOvershootM?: number
}

/** A linear congruential generator of values in (0, 1). */
function createRandom(seed: number): () => number {
  // Consecutive seeds would otherwise begin with nearly equal values.
  let state = Math.imul(seed, 2654435761)
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return (state + 0.5) / 2 ** 32
  }
}

/** A first-order autoregressive process with Gaussian steps. */
function createNoise(random: () => number, deviation: number): () => number {
  const sampleGaussian = (): number =>
    deviation * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random())
  const stepWeight = Math.sqrt(1 - NOISE_AUTOCORRELATION ** 2)
  let value = sampleGaussian()
  return () => {
    value = NOISE_AUTOCORRELATION * value + stepWeight * sampleGaussian()
    return value
  }
}

function listPositionsBetween(start: Offset, end: Offset): Offset[] {
  const eastM = end.eastM - start.eastM
  const northM = end.northM - start.northM
  const stepCount = Math.ceil(Math.hypot(eastM, northM) / SPEED_M_PER_S)
  return Array.from({ length: stepCount }, (_, index) => ({
    eastM: start.eastM + (eastM * (index + 1)) / stepCount,
    northM: start.northM + (northM * (index + 1)) / stepCount,
  }))
}

/** Returns the fixes of one lap of a square field. The same options give the same fixes. */
export function simulateWalk({
  seed = 1,
  sideM = ACRE_SIDE_M,
  noiseM = 3,
  accuracyM = 5,
  cornerPauseS = 15,
  maxOvershootM = 8,
}: WalkOptions = {}): LocationFix[] {
  const random = createRandom(seed)
  const waypoints: Offset[] = [
    { eastM: 0, northM: 0 },
    { eastM: sideM, northM: 0 },
    { eastM: sideM, northM: sideM },
    { eastM: 0, northM: sideM },
    { eastM: 0, northM: -maxOvershootM * random() },
  ]
  const positions = waypoints
    .slice(0, -1)
    .flatMap((corner, index) => [
      ...Array<Offset>(cornerPauseS).fill(corner),
      ...listPositionsBetween(corner, waypoints[index + 1]),
    ])
  const sampleEastErrorM = createNoise(random, noiseM)
  const sampleNorthErrorM = createNoise(random, noiseM)
  return positions.map(({ eastM, northM }, second) => ({
    coordinate: offsetCoordinate(WALK_ORIGIN, {
      eastM: eastM + sampleEastErrorM(),
      northM: northM + sampleNorthErrorM(),
    }),
    accuracyM,
    timestampMs: second * 1000,
  }))
}

/** Returns the draft that the editor holds after receiving `fixes`. */
export function recordWalk(fixes: readonly LocationFix[]): BoundaryDraft {
  let sampler = INITIAL_SAMPLER
  let draft = createDraft(null)
  for (const fix of fixes) {
    const sample = sampleFix(sampler, fix)
    sampler = sample.sampler
    if (sample.isRecorded) draft = addWalkedPoint(draft, fix.coordinate)
  }
  return draft
}
