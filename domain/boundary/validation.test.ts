import fc from 'fast-check'

import { ACRE_SIDE_M, recordWalk, simulateWalk } from '@/dev/walk/simulateWalk'
import polygons from '@/test/data/polygons.json'
import { buildPoint, buildRing, buildSquare } from '@/test/rings'

import { validateBoundary } from './validation'

const validateDrawn = (points) => validateBoundary({ points, source: 'drawn' })
const validateWalked = (points) => validateBoundary({ points, source: 'walked' })
const bowTie = polygons.find(({ areaM2 }) => areaM2 === null).boundary
// A 100 m square with a 5 m by 5 m loop outside its second corner.
const loopedSquare = buildRing([0, 0], [105, 0], [105, -5], [100, -5], [100, 100], [0, 100])

function buildCircle(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount
    return buildPoint(1000 * Math.cos(angle), 1000 * Math.sin(angle))
  })
}

describe('a drawn boundary', () => {
  it.each(polygons.filter(({ areaM2 }) => areaM2 !== null))('accepts $name', (polygon) => {
    expect(validateDrawn(polygon.boundary).measured.areaM2).toBeCloseTo(polygon.areaM2, 2)
  })

  it.each([
    ['two points', 'too_few_points', buildRing([0, 0], [50, 0])],
    ['points on a line', 'zero_area', buildRing([0, 0], [50, 50], [100, 100])],
    ['one point three times', 'zero_area', buildRing([0, 0], [0, 0], [0, 0])],
    ['an area that would read 0.00 acre', 'zero_area', buildSquare(4)],
    ['a whole district', 'too_large', buildSquare(50_000)],
    ['5,001 points', 'too_many_points', buildCircle(5001)],
    ['a bow-tie', 'self_crossing', bowTie],
    ['a small loop', 'self_crossing', loopedSquare],
    [
      'a bow-tie whose halves cancel',
      'self_crossing',
      buildRing([0, 0], [60, 60], [60, 0], [0, 60]),
    ],
    [
      'a crossing at a shared corner',
      'self_crossing',
      buildRing([0, 0], [30, 30], [60, 60], [60, 0], [30, 30], [0, 60]),
    ],
  ])('refuses %s as %s', (_description, problem, points) => {
    expect(validateDrawn(points).problem).toBe(problem)
  })

  it('accepts 5,000 points', () => {
    expect(validateDrawn(buildCircle(5000)).problem).toBeNull()
  })

  it('drops a last point that repeats the first', () => {
    const square = buildSquare(50)

    expect(validateDrawn([...square, [...square[0]]]).measured.boundary).toHaveLength(4)
  })

  it('gives the same verdict in either direction', () => {
    const gridOffset = fc.integer({ min: 0, max: 4 }).map((cell) => cell * 50)
    const rings = fc.array(fc.tuple(gridOffset, gridOffset), { minLength: 3, maxLength: 7 })
    const isAccepted = (offsets) => validateDrawn(buildRing(...offsets)).problem === null

    fc.assert(
      fc.property(rings, (offsets) => isAccepted(offsets) === isAccepted(offsets.toReversed())),
      { seed: 1, numRuns: 3000 },
    )
  })
})

describe('a walked boundary', () => {
  it('loses a small loop', () => {
    expect(validateWalked(loopedSquare).measured.boundary).toEqual(buildSquare(100))
  })

  it('keeps the field when the walk begins inside the loop', () => {
    const points = [...loopedSquare.slice(2), ...loopedSquare.slice(0, 2)]

    expect(validateWalked(points).measured.areaM2).toBeCloseTo(10_000, -1)
  })

  it('is refused when its loops exceed 5% of the area', () => {
    expect(validateWalked(bowTie).problem).toBe('self_crossing')
  })

  it('is refused after two laps, which would double the area', () => {
    const laps = [1, 2].flatMap((seed) => recordWalk(simulateWalk({ seed })).points)

    expect(validateWalked(laps).problem).toBe('self_crossing')
  })
})

describe('1,000 walks of an acre with 3 m noise and pauses at the corners', () => {
  const savedWalks = Array.from({ length: 1000 }, (_, seed) =>
    validateBoundary(recordWalk(simulateWalk({ seed, noiseM: 3, cornerPauseS: 15 }))),
  ).flatMap(({ measured }) => measured ?? [])

  it('can be saved at least 99% of the time', () => {
    expect(savedWalks.length).toBeGreaterThanOrEqual(990)
  })

  it('have a median area error under 5%', () => {
    const errors = savedWalks
      .map(({ areaM2 }) => Math.abs(areaM2 / ACRE_SIDE_M ** 2 - 1))
      .sort((first, second) => first - second)

    expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.05)
  })

  it('are saved with no crossing left', () => {
    expect(savedWalks.filter(({ boundary }) => validateDrawn(boundary).problem)).toEqual([])
  })
})
