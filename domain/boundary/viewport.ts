// Converts between coordinates and the canvas, whose unit is the dp and whose y axis points south.
import type { Coordinate } from '../records'
import { calculateBounds, getDegreeLengths, offsetCoordinate } from './coordinates'

/** A one-acre field takes half the width of a small phone. */
export const DEFAULT_METRES_PER_DP = 0.4
const MIN_METRES_PER_DP = 0.05
const MAX_METRES_PER_DP = 25.6
const MIN_GRID_CELL_DP = 36

export interface CanvasPoint {
  x: number
  y: number
}

export interface CanvasSize {
  width: number
  height: number
}

export interface Camera {
  center: Coordinate
  metresPerDp: number
}

export interface Viewport extends Camera, CanvasSize {}

/** Returns the camera that shows all of `points`, which must not be empty, within `size`. */
export function fitCamera(
  points: readonly Coordinate[],
  size: CanvasSize,
  minMetresPerDp: number = MIN_METRES_PER_DP,
): Camera {
  const { center, widthM, heightM } = calculateBounds(points)
  const metresPerDp = Math.max(widthM / size.width, heightM / size.height, minMetresPerDp)
  return { center, metresPerDp }
}

/** A `factor` above 1 zooms in. */
export function zoomCamera({ center, metresPerDp }: Camera, factor: number): Camera {
  return {
    center,
    metresPerDp: Math.min(Math.max(metresPerDp / factor, MIN_METRES_PER_DP), MAX_METRES_PER_DP),
  }
}

/** Returns the coordinate that is drawn `delta` away from `point`. */
export function translateCoordinate(
  point: Coordinate,
  delta: CanvasPoint,
  { metresPerDp }: Camera,
): Coordinate {
  return offsetCoordinate(point, { eastM: delta.x * metresPerDp, northM: -delta.y * metresPerDp })
}

/** Moves the camera so that the ground follows a finger that moved by `delta`. */
export function panCamera(camera: Camera, delta: CanvasPoint): Camera {
  const center = translateCoordinate(camera.center, { x: -delta.x, y: -delta.y }, camera)
  return { center, metresPerDp: camera.metresPerDp }
}

export function projectPoints(points: readonly Coordinate[], viewport: Viewport): CanvasPoint[] {
  const { center, metresPerDp, width, height } = viewport
  const degree = getDegreeLengths(center[0])
  return points.map((point) => ({
    x: width / 2 + ((point[1] - center[1]) * degree.eastM) / metresPerDp,
    y: height / 2 - ((point[0] - center[0]) * degree.northM) / metresPerDp,
  }))
}

export function unprojectPoint({ x, y }: CanvasPoint, viewport: Viewport): Coordinate {
  const delta = { x: x - viewport.width / 2, y: y - viewport.height / 2 }
  return translateCoordinate(viewport.center, delta, viewport)
}

export function isPointVisible({ x, y }: CanvasPoint, { width, height }: CanvasSize): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height
}

/** Returns the index of the point nearest to `target`, or null if none is within `radius`. */
export function findNearestIndex(
  points: readonly CanvasPoint[],
  target: CanvasPoint,
  radius: number,
): number | null {
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, y - target.y))
  const minDistance = Math.min(...distances)
  return minDistance <= radius ? distances.indexOf(minDistance) : null
}

/** Returns the side of a grid cell: 1, 2 or 5 times a power of ten. */
export function getGridSpacingM({ metresPerDp }: Camera): number {
  const minSpacingM = MIN_GRID_CELL_DP * metresPerDp
  const powerOfTen = 10 ** Math.floor(Math.log10(minSpacingM))
  const multiple = [1, 2, 5].find((candidate) => candidate * powerOfTen >= minSpacingM) ?? 10
  return multiple * powerOfTen
}

/** Returns SVG path data for the open line through `points`. */
export function formatPathData(points: readonly CanvasPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('')
}
