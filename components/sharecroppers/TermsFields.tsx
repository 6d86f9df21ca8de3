import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useCropOption } from '@/components/crops/useCropOption'
import { AlertRow } from '@/components/ui/AlertRow'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { FieldGroup } from '@/components/ui/FieldGroup'
import { OptionRow } from '@/components/ui/OptionRow'
import { TextField } from '@/components/ui/TextField'
import { listCrops } from '@/db/cropSeasons'
import { listSelectableCrops } from '@/domain/crops'
import { toggleItem } from '@/domain/lists'
import { SHARE_FRACTIONS } from '@/domain/shareTerms'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'

import { ExpenseRuleFields } from './ExpenseRuleFields'
import type { TermsValues } from './termsForm'

function ShareField(): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController<TermsValues, 'share'>({ name: 'share' })
  const options = [
    ...SHARE_FRACTIONS.map(({ sharePercent, figure }) => ({ value: sharePercent, label: figure })),
    { value: '', label: t('sharecroppers.otherShare') },
  ]
  return (
    <FieldGroup label={t('sharecroppers.share')} error={fieldState.error?.message}>
      <ChipGroup<number | string>
        options={options}
        value={typeof field.value === 'string' ? '' : field.value}
        onChange={field.onChange}
      />
      {typeof field.value === 'string' && (
        <TextField
          label={t('sharecroppers.percent')}
          inputMode="decimal"
          value={field.value}
          onChangeText={field.onChange}
        />
      )}
    </FieldGroup>
  )
}

function LinkedCropsField(): ReactNode {
  const { t } = useTranslation()
  const createCropOption = useCropOption()
  const { field, fieldState } = useController<TermsValues, 'cropSeasonIds'>({
    name: 'cropSeasonIds',
  })
  const [initialIds] = useState(field.value)
  const crops = listSelectableCrops(useLedgerQuery(listCrops), useToday(), initialIds)
  return (
    <FieldGroup label={t('sharecroppers.crops')} error={fieldState.error?.message}>
      {crops.length === 0 && <AlertRow severity="info" message={t('sharecroppers.noFarmCrops')} />}
      {crops.map(createCropOption).map(({ value: id, ...option }) => (
        <OptionRow
          key={id}
          {...option}
          role="checkbox"
          isSelected={field.value.includes(id)}
          onPress={() => field.onChange(toggleItem(field.value, id))}
        />
      ))}
    </FieldGroup>
  )
}

/** Must be inside the FormProvider of a form whose values extend TermsValues. */
export function TermsFields(): ReactNode {
  return (
    <>
      <ShareField />
      <LinkedCropsField />
      <ExpenseRuleFields />
    </>
  )
}
