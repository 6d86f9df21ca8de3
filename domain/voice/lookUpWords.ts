import type { Language } from '../language'
import { getLexicon, type Lexicon } from './lexicon'
import { detectScript, getPhoneticKey, getSpellingKey } from './spelling'
import { isKind, isNumberPart, type Marker, type Token, type TokenKind } from './tokens'
import { CASE_SUFFIXES, INFLECTIONS } from './vocabulary/affixes'

export interface LookupContext {
  language: Language
  farmLexicon: Lexicon
}

interface Stem {
  text: string
  caseMarker: Marker | null
  isInflected: boolean
}

type KeyKind = 'literal' | 'spelling' | 'phonetic'

const KEY_FUNCTIONS = {
  literal: (word: string): string => word,
  spelling: getSpellingKey,
  phonetic: getPhoneticKey,
}

/** Shorter phonetic keys are shared by too many unrelated words. */
const MIN_DISTINCTIVE_KEY_LENGTH = 4

/** These take no case ending and do not inflect. */
// prettier-ignore
const PARTICLE_KINDS: TokenKind[] = [
  'of', 'ofOrCorrection', 'in', 'to', 'toOrConjunction', 'from', 'agent', 'or', 'conjunction',
  'correction', 'per', 'ratePrefix',
]

/** Lists the dictionary forms that `word` may have, the least altered first. */
function listStems(word: string): Stem[] {
  const stems: Stem[] = [{ text: word, caseMarker: null, isInflected: false }]
  for (const { pattern, marker } of CASE_SUFFIXES) {
    const text = word.replace(pattern, '')
    if (text !== word && text !== '') stems.push({ text, caseMarker: marker, isInflected: false })
  }
  const inflectedStems = stems.flatMap(({ text, caseMarker }) =>
    INFLECTIONS.filter(({ pattern }) => pattern.test(text)).flatMap(({ pattern, endings }) =>
      endings.map((ending) => ({
        text: text.replace(pattern, ending),
        caseMarker,
        isInflected: true,
      })),
    ),
  )
  return [...stems, ...inflectedStems]
}

function canTakeForm(token: Token, { caseMarker, isInflected }: Stem): boolean {
  if (caseMarker === 'dayOfMonth') return token.kind === 'number' && !isInflected
  if (isNumberPart(token)) return !isInflected && caseMarker !== 'agent'
  const isParticle = PARTICLE_KINDS.includes(token.kind)
  return !isParticle || (caseMarker === null && !isInflected)
}

/** In English mode a romanised number may be Gujarati or Hindi, and `sattar` differs in the two. */
function findInEitherLanguage(key: string, keyKind: KeyKind): Token | undefined {
  const gujarati = getLexicon('gu')[keyKind].get(key)
  const hindi = getLexicon('hi')[keyKind].get(key)
  const isAmbiguous =
    isKind(gujarati, 'number') && isKind(hindi, 'number') && gujarati.value !== hindi.value
  return isAmbiguous ? { kind: 'unknown', word: key } : (gujarati ?? hindi)
}

function findRomanToken(key: string, keyKind: KeyKind, context: LookupContext): Token | undefined {
  const { language, farmLexicon } = context
  const isDistinctive = keyKind !== 'phonetic' || key.length >= MIN_DISTINCTIVE_KEY_LENGTH
  return (
    farmLexicon[keyKind].get(key) ??
    (language === 'en' ? undefined : getLexicon(language)[keyKind].get(key)) ??
    (isDistinctive ? getLexicon('en')[keyKind].get(key) : undefined) ??
    (isDistinctive || language === 'en' ? findInEitherLanguage(key, keyKind) : undefined)
  )
}

/** The script of a word decides its language: સત્તર is 17 and सत्तर is 70. */
function findNativeToken(
  key: string,
  keyKind: KeyKind,
  script: 'gu' | 'hi',
  farmLexicon: Lexicon,
): Token | undefined {
  if (keyKind === 'phonetic' && key.length < MIN_DISTINCTIVE_KEY_LENGTH) return undefined
  return (
    farmLexicon[keyKind].get(key) ??
    getLexicon(script)[keyKind].get(key) ??
    getLexicon('en')[keyKind].get(key) ??
    (keyKind === 'phonetic' ? findInEitherLanguage(key, keyKind) : undefined)
  )
}

function findToken(words: string[], keyKind: KeyKind, context: LookupContext): Token | undefined {
  const key = words.map(KEY_FUNCTIONS[keyKind]).join(' ')
  const script = detectScript(words[0])
  return script === null
    ? findRomanToken(key, keyKind, context)
    : findNativeToken(key, keyKind, script, context.farmLexicon)
}

/**
 * Looks up a word or a phrase. A case ending on the last word becomes a token of its own, so
 * હજારનું, "હજાર નું" and "हज़ार का" give the same two tokens.
 */
export function lookUpWords(words: string[], context: LookupContext): Token[] | null {
  const exactToken = findToken(words, 'literal', context)
  if (exactToken) return [exactToken]

  const leadingWords = words.slice(0, -1)
  const stems = listStems(words[words.length - 1])
  for (const keyKind of ['spelling', 'phonetic'] as const) {
    for (const stem of stems) {
      const token = findToken([...leadingWords, stem.text], keyKind, context)
      if (token && canTakeForm(token, stem)) {
        return stem.caseMarker === null ? [token] : [token, { kind: stem.caseMarker }]
      }
    }
  }
  return null
}
