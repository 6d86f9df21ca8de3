// Search ignores what foldText ignores, and also whether a word is in Gujarati or Devanagari.
import { foldText } from './text'

/** The two Unicode blocks have the same letters and digits at the same offsets. */
const GUJARATI_BLOCK_OFFSET = 0x180
const DEVANAGARI_ZERO = 0x966
const NASAL_MARKS = '\u0901\u0902\u0a81\u0a82'

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset)
}

export function foldSearchText(text: string): string {
  return foldText(text).replace(/[\u0a80-\u0aff]/g, (character) =>
    shiftCharacter(character, -GUJARATI_BLOCK_OFFSET),
  )
}

function buildCharacterPattern(character: string): string {
  if (NASAL_MARKS.includes(character)) return `[${NASAL_MARKS}]`
  if (/[\u0900-\u097f]/.test(character)) {
    return `[${character}${shiftCharacter(character, GUJARATI_BLOCK_OFFSET)}]`
  }
  if (/\d/.test(character)) {
    const devanagariDigit = String.fromCharCode(DEVANAGARI_ZERO + Number(character))
    return `[${character}${devanagariDigit}${shiftCharacter(devanagariDigit, GUJARATI_BLOCK_OFFSET)}]`
  }
  if ('*?['.includes(character)) return `[${character}]`
  return character === character.toUpperCase()
    ? character
    : `[${character}${character.toUpperCase()}]`
}

/** Builds the SQLite GLOB pattern that finds every spelling of `word` inside a text. */
export function buildSearchGlob(word: string): string {
  return `*${[...foldSearchText(word).normalize('NFC')].map(buildCharacterPattern).join('')}*`
}
