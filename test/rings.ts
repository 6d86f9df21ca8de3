import { WALK_ORIGIN } from '@/dev/walk/simulateWalk'
import { offsetCoordinate, roundCoordinate } from '@/domain/boundary/coordinates'

export function buildPoint(eastM, northM) {
  return roundCoordinate(offsetCoordinate(WALK_ORIGIN, { eastM, northM }))
}

/** Each offset is [eastM, northM]. */
export function buildRing(...offsets) {
  return offsets.map(([eastM, northM]) => buildPoint(eastM, northM))
}

export function buildSquare(sideM) {
  return buildRing([0, 0], [sideM, 0], [sideM, sideM], [0, sideM])
}

export function buildFix({ second = 0, eastM = 0, northM = 0, accuracyM = 5 } = {}) {
  return { coordinate: buildPoint(eastM, northM), accuracyM, timestampMs: second * 1000 }
}
