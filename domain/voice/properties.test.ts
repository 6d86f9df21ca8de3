import fc from 'fast-check'
import { ToWords as EnglishWords } from 'to-words/en-IN'
import { ToWords as GujaratiWords } from 'to-words/gu-IN'
import { ToWords as HindiWords } from 'to-words/hi-IN'

import { LANGUAGES } from '../language'
import { formatRupees, MAX_AMOUNT_PAISE } from '../money'
import { listNumberEntries, listWordEntries } from './lexicon'
import { parseTranscript } from './parseTranscript'
import { buildContext } from './testData/examples'

fc.configureGlobal({ seed: 20270108, numRuns: 2000 })

const SPELLERS = { gu: new GujaratiWords(), hi: new HindiWords(), en: new EnglishWords() }
const FERTILISER_WORDS = { gu: 'ખાતર', hi: 'खाद', en: 'fertiliser' }

const anyLanguage = fc.constantFrom(...LANGUAGES)
const vocabulary = LANGUAGES.flatMap((language) => [
  ...listNumberEntries(language),
  ...listWordEntries(language),
]).map(({ words }) => words.join(' '))
const vocabularySoup = fc
  .array(
    fc.oneof(
      fc.constantFrom(...vocabulary),
      fc.nat(5000).map(String),
      fc.bigInt().map(String),
      fc.constantFrom('ના', 'ને', ',', 'ભાવે', 'મણ', 'હજાર', 'નહીં'),
    ),
    { maxLength: 14, size: 'max' },
  )
  .map((words) => words.join(' '))
const anyTranscript = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  vocabularySoup,
  vocabularySoup,
)

function parseAmounts(transcript, language) {
  return parseTranscript(transcript, buildContext({ language })).map((draft) => draft.amountPaise)
}

describe.each(LANGUAGES)('amounts spelled in %s', (language) => {
  it('parses any whole amount up to one crore', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE / 100 }), (rupees) => {
        expect(parseAmounts(SPELLERS[language].convert(rupees), language)).toEqual([rupees * 100])
      }),
    )
  })

  it('parses rupees and paise inside a sentence', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }), (paise) => {
        const words = SPELLERS[language].convert(paise / 100, { currency: true })

        expect(parseAmounts(`${FERTILISER_WORDS[language]} ${words}`, language)).toEqual([paise])
      }),
    )
  })
})

it('parses any amount that the app formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }), (paise) => {
      expect(parseAmounts(`${formatRupees(paise)} નું ખાતર`, 'gu')).toEqual([paise])
    }),
  )
})

it.each([
  { word: 'હજાર', value: 1_000, suffixes: ['નો', 'ના', 'નું', 'નુ', 'ની', 'ને', 'માં', 'મા'] },
  { word: 'લાખ', value: 1_00_000, suffixes: ['નો', 'ના', 'નું', 'નુ', 'ની', 'ને', 'માં', 'મા'] },
  { word: 'સો', value: 100, suffixes: ['નો', 'ના', 'નું', 'નુ', 'ની', 'ને', 'માં', 'મા'] },
  { word: 'કરોડ', value: 1_00_00_000, suffixes: ['નો', 'ના', 'નું', 'ની', 'ને', 'માં'] },
  { word: 'हज़ार', value: 1_000, suffixes: ['का', 'की', 'के', 'में'] },
  { word: 'लाख', value: 1_00_000, suffixes: ['का', 'की', 'के', 'में'] },
  { word: 'hajaar', value: 1_000, suffixes: ['no', 'na', 'nu', 'ni', 'ne', 'ma'] },
  { word: 'hazaar', value: 1_000, suffixes: ['no', 'na', 'nu', 'ni', 'ne', 'ma'] },
  { word: 'laakh', value: 1_00_000, suffixes: ['no', 'na', 'nu', 'ni', 'ne', 'ma'] },
  { word: 'lakh', value: 1_00_000, suffixes: ['no', 'na', 'nu', 'ni', 'ne', 'ma'] },
])('gives $word the same value with any suffix', ({ word, value, suffixes }) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99 }),
      fc.constantFrom('', '-', ' '),
      fc.constantFrom(...suffixes),
      (count, joint, suffix) => {
        const transcript = `${SPELLERS.gu.convert(count)} ${word}${joint}${suffix} ખાતર`

        expect(parseAmounts(transcript, 'gu')).toEqual([count * value * 100])
      },
    ),
    { numRuns: 500 },
  )
})

it.each([
  ['gu', 'સો'],
  ['gu', 'સોનું'],
  ['hi', 'सौ'],
])('parses every %s number fused with %s', (language, hundred) => {
  const counts = Array.from({ length: 99 }, (_, index) => index + 1)

  const amounts = counts.flatMap((count) =>
    parseAmounts(SPELLERS[language].convert(count) + hundred, language),
  )

  expect(amounts).toEqual(counts.map((count) => count * 100_00))
})

it.each([
  '_ હજાર સાત સો',
  'બે લાખ _ હજાર',
  'પચાસ _ સાત સો',
  'બે હજાર _ પચાસ',
  'બે હજાર _ રૂપિયા',
  'બે હજાર _ નું યુરિયા',
])('leaves the amount blank with any unknown word in "%s"', (template) => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ઘઙઞઢફ'), minLength: 3 }), (word) => {
      expect(parseAmounts(`ખાતર ${template.replace('_', word)}`, 'gu')).toEqual([null])
    }),
    { numRuns: 100 },
  )
})

it('returns at least one draft for any text and any farm names', () => {
  fc.assert(
    fc.property(anyTranscript, anyTranscript, anyLanguage, (transcript, name, language) => {
      const cropSeasons = [{ id: 'crop', cropName: name, fieldName: name }]
      const context = buildContext({
        language,
        cropSeasons,
        sharecroppers: [{ id: 'person', name }],
      })

      expect(parseTranscript(transcript, context).length).toBeGreaterThan(0)
    }),
  )
})

it('gives only blank or positive safe integer amounts', () => {
  fc.assert(
    fc.property(anyTranscript, anyLanguage, (transcript, language) =>
      parseAmounts(transcript, language).every(
        (paise) => paise === null || (Number.isSafeInteger(paise) && paise > 0),
      ),
    ),
    { numRuns: 5000 },
  )
})
