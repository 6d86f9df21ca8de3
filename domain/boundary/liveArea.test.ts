import polygons from '@/test/data/polygons.json'
import { buildPoint, buildSquare } from '@/test/rings'

import { calculateAreaM2 } from '../area'
import { calculateLiveAreaM2 } from './liveArea'

it.each(polygons)('equals calculateAreaM2 for $name', ({ boundary }) => {
  expect(calculateLiveAreaM2(boundary)).toBeCloseTo(calculateAreaM2(boundary), 4)
})

it('measures an edge again after its end has moved', () => {
  const square = buildSquare(100)
  calculateLiveAreaM2(square)

  const editedRing = square.with(2, buildPoint(150, 120))

  expect(calculateLiveAreaM2(editedRing)).toBeCloseTo(calculateAreaM2(editedRing), 4)
})
