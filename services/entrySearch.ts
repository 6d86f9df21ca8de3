import { listCounterparties } from '@/db/counterparties'
import { listCrops } from '@/db/cropSeasons'
import { type EntryFilter, type SearchTerm, listEntries } from '@/db/entrySearch'
import type { Ledger } from '@/db/ledger'
import { listSharecroppers } from '@/db/sharecroppers'
import { CATEGORIES } from '@/domain/categories'
import { listCropNames } from '@/domain/cropNames'
import { LANGUAGES } from '@/domain/language'
import { parseRupees } from '@/domain/money'
import type { Entry } from '@/domain/records'
import { foldSearchText } from '@/domain/search'
import { i18n } from '@/locales/i18n'

const PAGE_SIZE = 50

export interface EntryPages {
  entries: Entry[]
  hasMore: boolean
}

/** A word finds a crop or a category by its name in any of the three languages. */
function resolveSearchTerms(ledger: Ledger, query: string): SearchTerm[] {
  const words = foldSearchText(query)
    .split(' ')
    .filter((word) => word !== '' && word !== '₹')
  if (words.length === 0) return []

  const crops = listCrops(ledger)
  const cropNames = [...new Set(crops.map((crop) => crop.cropName))]
  const fieldNames = [...new Set(crops.map((crop) => crop.fieldName))]
  const counterparties = listCounterparties(ledger)
  const sharecroppers = listSharecroppers(ledger)
  return words.map((word) => {
    const isMatch = (...names: string[]): boolean => foldSearchText(names.join(' ')).includes(word)
    const matchingCropNames = cropNames.filter((name) => isMatch(...listCropNames(name)))
    const matchingFieldNames = fieldNames.filter((name) => isMatch(name))
    return {
      text: word,
      amountPaise: parseRupees(word),
      cropSeasonIds: crops
        .filter(
          (crop) =>
            matchingCropNames.includes(crop.cropName) ||
            matchingFieldNames.includes(crop.fieldName),
        )
        .map(({ id }) => id),
      categories: CATEGORIES.filter((category) =>
        isMatch(...LANGUAGES.map((lng) => i18n.t(`terms.category.${category}`, { lng }))),
      ),
      counterpartyIds: counterparties.filter(({ name }) => isMatch(name)).map(({ id }) => id),
      sharecropperIds: sharecroppers.filter(({ name }) => isMatch(name)).map(({ id }) => id),
    }
  })
}

/**
 * Returns a function that gives the first `pageCount` pages of the entries that match `filter` and
 * every word of `query`. It reads each page once, so create a new one when the ledger changes.
 */
export function createEntryPager(
  ledger: Ledger,
  filter: EntryFilter,
  query: string,
): (pageCount: number) => EntryPages {
  const fullFilter = { ...filter, searchTerms: resolveSearchTerms(ledger, query) }
  const pages: Entry[][] = []
  return (pageCount) => {
    while (pages.length < pageCount) {
      pages.push(
        listEntries(ledger, fullFilter, { limit: PAGE_SIZE, offset: pages.length * PAGE_SIZE }),
      )
    }
    return { entries: pages.flat(), hasMore: pages.at(-1)?.length === PAGE_SIZE }
  }
}
