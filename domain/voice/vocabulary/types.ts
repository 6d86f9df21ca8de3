import type { ExpenseCategory } from '../../categories'
import type { CropKey } from '../../cropCatalog'
import type { Marker, Unit } from '../tokens'

/**
 * Words separated by white space; an underscore joins the words of a phrase. A list needs only the
 * spellings that the keys in spelling.ts and the suffix rules do not already cover.
 */
export type WordList = string

export interface NumberVocabulary {
  numbers: Record<number, WordList>
  /** Tens that take a following digit word, as in "fifty two". */
  tens?: Record<number, WordList>
  /** Ordinary words that are numbers only before a multiplier, a unit or a currency word. */
  numberHomographs?: Record<number, WordList>
  multipliers: Record<number, WordList>
  /** Ordinary words that are multipliers only after a number. */
  multiplierHomographs?: Record<number, WordList>
  /** Keyed by what the word adds to the number after it. */
  fractions?: Record<string, WordList>
}

export interface WordVocabulary {
  markers: Partial<Record<Marker, WordList>>
  units: Partial<Record<Unit, WordList>>
  keywords: Record<ExpenseCategory, WordList>
  /** These decide the category only in a clause that has no other keyword. */
  weakKeywords: Partial<Record<ExpenseCategory, WordList>>
  /** Labour keywords that mean one worker's pay for one day. */
  dailyWages: WordList
  /** Spoken names beyond those in the crop catalog. */
  crops: Partial<Record<CropKey, WordList>>
  /** Keyed by the number of days before today. */
  relativeDays: Record<number, WordList>
  /** Days of the month that are not a number word and a suffix. */
  ordinals?: Record<number, WordList>
  /** Sunday first. */
  weekdays: WordList[]
  months: WordList[]
}
