import fc from 'fast-check'

import {
  MAX_AMOUNT_PAISE,
  formatRupees,
  formatSignedRupees,
  parseAmount,
  parseRupees,
  roundPaise,
} from './money'

describe('parseRupees', () => {
  it.each([
    ['25,000', 25_000_00],
    ['1,00,000', 1_00_000_00],
    ['100,000', 1_00_000_00],
    ['1 00 000', 1_00_000_00],
    ['1250.10', 1_250_10],
    ['12.50', 12_50],
    ['12.5', 12_50],
    ['19.99', 19_99],
    ['.5', 50],
    ['₹ 500/-', 500_00],
    ['Rs.500', 500_00],
    ['  RS 500  ', 500_00],
    ['રૂ. ૫૦૦', 500_00],
    ['500 रुपये', 500_00],
    ['૫૦૦૦', 5_000_00],
    ['५०००', 5_000_00],
  ])('reads %p as %p paise', (text, expectedPaise) => {
    expect(parseRupees(text)).toBe(expectedPaise)
  })

  it('reads back every amount that formatRupees writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_PAISE }), (paise) => {
        expect(parseRupees(formatRupees(paise))).toBe(paise)
      }),
      { seed: 1, numRuns: 2000 },
    )
  })
})

describe('parseAmount', () => {
  it.each([
    ['', 'empty'],
    ['1.2.3', 'several_decimal_points'],
    ['-500', 'negative'],
    ['₹ -500', 'negative'],
    ['10.999', 'too_many_decimals'],
    ['12,50', 'misplaced_separator'],
    ['500 20', 'misplaced_separator'],
    ['1.250,00', 'misplaced_separator'],
    ['₹.50', 'not_a_number'],
    ['1e5', 'not_a_number'],
    ['.', 'not_a_number'],
    ['99999999999999999999', 'too_large'],
  ])('refuses %p as %s', (text, expectedError) => {
    expect(parseAmount(text)).toEqual({ value: null, error: expectedError })
  })
})

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [5, '₹0.05'],
    [12_50, '₹12.50'],
    [1_00_000_00, '₹1,00,000'],
    [1_00_00_000_00, '₹1,00,00,000'],
    [-5_000_00, '−₹5,000'],
  ])('writes %p paise as %s', (paise, expectedText) => {
    expect(formatRupees(paise)).toBe(expectedText)
  })

  it('throws on a fraction of a paisa', () => {
    expect(() => formatRupees(10.5)).toThrow('paise must be a safe integer, received 10.5')
  })
})

describe('formatSignedRupees', () => {
  it.each([
    [50_000_00, '+₹50,000'],
    [0, '₹0'],
    [-30_000_00, '−₹30,000'],
  ])('writes %p paise as %s', (paise, expectedText) => {
    expect(formatSignedRupees(paise)).toBe(expectedText)
  })
})

describe('roundPaise', () => {
  it.each([
    [2.5, 3],
    [-2.5, -3],
    [-0.4, 0],
    [1.005 * 100, 101],
  ])('rounds %p to %p', (paise, expectedPaise) => {
    expect(roundPaise(paise)).toBe(expectedPaise)
  })
})
