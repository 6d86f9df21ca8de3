import { isSale } from './isSale'
import { chooseQuantity } from './resolveQuantity'
import {
  filterKind,
  hasKind,
  isKind,
  type Match,
  mayBeAmount,
  rewriteTokens,
  type Token,
} from './tokens'
import { WEIGHT_UNITS } from './units'

/** Gujarat's market yards quote the price of this weight. */
const YARD_QUOTE_KG = 20
/** The usual range of one worker's daily wage, in rupees. */
const MIN_DAILY_WAGE = 250
const MAX_DAILY_WAGE = 1_000

/** "વીસ કિલોના ચૌદસો" is a rate of 70 a kg when the 20 kg is not what was traded. */
function matchRatePerWeight(clause: Token[], index: number, maundKg: number): Match | null {
  const [weight, particle, price] = clause.slice(index, index + 3)
  if (weight.kind !== 'quantity' || weight.unit !== 'kg' || !weight.value) return null
  if (!isKind(particle, 'of', 'agent', 'rateSuffix') || !isKind(price, 'numeral', 'rate')) {
    return null
  }
  if (price.value === null || (price.kind === 'rate' && price.unit !== null)) return null

  const hasOtherWeight = filterKind(clause, 'quantity').some(
    (quantity) => quantity !== weight && WEIGHT_UNITS.includes(quantity.unit),
  )
  const isQuotedWeight = weight.value === YARD_QUOTE_KG || weight.value === maundKg
  const isRate = hasOtherWeight || (isQuotedWeight && (price.kind === 'rate' || isSale(clause)))
  if (!isRate) return null
  return { tokens: [{ kind: 'rate', value: price.value / weight.value, unit: 'kg' }], length: 3 }
}

/**
 * A daily wage beside several workers is a rate: "चार मजदूर, चार सौ दिहाड़ी". The word is also used
 * for their total pay, so a figure that is plausible as either is blank.
 */
function inferWageRate(clause: Token[], maundKg: number): Token[] {
  const hasDailyWage = filterKind(clause, 'keyword').some(({ isDailyWage }) => isDailyWage)
  if (!hasDailyWage || hasKind(clause, 'rate')) return clause
  const quantity = chooseQuantity(clause, 'worker_day', maundKg)
  if (quantity?.unit !== 'worker_day' && quantity?.unit !== 'day') return clause
  const dayCount = quantity.value
  if (dayCount === 1) return clause
  // "दो मजदूरों की दिहाड़ी" is the pay of both or of each.
  const isPayOfGroup = clause.some(
    (token, index) => token.kind === 'quantity' && isKind(clause[index + 1], 'of'),
  )

  return clause.map((token, index) => {
    if (token.kind !== 'numeral' || token.value === null || !mayBeAmount(token)) return token
    if (token.value > MAX_DAILY_WAGE || isKind(clause[index - 1], 'total')) return token
    const mayBeTotal = isPayOfGroup || dayCount === null || token.value / dayCount > MIN_DAILY_WAGE
    return mayBeTotal
      ? { ...token, value: null }
      : { kind: 'rate', value: token.value, unit: 'worker_day' }
  })
}

/** Marks the rates that only the rest of the clause shows to be rates. */
export function inferRates(clause: Token[], maundKg: number): Token[] {
  const tokens = rewriteTokens(clause, (_, index) => matchRatePerWeight(clause, index, maundKg))
  return inferWageRate(tokens, maundKg)
}
