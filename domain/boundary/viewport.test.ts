import { buildPoint, buildSquare } from '@/test/rings'

import {
  fitCamera,
  getGridSpacingM,
  panCamera,
  projectPoints,
  unprojectPoint,
  zoomCamera,
} from './viewport'
import { calculateAreaM2 } from '../area'

const size = { width: 300, height: 200 }
const viewport = { center: buildPoint(0, 0), metresPerDp: 0.5, ...size }
const matchPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })

it('draws north upwards and east to the right', () => {
  expect(projectPoints([buildPoint(10, 20)], viewport)).toEqual([matchPoint(170, 60)])
})

it.each([0, 8, 22.3, 35])('agrees with the geodesic area at latitude %d', (latitude) => {
  const corners = [
    { x: 50, y: 0 },
    { x: 250, y: 0 },
    { x: 250, y: 200 },
    { x: 50, y: 200 },
  ]

  const ring = corners.map((corner) =>
    unprojectPoint(corner, { ...viewport, center: [latitude, 75] }),
  )

  expect(calculateAreaM2(ring)).toBeCloseTo(100 * 100, 1)
})

it('fits a boundary to the shorter side', () => {
  expect(fitCamera(buildSquare(400), size).metresPerDp).toBeCloseTo(2)
})

it('moves the ground with the finger', () => {
  const camera = panCamera(viewport, { x: 30, y: -10 })

  expect(projectPoints([viewport.center], { ...camera, ...size })).toEqual([matchPoint(180, 90)])
})

it('limits the zoom', () => {
  expect(zoomCamera(viewport, 1000).metresPerDp).toBe(0.05)
})

it.each([
  [0.05, 2],
  [0.2, 10],
  [0.4, 20],
  [0.8, 50],
])('at %d m per dp, spaces the grid by %d m', (metresPerDp, spacingM) => {
  expect(getGridSpacingM({ metresPerDp })).toBe(spacingM)
})
