import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useCropOption } from '@/components/crops/useCropOption'
import { FieldError } from '@/components/ui/FieldError'
import { OptionRow } from '@/components/ui/OptionRow'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { isCropActive, listSelectableCrops } from '@/domain/crops'
import { toggleItem } from '@/domain/lists'
import { formatRupees } from '@/domain/money'
import { joinFacts } from '@/locales/formatter'

import type { EntryFieldProps } from './EntryFieldProps'
import { SPLIT_METHODS } from './entryFormValues'
import { calculatePartsPaise } from './readEntryValues'

export function SplitFields({ form, path, values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const createCropOption = useCropOption()
  const { field: methodField } = useController({
    control: form.control,
    name: `${path}.splitMethod`,
  })
  const { field: cropsField, fieldState } = useController({
    control: form.control,
    name: `${path}.splitCropSeasonIds`,
  })
  const { splitMethod, splitCropSeasonIds } = values
  const crops = listSelectableCrops(choices.crops, choices.today, splitCropSeasonIds)
  if (crops.length < 2) return null

  function startSplit(): void {
    const activeCrops = crops.filter((crop) => isCropActive(crop, choices.today))
    methodField.onChange(activeCrops.every((crop) => crop.sownAreaM2 !== null) ? 'area' : 'equal')
    cropsField.onChange(values.cropSeasonId === null ? [] : [values.cropSeasonId])
  }

  const toggleRow = (
    <OptionRow
      role="checkbox"
      icon="split"
      label={t('entry.split')}
      isSelected={splitMethod !== null}
      onPress={splitMethod === null ? startSplit : () => methodField.onChange(null)}
    />
  )
  if (splitMethod === null) return toggleRow

  const partsPaise = calculatePartsPaise(values, choices.crops)
  return (
    <>
      {toggleRow}
      <SegmentedControl
        options={SPLIT_METHODS.map((value) => ({ value, label: t(`entry.splitMethod.${value}`) }))}
        value={splitMethod}
        onChange={methodField.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {crops.map(createCropOption).map(({ value: cropSeasonId, label, ...option }) => {
        const partIndex = splitCropSeasonIds.indexOf(cropSeasonId)
        const isSelected = partIndex >= 0
        return (
          <OptionRow
            key={cropSeasonId}
            {...option}
            role="checkbox"
            label={joinFacts(
              label,
              isSelected && partsPaise && formatRupees(partsPaise[partIndex]),
            )}
            isSelected={isSelected}
            onPress={() => cropsField.onChange(toggleItem(splitCropSeasonIds, cropSeasonId))}
          />
        )
      })}
    </>
  )
}
