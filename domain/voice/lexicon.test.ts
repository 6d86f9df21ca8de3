import { CROP_CATALOG } from '../cropCatalog'
import { LANGUAGES } from '../language'
import { listNumberEntries, listWordEntries } from './lexicon'
import { getPhoneticKey, getSpellingKey } from './spelling'
import { buildContext } from './testData/examples'
import { tokenizeTranscript } from './tokenizeTranscript'

function listCollisions(entries, getKey) {
  const valuesByKey = new Map()
  return entries.filter(({ words, token }) => {
    const key = words.map(getKey).join(' ')
    const value = token.value ?? token.offset
    if (!valuesByKey.has(key)) valuesByKey.set(key, value)
    return valuesByKey.get(key) !== value
  })
}

describe.each(LANGUAGES)('the %s vocabulary', (language) => {
  const numberEntries = listNumberEntries(language)
  const allEntries = [...numberEntries, ...listWordEntries(language)]
  const context = buildContext({ language })

  it('gives no two number values the same phonetic key', () => {
    expect(listCollisions(numberEntries, getPhoneticKey)).toEqual([])
  })

  it('gives no number the spelling key of another number or word', () => {
    expect(listCollisions(allEntries, getSpellingKey)).toEqual([])
  })

  it('lists no word under two meanings', () => {
    const shadowedEntries = allEntries.filter(({ words, token }) => {
      const [firstToken] = tokenizeTranscript(`${words.join(' ')} zzz`, context)
      return JSON.stringify(firstToken) !== JSON.stringify(token)
    })

    expect(shadowedEntries).toEqual([])
  })
})

it.each([
  ['gu', 'માં'],
  ['gu', 'નું'],
  ['hi', ' में'],
  ['en', 's'],
])('recognizes every %s catalog crop before "%s"', (language, suffix) => {
  const context = buildContext({ language })

  const missedNames = CROP_CATALOG.flatMap((crop) =>
    crop[language].filter(
      (name) => tokenizeTranscript(name + suffix, context)[0].cropName !== crop.key,
    ),
  )

  expect(missedNames).toEqual([])
})
