import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FieldError } from '@/components/ui/FieldError'
import { FormSelectField } from '@/components/ui/formFields'
import { playHaptic } from '@/components/ui/haptics'
import { Tile, TileGrid } from '@/components/ui/Tile'
import { CATEGORY_STYLES } from '@/constants/categoryStyles'
import { EXPENSE_CATEGORIES } from '@/domain/categories'

import type { EntryFieldProps } from './EntryFieldProps'

export function CategoryGrid({ form, path }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: `${path}.category` })
  return (
    <>
      <TileGrid>
        {EXPENSE_CATEGORIES.map((category) => (
          <Tile
            key={category}
            {...CATEGORY_STYLES[category]}
            label={
              category === 'machinery' || category === 'rent'
                ? t(`entry.shortCategory.${category}`)
                : t(`terms.category.${category}`)
            }
            isSelected={field.value === category}
            onPress={() => {
              playHaptic('selection')
              field.onChange(category)
            }}
          />
        ))}
      </TileGrid>
      <FieldError message={fieldState.error?.message} />
    </>
  )
}

export function CategoryPicker({ form, path }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <FormSelectField
      control={form.control}
      name={`${path}.category`}
      icon="package"
      label={t('entry.category')}
      question={t('entry.categoryQuestion')}
      options={EXPENSE_CATEGORIES.map((category) => ({
        value: category,
        label: t(`terms.category.${category}`),
        ...CATEGORY_STYLES[category],
      }))}
    />
  )
}
