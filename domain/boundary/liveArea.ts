import { Geodesic } from 'geographiclib-geodesic'

import type { Coordinate } from '../records'

/** Keyed by the identity of the edge's start. An edit replaces a point and never mutates it. */
const edgeCache = new WeakMap<Coordinate, { end: Coordinate; areaM2: number }>()

/** Returns the signed area between a geodesic edge and the equator. */
function getEdgeAreaM2(start: Coordinate, end: Coordinate): number {
  const cachedEdge = edgeCache.get(start)
  if (cachedEdge?.end === end) return cachedEdge.areaM2
  const areaM2 = Geodesic.WGS84.Inverse(...start, ...end, Geodesic.AREA).S12 ?? 0
  edgeCache.set(start, { end, areaM2 })
  return areaM2
}

/**
 * Equals `calculateAreaM2`, but solves only the edges that an edit changed. Without a JIT compiler,
 * solving all 200 edges of a typical walk takes most of a frame.
 */
export function calculateLiveAreaM2(ring: readonly Coordinate[]): number {
  const signedAreaM2 = ring.reduce(
    (total, point, index) => total + getEdgeAreaM2(point, ring[(index + 1) % ring.length]),
    0,
  )
  return Math.abs(signedAreaM2)
}
