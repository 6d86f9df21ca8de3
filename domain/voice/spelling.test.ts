import { getPhoneticKey, getSpellingKey, isWithinOneEdit } from './spelling'

describe('getSpellingKey', () => {
  it.each([
    ['vowel length', 'ઓગણીસ', 'ઓગણિસ'],
    ['a nasal mark', 'पैंतीस', 'पैतीस'],
    ['a nasal consonant', 'पन्द्रह', 'पंद्रह'],
    ['gemination', 'अट्ठारह', 'अठारह'],
    ['the virama', 'इक्सठ', 'इकसठ'],
    ['ળ for લ', 'ચાળીસ', 'ચાલીસ'],
    ['શ for સ', 'દશ', 'દસ'],
    ['the script', 'ડીઝલ', 'डीझल'],
  ])('ignores %s', (_, first, second) => {
    expect(getSpellingKey(first)).toBe(getSpellingKey(second))
  })

  it('keeps "write" apart from "lakh"', () => {
    expect(getSpellingKey('લખ')).not.toBe(getSpellingKey('લાખ'))
  })
})

describe('getPhoneticKey', () => {
  it.each([
    ['હજાર', 'hazaar'],
    ['पैंतालीस', 'paintalees'],
    ['छियासी', 'chhyasi'],
    ['મજૂરી', 'majoori'],
    ['दवाई', 'dawai'],
  ])('gives %s and %s one key', (nativeWord, romanWord) => {
    expect(getPhoneticKey(nativeWord)).toBe(getPhoneticKey(romanWord))
  })
})

describe('isWithinOneEdit', () => {
  it.each([
    ['hjr', 'hgr', true],
    ['hjr', 'jr', true],
    ['hjr', 'hjro', true],
    ['hjr', 'rjh', false],
    ['hjr', 'h', false],
  ])('for %s and %s is %s', (first, second, expected) => {
    expect(isWithinOneEdit(first, second)).toBe(expected)
  })
})
