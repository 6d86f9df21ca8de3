import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type SeasonChoice, SeasonField } from '@/components/crops/SeasonField'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { TextField } from '@/components/ui/TextField'
import { Tile, TileGrid } from '@/components/ui/Tile'
import { getCropStyle } from '@/constants/cropStyles'
import { addCrop, listCrops } from '@/db/cropSeasons'
import { findRecord } from '@/db/records'
import {
  getUsualSeasons,
  isCatalogCrop,
  resolveCropName,
  searchCropCatalog,
} from '@/domain/cropNames'
import { filterCropsSharingField, isSameCropName } from '@/domain/crops'
import { MAX_NAME_LENGTH } from '@/domain/records'
import { suggestSeason } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { showErrorToast, showToast } from '@/store/useToastStore'

import { useFormExit } from '../navigation/useFormExit'

export function CropPickerScreen({ route }: StaticScreenProps<{ fieldId: string }>): ReactNode {
  const { fieldId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const today = useToday()
  const { formatCropName, formatPeriod } = useFormatter()
  const field = useLedgerQuery((ledger) => findRecord(ledger, 'field', fieldId))
  const [query, setQuery] = useState('')
  const [seasonChoice, setSeasonChoice] = useState<SeasonChoice>('suggested')
  const writeAndLeave = useFormExit(false)

  const typedCropName = resolveCropName(query)
  const isTooLong = typedCropName.length > MAX_NAME_LENGTH
  const isCustomName = typedCropName !== '' && !isTooLong && !isCatalogCrop(typedCropName)

  function chooseCrop(cropName: string): void {
    const season =
      seasonChoice === 'suggested' ? suggestSeason(getUsualSeasons(cropName), today) : seasonChoice
    const description = joinFacts(formatCropName(cropName), formatPeriod(season))
    const otherCrops = filterCropsSharingField(listCrops(ledger), { fieldId, ...season })
    if (otherCrops.some((crop) => isSameCropName(crop.cropName, cropName))) {
      showErrorToast(t('crops.alreadyAdded', { description }))
      return
    }

    writeAndLeave(
      () => addCrop(ledger, fieldId, cropName, season),
      (crop) => {
        showToast(t('common.saved', { description }))
        if (otherCrops.length === 0) navigation.goBack()
        else navigation.dispatch(StackActions.replace('SownAreas', { cropSeasonId: crop.id }))
      },
    )
  }

  return (
    <Screen title={t('crops.pickerTitle')} subtitle={field?.name} onBack={navigation.goBack}>
      <SeasonField value={seasonChoice} onChange={setSeasonChoice} />
      <TextField
        label={t('crops.search')}
        value={query}
        onChangeText={setQuery}
        error={isTooLong ? t('validation.tooLong', { maxLength: MAX_NAME_LENGTH }) : undefined}
      />
      <TileGrid>
        {searchCropCatalog(query).map(({ key }) => (
          <Tile
            key={key}
            {...getCropStyle(key)}
            label={formatCropName(key)}
            onPress={() => chooseCrop(key)}
          />
        ))}
      </TileGrid>
      {isCustomName && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('crops.addCustom', { name: typedCropName })}
          onPress={() => chooseCrop(typedCropName)}
        />
      )}
    </Screen>
  )
}
