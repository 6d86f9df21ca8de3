import { roundPaise } from '../money'
import { calculateGrossPaise } from '../quantity'
import { inferRates } from './inferRates'
import { isSale } from './isSale'
import { mayBeRate } from './mayBeRate'
import { chooseQuantity, convertQuantity, type Quantity } from './resolveQuantity'
import {
  filterKind,
  hasKind,
  isKind,
  mayBeAmount,
  type Token,
  type TokenOf,
  type Unit,
} from './tokens'
import type { EntryDraft } from './types'
import { getConversionFactor } from './units'

type Figures = Pick<EntryDraft, 'amountPaise' | 'quantity' | 'quantityUnit' | 'unitPricePaise'>

/** In rupees. A higher rate for produce is more likely to be for a maund or a quintal. */
const MAX_SALE_RATE_PER_KG = 400

function isMarkedAsMoney({ hasCurrency, multiplierCount }: TokenOf<'numeral'>): boolean {
  return hasCurrency || multiplierCount > 0
}

/** True for a number that may name a variety or a product, as in "496 ઘઉં". */
function mayBeProductName(clause: Token[], index: number): boolean {
  const token = clause[index]
  if (token.kind !== 'numeral' || isMarkedAsMoney(token)) return false
  // Recognizers write "પાંચ હજાર" as 5000, so round digits stand for a spoken multiplier.
  if (token.value !== null && token.value % 100 === 0) return false
  return (
    !isKind(clause[index - 1], 'conjunction', 'pause') &&
    !isKind(clause[index + 1], 'of', 'conjunction', 'pause', 'verb', 'gave', 'credit')
  )
}

function listAmounts(clause: Token[]): TokenOf<'numeral'>[] {
  const numerals = filterKind(clause, 'numeral')
  if (clause.length === 1) return numerals
  if (!numerals.some(isMarkedAsMoney)) return numerals.filter(mayBeAmount)
  return filterKind(
    clause.filter((token, index) => mayBeAmount(token) && !mayBeProductName(clause, index)),
    'numeral',
  )
}

/** Returns null unless `rupees` is a positive whole number of paise. */
function convertToPaise(rupees: number | null): number | null {
  if (rupees === null) return null
  const paise = roundPaise(rupees * 100)
  const isWhole = Math.abs(paise - rupees * 100) < 0.001
  return isWhole && paise > 0 && Number.isSafeInteger(paise) ? paise : null
}

/** Returns the price in rupees of one `unit`. A rate with no unit is per unit of `quantity`. */
function convertRate(
  rate: TokenOf<'rate'>,
  quantity: Quantity,
  unit: Unit,
  maundKg: number,
): number | null {
  const factor = getConversionFactor(unit, rate.unit ?? quantity.unit, maundKg)
  return factor === null || rate.value === null ? null : rate.value * factor
}

/** Produce is counted in loads or kg but priced by the maund or quintal: "500 किलो 2400 के भाव". */
function mayBePerOtherUnit(rate: TokenOf<'rate'>, { unit }: Quantity): boolean {
  if (rate.unit !== null) return false
  return unit === 'load' || (unit === 'kg' && (rate.value ?? 0) > MAX_SALE_RATE_PER_KG)
}

function resolveGrossFigures(clause: Token[], maundKg: number): Figures {
  const rates = filterKind(clause, 'rate')
  const amountsPaise = listAmounts(clause).map(({ value }) => convertToPaise(value))
  const quantity = chooseQuantity(clause, rates[0]?.unit ?? null, maundKg)
  const figures: Figures = {
    ...convertQuantity(quantity, maundKg),
    amountPaise: null,
    unitPricePaise: null,
  }

  const hasOnlyTotal =
    !hasKind(clause, 'quantity') && hasKind(clause, 'total', 'received', 'arrived')
  if (rates.length > 0 && !hasOnlyTotal) {
    if (rates.length > 1 || !quantity?.value) return figures
    if (isSale(clause) && mayBePerOtherUnit(rates[0], quantity)) return figures
    const rupeesPerUnit = convertRate(rates[0], quantity, quantity.unit, maundKg)
    if (rupeesPerUnit === null) return figures
    amountsPaise.push(
      convertToPaise(calculateGrossPaise(quantity.value, rupeesPerUnit * 100) / 100),
    )
    if (figures.quantityUnit !== null) {
      figures.unitPricePaise = convertToPaise(
        convertRate(rates[0], quantity, figures.quantityUnit, maundKg),
      )
    }
  }
  // Spoken totals must agree with each other and with quantity × rate.
  return { ...figures, amountPaise: new Set(amountsPaise).size === 1 ? amountsPaise[0] : null }
}

/** In "गेहूं काटा, मजदूरी 2000" it is the crop that was cut, not the payment. */
function hasDeduction(clause: Token[]): boolean {
  if (!hasKind(clause, 'deduction')) return false
  return (
    isSale(clause) ||
    !hasKind(clause, 'keyword') ||
    filterKind(clause, 'numeral', 'rate').length > 1
  )
}

/** Resolves the amount, quantity and unit price of one clause. */
export function resolveFigures(spokenClause: Token[], maundKg: number): Figures {
  const clause = inferRates(spokenClause, maundKg)
  const figures = resolveGrossFigures(clause, maundKg)
  // Borrowed money is neither income nor a cost.
  const isLoan = hasKind(clause, 'loan') && !hasKind(clause, 'keyword', 'gave')
  // A draft has no deduction, and a spoken total may be from before or after it.
  const isUnsure = isLoan || hasDeduction(clause) || mayBeRate(clause, figures, maundKg)
  return isUnsure ? { ...figures, amountPaise: null } : figures
}
