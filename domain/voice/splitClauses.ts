import { isSale } from './isSale'
import { resolveExpenseCategory } from './resolveCategory'
import {
  filterKind,
  hasKind,
  isKind,
  isPrice,
  mayBeAmount,
  type Token,
  type TokenKind,
} from './tokens'

// prettier-ignore
const PAYEE_KINDS: TokenKind[] = [
  'person', 'sharecropperRole', 'unknown', 'unit', 'quantity', 'ofKind', 'honorific',
]

/** True for a word that says what kind of entry a clause is. */
export function isPurpose(token: Token): boolean {
  if (isKind(token, 'unit', 'quantity')) return token.unit === 'worker_day'
  if (token.kind === 'person') return token.sharecropperIds.length > 0
  return isKind(
    token,
    'keyword',
    'hire',
    'sale',
    'subsidy',
    'insurance',
    'advance',
    'sharecropperRole',
  )
}

function isSubject(token: Token): boolean {
  return isPurpose(token) || isKind(token, 'crop', 'field')
}

function describePurpose(tokens: Token[]): string | null {
  return (
    filterKind(tokens, 'sale', 'subsidy', 'advance', 'hire')[0]?.kind ??
    resolveExpenseCategory(tokens)
  )
}

/** True when the two name different purposes, or each names its own crop, field or person. */
function haveDifferentSubjects(first: Token[], second: Token[]): boolean {
  const havePurposes = first.some(isPurpose) && second.some(isPurpose)
  if (havePurposes && describePurpose(first) !== describePurpose(second)) return true
  return (['crop', 'field', 'person'] as const).some(
    (kind) => hasKind(first, kind) && hasKind(second, kind),
  )
}

/** Returns the index at which the entry with the second price starts, in unpunctuated speech. */
function findBoundary(
  tokens: Token[],
  start: number,
  firstPrice: number,
  secondPrice: number,
): number {
  let index = firstPrice + 1
  if (!tokens.slice(start, firstPrice).some(isPurpose)) {
    // The price came first, so the purpose after it belongs to it.
    index += tokens.slice(index, secondPrice).findIndex(isPurpose) + 1
  }
  const firstEntry = tokens.slice(start, index)
  // In "2000 ખાતર કપાસમાં 500 દવા ઘઉંમાં" each entry ends with its crop.
  const endsWithCrop =
    !hasKind(firstEntry, 'crop') && hasKind(tokens.slice(secondPrice, secondPrice + 4), 'crop')
  const isOpening = (token: Token): boolean => {
    if (token.kind === 'crop') return !endsWithCrop
    if (isKind(token, 'sale', 'advance')) return hasKind(firstEntry, 'keyword', 'hire')
    return isKind(token, 'date', 'quantity') || isSubject(token)
  }
  if (isKind(tokens[index], 'hire') && isKind(tokens[index - 1], 'keyword')) index += 1
  while (index < secondPrice && !isOpening(tokens[index])) index += 1
  return index
}

/** "યુરિયા 540 ડીએપી 1350" is two entries, but in "યુરિયા 46 ખાતર 540 રૂપિયા" only 540 is money. */
function areSeparateEntries(first: Token[], second: Token[]): boolean {
  if (haveDifferentSubjects(first, second)) return true
  const [firstAmount, secondAmount] = [first, second].map((tokens) =>
    filterKind(tokens, 'numeral').find(mayBeAmount),
  )
  const areAlike =
    firstAmount !== undefined && firstAmount.hasCurrency === secondAmount?.hasCurrency
  return areAlike && hasKind(first, 'keyword') && hasKind(second, 'keyword')
}

function splitByWordOrder(tokens: Token[]): Token[][] {
  const priceIndexes = tokens.flatMap((token, index) => (isPrice(token) ? [index] : []))
  const segments: Token[][] = []
  let start = 0
  for (let position = 1; position < priceIndexes.length; position += 1) {
    // Looking no further than the neighbouring prices keeps the time linear.
    const windowStart = Math.max(start, (priceIndexes[position - 3] ?? -1) + 1)
    const boundary = findBoundary(
      tokens,
      windowStart,
      priceIndexes[position - 1],
      priceIndexes[position],
    )
    const nextPrice: number | undefined = priceIndexes[position + 1]
    const end =
      nextPrice === undefined
        ? tokens.length
        : findBoundary(tokens, boundary, priceIndexes[position], nextPrice)
    if (areSeparateEntries(tokens.slice(windowStart, boundary), tokens.slice(boundary, end))) {
      segments.push(tokens.slice(start, boundary))
      start = boundary
    }
  }
  return [...segments, tokens.slice(start)]
}

