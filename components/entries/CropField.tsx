import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { FieldError } from '@/components/ui/FieldError'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { PickerField } from '@/components/ui/PickerField'
import { COLORS, RADII, SPACING, TONES } from '@/constants/theme'
import { type FieldCrop, listSelectableCrops } from '@/domain/crops'
import { useFormatter } from '@/hooks/useFormatter'
import { joinFacts } from '@/locales/formatter'

import type { EntryFieldProps } from './EntryFieldProps'
import { useCropOption } from '../crops/useCropOption'

/** Whether `crops` are one crop on several fields, so that the field name tells them apart. */
function differOnlyByField(crops: FieldCrop[]): boolean {
  const cropNames = new Set(crops.map((crop) => crop.cropName))
  const fieldIds = new Set(crops.map((crop) => crop.fieldId))
  return crops.length > 1 && cropNames.size === 1 && fieldIds.size === crops.length
}

export function CropField({ form, path, values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatCropName, formatPeriod } = useFormatter()
  const createCropOption = useCropOption()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { field, fieldState } = useController({
    control: form.control,
    name: `${path}.cropSeasonId`,
  })
  const selectedCrop = choices.crops.find((crop) => crop.id === field.value)
  const candidates = choices.crops.filter((crop) => values.candidateCropSeasonIds.includes(crop.id))

  function describeOrigin(crop: FieldCrop): string {
    const isRepeated = choices.crops.some(
      ({ id, fieldId, cropName }) =>
        id !== crop.id && fieldId === crop.fieldId && cropName === crop.cropName,
    )
    return joinFacts(crop.fieldName, isRepeated && formatPeriod(crop))
  }

  if (selectedCrop === undefined && differOnlyByField(candidates)) {
    return (
      <View style={styles.question}>
        <View style={layout.row}>
          <Icon name="triangle-alert" color={TONES.attention.color} />
          <AppText variant="label" color={TONES.attention.color} style={layout.shrink}>
            {t('entry.fieldQuestion', { crop: formatCropName(candidates[0].cropName) })}
          </AppText>
        </View>
        <ChipGroup
          options={candidates.map((crop) => ({ value: crop.id, label: crop.fieldName }))}
          value={null}
          onChange={field.onChange}
        />
        <FieldError message={fieldState.error?.message} />
      </View>
    )
  }

  const crops = new Set([
    ...candidates,
    ...listSelectableCrops(choices.crops, choices.today, selectedCrop ? [selectedCrop.id] : []),
  ])
  return (
    <>
      <PickerField
        icon="wheat"
        label={selectedCrop ? describeOrigin(selectedCrop) : t('terms.crop')}
        valueText={selectedCrop ? formatCropName(selectedCrop.cropName) : null}
        question={t('entry.cropQuestion')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('entry.cropQuestion')}
          options={[...crops].map(createCropOption)}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  question: {
    minWidth: 240,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: COLORS.attentionEdge,
    backgroundColor: TONES.attention.tint,
  },
})
