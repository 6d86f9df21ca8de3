import { foldText } from './text'

it.each([
  ['  North   PLOT ', 'north plot'],
  ['हज़ार', 'हजार'],
  ['गेहूँ', 'गेहूं'],
  ['ખેતર ૨', 'ખેતર 2'],
])('folds %p to %p', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText)
})
