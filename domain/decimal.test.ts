import { formatDecimal, regroupTypedDecimal } from './decimal'

describe('regroupTypedDecimal', () => {
  it.each([
    ['100000', '1,00,000'],
    ['૧૨૫૦૦', '12,500'],
    ['1250.10', '1,250.10'],
    ['1,00,000', '1,00,000'],
    ['12,50', '12,50'],
  ])('shows the keystrokes %p as %p', (keystrokes, expectedText) => {
    expect([...keystrokes].reduce((text, key) => regroupTypedDecimal(text + key, text), '')).toBe(
      expectedText,
    )
  })

  it('regroups after a backspace', () => {
    expect(regroupTypedDecimal('12,50', '12,500')).toBe('1,250')
  })

  it.each(['', '1.2.3', '-5000', '₹ 500/-', '12,50'])(
    'leaves the pasted text %p unchanged',
    (text) => {
      expect(regroupTypedDecimal(text, '1,000')).toBe(text)
    },
  )
})

describe('formatDecimal', () => {
  it('drops trailing zeros', () => {
    expect(formatDecimal(1618.7, 3)).toBe('1,618.7')
  })
})
