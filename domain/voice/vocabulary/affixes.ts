import type { Marker } from '../tokens'

/** Case endings that are written as part of the word, each with the particle that it stands for. */
export const CASE_SUFFIXES: { pattern: RegExp; marker: Marker }[] = [
  { pattern: /(?:માં?થી|થી|maa?thi|thi)$/, marker: 'from' },
  { pattern: /(?:નો|નાં?|ની|ન[ુૂ]ં?|n[aiou]|naa|का|की|के)$/, marker: 'of' },
  { pattern: /(?:માં?|maa?n?|में)$/, marker: 'in' },
  { pattern: /(?:ને|ne|को)$/, marker: 'to' },
  { pattern: /(?:મી|mi)$/, marker: 'dayOfMonth' },
  { pattern: /(?:વાળ(?:ું|ા|ી|ો)|वाल[ाीे]|[vw]aa?l[aeiou])$/, marker: 'ofKind' },
  { pattern: /(?:એ|ે|e)$/, marker: 'agent' },
]

export const HONORIFIC_SUFFIX = / ?(?:ભા[ઈઇ]|બેન|બહેન|કાકા|भाई|भैया|जी|bhai|ben|kaka|ji)$/

/** Each rule may restore the dictionary form of a noun. None applies to a number word. */
export const INFLECTIONS: { pattern: RegExp; endings: string[] }[] = [
  // Oblique stems: જીરા → જીરું, ટેમ્પા → ટેમ્પો, चने → चना.
  { pattern: /ાં?$/, endings: ['ું', 'ો'] },
  { pattern: /े$/, endings: ['ा'] },
  { pattern: /a$/, endings: ['u', 'o'] },
  { pattern: /e$/, endings: ['a'] },
  // Plurals.
  { pattern: /(?:ઓ|ો|यों|ओं|s|on?)$/, endings: [''] },
  { pattern: /ों$/, endings: ['', 'ा'] },
  // "The tractor man".
  { pattern: /(?:વાળા|[vw]aa?la)$/, endings: [''] },
  { pattern: HONORIFIC_SUFFIX, endings: [''] },
]

/** Field names such as નદીવાળું are adjectives, whose ending agrees with the next noun. */
export const ADJECTIVE_SUFFIXES: { pattern: RegExp; forms: string[] }[] = [
  { pattern: / ?વા[ળલ](?:ું?|ા|ી|ો)$/, forms: ['વાળું', 'વાળા', 'વાળી', 'વાળો'] },
  { pattern: / ?वाल[ाीे]$/, forms: ['वाला', 'वाली', 'वाले'] },
  { pattern: / ?[vw]aa?l[aeiou]$/, forms: ['valu', 'vala', 'vali', 'vale'] },
  { pattern: /ું$/, forms: ['ું', 'ા', 'ી', 'ો'] },
]

/** Number words that are written joined to their neighbours: પંદરસો, સાડાત્રણ, दोहजार. */
export const FUSING_NUMBER_WORDS =
  /(^(?:સાડા|સાડી|સવા|પોણા|साढे|साडे|सवा|पौने|saa?dh?[ae]|sa[vw]a|pona|paune)|(?!^)(?:[સશ]ો|सौ|सो|sau|so)|હજાર|લાખ|ha[jz]aa?r|हजार|लाख|laa?kh)/
