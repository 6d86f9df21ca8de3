import { LANGUAGES } from '../language'
import { getLexicon } from './lexicon'
import { getPhoneticKey, isWithinOneEdit } from './spelling'
import { isNumberPart } from './tokens'
import { CASE_SUFFIXES } from './vocabulary/affixes'

/** In phonetic keys: a fused multiplier, or the ending of a decade such as -ત્રીસ or -हत्तर. */
const NUMBER_FRAGMENT = /hjr|lkh$|..so$|(?:[tv]is|tris|lis|sth|oter|htr|ysi|nve)$/
/** One edit turns a shorter key into too many ordinary words. */
const MIN_KEY_LENGTH = { number: 4, multiplier: 3, fraction: 3 }

let numberKeys: string[] | undefined

function listNumberKeys(): string[] {
  return LANGUAGES.flatMap((language) =>
    [...getLexicon(language).phonetic]
      .filter(([key, token]) => isNumberPart(token) && key.length >= MIN_KEY_LENGTH[token.kind])
      .map(([key]) => key),
  )
}

/** True when an unknown `word` could be a misspelt number word. Its value is never guessed. */
export function resemblesNumber(word: string): boolean {
  const knownKeys = (numberKeys ??= listNumberKeys())
  const stems = new Set([word, ...CASE_SUFFIXES.map(({ pattern }) => word.replace(pattern, ''))])
  return [...stems]
    .map(getPhoneticKey)
    .some(
      (key) => NUMBER_FRAGMENT.test(key) || knownKeys.some((known) => isWithinOneEdit(key, known)),
    )
}
