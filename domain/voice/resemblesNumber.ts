import { LANGUAGES } from '../language'
import { getLexicon } from './lexicon'
import { getPhoneticKey, isWithinOneEdit } from './spelling'
import { isNumberPart } from './tokens'
import { CASE_SUFFIXES } from './vocabulary/affixes'

/** In phonetic keys: a fused multiplier, or the ending of a decade such as -ત્રીસ or -हत्तर. */
const NUMBER_FRAGMENT = /hjr|lkh$|.s[ou]$|(?:[tv]is|tris|lis|sth|oter|htr|ysi|nve)$/
/** One edit turns a shorter key into too many ordinary words. */
const MIN_KEY_LENGTH = 3
/** Up to this length, a word that starts with another letter is another word. */
const MAX_SHORT_KEY_LENGTH = 3

interface NumberKey {
  key: string
  allowsNewInitial: boolean
}

let numberKeysByLength: NumberKey[][] | undefined

function indexNumberKeys(): NumberKey[][] {
  const tokensByKey = new Map(
    LANGUAGES.flatMap((language) => [...getLexicon(language).literal])
      .filter(([, token]) => isNumberPart(token))
      .map(([word, token]) => [getPhoneticKey(word), token]),
  )
  const index: NumberKey[][] = []
  for (const [wordKey, token] of tokensByKey) {
    const takesHundred = token.kind === 'number' && token.value < 10
    for (const key of takesHundred ? [wordKey, `${wordKey}so`] : [wordKey]) {
      if (key.length < MIN_KEY_LENGTH) continue
      const isMultiplier = token.kind === 'multiplier' && !token.isHomograph
      index[key.length] ??= []
      index[key.length].push({
        key,
        allowsNewInitial: isMultiplier || key.length > MAX_SHORT_KEY_LENGTH,
      })
    }
  }
  return index
}

function isNearNumberKey(wordKey: string): boolean {
  const index = (numberKeysByLength ??= indexNumberKeys())
  return [-1, 0, 1].some((lengthDifference) =>
    index[wordKey.length + lengthDifference]?.some(
      ({ key, allowsNewInitial }) =>
        (allowsNewInitial || key[0] === wordKey[0]) && isWithinOneEdit(key, wordKey),
    ),
  )
}

/** True when an unknown `word` could be a misspelt number word. Its value is never guessed. */
export function resemblesNumber(word: string): boolean {
  const stems = new Set([word, ...CASE_SUFFIXES.map(({ pattern }) => word.replace(pattern, ''))])
  return [...stems]
    .map(getPhoneticKey)
    .some((key) => NUMBER_FRAGMENT.test(key) || isNearNumberKey(key))
}
