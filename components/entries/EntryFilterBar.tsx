import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCropOption } from '@/components/crops/useCropOption'
import { FilterChip } from '@/components/ui/FilterChip'
import { layout } from '@/components/ui/layout'
import { CATEGORY_STYLES } from '@/constants/categoryStyles'
import { listCrops } from '@/db/cropSeasons'
import { type EntryFilter, listEntryMonths } from '@/db/entrySearch'
import { CATEGORIES } from '@/domain/categories'
import { ENTRY_TYPES } from '@/domain/records'
import { compareSeasons } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'

interface EntryFilterBarProps {
  filter: EntryFilter
  onChange: (filter: EntryFilter) => void
}

export function EntryFilterBar({ filter, onChange }: EntryFilterBarProps): ReactNode {
  const { t } = useTranslation()
  const { formatMonth } = useFormatter()
  const createCropOption = useCropOption()
  const crops = [...useLedgerQuery(listCrops)].sort((first, second) =>
    compareSeasons(second, first),
  )
  const months = useLedgerQuery(listEntryMonths)
  const allOption = { value: undefined, label: t('history.all') }

  return (
    <View style={layout.wrappingRow}>
      <FilterChip
        label={t('terms.crop')}
        options={[allOption, ...crops.map(createCropOption)]}
        value={filter.cropSeasonIds?.[0]}
        onChange={(id) => onChange({ ...filter, cropSeasonIds: id ? [id] : undefined })}
      />
      <FilterChip
        label={t('history.type')}
        options={[
          allOption,
          ...ENTRY_TYPES.map((value) => ({ value, label: t(`terms.entryType.${value}`) })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterChip
        label={t('history.category')}
        options={[
          allOption,
          ...CATEGORIES.map((value) => ({
            value,
            label: t(`terms.category.${value}`),
            ...CATEGORY_STYLES[value],
          })),
        ]}
        value={filter.categories?.[0]}
        onChange={(category) =>
          onChange({ ...filter, categories: category ? [category] : undefined })
        }
      />
      <FilterChip
        label={t('history.month')}
        options={[allOption, ...months.map((value) => ({ value, label: formatMonth(value) }))]}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </View>
  )
}
