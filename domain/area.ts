import { Geodesic } from 'geographiclib-geodesic'

import type { Coordinate } from './records'

/**
 * Returns the area of an open ring on the WGS84 ellipsoid, in either winding order. The result is
 * meaningless for a ring that crosses itself; `validateBoundary` detects those.
 */
export function calculateAreaM2(boundary: readonly Coordinate[]): number {
  if (boundary.length < 3) return 0
  const polygon = Geodesic.WGS84.Polygon(false)
  for (const [latitude, longitude] of boundary) polygon.AddPoint(latitude, longitude)
  // The unsigned mode returns the rest of the Earth for a clockwise ring.
  return Math.abs(polygon.Compute(false, true).area ?? 0)
}
