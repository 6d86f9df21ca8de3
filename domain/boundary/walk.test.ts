import { recordWalk } from '@/dev/walk/simulateWalk'
import { buildFix, buildPoint, buildRing } from '@/test/rings'

import { findLongestGapM } from './walk'

/** Records one fix a second at each of the given distances east. */
function recordEastward(distancesM, accuracyM = 5) {
  return recordWalk(distancesM.map((eastM, second) => buildFix({ second, eastM, accuracyM })))
    .points
}

const buildEastward = (distancesM) => distancesM.map((eastM) => buildPoint(eastM, 0))

describe('sampleFix', () => {
  it('records a point after 5 m, before 5 s have passed', () => {
    expect(recordEastward([0, 0, 3, 6, 9, 12])).toEqual(buildEastward([0, 6, 12]))
  })

  it('records a point after 5 s, before 5 m are walked', () => {
    expect(recordEastward([0, 0, 0, 0, 0, 1, 2, 3])).toEqual(buildEastward([0, 2]))
  })

  it('records at an accuracy of 20 m', () => {
    expect(recordEastward([0, 0, 6], 20)).toHaveLength(2)
  })

  it('records nothing at an accuracy worse than 20 m', () => {
    expect(recordEastward([0, 0, 6], 21)).toEqual([])
  })

  it('drops a fix that jumps', () => {
    expect(recordEastward([0, 0, 300, 4, 6])).toEqual(buildEastward([0, 6]))
  })

  it('drops a jump that lasts several fixes', () => {
    expect(recordEastward([0, 0, 300, 301, 302, 5, 6])).toEqual(buildEastward([0, 6]))
  })

  it('drops a first fix from elsewhere', () => {
    expect(recordEastward([2000, 0, 0, 6])).toEqual(buildEastward([0, 6]))
  })

  it('accepts a distance that was walked while no fix arrived', () => {
    const fixes = [buildFix(), buildFix({ second: 1 }), buildFix({ second: 90, eastM: 100 })]

    expect(recordWalk(fixes).points).toEqual(buildEastward([0, 100]))
  })

  it('keeps recording after the clock is set back', () => {
    const fixes = [
      buildFix({ second: 600 }),
      buildFix({ second: 601 }),
      buildFix({ second: 2, eastM: 6 }),
    ]

    expect(recordWalk(fixes).points).toEqual(buildEastward([0, 6]))
  })
})

describe('findLongestGapM', () => {
  const straightWalk = buildEastward([0, 10, 20, 30])

  it('measures the longest unrecorded edge', () => {
    expect(findLongestGapM(buildRing([0, 0], [30, 0], [30, 45]), false)).toBeCloseTo(45, 1)
  })

  it('ignores the way back to the start during a walk', () => {
    expect(findLongestGapM(straightWalk, false)).toBeNull()
  })

  it('counts the way back to the start once the ring is closed', () => {
    expect(findLongestGapM(straightWalk, true)).toBeCloseTo(30, 1)
  })
})
