import fc from 'fast-check'

import { MAX_AMOUNT_PAISE } from './money'
import { allocateInteger } from './split'

it('gives the leftover paisa of an equal split to the first part', () => {
  expect(allocateInteger(100_00, [1, 1, 1])).toEqual([33_34, 33_33, 33_33])
})

it('splits in proportion to the weights', () => {
  expect(allocateInteger(10_000_00, [12, 8])).toEqual([6_000_00, 4_000_00])
})

it('produces parts that add up to the total', () => {
  const weights = fc.array(fc.double({ min: 0.01, max: 1e6, noNaN: true }), { minLength: 1 })
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }), weights, (total, partWeights) => {
      expect(allocateInteger(total, partWeights).reduce((sum, part) => sum + part)).toBe(total)
    }),
    { seed: 1, numRuns: 5000 },
  )
})