/** Each separator starts a segment. ને after a person or a noun for one means "to". */
function splitAtSeparators(tokens: Token[]): Token[][] {
  const segments: Token[][] = [[]]
  tokens.forEach((spokenToken, index) => {
    const isAfterPayee = isKind(tokens[index - 1], ...PAYEE_KINDS)
    const token: Token =
      spokenToken.kind === 'toOrConjunction'
        ? { kind: isAfterPayee ? 'to' : 'conjunction' }
        : spokenToken
    if (isKind(token, 'conjunction', 'pause')) segments.push([])
    segments[segments.length - 1].push(token)
  })
  return segments
}

/** A statement such as "કપાસ વેચ્યો" is an entry even though its amount is missing. */
function isStatement(tokens: Token[]): boolean {
  return hasKind(tokens, 'verb', 'gave', 'sale') && tokens.some(isPurpose)
}

function startsNewEntry(clause: Token[], segment: Token[]): boolean {
  if ([clause, segment].every((tokens) => hasKind(tokens, 'quantity') && tokens.some(isPrice))) {
    return true
  }
  if (!segment.some(isSubject) && !hasKind(segment, 'unknown')) return false
  const [clauseHasPrice, segmentHasPrice] = [clause.some(isPrice), segment.some(isPrice)]
  if (!(segmentHasPrice || isStatement(segment)) || !(clauseHasPrice || isStatement(clause))) {
    return false
  }
  const isRateAndTotal =
    hasKind(clause, 'rate') !== hasKind(segment, 'rate') &&
    !hasKind(segment, 'quantity', 'conjunction')
  return (
    (clauseHasPrice && segmentHasPrice && !isRateAndTotal) || haveDifferentSubjects(clause, segment)
  )
}

/** The sum in "ખાતર 2000, દવા 500, કુલ 2500" is no entry of its own. */
function removeGrandTotal(tokens: Token[]): Token[] {
  const amounts = filterKind(tokens, 'numeral').filter(mayBeAmount)
  const lastAmount = amounts.pop()
  if (lastAmount === undefined || amounts.length < 2) return tokens
  const sum = amounts.reduce((total, { value }) => total + (value ?? 0), 0)
  const isGrandTotal =
    isKind(tokens[tokens.indexOf(lastAmount) - 1], 'total') && lastAmount.value === sum
  return isGrandTotal ? tokens.filter((token) => token !== lastAmount) : tokens
}

/** Joins a deduction, and the costs listed with it, to the sale before it or else the one after. */
function mergeDeductions(clauses: Token[][]): Token[][] {
  const merged: Token[][] = []
  let saleIndex: number | null = null
  for (const clause of clauses) {
    const isOwnSale = isSale(clause) && hasKind(clause, 'crop')
    let start = merged.length
    if (saleIndex !== null && hasKind(clause, 'deduction') && !isOwnSale) start = saleIndex
    if (saleIndex === null && isSale(clause) && hasKind(merged[start - 1] ?? [], 'deduction')) {
      start -= 1
    }
    merged.push([...merged.splice(start).flat(), ...clause])
    if (isSale(clause)) saleIndex = start
  }
  return merged
}

/** Splits the tokens into one clause for each entry. There is always at least one. */
export function splitClauses(tokens: Token[]): Token[][] {
  const [firstSegment, ...segments] = splitAtSeparators(removeGrandTotal(tokens)).flatMap(
    splitByWordOrder,
  )
  const clauses = [firstSegment]
  // Subjects with no price yet, such as "અને ઘઉંમાં,". They join the next entry if one follows.
  let pending: Token[] = []
  for (const segment of segments) {
    const clause = clauses[clauses.length - 1]
    pending.push(...segment)
    const isComplete = segment.some(isPrice) || isStatement(segment)
    if (!isComplete && pending.some((token) => isSubject(token) || token.kind === 'date')) continue
    if (isComplete && startsNewEntry(clause, pending)) clauses.push(pending)
    else clause.push(...pending)
    pending = []
  }
  clauses[clauses.length - 1].push(...pending)
  return mergeDeductions(clauses)
}
