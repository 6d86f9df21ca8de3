import type { Category } from '../categories'
import type { CropKey } from '../cropCatalog'

export const SUFFIXES = ['', ...'no na nu ni ne ma maa નો ના નું ની ને માં'.split(' ')]

/** The spellings of 1 to 10, in order. */
export const NUMBER_WORDS = [
  ['ek', 'એક', 'एक'],
  ['be', 'do', 'બે', 'दो'],
  ['tran', 'teen', 'ત્રણ', 'तीन'],
  ['chaar', 'ચાર', 'चार'],
  ['paanch', 'પાંચ', 'पांच'],
  ['chha', 'છ', 'छह'],
  ['saat', 'સાત', 'सात'],
  ['aath', 'આઠ', 'आठ'],
  ['nav', 'nau', 'નવ', 'नौ'],
  ['das', 'દસ', 'दस'],
]

export const MULTIPLIER_WORDS = [
  { value: 1_000, words: ['hajaar', 'hazaar', 'હજાર', 'हजार'] },
  { value: 1_00_000, words: ['laakh', 'lakh', 'લાખ', 'लाख'] },
]

export const CATEGORY_WORDS: { category: Category; words: string[] }[] = [
  {
    category: 'produce_sale',
    words: ['vechyu', 'vechaan', 'becha', 'sold', 'વેચ્યો', 'વેચાણ', 'बेचा'],
  },
  { category: 'labour', words: ['majoori', 'labour', 'મજૂરી', 'मजदूरी'] },
  { category: 'fertiliser', words: ['khaatar', 'fertiliser', 'ખાતર', 'खाद'] },
  { category: 'seed', words: ['biyaaran', 'seed', 'બિયારણ', 'बीज'] },
  { category: 'pesticide', words: ['dava', 'pesticide', 'દવા', 'दवाई'] },
]

export const ROMANIZED_CROP_NAMES: Partial<Record<CropKey, string[]>> = {
  cotton: ['kapaas', 'kapas'],
  wheat: ['ghau', 'gehu'],
}
