import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { AreaUnitControl } from '@/components/area/AreaUnitControl'
import { FormAreaField } from '@/components/area/FormAreaField'
import {
  type TypedArea,
  createAreaRule,
  createTypedArea,
  readTypedAreaM2,
} from '@/components/area/typedArea'
import { useBighaConfirmation } from '@/components/area/useBighaConfirmation'
import { SeasonField } from '@/components/crops/SeasonField'
import { Button } from '@/components/ui/Button'
import { FormDateField, FormSelectField, FormTextField } from '@/components/ui/formFields'
import { createNameRule } from '@/components/ui/formRules'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'
import { sumEntries } from '@/db/entries'
import { listFields } from '@/db/fields'
import { deleteRecord, getRecord, undeleteRecord, updateRecord } from '@/db/records'
import { getSettings } from '@/db/settings'
import { resolveCropName } from '@/domain/cropNames'
import type { LocalDate } from '@/domain/dates'
import type { Season } from '@/domain/seasons'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showErrorToast, showToast } from '@/store/useToastStore'

import { useFormExit } from '../navigation/useFormExit'

interface CropFormValues {
  name: string
  fieldId: string
  season: Season
  startDate: LocalDate
  area: TypedArea
}

export function CropFormScreen({ route }: StaticScreenProps<{ cropSeasonId: string }>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const { formatCropName } = useFormatter()
  const [crop] = useState(() => getRecord(ledger, 'crop_season', route.params.cropSeasonId))
  const fields = useLedgerQuery(listFields).filter(
    (field) => !field.archived || field.id === crop.fieldId,
  )
  const { form, isDirty, submitForm } = useSchemaForm<CropFormValues>(
    object({ name: createNameRule(t, t('crops.nameRequired')), area: createAreaRule(t) }),
    {
      name: formatCropName(crop.cropName),
      fieldId: crop.fieldId,
      season: { seasonName: crop.seasonName, year: crop.year },
      startDate: crop.startDate,
      area: createTypedArea(crop.areaM2),
    },
  )
  const writeAndLeave = useFormExit(isDirty)
  const { confirmTypedAreas, bighaSizeSheet } = useBighaConfirmation()

  async function saveCrop({
    name,
    fieldId,
    season,
    startDate,
    area,
  }: CropFormValues): Promise<void> {
    if (!(await confirmTypedAreas([area]))) return
    writeAndLeave(() => {
      const areaM2 = readTypedAreaM2(area, getSettings(ledger))
      updateRecord(ledger, 'crop_season', crop.id, {
        cropName: resolveCropName(name),
        fieldId,
        ...season,
        startDate,
        areaM2,
      })
      showToast(t('common.saved', { description: name }))
    })
  }

  function deleteCrop(): void {
    if (sumEntries(ledger, [crop.id]).length > 0) {
      showErrorToast(t('crops.deleteBlocked'))
      return
    }
    writeAndLeave(
      () => {
        deleteRecord(ledger, 'crop_season', crop.id)
        showToast(t('common.deleted', { description: formatCropName(crop.cropName) }), () =>
          undeleteRecord(ledger, 'crop_season', crop.id),
        )
      },
      // Also closes the Crop Detail screen beneath this form.
      () => navigation.dispatch(StackActions.pop(2)),
    )
  }

  return (
    <Screen
      title={t('crops.editTitle')}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon="trash"
          tone={TONES.expense}
          label={t('crops.delete')}
          onPress={deleteCrop}
        />
      }
      footer={<Button icon="check" label={t('common.save')} onPress={() => submitForm(saveCrop)} />}
    >
      <FormTextField control={form.control} name="name" label={t('crops.name')} />
      <FormSelectField
        control={form.control}
        name="fieldId"
        icon="land-plot"
        label={t('terms.field')}
        options={fields.map((field) => ({ value: field.id, label: field.name }))}
      />
      <Controller
        control={form.control}
        name="season"
        render={({ field }) => <SeasonField value={field.value} onChange={field.onChange} />}
      />
      <FormDateField control={form.control} name="startDate" label={t('crops.sowingDate')} />
      <FormAreaField
        control={form.control}
        name="area"
        label={t('crops.sownArea')}
        hint={t('crops.sownAreaHint')}
      />
      <AreaUnitControl />
      {bighaSizeSheet}
    </Screen>
  )
}
