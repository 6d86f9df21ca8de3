import type { TFunction } from 'i18next'
import { type AnyObjectSchema, type ObjectShape, array, lazy, mixed, object, string } from 'yup'

import {
  createAmountRule,
  createDecimalRule,
  createEntryDateRule,
  createNameRule,
  createNoteRule,
} from '@/components/ui/formRules'
import { QUANTITY_DECIMALS } from '@/domain/quantity'
import type { EntryChoices } from '@/hooks/useEntryChoices'

import type { EntryValues } from './entryFormValues'
import {
  calculateNetPaise,
  calculatePartsPaise,
  getHandlerId,
  getQuantityUnit,
  isSplitCost,
  listChosenCropIds,
  listCropWeights,
  readQuantityDetails,
} from './readEntryValues'

const MAX_QUANTITY = 10_00_000

function createCropRules(t: TFunction, values: EntryValues, { crops }: EntryChoices): ObjectShape {
  if (!isSplitCost(values)) return { cropSeasonId: string().required(t('entry.cropRequired')) }
  const weights = listCropWeights(values, crops)
  return {
    splitCropSeasonIds: mixed()
      .test('count', t('entry.splitNeedsCrops'), () => weights.length >= 2)
      .test('areas', t('entry.splitNeedsAreas'), () => weights.every(({ weight }) => weight > 0))
      .test(
        'parts',
        t('entry.splitTooSmall'),
        () => !calculatePartsPaise(values, crops)?.includes(0),
      ),
  }
}

function createQuantityRules(t: TFunction, values: EntryValues): ObjectShape {
  const { quantity, unitPricePaise, deductionPaise } = readQuantityDetails(values)
  const netPaise = calculateNetPaise(values)
  const rules: ObjectShape = {
    quantity: createDecimalRule(t, { maximum: MAX_QUANTITY, maxDecimals: QUANTITY_DECIMALS }).test(
      'present',
      t('entry.quantityRequired'),
      () => quantity !== null || unitPricePaise === null,
    ),
    unitPrice: createAmountRule(t, { isOptional: true }),
  }
  if (getQuantityUnit(values) === 'maund') {
    // One decimal of a kilogram is exact in four decimals of a 20 kg or 40 kg maund.
    rules.extraKg = createDecimalRule(t, {
      maximum: MAX_QUANTITY,
      maxDecimals: 1,
      isZeroAllowed: true,
    })
  }
  if (values.type === 'sale') {
    rules.deduction = createAmountRule(t, { isOptional: true, isZeroAllowed: true }).test(
      'net',
      t('entry.deductionTooLarge'),
      () => !deductionPaise || netPaise === null || netPaise > 0,
    )
  }
  return rules
}

function createPaymentRules(
  t: TFunction,
  values: EntryValues,
  { sharecroppers }: EntryChoices,
): ObjectShape {
  if (values.payment === 'cash') return {}
  if (values.payment === 'credit') {
    return { counterpartyName: createNameRule(t, t('entry.counterpartyRequired')) }
  }
  const handler = sharecroppers.find(({ id }) => id === getHandlerId(values))
  const isLinked = listChosenCropIds(values).every((id) => handler?.cropSeasonIds.includes(id))
  return { payment: string().test('linked', t('entry.handlerNotLinked'), () => isLinked) }
}

/** Only the fields that are shown for the entry's type have rules. */
function createEntrySchema(
  t: TFunction,
  values: EntryValues,
  choices: EntryChoices,
): AnyObjectSchema {
  const commonRules = {
    amount: createAmountRule(t),
    date: createEntryDateRule(t, choices.today),
    note: createNoteRule(t),
  }
  if (values.type === 'advance') {
    return object({
      ...commonRules,
      advanceSharecropperId: string().required(t('entry.sharecropperRequired')),
    })
  }
  return object({
    ...commonRules,
    category:
      values.type === 'expense'
        ? string().required(t('entry.categoryRequired'))
        : mixed().nullable(),
    ...createCropRules(t, values, choices),
    ...createQuantityRules(t, values),
    ...createPaymentRules(t, values, choices),
  })
}

/** The one schema of the voice preview, Manual Entry and Edit Entry. */
export function createEntryFormSchema(t: TFunction, choices: EntryChoices): AnyObjectSchema {
  return object({
    entries: array(lazy((values: EntryValues) => createEntrySchema(t, values, choices))),
  })
}
