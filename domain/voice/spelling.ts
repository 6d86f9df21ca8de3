type Rule = readonly [pattern: RegExp, replacement: string]

/** The Gujarati block of Unicode repeats the layout of the Devanagari block at this distance. */
const GUJARATI_BLOCK_OFFSET = 0x180
const VIRAMA = '्'

// prettier-ignore
const EQUIVALENT_LETTERS: Record<string, string> = {
  'ी': 'ि', 'ू': 'ु', 'ै': 'े', 'ौ': 'ो', 'ॅ': 'े', 'ॉ': 'ो', 'ं': '', 'ः': 'ह',
  'ई': 'इ', 'ऊ': 'उ', 'ऐ': 'ए', 'ऍ': 'ए', 'औ': 'ओ', 'ऑ': 'ओ', 'ळ': 'ल', 'श': 'स', 'ष': 'स',
}

const CONJUNCT_RULES: Rule[] = [
  // A nasal consonant written for the anusvara: पन्द्रह, पंद्रह.
  [/[ङञणन]्(?=[क-धस])|म्(?=[प-भ])/g, ''],
  // Gemination: पच्चीस, पचीस; अट्ठारह, अठारह.
  [/(.)्(?=\1)|ट्(?=ठ)|त्(?=थ)|च्(?=छ)/g, ''],
  [/्/g, ''],
]

// prettier-ignore
const ROMAN_CONSONANTS: Record<string, string> = {
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n', च: 'ch', छ: 'ch', ज: 'j', झ: 'j', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'f', ब: 'b', भ: 'bh', म: 'm', य: 'y', र: 'r', ल: 'l', ळ: 'l', व: 'v',
  श: 's', ष: 's', स: 's', ह: 'h',
}

// prettier-ignore
const ROMAN_VOWEL_SIGNS: Record<string, string> = {
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri', 'े': 'e', 'ै': 'e', 'ॅ': 'e',
  'ो': 'o', 'ौ': 'o', 'ॉ': 'o', [VIRAMA]: '',
}

// prettier-ignore
const ROMAN_OTHER_LETTERS: Record<string, string> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ए: 'e', ऐ: 'e', ऍ: 'e', ओ: 'o', औ: 'o', ऑ: 'o',
  'ं': 'n', 'ः': 'h',
}

// prettier-ignore
const EQUIVALENT_ROMAN_SPELLINGS: Record<string, string> = {
  chchh: 'c', chch: 'c', cch: 'c', chh: 'c', ch: 'c', c: 'k', q: 'k', thth: 'th', sh: 's', ph: 'f',
  jh: 'j', z: 'j', w: 'v', eee: 'ei', aaee: 'e', aee: 'e', aai: 'e', ai: 'e', aau: 'o', au: 'o',
  ou: 'o', ee: 'i', oo: 'u', iy: 'y', ia: 'ya', nm: 'm',
}
const ROMAN_SPELLING = new RegExp(Object.keys(EQUIVALENT_ROMAN_SPELLINGS).join('|'), 'g')

/** A final "ai" is two vowels, as in कटाई; elsewhere it is usually one, as in पैंतीस. */
const FINAL_DIPHTHONG = /a(?:y?i|ee)$/

const PHONETIC_RULES: Rule[] = [
  [/([a-z])\1+/g, '$1'],
  [/([ae])h$/, '$1'],
  // Roman spelling does not tell a long "a" from a short or a silent one.
  [/(.)a(?=.)/g, '$1'],
  [/(.)(?:n(?=[cdgjkst])|[mn](?=[bp]))/g, '$1'],
]

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text)
}

function convertToDevanagari(letter: string): string {
  const isGujarati = letter >= '\u0a80' && letter <= '\u0aff'
  return isGujarati ? String.fromCharCode(letter.charCodeAt(0) - GUJARATI_BLOCK_OFFSET) : letter
}

function romanizeWord(word: string): string {
  let romanWord = ''
  let inherentVowel = ''
  for (const character of word.replace(/[ंં]$/, '')) {
    const letter = convertToDevanagari(character)
    const consonant: string | undefined = ROMAN_CONSONANTS[letter]
    romanWord +=
      ROMAN_VOWEL_SIGNS[letter] ??
      inherentVowel + (consonant ?? ROMAN_OTHER_LETTERS[letter] ?? letter)
    inherentVowel = consonant === undefined ? '' : 'a'
  }
  return romanWord
}

/** Returns the language whose script `word` starts in, or null for any other script. */
export function detectScript(word: string): 'gu' | 'hi' | null {
  if (word >= '\u0a80' && word < '\u0b00') return 'gu'
  return word >= '\u0900' && word < '\u0980' ? 'hi' : null
}

/**
 * Maps a folded Gujarati or Devanagari word to a key that ignores the script, the length of i and
 * u, nasal marks, gemination, the virama, ળ/લ and શ/ષ/સ. A Roman word is its own key.
 */
export function getSpellingKey(word: string): string {
  if (detectScript(word) === null) return word
  let key = ''
  for (const character of word) {
    const letter = convertToDevanagari(character)
    key += EQUIVALENT_LETTERS[letter] ?? letter
  }
  return key.includes(VIRAMA) ? applyRules(key, CONJUNCT_RULES) : key
}

/** Maps a folded word to a looser key that all three scripts share: હજાર and hazaar give `hjr`. */
export function getPhoneticKey(word: string): string {
  const romanWord = detectScript(word) === null ? word : romanizeWord(word)
  return applyRules(
    romanWord
      .replace(FINAL_DIPHTHONG, 'ay')
      .replace(ROMAN_SPELLING, (spelling) => EQUIVALENT_ROMAN_SPELLINGS[spelling]),
    PHONETIC_RULES,
  )
}

/** True when one insertion, deletion or substitution at most turns `first` into `second`. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false
  let index = 0
  while (index < first.length && first[index] === second[index]) index += 1
  const firstRest = first.slice(first.length >= second.length ? index + 1 : index)
  return firstRest === second.slice(second.length >= first.length ? index + 1 : index)
}
