import type { Coordinate, Field } from '../records'
import { calculateBounds, getDegreeLengths, isSketch } from './coordinates'

const MIN_SPAN_M = 200
const MARGIN_FACTOR = 1.5

export interface MapRegion {
  latitude: number
  longitude: number
  latitudeDelta: number
  longitudeDelta: number
}

const INDIA_REGION: MapRegion = {
  latitude: 22,
  longitude: 79,
  latitudeDelta: 24,
  longitudeDelta: 24,
}

/** `points` must not be empty. */
export function fitMapRegion(points: readonly Coordinate[]): MapRegion {
  const { center, widthM, heightM } = calculateBounds(points)
  const degree = getDegreeLengths(center[0])
  return {
    latitude: center[0],
    longitude: center[1],
    latitudeDelta: Math.max(heightM * MARGIN_FACTOR, MIN_SPAN_M) / degree.northM,
    longitudeDelta: Math.max(widthM * MARGIN_FACTOR, MIN_SPAN_M) / degree.eastM,
  }
}

/** Shows `points`, else `position`, else the newest field with a real location, else India. */
export function selectMapRegion(
  points: readonly Coordinate[],
  position: Coordinate | null,
  fields: readonly Pick<Field, 'boundary'>[],
): MapRegion {
  if (points.length > 0) return fitMapRegion(points)
  if (position !== null) return fitMapRegion([position])
  const locatedField = fields.findLast(({ boundary }) => boundary !== null && !isSketch(boundary))
  return locatedField?.boundary ? fitMapRegion(locatedField.boundary) : INDIA_REGION
}
