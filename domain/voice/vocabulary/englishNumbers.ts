import type { NumberVocabulary } from './types'

/** The Devanagari spellings match Gujarati script too. */
// prettier-ignore
export const ENGLISH_NUMBERS: NumberVocabulary = {
  numbers: {
    0: 'zero ज़ीरो झीरो', 0.5: 'half a_half half_a half_an', 1: 'one वन', 2: 'two टू', 3: 'three थ्री',
    4: 'four फोर', 5: 'five फाइव', 6: 'six सिक्स', 7: 'seven सेवन सेवेन', 8: 'eight एट', 9: 'nine नाइन',
    10: 'ten टेन', 11: 'eleven इलेवन', 12: 'twelve ट्वेल्व', 13: 'thirteen थर्टीन', 14: 'fourteen फोर्टीन',
    15: 'fifteen फिफ्टीन', 16: 'sixteen सिक्सटीन', 17: 'seventeen सेवनटीन सेवेनटीन', 18: 'eighteen एटीन',
    19: 'nineteen नाइनटीन',
  },
  tens: {
    20: 'twenty ट्वेंटी', 30: 'thirty थर्टी', 40: 'forty fourty फोर्टी', 50: 'fifty फिफ्टी',
    60: 'sixty सिक्सटी', 70: 'seventy सेवंटी सेवेंटी', 80: 'eighty एटी', 90: 'ninety नाइंटी',
  },
  multipliers: {
    100: 'hundred हंड्रेड', 1_000: 'thousand thousands थाउज़ेंड थाउज़ंड थाउझंड', 1_00_000: 'lakhs lac lacs',
    10_00_000: 'million मिलियन', 1_00_00_000: 'crore crores cr',
  },
  multiplierHomographs: { 1_000: 'k' },
}
