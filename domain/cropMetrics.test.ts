import { buildExpense, buildSale } from '@/test/factories'

import { calculateCropMetrics } from './cropMetrics'

const UNITS = { unitAreaM2: 1_000, maundKg: 20 }
const EXPENSE = buildExpense({ rupees: 60_000 })
const SALE = buildSale({ rupees: 1_50_000, quantity: 100, quantityUnit: 'maund', maundKg: 20 })

it('works out every figure from complete inputs', () => {
  expect(calculateCropMetrics([EXPENSE, SALE], 5_000, UNITS)).toMatchObject({
    costPerAreaPaise: 12_000_00,
    profitPerAreaPaise: 18_000_00,
    yieldPerArea: 20,
    averagePricePaise: 1_500_00,
    breakEvenPricePaise: 600_00,
  })
})

it('leaves out the figures per area when the area is unknown', () => {
  expect(calculateCropMetrics([EXPENSE, SALE], null, UNITS)).toMatchObject({
    costPerAreaPaise: null,
    profitPerAreaPaise: null,
    yieldPerArea: null,
  })
})

it('leaves out yield and prices when one sale has no quantity', () => {
  expect(
    calculateCropMetrics([EXPENSE, SALE, buildSale({ rupees: 9_000 })], 5_000, UNITS),
  ).toMatchObject({
    quantitySold: null,
    yieldPerArea: null,
    averagePricePaise: null,
    breakEvenPricePaise: null,
  })
})

it('leaves out profit per area before the first sale', () => {
  expect(calculateCropMetrics([EXPENSE], 5_000, UNITS).profitPerAreaPaise).toBeNull()
})

it.each([
  [
    { quantity: 2, quantityUnit: 'quintal' },
    { value: 110, unit: 'maund' },
  ],
  [
    { quantity: 3, quantityUnit: 'maund', maundKg: 40 },
    { value: 106, unit: 'maund' },
  ],
  [{ quantity: 3, quantityUnit: 'bag' }, null],
])('adds a sale of %j to 100 maunds as %j', (quantity, expectedTotal) => {
  expect(
    calculateCropMetrics([SALE, buildSale({ rupees: 9_000, ...quantity })], null, UNITS)
      .quantitySold,
  ).toEqual(expectedTotal)
})
