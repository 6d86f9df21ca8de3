import { CROP_CATALOG } from '../cropCatalog'
import type { Language } from '../language'
import { foldText } from '../text'
import { getPhoneticKey, getSpellingKey } from './spelling'
import type { Token } from './tokens'
import { ENGLISH_NUMBERS } from './vocabulary/englishNumbers'
import { ENGLISH_WORDS } from './vocabulary/englishWords'
import { GUJARATI_NUMBERS } from './vocabulary/gujaratiNumbers'
import { GUJARATI_WORDS } from './vocabulary/gujaratiWords'
import { HINDI_NUMBERS } from './vocabulary/hindiNumbers'
import { HINDI_WORDS } from './vocabulary/hindiWords'
import type { WordList } from './vocabulary/types'

export interface LexiconEntry {
  words: string[]
  token: Token
}

/** A phrase's key is the keys of its words, joined by spaces. */
export interface Lexicon {
  /** Tells apart listed words that share a spelling key, such as कट्टे (bags) and कटे (deducted). */
  literal: Map<string, Token>
  spelling: Map<string, Token>
  phonetic: Map<string, Token>
  /** The length of the longest phrase that starts with a word, by that word's phonetic key. */
  phraseLengths: Map<string, number>
}

const NUMBERS = { gu: GUJARATI_NUMBERS, hi: HINDI_NUMBERS, en: ENGLISH_NUMBERS }
const WORDS = { gu: GUJARATI_WORDS, hi: HINDI_WORDS, en: ENGLISH_WORDS }

const lexiconsByLanguage: Partial<Record<Language, Lexicon>> = {}

function listEntries<Key extends string = string>(
  table: Partial<Record<Key, WordList>> | Record<number, WordList> | undefined,
  createToken: (key: Key) => Token,
): LexiconEntry[] {
  return Object.entries(table ?? {}).flatMap(([key, wordList]) => {
    const token = createToken(key as Key)
    const phrases = foldText(wordList as WordList).split(' ')
    return phrases.map((phrase) => ({ words: phrase.split('_'), token }))
  })
}

// prettier-ignore
export function listNumberEntries(language: Language): LexiconEntry[] {
  const tables = NUMBERS[language]
  return [
    ...listEntries(tables.numbers, (key) => ({ kind: 'number', value: Number(key), form: 'word' })),
    ...listEntries(tables.tens, (key) => ({ kind: 'number', value: Number(key), form: 'tens' })),
    ...listEntries(tables.numberHomographs, (key) => ({ kind: 'number', value: Number(key), form: 'homograph' })),
    ...listEntries(tables.multipliers, (key) => ({ kind: 'multiplier', value: Number(key) })),
    ...listEntries(tables.multiplierHomographs, (key) => ({ kind: 'multiplier', value: Number(key), isHomograph: true })),
    ...listEntries(tables.fractions, (key) => ({ kind: 'fraction', offset: Number(key) })),
  ]
}

// prettier-ignore
export function listWordEntries(language: Language): LexiconEntry[] {
  const tables = WORDS[language]
  const catalogEntries = CROP_CATALOG.flatMap((crop) => {
    const token: Token = { kind: 'crop', cropName: crop.key }
    return crop[language].map((name) => ({ words: foldText(name).split(' '), token }))
  })
  return [
    ...listEntries(tables.keywords, (category) => ({ kind: 'keyword', category, isWeak: false })),
    ...listEntries({ labour: tables.dailyWages }, (category) => ({ kind: 'keyword', category, isWeak: false, isDailyWage: true })),
    ...catalogEntries,
    ...listEntries(tables.crops, (cropName) => ({ kind: 'crop', cropName })),
    ...listEntries(tables.units, (unit) => ({ kind: 'unit', unit })),
    ...listEntries(tables.relativeDays, (key) => ({ kind: 'relativeDay', daysAgo: Number(key) })),
    ...listEntries(tables.weakKeywords, (category) => ({ kind: 'keyword', category, isWeak: true })),
    ...listEntries(tables.markers, (kind) => ({ kind })),
    ...listEntries(tables.ordinals, (key) => ({ kind: 'ordinal', day: Number(key) })),
    ...listEntries(tables.weekdays, (key) => ({ kind: 'weekday', weekdayIndex: Number(key) })),
    ...listEntries(tables.months, (key) => ({ kind: 'month', monthIndex: Number(key) })),
  ]
}

/** `mergeTokens` chooses the token for a key that two entries share. */
export function buildLexicon(
  entries: LexiconEntry[],
  mergeTokens: (first: Token, second: Token) => Token,
): Lexicon {
  const lexicon: Lexicon = {
    literal: new Map(),
    spelling: new Map(),
    phonetic: new Map(),
    phraseLengths: new Map(),
  }
  const addToken = (tokensByKey: Map<string, Token>, keys: string[], token: Token): void => {
    const key = keys.join(' ')
    const existingToken = tokensByKey.get(key)
    tokensByKey.set(key, existingToken ? mergeTokens(existingToken, token) : token)
  }
  for (const { words, token } of entries) {
    const phoneticKeys = words.map(getPhoneticKey)
    addToken(lexicon.literal, words, token)
    addToken(lexicon.spelling, words.map(getSpellingKey), token)
    addToken(lexicon.phonetic, phoneticKeys, token)
    if (words.length > (lexicon.phraseLengths.get(phoneticKeys[0]) ?? 1)) {
      lexicon.phraseLengths.set(phoneticKeys[0], words.length)
    }
  }
  return lexicon
}

/** Builds the lexicon on first use, so that importing the parser does not delay start-up. */
export function getLexicon(language: Language): Lexicon {
  // Words come first, so a Roman spelling that fits both a word and a number is not a number.
  lexiconsByLanguage[language] ??= buildLexicon(
    [...listWordEntries(language), ...listNumberEntries(language)],
    (first) => first,
  )
  return lexiconsByLanguage[language]
}
