import { formatDecimal, regroupTypedDecimal } from './decimal'

describe('regroupTypedDecimal', () => {
  it.each([
    ['1,0000', '10,000'],
    ['1,00,00', '10,000'],
    ['૧૨૫૦૦', '12,500'],
    ['1250.', '1,250.'],
    ['12.50', '12.50'],
  ])('regroups %p as %p', (text, expectedText) => {
    expect(regroupTypedDecimal(text)).toBe(expectedText)
  })

  it.each(['', '1.2.3', '-5000', '₹ 500/-'])('leaves %p as typed', (text) => {
    expect(regroupTypedDecimal(text)).toBe(text)
  })
})

describe('formatDecimal', () => {
  it('drops trailing zeros', () => {
    expect(formatDecimal(1618.7, 3)).toBe('1,618.7')
  })
})
