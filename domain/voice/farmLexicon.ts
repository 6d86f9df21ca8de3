import { isCatalogCrop } from '../cropNames'
import { LANGUAGES } from '../language'
import { buildLexicon, getLexicon, type Lexicon, type LexiconEntry } from './lexicon'
import { detectScript, getSpellingKey } from './spelling'
import { splitWords } from './splitWords'
import { isKind, type Token } from './tokens'
import type { ParseContext } from './types'
import { ADJECTIVE_SUFFIXES, HONORIFIC_SUFFIX } from './vocabulary/affixes'

let cache: { signature: string; lexicon: Lexicon } | null = null

function findVocabularyToken(word: string): Token | undefined {
  const script = detectScript(word)
  const key = getSpellingKey(word)
  return (script === null ? LANGUAGES : ([script, 'en'] as const))
    .map((language) => getLexicon(language).spelling.get(key))
    .find((token) => token !== undefined)
}

/** A name that is a number or a keyword by itself must not hide that meaning. */
function isUsableAlias(words: string[], token: Token): boolean {
  if (words.every((word) => /^[₹\d.,:]*$/.test(word))) return false
  const vocabularyToken = words.length === 1 ? findVocabularyToken(words[0]) : undefined
  return vocabularyToken === undefined || vocabularyToken.kind === token.kind
}

function createEntries(aliases: string[], token: Token): LexiconEntry[] {
  return [...new Set(aliases)]
    .map((alias) => ({ words: alias.trim().split(' '), token }))
    .filter(({ words }) => isUsableAlias(words, token))
}

/** "નદીવાળું ખેતર" is also called નદીવાળું, નદીવાળા or "નદી વાળી". */
function listFieldAliases(fieldName: string): string[] {
  const words = splitWords(fieldName)
  const shortName = words.filter((word) => !isKind(findVocabularyToken(word), 'land')).join(' ')
  const suffix = ADJECTIVE_SUFFIXES.find(({ pattern }) => pattern.test(shortName))
  const inflectedNames = suffix?.forms.flatMap((form) => [
    shortName.replace(suffix.pattern, form),
    shortName.replace(suffix.pattern, ` ${form}`),
  ])
  return [words.join(' '), shortName, ...(inflectedNames ?? [])]
}

/** "રમેશભાઈ પટેલ" is also called "રમેશ પટેલ", રમેશભાઈ or રમેશ. */
function listPersonAliases(name: string): string[] {
  const words = splitWords(name)
  const plainWords = words.map((word) => word.replace(HONORIFIC_SUFFIX, '')).filter(Boolean)
  return [words, plainWords].flatMap((nameWords) =>
    nameWords.map((_, index) => nameWords.slice(0, index + 1).join(' ')),
  )
}

function mergeTokens(first: Token, second: Token): Token {
  if (first.kind === 'field' && second.kind === 'field') {
    return { ...first, cropSeasonIds: mergeIds(first.cropSeasonIds, second.cropSeasonIds) }
  }
  if (first.kind === 'person' && second.kind === 'person') {
    return {
      ...first,
      sharecropperIds: mergeIds(first.sharecropperIds, second.sharecropperIds),
      counterpartyIds: mergeIds(first.counterpartyIds, second.counterpartyIds),
    }
  }
  return first
}

function mergeIds(firstIds: string[], secondIds: string[]): string[] {
  return [...new Set([...firstIds, ...secondIds])]
}

function listFarmEntries(context: ParseContext): LexiconEntry[] {
  const { cropSeasons, sharecroppers, counterparties = [] } = context
  return [
    ...cropSeasons
      .filter(({ cropName }) => !isCatalogCrop(cropName))
      .flatMap(({ cropName }) =>
        createEntries([splitWords(cropName).join(' ')], { kind: 'crop', cropName }),
      ),
    ...sharecroppers.flatMap(({ id, name }) =>
      createEntries(listPersonAliases(name), {
        kind: 'person',
        sharecropperIds: [id],
        counterpartyIds: [],
      }),
    ),
    ...counterparties.flatMap(({ id, name }) =>
      createEntries(listPersonAliases(name), {
        kind: 'person',
        sharecropperIds: [],
        counterpartyIds: [id],
      }),
    ),
    ...cropSeasons.flatMap(({ id, fieldName }) =>
      createEntries(listFieldAliases(fieldName), { kind: 'field', cropSeasonIds: [id] }),
    ),
  ]
}

/** Returns the user's own crop, field and person names. It is rebuilt only when they change. */
export function getFarmLexicon(context: ParseContext): Lexicon {
  const signature = JSON.stringify([
    context.cropSeasons.map(({ id, cropName, fieldName }) => [id, cropName, fieldName]),
    context.sharecroppers.map(({ id, name }) => [id, name]),
    context.counterparties?.map(({ id, name }) => [id, name]),
  ])
  if (cache?.signature !== signature) {
    cache = { signature, lexicon: buildLexicon(listFarmEntries(context), mergeTokens) }
  }
  return cache.lexicon
}
