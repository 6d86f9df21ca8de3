import { NotoSansGujarati_500Medium } from '@expo-google-fonts/noto-sans-gujarati/500Medium'
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold'
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium'
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold'

// Each weight is its own family: Android ignores fontWeight for a font loaded at run time.
export const FONT_SOURCES = {
  NotoSansGujarati_500Medium,
  NotoSansGujarati_700Bold,
  Poppins_500Medium,
  Poppins_700Bold,
}

// Indic vowel marks clip at a line height below about 1.6 times the font size.
const TEXT_VARIANTS = {
  headline: { fontSize: 36, lineHeight: 48, isBold: true },
  pageTitle: { fontSize: 26, lineHeight: 42, isBold: true },
  sectionTitle: { fontSize: 20, lineHeight: 32, isBold: true },
  rowTitle: { fontSize: 18, lineHeight: 29, isBold: true },
  label: { fontSize: 17, lineHeight: 28, isBold: true },
  body: { fontSize: 17, lineHeight: 28, isBold: false },
  caption: { fontSize: 15, lineHeight: 24, isBold: false },
  tabLabel: { fontSize: 14, lineHeight: 23, isBold: true },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS

export interface FontStyle {
  fontFamily: keyof typeof FONT_SOURCES
  fontSize: number
  lineHeight: number
}

/** The type is already large; layouts are checked up to this system font scale. */
export const MAX_FONT_SCALE = 1.3
/** For text whose width is fixed by its neighbours, where a larger scale would break a word. */
export const COMPACT_FONT_SCALE = 1.1

const GUJARATI_CHARACTER = /[\u0A80-\u0AFF]/

/** Selects the family by the script of `text`. Poppins covers Latin and Devanagari. */
export function getFontStyle(variant: TextVariant, text: string): FontStyle {
  const { fontSize, lineHeight, isBold } = TEXT_VARIANTS[variant]
  const family = GUJARATI_CHARACTER.test(text) ? 'NotoSansGujarati' : 'Poppins'
  return { fontFamily: `${family}_${isBold ? '700Bold' : '500Medium'}`, fontSize, lineHeight }
}
