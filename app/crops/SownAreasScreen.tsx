import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { array, object } from 'yup'

import { AreaUnitControl } from '@/components/area/AreaUnitControl'
import { FormAreaField } from '@/components/area/FormAreaField'
import {
  type TypedArea,
  createAreaRule,
  createTypedArea,
  readTypedAreaM2,
} from '@/components/area/typedArea'
import { useBighaConfirmation } from '@/components/area/useBighaConfirmation'
import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Screen } from '@/components/ui/Screen'
import { listCrops } from '@/db/cropSeasons'
import { runTransaction } from '@/db/ledger'
import { getRecord, updateRecord } from '@/db/records'
import { getSettings } from '@/db/settings'
import { filterCropsSharingField } from '@/domain/crops'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'

import { useFormExit } from '../navigation/useFormExit'

/** Asks for the area of each crop once a field has several in one season. */
export function SownAreasScreen({ route }: StaticScreenProps<{ cropSeasonId: string }>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const { formatCropName } = useFormatter()
  const [crops] = useState(() =>
    filterCropsSharingField(
      listCrops(ledger),
      getRecord(ledger, 'crop_season', route.params.cropSeasonId),
    ),
  )
  const { form, isDirty, submitForm } = useSchemaForm(object({ areas: array(createAreaRule(t)) }), {
    areas: crops.map((crop) => createTypedArea(crop.areaM2)),
  })
  const writeAndLeave = useFormExit(isDirty)
  const { confirmTypedAreas, bighaSizeSheet } = useBighaConfirmation()

  async function saveAreas({ areas }: { areas: TypedArea[] }): Promise<void> {
    if (!(await confirmTypedAreas(areas))) return
    writeAndLeave(() =>
      runTransaction(ledger, () => {
        crops.forEach((crop, index) => {
          const areaM2 = readTypedAreaM2(areas[index], getSettings(ledger))
          updateRecord(ledger, 'crop_season', crop.id, { areaM2 })
        })
      }),
    )
  }

  return (
    <Screen
      title={t('crops.sownAreasTitle')}
      subtitle={crops[0].fieldName}
      onBack={navigation.goBack}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="clock"
            label={t('crops.later')}
            onPress={navigation.goBack}
          />
          <Button icon="check" label={t('common.save')} onPress={() => submitForm(saveAreas)} />
        </ButtonRow>
      }
    >
      <AlertRow severity="info" message={t('crops.sownAreasExplanation')} />
      {crops.map((crop, index) => (
        <FormAreaField
          key={crop.id}
          control={form.control}
          name={`areas.${index}`}
          label={formatCropName(crop.cropName)}
        />
      ))}
      <AreaUnitControl />
      {bighaSizeSheet}
    </Screen>
  )
}
