import { CROP_CATALOG, type CatalogCrop } from './cropCatalog'
import type { Language } from './language'
import { SEASON_NAMES, type SeasonName } from './seasons'
import { cleanName, foldText } from './text'

const CROPS_BY_KEY = new Map<string, CatalogCrop>(CROP_CATALOG.map((crop) => [crop.key, crop]))

function listFoldedNames(crop: CatalogCrop): string[] {
  return listCropNames(crop.key).map(foldText)
}

export function isCatalogCrop(cropName: string): boolean {
  return CROPS_BY_KEY.has(cropName)
}

/** Translates a catalog key. The user's own crop name is returned as typed. */
export function getCropDisplayName(cropName: string, language: Language): string {
  return CROPS_BY_KEY.get(cropName)?.[language][0] ?? cropName
}

/** Lists a crop's names and synonyms in all three languages. */
export function listCropNames(cropName: string): string[] {
  const crop = CROPS_BY_KEY.get(cropName)
  return crop ? [...crop.en, ...crop.gu, ...crop.hi] : [cropName]
}

export function getUsualSeasons(cropName: string): readonly SeasonName[] {
  return CROPS_BY_KEY.get(cropName)?.seasons ?? SEASON_NAMES
}

/** Returns the catalog key when `text` names a catalog crop in any language, else the text. */
export function resolveCropName(text: string): string {
  const foldedText = foldText(text)
  return (
    CROP_CATALOG.find((crop) => listFoldedNames(crop).includes(foldedText))?.key ?? cleanName(text)
  )
}

export function searchCropCatalog(query: string): CatalogCrop[] {
  const foldedQuery = foldText(query)
  return CROP_CATALOG.filter((crop) =>
    listFoldedNames(crop).some((name) => name.includes(foldedQuery)),
  )
}
