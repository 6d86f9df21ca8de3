import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { FieldError } from '@/components/ui/FieldError'
import { FormTextField } from '@/components/ui/formFields'
import { COLORS } from '@/constants/theme'
import { foldText } from '@/domain/text'

import type { EntryFieldProps } from './EntryFieldProps'
import { listChosenCropIds } from './readEntryValues'

const MAX_SUGGESTIONS = 4

/** Cash, credit or a share-cropper: one choice, because an entry is never two of them. */
export function PaymentField({ form, path, values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: `${path}.payment` })
  const isSale = values.type === 'sale'
  const cropIds = listChosenCropIds(values)
  const handlers = choices.sharecroppers.filter(({ id, status, cropSeasonIds }) => {
    const isLinked = cropIds.length > 0 && cropIds.every((cropId) => cropSeasonIds.includes(cropId))
    return id === field.value || (status === 'active' && isLinked)
  })
  const options = [
    { value: 'cash', label: t('terms.cash') },
    { value: 'credit', label: t('terms.credit') },
    ...handlers.map(({ id, name }) => ({
      value: id,
      label: t(isSale ? 'entry.receivedBy' : 'entry.paidBy', { name }),
    })),
  ]

  return (
    <View>
      <AppText variant="caption" color={COLORS.caption}>
        {t(isSale ? 'entry.receivedHow' : 'entry.paidHow')}
      </AppText>
      <ChipGroup options={options} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

export function CounterpartyField({ form, path, values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const typedName = foldText(values.counterpartyName)
  const suggestions = choices.counterparties
    .filter(({ name }) => foldText(name).includes(typedName) && foldText(name) !== typedName)
    .slice(0, MAX_SUGGESTIONS)

  return (
    <>
      <FormTextField
        control={form.control}
        name={`${path}.counterpartyName`}
        label={t(values.type === 'sale' ? 'entry.buyerName' : 'entry.shopName')}
        hint={t('entry.creditHint')}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <ChipGroup
          options={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={null}
          onChange={(name) =>
            form.setValue(`${path}.counterpartyName`, name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  )
}
