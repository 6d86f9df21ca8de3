import { Constants } from 'geographiclib-geodesic'

import type { Coordinate } from '../records'

/** Seven decimals resolve 1 cm, and keep the longest boundary within a backup payload. */
export const UNITS_PER_DEGREE = 1e7

/**
 * A sketch is a boundary drawn with no known position. It is stored around 0° N 0° E, which is
 * open sea, so it has a shape and an area but cannot be mistaken for anyone's land.
 */
export const SKETCH_ORIGIN: Coordinate = [0, 0]
const SKETCH_EXTENT_DEGREES = 2

const RADIANS_PER_DEGREE = Math.PI / 180
const ECCENTRICITY_SQUARED = Constants.WGS84.f * (2 - Constants.WGS84.f)

export interface Offset {
  eastM: number
  northM: number
}

export interface Bounds {
  center: Coordinate
  widthM: number
  heightM: number
}

export function isSketch(points: readonly Coordinate[]): boolean {
  return points.length > 0 && points[0].every((value) => Math.abs(value) < SKETCH_EXTENT_DEGREES)
}

export function roundCoordinate([latitude, longitude]: Coordinate): Coordinate {
  return [
    Math.round(latitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    Math.round(longitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  ]
}

/** Returns the length of one degree of longitude and of latitude, from the radii of curvature. */
export function getDegreeLengths(latitude: number): Offset {
  const radians = latitude * RADIANS_PER_DEGREE
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(radians) ** 2
  const normalRadiusM = Constants.WGS84.a / Math.sqrt(curvatureTerm)
  const meridianRadiusM = (normalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm
  return {
    eastM: normalRadiusM * Math.cos(radians) * RADIANS_PER_DEGREE,
    northM: meridianRadiusM * RADIANS_PER_DEGREE,
  }
}

/** Treats the ground as flat, which holds over the extent of a farm. */
export function offsetCoordinate(origin: Coordinate, { eastM, northM }: Offset): Coordinate {
  const degree = getDegreeLengths(origin[0])
  return [origin[0] + northM / degree.northM, origin[1] + eastM / degree.eastM]
}

/** Treats the ground as flat, which holds over the extent of a farm. */
export function calculateDistanceM(start: Coordinate, end: Coordinate): number {
  const degree = getDegreeLengths(start[0])
  return Math.hypot((end[0] - start[0]) * degree.northM, (end[1] - start[1]) * degree.eastM)
}

/** `points` must not be empty. */
export function calculateBounds(points: readonly Coordinate[]): Bounds {
  const latitudes = points.map((point) => point[0])
  const longitudes = points.map((point) => point[1])
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)]
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)]
  const center: Coordinate = [(south + north) / 2, (west + east) / 2]
  const degree = getDegreeLengths(center[0])
  return { center, widthM: (east - west) * degree.eastM, heightM: (north - south) * degree.northM }
}
