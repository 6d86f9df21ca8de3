import { isKind, type Token, type TokenKind } from './tokens'

const CORRECTABLE_KINDS: TokenKind[] = [
  'numeral',
  'quantity',
  'rate',
  'keyword',
  'crop',
  'field',
  'person',
  'date',
]
/** How many tokens a correction reaches in each direction. */
const MAX_CORRECTION_DISTANCE = 8

/** ના is "no" after a pause or a verb, or between two like values, and "of" otherwise. */
function resolveParticle(token: Token, index: number, tokens: Token[]): Token {
  if (token.kind !== 'ofOrCorrection') return token
  const previous: Token | undefined = tokens[index - 1]
  const next = tokens[isKind(tokens[index + 1], 'pause') ? index + 2 : index + 1]
  const isBetweenValues = isKind(previous, 'numeral', 'quantity') && next?.kind === previous.kind
  return {
    kind:
      isBetweenValues || isKind(previous, 'pause', 'verb', 'gave', 'filler') ? 'correction' : 'of',
  }
}

/** Lists the values that follow a correction word, up to the next conjunction. */
function listReplacements(tokens: Token[], start: number): Token[] {
  const following = tokens.slice(start, start + MAX_CORRECTION_DISTANCE)
  const end = following.findIndex((token) => isKind(token, 'conjunction', 'correction'))
  return following
    .slice(0, end < 0 ? undefined : end)
    .filter(({ kind }) => CORRECTABLE_KINDS.includes(kind))
}

/** Returns `spoken` without the values that `replacements` take back. */
function removeReplacedValues(spoken: Token[], replacements: Token[]): Token[] {
  // In "વીસ, નહીં, પચીસ મણ" the speaker broke off before the unit.
  const last = spoken[spoken.length - 1]
  const isBrokenOff = isKind(last, 'numeral') && isKind(replacements[0], 'quantity', 'rate')
  const spokenKinds = spoken.map(({ kind }) => kind)
  if (isBrokenOff && !spokenKinds.includes(replacements[0].kind)) return spoken.slice(0, -1)

  const replacedKinds = replacements.map(({ kind }) => kind)
  const start = replacedKinds
    .map((kind) => spokenKinds.lastIndexOf(kind))
    .find((index) => index > spokenKinds.lastIndexOf('conjunction'))
  if (start === undefined) return spoken
  return spoken.filter(({ kind }, index) => index < start || !replacedKinds.includes(kind))
}

/** In "વીસ હજાર, નહીં, પચીસ" the speaker repeats only the part that was wrong. */
function isPartialRepair(spoken: Token | undefined, replacement: Token | undefined): boolean {
  if (!isKind(spoken, 'numeral') || !isKind(replacement, 'numeral')) return false
  const isMuchSmaller = (replacement.value ?? 0) < (spoken.value ?? 0) / 2
  return (
    isMuchSmaller &&
    (replacement.multiplierCount < spoken.multiplierCount || (replacement.value ?? 0) < 100)
  )
}

function blankPartialRepair(token: Token, index: number, tokens: Token[]): Token {
  const isRepair = token.kind === 'numeral' && isKind(tokens[index - 1], 'correction')
  return isRepair && isPartialRepair(tokens[index - 2], token) ? { ...token, value: null } : token
}

/** Applies self-corrections: "X, no, Y" keeps Y. */
export function applyCorrections(spokenTokens: Token[]): Token[] {
  const tokens = spokenTokens
    .map(resolveParticle)
    .filter(
      (token, index, all) =>
        token.kind !== 'pause' ||
        !(isKind(all[index - 1], 'correction') || isKind(all[index + 1], 'correction')),
    )
    .map(blankPartialRepair)
  const output: Token[] = []
  tokens.forEach((token, index) => {
    if (token.kind !== 'correction') {
      output.push(token)
    } else if (isKind(tokens[index - 1], 'credit') && !isKind(tokens[index + 1], 'numeral')) {
      // "ઉધાર નહીં" denies the credit.
      output.pop()
    } else if (!isKind(tokens[index + 1], 'verb', 'gave', 'received')) {
      const recentTokens = output.splice(-MAX_CORRECTION_DISTANCE)
      output.push(...removeReplacedValues(recentTokens, listReplacements(tokens, index + 1)))
    }
  })
  return output
}
