import { getCropDisplayName, resolveCropName, searchCropCatalog } from './cropNames'

it('translates a catalog key', () => {
  expect(getCropDisplayName('cotton', 'gu')).toBe('કપાસ')
})

it.each(['કમલમ', 'constructor'])('shows the custom name %p as typed', (cropName) => {
  expect(getCropDisplayName(cropName, 'hi')).toBe(cropName)
})

it.each([
  [' COTTON ', 'cotton'],
  ['માંડવી', 'groundnut'],
  ['गेहूँ', 'wheat'],
  [' Dragon  fruit ', 'Dragon fruit'],
])('resolves the typed name %p to %p', (text, expectedName) => {
  expect(resolveCropName(text)).toBe(expectedName)
})

it('finds crops by part of a name', () => {
  expect(searchCropCatalog('મગ').map((crop) => crop.key)).toEqual(['groundnut', 'green_gram'])
})
