import type { Coordinate } from '../records'
import { findCrossings } from './crossings'
import { calculateLiveAreaM2 } from './liveArea'

/** Rounding a crossing to 1 cm can create another crossing, which the next pass removes. */
const MAX_PASS_COUNT = 3

export interface MeasuredBoundary {
  boundary: Coordinate[]
  areaM2: number
}

interface LoopRemoval extends MeasuredBoundary {
  removedLoopCount: number
  removedAreaM2: number
}

export function removeRepeatedPoints(ring: readonly Coordinate[]): Coordinate[] {
  return ring.filter((point, index) => {
    const nextPoint = ring[(index + 1) % ring.length]
    return point[0] !== nextPoint[0] || point[1] !== nextPoint[1]
  })
}

/** Follows the ring, and cuts off a loop each time that it returns to a crossing. */
function splitIntoLoops(ring: readonly Coordinate[]): Coordinate[][] {
  const loops: Coordinate[][] = []
  const path: Coordinate[] = []
  findCrossings(ring).forEach((crossings, edgeIndex) => {
    path.push(ring[edgeIndex])
    for (const { point } of crossings) {
      const firstVisitIndex = path.lastIndexOf(point)
      if (firstVisitIndex !== -1) loops.push(path.splice(firstVisitIndex))
      path.push(point)
    }
  })
  return [...loops, path].map(removeRepeatedPoints)
}

function measureBoundary(boundary: Coordinate[]): MeasuredBoundary {
  return { boundary, areaM2: calculateLiveAreaM2(boundary) }
}

/** Keeps the largest loop of a ring that may cross itself, and reports what was removed. */
export function removeLoops(ring: Coordinate[]): LoopRemoval {
  let largestLoop: MeasuredBoundary | undefined
  const removedLoops: MeasuredBoundary[] = []
  for (let pass = 0; pass < MAX_PASS_COUNT; pass += 1) {
    const loops = splitIntoLoops(largestLoop?.boundary ?? ring)
    if (loops.length === 1) break
    const loopsByArea = loops
      .map(measureBoundary)
      .sort((first, second) => first.areaM2 - second.areaM2)
    largestLoop = loopsByArea.pop()
    removedLoops.push(...loopsByArea)
  }
  return {
    ...(largestLoop ?? measureBoundary(ring)),
    removedLoopCount: removedLoops.length,
    removedAreaM2: removedLoops.reduce((total, loop) => total + loop.areaM2, 0),
  }
}
