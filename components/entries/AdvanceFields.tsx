import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { FormSelectField } from '@/components/ui/formFields'
import { ADVANCE_KINDS } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import type { EntryFieldProps } from './EntryFieldProps'

export function AdvanceFields({ form, path, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatCropNames } = useFormatter()
  const activeSharecroppers = choices.sharecroppers.filter(({ status }) => status === 'active')
  if (activeSharecroppers.length === 0) return <AlertRow message={t('entry.noSharecroppers')} />

  const sharecropperOptions = activeSharecroppers.map(({ id, name, cropSeasonIds }) => ({
    value: id,
    label: name,
    caption: formatCropNames(choices.crops.filter((crop) => cropSeasonIds.includes(crop.id))),
  }))
  return (
    <>
      <FormSelectField
        control={form.control}
        name={`${path}.advanceSharecropperId`}
        icon="user"
        label={t('terms.sharecropper')}
        question={t('entry.sharecropperQuestion')}
        options={sharecropperOptions}
      />
      <FormSelectField
        control={form.control}
        name={`${path}.advanceKind`}
        icon="wallet"
        label={t('entry.advanceKind')}
        options={ADVANCE_KINDS.map((kind) => ({
          value: kind,
          label: t(`terms.advanceKind.${kind}`),
        }))}
      />
    </>
  )
}
