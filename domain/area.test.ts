import polygons from '@/test/data/polygons.json'
import { buildRing } from '@/test/rings'

import { calculateAreaM2 } from './area'

it.each(polygons.filter(({ areaM2 }) => areaM2 !== null))(
  'measures $name to within 0.01 m²',
  ({ boundary, areaM2 }) => {
    expect(Math.abs(calculateAreaM2(boundary) - areaM2)).toBeLessThan(0.01)
  },
)

it('returns 0 for fewer than three points', () => {
  expect(calculateAreaM2(buildRing([0, 0], [50, 0]))).toBe(0)
})
