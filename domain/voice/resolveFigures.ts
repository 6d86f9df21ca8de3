import { roundPaise } from '../money'
import {
  calculateGrossPaise,
  QUANTITY_DECIMALS,
  QUANTITY_UNITS,
  type QuantityUnit,
} from '../quantity'
import { getConversionFactor } from './parseMeasures'
import { filterKind, hasKind, type Token, type TokenOf, type Unit } from './tokens'
import type { EntryDraft } from './types'

type Figures = Pick<EntryDraft, 'amountPaise' | 'quantity' | 'quantityUnit' | 'unitPricePaise'>
type Quantity = TokenOf<'quantity'>

/** A smaller bare number is a count or another word: दो is also "give", and એક is also "a". */
const MIN_BARE_AMOUNT = 20

const STORED_UNITS: Partial<Record<Unit, QuantityUnit>> = {
  tonne: 'quintal',
  gram: 'kg',
  millilitre: 'litre',
}

export function isAmountCandidate(token: Token): token is TokenOf<'numeral'> {
  if (token.kind !== 'numeral') return false
  return token.hasCurrency || token.value === null || token.value >= MIN_BARE_AMOUNT
}

/** Recognizers write "પાંચ હજાર" as 5000, so round digits count as a spoken multiplier. */
function isMarkedAsMoney({ value, hasCurrency, hasMultiplier }: TokenOf<'numeral'>): boolean {
  return hasCurrency || hasMultiplier || (value !== null && value % 100 === 0)
}

function listAmounts(clause: Token[]): TokenOf<'numeral'>[] {
  if (clause.length === 1) return filterKind(clause, 'numeral')
  const candidates = clause.filter(isAmountCandidate)
  const marked = candidates.filter(isMarkedAsMoney)
  // Roundness alone does not make one of two numbers the amount.
  return marked.some(({ hasCurrency, hasMultiplier }) => hasCurrency || hasMultiplier)
    ? marked
    : candidates
}

function getStoredUnit(unit: Unit): QuantityUnit | null {
  return QUANTITY_UNITS.find((storedUnit) => storedUnit === unit) ?? STORED_UNITS[unit] ?? null
}

/** Returns the one quantity that the clause is about, or null when there are none or several. */
function chooseQuantity(clause: Token[], rateUnit: Unit | null, maundKg: number): Quantity | null {
  const quantities = filterKind(clause, 'quantity').filter(({ unit }) => unit !== 'specification')
  const workers = quantities.find(({ unit }) => unit === 'worker_day')
  const days = quantities.find(({ unit }) => unit === 'day')
  if (workers && days && quantities.length === 2) {
    return { ...workers, value: workers.value && days.value && workers.value * days.value }
  }
  if (quantities.length === 1) return quantities[0]
  const candidates = quantities.filter(({ unit }) =>
    rateUnit === null ? getStoredUnit(unit) : getConversionFactor(unit, rateUnit, maundKg),
  )
  return candidates.length === 1 ? candidates[0] : null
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

function convertQuantity(
  quantity: Quantity | null,
  maundKg: number,
): Pick<Figures, 'quantity' | 'quantityUnit'> {
  const quantityUnit = quantity && getStoredUnit(quantity.unit)
  if (!quantity?.value || quantityUnit === null) return { quantity: null, quantityUnit: null }
  const value = quantity.value * (getConversionFactor(quantity.unit, quantityUnit, maundKg) ?? 1)
  return { quantity: Number(value.toFixed(QUANTITY_DECIMALS)), quantityUnit }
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

  if (rates.length > 0) {
    if (rates.length > 1 || !quantity?.value) return figures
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

/** Resolves the amount, quantity and unit price of one clause. */
export function resolveFigures(clause: Token[], maundKg: number): Figures {
  const figures = resolveGrossFigures(clause, maundKg)
  // A draft has no deduction, and a spoken total may be from before or after it.
  return hasKind(clause, 'deduction') ? { ...figures, amountPaise: null } : figures
}
