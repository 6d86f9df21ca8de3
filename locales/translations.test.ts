import { en } from './en'
import { gu } from './gu'
import { hi } from './hi'

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  )
}

function listPlaceholders(strings) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  )
}

it.each([
  ['gu', gu],
  ['hi', hi],
])('uses the English placeholders in %s', (_language, strings) => {
  expect(listPlaceholders(strings)).toEqual(listPlaceholders(en))
})

it.each([
  ['gu', gu, /\p{Script=Devanagari}/u],
  ['hi', hi, /\p{Script=Gujarati}/u],
])('has no letters of the other Indic script in %s', (_language, strings, foreignLetter) => {
  expect(flattenStrings(strings).filter(([, text]) => foreignLetter.test(text))).toEqual([])
})

it('has no count placeholder, which would select a plural form', () => {
  expect(flattenStrings(en).filter(([, text]) => text.includes('{{count}}'))).toEqual([])
})
