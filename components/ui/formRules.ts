// Validation rules that the forms share. Each failure names its cause in the user's language.
import type { TFunction } from 'i18next'
import { type StringSchema, string } from 'yup'

import { type LocalDate, getLatestEntryDate } from '@/domain/dates'
import { type DecimalResult, formatDecimal, parseDecimal } from '@/domain/decimal'
import { MAX_AMOUNT_PAISE, formatRupees, parseAmount } from '@/domain/money'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/records'

interface NumberRuleOptions {
  parse: (text: string) => DecimalResult
  maximum: number
  maximumText: string
  maxDecimals: number
  isZeroAllowed?: boolean
  /** Without it, the field may be left empty. */
  requiredMessage?: string
}

function describeNumberError(
  t: TFunction,
  text: string,
  options: NumberRuleOptions,
): string | undefined {
  const { value, error } = options.parse(text)
  const limits = { maximum: options.maximumText, maxDecimals: options.maxDecimals }
  if (error === 'empty') return options.requiredMessage
  if (error !== null) return t(`validation.${error}`, limits)
  if (value === 0 && !options.isZeroAllowed) return t('validation.zero')
  return value > options.maximum ? t('validation.too_large', limits) : undefined
}

function createNumberRule(t: TFunction, options: NumberRuleOptions): StringSchema<string> {
  return string()
    .defined()
    .test('number', (text, context) => {
      const message = describeNumberError(t, text, options)
      return message === undefined || context.createError({ message })
    })
}

/** An amount above 0 and at most ₹1,00,00,000. Read the validated text with `parseRupees`. */
export function createAmountRule(
  t: TFunction,
  { isOptional = false, isZeroAllowed = false } = {},
): StringSchema<string> {
  return createNumberRule(t, {
    isZeroAllowed,
    parse: parseAmount,
    maximum: MAX_AMOUNT_PAISE,
    maximumText: formatRupees(MAX_AMOUNT_PAISE),
    maxDecimals: 2,
    requiredMessage: isOptional ? undefined : t('validation.amountRequired'),
  })
}

/** A number above 0 and at most `maximum`. Read the validated text with `parseDecimal`. */
export function createDecimalRule(
  t: TFunction,
  options: Omit<NumberRuleOptions, 'parse' | 'maximumText'>,
): StringSchema<string> {
  return createNumberRule(t, {
    ...options,
    parse: (text) => parseDecimal(text, options.maxDecimals),
    maximumText: formatDecimal(options.maximum, options.maxDecimals),
  })
}

/** Without `requiredMessage`, the name may be left empty. */
export function createNameRule(t: TFunction, requiredMessage?: string): StringSchema<string> {
  const rule = string()
    .defined()
    .trim()
    .max(MAX_NAME_LENGTH, t('validation.tooLong', { maxLength: MAX_NAME_LENGTH }))
  return requiredMessage === undefined ? rule : rule.required(requiredMessage)
}

export function createEntryDateRule(t: TFunction, today: LocalDate): StringSchema<string> {
  return string()
    .defined()
    .test('latest', t('validation.futureDate'), (date) => date <= getLatestEntryDate(today))
}

export function createNoteRule(t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .max(MAX_NOTE_LENGTH, t('validation.tooLong', { maxLength: MAX_NOTE_LENGTH }))
}

/** Returns a value that the form's schema has already required. */
export function requireValue<Value>(value: Value | null | undefined, fieldName: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`${fieldName} is missing after validation`)
  }
  return value
}
