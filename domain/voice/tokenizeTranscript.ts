import { parseDecimal } from '../decimal'
import { LANGUAGES } from '../language'
import { getFarmLexicon } from './farmLexicon'
import { getLexicon } from './lexicon'
import { type LookupContext, lookUpWords } from './lookUpWords'
import { parseNumericDate } from './parseDates'
import { detectScript, getPhoneticKey } from './spelling'
import { splitWords } from './splitWords'
import { isKind, isNumberPart, type Match, type Token } from './tokens'
import type { ParseContext } from './types'
import { FUSING_NUMBER_WORDS } from './vocabulary/affixes'

const MAX_DECIMALS = 4
const QUARTER_HOUR_TIME = /^(\d{1,2}):(00|15|30|45)$/
/** No number word has these endings. નું is absent because it also ends 91 to 99. */
const NOUN_CASE_SUFFIX = /..(?:ને|ના|ની|નો|માં|થી)$/

function readDigits(word: string): Token {
  const hasRupeeSign = word.startsWith('₹')
  const digits = hasRupeeSign ? word.slice(1) : word
  const time = QUARTER_HOUR_TIME.exec(digits)
  if (time) {
    const value = Number(time[1]) + Number(time[2]) / 60
    return { kind: 'number', value, form: 'clock', hasRupeeSign }
  }
  if (digits.includes(':')) return { kind: 'identifier' }
  const value = parseDecimal(digits, MAX_DECIMALS).value ?? NaN
  return { kind: 'number', value, form: 'digits', hasRupeeSign }
}

/** The joint before a hundred may lose or gain a letter: પચીસો, છસ્સો, `tranaso`. */
function listJointSpellings(part: string): string[] {
  const sibilant = { gu: 'સ', hi: 'स', en: 's' }[detectScript(part) ?? 'en']
  return [part, part.replace(/(?:સ્|स्|[sa])$/, ''), part + sibilant]
}

function splitFusedNumber(word: string, context: LookupContext): Token[] | null {
  const parts = word.split(FUSING_NUMBER_WORDS).filter(Boolean)
  if (parts.length < 2) return null
  const tokens: Token[] = []
  for (const [index, part] of parts.entries()) {
    // The last part may be the case ending of the multiplier before it.
    const endTokens =
      index === parts.length - 2 && index > 0
        ? lookUpWords([part + parts[index + 1]], context)
        : null
    if (endTokens && isNumberPart(endTokens[0])) return [...tokens, ...endTokens]

    const partTokens = findNumberTokens(part, context)
    if (partTokens === null) return null
    tokens.push(...partTokens)
  }
  return tokens
}

function findNumberTokens(part: string, context: LookupContext): Token[] | null {
  for (const spelling of listJointSpellings(part)) {
    const tokens = lookUpWords([spelling], context)
    if (spelling === part ? isNumberPart(tokens?.[0]) : isKind(tokens?.[0], 'number')) return tokens
  }
  return null
}

function readWord(word: string, context: LookupContext): Token[] {
  if (/\d/.test(word)) return [readDigits(word)]
  const wordTokens = lookUpWords([word], context)
  // A fused number outranks a loose match with an ordinary word.
  const tokens = isNumberPart(wordTokens?.[0])
    ? wordTokens
    : (splitFusedNumber(word, context) ?? wordTokens)
  if (tokens) return tokens
  const unknown: Token = { kind: 'unknown', word }
  if (!NOUN_CASE_SUFFIX.test(word)) return [unknown]
  return [unknown, { kind: word.endsWith('ને') ? 'to' : 'of' }]
}

function matchPhrase(words: string[], index: number, context: LookupContext): Match | null {
  const script = detectScript(words[index])
  const languages = script === null ? LANGUAGES : ([script, 'en'] as const)
  const firstKey = getPhoneticKey(words[index])
  const phraseLengths = [context.farmLexicon, ...languages.map(getLexicon)].map(
    (lexicon) => lexicon.phraseLengths.get(firstKey) ?? 0,
  )
  const maxLength = Math.min(Math.max(...phraseLengths), words.length - index)
  for (let length = maxLength; length > 1; length -= 1) {
    const tokens = lookUpWords(words.slice(index, index + length), context)
    if (tokens) return { tokens, length }
  }
  return null
}

/** Gives each word or phrase its meaning. The longest phrase wins. */
export function tokenizeTranscript(transcript: string, context: ParseContext): Token[] {
  const lookupContext = { language: context.language, farmLexicon: getFarmLexicon(context) }
  const words = splitWords(transcript)
  const tokens: Token[] = []
  for (let index = 0; index < words.length;) {
    const date = parseNumericDate(words[index], context.today)
    const phrase = matchPhrase(words, index, lookupContext)
    if (phrase) tokens.push(...phrase.tokens)
    else if (date) tokens.push({ kind: 'date', date })
    else tokens.push(...readWord(words[index], lookupContext))
    index += phrase?.length ?? 1
  }
  while (tokens[tokens.length - 1]?.kind === 'pause') tokens.pop()
  return tokens
}
