import type { ReactNode } from 'react'
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ButtonRow } from '@/components/ui/ButtonRow'
import { FormAmountField, FormDateField } from '@/components/ui/formFields'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { getLatestEntryDate } from '@/domain/dates'
import { ENTRY_TYPES } from '@/domain/records'
import type { EntryChoices } from '@/hooks/useEntryChoices'

import { AdvanceFields } from './AdvanceFields'
import { CategoryGrid, CategoryPicker } from './CategoryFields'
import { CropField } from './CropField'
import { DuplicateNotice } from './DuplicateNotice'
import type { EntryFormValues } from './entryFormValues'
import { MoreFields } from './MoreFields'
import { ReadAloudButton } from './ReadAloudButton'
import { isSplitCost } from './readEntryValues'

interface EntryFieldsProps {
  form: UseFormReturn<EntryFormValues>
  index: number
  choices: EntryChoices
  /** The compact layout of a spoken draft, in which each blank is amber and asks its question. */
  isPreview?: boolean
}

export function EntryFields({
  form,
  index,
  choices,
  isPreview = false,
}: EntryFieldsProps): ReactNode {
  const { t } = useTranslation()
  const { control } = form
  const path = `entries.${index}` as const
  const values = useWatch({ control, name: path })
  const fieldProps = { form, path, values, choices }
  const isAdvance = values.type === 'advance'
  const canBeAdvance =
    isAdvance || (isPreview && choices.sharecroppers.some(({ status }) => status === 'active'))
  const types = canBeAdvance ? ([...ENTRY_TYPES, 'advance'] as const) : ENTRY_TYPES
  const CategoryField = isPreview ? CategoryPicker : CategoryGrid

  return (
    <>
      <Controller
        control={control}
        name={`${path}.type`}
        render={({ field }) => (
          <SegmentedControl
            options={types.map((type) => ({ value: type, label: t(`terms.entryType.${type}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormAmountField
        control={control}
        name={`${path}.amount`}
        onEdit={() => form.setValue(`${path}.statedAmount`, form.getValues(`${path}.amount`))}
        isHighlightedWhenBlank={isPreview}
        accessory={isPreview && <ReadAloudButton {...fieldProps} />}
      />
      {!isAdvance && <DuplicateNotice {...fieldProps} />}
      {values.type === 'expense' && <CategoryField {...fieldProps} />}
      {isAdvance && <AdvanceFields {...fieldProps} />}
      <ButtonRow>
        {!isAdvance && !isSplitCost(values) && <CropField {...fieldProps} />}
        <FormDateField
          control={control}
          name={`${path}.date`}
          label={t('common.date')}
          maximumDate={getLatestEntryDate(choices.today)}
        />
      </ButtonRow>
      {!isAdvance && <MoreFields {...fieldProps} />}
    </>
  )
}
