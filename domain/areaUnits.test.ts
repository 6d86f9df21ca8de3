import { formatAreaValue, getFieldAreaM2 } from './areaUnits'

it.each([
  ['acre', 1618.7, '1.00'],
  ['bigha', 1618.7, '2.50'],
  ['bigha', 2529.3, '1.60'],
])('formats 4,044.96 m² in %s with a bigha of %p m² as %s', (areaUnit, bighaM2, expectedText) => {
  expect(formatAreaValue(4044.96, { areaUnit, bighaM2 })).toBe(expectedText)
})

it('prefers the typed area to the measured one', () => {
  expect(getFieldAreaM2({ manualAreaM2: 5000, areaM2: 4800 })).toBe(5000)
})
