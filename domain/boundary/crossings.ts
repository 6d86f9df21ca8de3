import { UNITS_PER_DEGREE, roundCoordinate } from './coordinates'
import type { Coordinate } from '../records'

/** In integer units of 1 / UNITS_PER_DEGREE degrees, so that the cross products are exact. */
interface Edge {
  index: number
  x: number
  y: number
  deltaX: number
  deltaY: number
  minX: number
  maxX: number
}

export interface Crossing {
  /** The two edges that meet share this array, so its identity identifies the crossing. */
  point: Coordinate
  /** The distance from the start of the edge, as a fraction of its length. */
  fraction: number
}

function buildEdges(ring: readonly Coordinate[]): Edge[] {
  return ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length]
    const x = Math.round(start[1] * UNITS_PER_DEGREE)
    const y = Math.round(start[0] * UNITS_PER_DEGREE)
    const endX = Math.round(end[1] * UNITS_PER_DEGREE)
    const endY = Math.round(end[0] * UNITS_PER_DEGREE)
    const minX = Math.min(x, endX)
    const maxX = Math.max(x, endX)
    return { index, x, y, deltaX: endX - x, deltaY: endY - y, minX, maxX }
  })
}

/** Returns the fraction along `edge` at which `otherEdge` starts, or null if it starts elsewhere. */
function locateStart(edge: Edge, otherEdge: Edge): number | null {
  const { deltaX, deltaY } = edge
  const offsetX = otherEdge.x - edge.x
  const offsetY = otherEdge.y - edge.y
  if (offsetX * deltaY !== offsetY * deltaX) return null
  const fraction = (offsetX * deltaX + offsetY * deltaY) / (deltaX ** 2 + deltaY ** 2)
  return fraction >= 0 && fraction < 1 ? fraction : null
}

function intersectParallelEdges(first: Edge, second: Edge): [number, number] | null {
  const firstFraction = locateStart(first, second)
  if (firstFraction !== null) return [firstFraction, 0]
  const secondFraction = locateStart(second, first)
  return secondFraction === null ? null : [0, secondFraction]
}

/**
 * Returns the fraction along each edge at which they meet. An edge includes its start and excludes
 * its end, so consecutive edges do not meet and a crossing at a vertex is found once.
 */
function intersectEdges(first: Edge, second: Edge): [number, number] | null {
  const offsetX = second.x - first.x
  const offsetY = second.y - first.y
  const determinant = first.deltaX * second.deltaY - first.deltaY * second.deltaX
  if (determinant === 0) return intersectParallelEdges(first, second)
  const firstFraction = (offsetX * second.deltaY - offsetY * second.deltaX) / determinant
  if (firstFraction < 0 || firstFraction >= 1) return null
  const secondFraction = (offsetX * first.deltaY - offsetY * first.deltaX) / determinant
  if (secondFraction < 0 || secondFraction >= 1) return null
  return [firstFraction, secondFraction]
}

/** For the edge that starts at each point of `ring`, lists where other edges cross or touch it. */
export function findCrossings(ring: readonly Coordinate[]): Crossing[][] {
  const crossingsByEdge = ring.map((): Crossing[] => [])
  // Sorted from west to east, an edge need only be compared with those that begin before it ends.
  const edges = buildEdges(ring).sort((first, second) => first.minX - second.minX)
  edges.forEach((edge, sortedIndex) => {
    for (let index = sortedIndex + 1; index < edges.length; index += 1) {
      const otherEdge = edges[index]
      if (otherEdge.minX > edge.maxX) break
      const fractions = intersectEdges(edge, otherEdge)
      if (fractions === null) continue
      const point = roundCoordinate([
        (edge.y + edge.deltaY * fractions[0]) / UNITS_PER_DEGREE,
        (edge.x + edge.deltaX * fractions[0]) / UNITS_PER_DEGREE,
      ])
      crossingsByEdge[edge.index].push({ point, fraction: fractions[0] })
      crossingsByEdge[otherEdge.index].push({ point, fraction: fractions[1] })
    }
  })
  return crossingsByEdge.map((crossings) =>
    crossings.sort((first, second) => first.fraction - second.fraction),
  )
}
