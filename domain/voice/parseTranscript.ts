import type { Category } from '../categories'
import { CROP_CATALOG } from '../cropCatalog'
import { foldText } from '../text'
import type { EntryDraft, ParseContext } from './types'
import {
  CATEGORY_WORDS,
  MULTIPLIER_WORDS,
  NUMBER_WORDS,
  ROMANIZED_CROP_NAMES,
  SUFFIXES,
} from './vocabulary'

function matchesWord(token: string, words: readonly string[]): boolean {
  return words.some((word) => SUFFIXES.some((suffix) => token === foldText(word + suffix)))
}

function readNumber(token: string): number | null {
  if (/^\d+(\.\d{1,2})?$/.test(token)) return Number(token)
  const index = NUMBER_WORDS.findIndex((words) => words.includes(token))
  return index < 0 ? null : index + 1
}

/** The amount is blank unless the sentence has exactly one number. */
function findAmountPaise(tokens: string[]): number | null {
  const amounts = tokens.flatMap((token, index) => {
    const value = readNumber(token)
    const multiplier = MULTIPLIER_WORDS.find(({ words }) => matchesWord(tokens[index + 1], words))
    return value === null ? [] : [Math.round(value * (multiplier?.value ?? 1) * 100)]
  })
  return amounts.length === 1 && Number.isSafeInteger(amounts[0]) ? amounts[0] : null
}

function findCropSeasonIds(tokens: string[], context: ParseContext): string[] {
  const namedCrop = CROP_CATALOG.find(({ key, en, gu, hi }) =>
    tokens.some((token) =>
      matchesWord(token, [...en, ...gu, ...hi, ...(ROMANIZED_CROP_NAMES[key] ?? [])]),
    ),
  )
  if (namedCrop)
    return context.cropSeasons.filter((crop) => crop.cropName === namedCrop.key).map(({ id }) => id)
  if (context.contextCropSeasonId !== null) return [context.contextCropSeasonId]
  return context.cropSeasons.length === 1 ? [context.cropSeasons[0].id] : []
}

function findCategory(tokens: string[]): Category | null {
  return (
    CATEGORY_WORDS.find(({ words }) => tokens.some((token) => matchesWord(token, words)))
      ?.category ?? null
  )
}

export function parseTranscript(transcript: string, context: ParseContext): EntryDraft[] {
  const tokens =
    foldText(transcript)
      .replaceAll(',', '')
      .match(/[\p{L}\p{M}]+|\d+(\.\d+)?/gu) ?? []
  const category = findCategory(tokens)
  return [
    {
      type: category === 'produce_sale' ? 'sale' : 'expense',
      amountPaise: findAmountPaise(tokens),
      category,
      cropSeasonIds: findCropSeasonIds(tokens, context),
      date: context.today,
      quantity: null,
      quantityUnit: null,
      unitPricePaise: null,
      sharecropperId: null,
      advanceKind: null,
      isOnCredit: false,
      counterpartyId: null,
    },
  ]
}
