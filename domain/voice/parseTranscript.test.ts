import { summarizeTranscript } from './testData/examples'
import { MAX_TRANSCRIPT_LENGTH } from './types'

describe('transcript length', () => {
  it('parses a transcript of the maximum length', () => {
    expect(summarizeTranscript('ખાતર 500'.padEnd(MAX_TRANSCRIPT_LENGTH))).toBe('500 fertiliser')
  })

  it('gives one blank draft for a longer transcript', () => {
    expect(summarizeTranscript('ખાતર 500'.padEnd(MAX_TRANSCRIPT_LENGTH + 1))).toBe('?')
  })

  it('gives one blank draft for an empty transcript', () => {
    expect(summarizeTranscript('')).toBe('?')
  })
})

describe('a doubtful amount', () => {
  it.each([
    ['a misspelt coefficient', 'ખાતર પંચાહી હજાર સાત સો'],
    ['a misspelt multiplier', 'પચાસ અજાર ખાતર'],
    ['a misspelt fraction', 'ખાતર સાદો ત્રણ હજાર'],
    ['a misspelt last place', 'બે હજાર પાંચહો ખાતર'],
    ['a word that sounds like a number', 'खाद साथ हजार'],
    ['दो that may mean "give"', 'खाद के पांच सौ दो'],
    ['tens after a lakh', 'ખાતર એક લાખ વીસ'],
    ['a misplaced comma', 'ખાતર 12,50'],
    ['a fraction of a paisa', 'ખાતર 120.555'],
    ['a clock time with no multiplier', 'खाद 8:30 रुपये'],
    ['zero', 'ખાતર 0 રૂપિયા'],
  ])('is blank with %s', (_, transcript) => {
    expect(summarizeTranscript(transcript)).toBe('? fertiliser')
  })

  it('is blank when the total contradicts quantity × rate', () => {
    expect(summarizeTranscript('20 મણ કપાસ 1500 ના ભાવે વેચ્યો 29000 મળ્યા')).toBe(
      '? produce_sale cotton 20 maund @1500',
    )
  })
})

describe('a deduction from a sale', () => {
  it.each([
    'કપાસ 30000 નો વેચ્યો 500 કપાત',
    'કપાસ 30000 નો વેચ્યો અને કપાત 500 રૂપિયા',
    'કપાસ વેચ્યો 500 કપાત',
    '500 કપાત, કપાસ 30000 નો વેચ્યો',
    '500 મજૂરી કાપીને કપાસ 30000 નો વેચ્યો',
    'કપાસ 30000 નો વેચ્યો, વેચાણમાં 500 કપાત',
    'કપાસ 30000 નો વેચ્યો, 200 મજૂરી અને 300 ભાડું કપાયું',
  ])('leaves one sale with a blank amount in "%s"', (transcript) => {
    expect(summarizeTranscript(transcript)).toBe('? produce_sale cotton')
  })
})

describe("opened from a share-cropper's account", () => {
  const context = { contextSharecropperId: 'sharecropper-2' }

  it('takes a bare amount as an advance to that person', () => {
    expect(summarizeTranscript('બે હજાર', 'gu', context)).toBe('2000 advance sharecropper-2')
  })

  it('gives an unnamed advance to that person', () => {
    expect(summarizeTranscript('બે હજાર ઉપાડ', 'gu', context)).toBe('2000 advance sharecropper-2')
  })

  it('takes "gave back" as a repayment', () => {
    expect(summarizeTranscript('500 પાછા આપ્યા', 'gu', context)).toBe('500 repayment sharecropper-2')
  })

  it('takes money received as a repayment', () => {
    expect(summarizeTranscript('500 મળ્યા', 'gu', context)).toBe('500 repayment sharecropper-2')
  })

  it('prefers a spoken name', () => {
    expect(summarizeTranscript('રમેશને 500', 'gu', context)).toBe('500 advance sharecropper-1')
  })

  it('keeps an amount with a category as an expense', () => {
    expect(summarizeTranscript('500 નું ખાતર', 'gu', context)).toBe('500 fertiliser')
  })

  it('keeps an amount with a sale word as a sale', () => {
    expect(summarizeTranscript('500 નું વેચાણ', 'gu', context)).toBe('500 produce_sale')
  })
})

describe('the share-cropper of an advance', () => {
  const ramesh = { id: 'ramesh', name: 'રમેશભાઈ પટેલ' }
  const namesake = { id: 'namesake', name: 'રમેશ ઠાકોર' }

  it('is the only active one when no name is spoken', () => {
    expect(summarizeTranscript('500 ઉપાડ', 'gu', { sharecroppers: [ramesh] })).toBe(
      '500 advance ramesh',
    )
  })

  it('is blank when an unknown name is spoken', () => {
    expect(summarizeTranscript('કાનજીને 500 ઉપાડ', 'gu', { sharecroppers: [ramesh] })).toBe(
      '500 advance',
    )
  })

  it('is blank when two have the spoken name', () => {
    expect(summarizeTranscript('રમેશને 500', 'gu', { sharecroppers: [ramesh, namesake] })).toBe(
      '500 advance',
    )
  })

  it('is told from a namesake by the surname', () => {
    expect(summarizeTranscript('રમેશ ઠાકોરને 500', 'gu', { sharecroppers: [ramesh, namesake] })).toBe(
      '500 advance namesake',
    )
  })
})

describe('the crop of an entry', () => {
  const cotton = { id: 'cotton', cropName: 'cotton', fieldName: 'Plot 2' }
  const dragonFruit = { id: 'dragon', cropName: 'Dragon fruit', fieldName: 'Plot 3' }

  it('is the only active one when none is named', () => {
    expect(summarizeTranscript('seed 500', 'en', { cropSeasons: [cotton] })).toBe('500 seed cotton')
  })

  it('is found by a field name that has a number', () => {
    expect(
      summarizeTranscript('plot 3 500 seed', 'en', { cropSeasons: [cotton, dragonFruit] }),
    ).toBe('500 seed dragon')
  })

  it("is found by the user's own name of two words", () => {
    expect(
      summarizeTranscript('dragon fruit seed 500', 'en', { cropSeasons: [cotton, dragonFruit] }),
    ).toBe('500 seed dragon')
  })
})

describe('a first entry that names no crop', () => {
  const context = { contextCropSeasonId: 'cotton' }

  it('has a blank crop when the sentence ends with another crop than the context crop', () => {
    expect(summarizeTranscript('3000 ka beej aur 2000 ki khad gehun ke liye', 'hi', context)).toBe(
      '3000 seed; 2000 fertiliser wheat',
    )
  })

  it('has the context crop when the sentence ends with that crop', () => {
    expect(summarizeTranscript('3000 ka beej aur 2000 ki khad kapas ke liye', 'hi', context)).toBe(
      '3000 seed cotton; 2000 fertiliser cotton',
    )
  })

  it('has the context crop when the next entry starts with its own crop', () => {
    expect(summarizeTranscript('3000 ka beej aur gehun me 2000 ki khad', 'hi', context)).toBe(
      '3000 seed cotton; 2000 fertiliser wheat',
    )
  })
})

it('converts a rate with the maund size of the farm', () => {
  expect(summarizeTranscript('दस मन गेहूं 2400 प्रति क्विंटल बेचा', 'hi', { maundKg: 40 })).toBe(
    '9600 produce_sale wheat 10 maund @960',
  )
})
