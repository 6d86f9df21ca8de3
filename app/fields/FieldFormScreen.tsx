import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type AnyObjectSchema, object } from 'yup'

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
import { FormTextField } from '@/components/ui/formFields'
import { createNameRule } from '@/components/ui/formRules'
import { Screen } from '@/components/ui/Screen'
import { addField, listFields } from '@/db/fields'
import { updateRecord } from '@/db/records'
import { getSettings } from '@/db/settings'
import type { Field } from '@/domain/records'
import { cleanName, foldText } from '@/domain/text'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'

import { useFormExit } from '../navigation/useFormExit'

interface FieldFormValues {
  name: string
  surveyNumber: string
  area: TypedArea
}

function createFieldSchema(t: TFunction, otherFields: Field[]): AnyObjectSchema {
  const otherNames = otherFields.map((field) => foldText(field.name))
  return object({
    name: createNameRule(t, t('fields.nameRequired')).test(
      'unique',
      t('fields.nameTaken'),
      (name) => !otherNames.includes(foldText(name)),
    ),
    surveyNumber: createNameRule(t),
    area: createAreaRule(t),
  })
}

export function FieldFormScreen({ route }: StaticScreenProps<{ fieldId?: string }>): ReactNode {
  const { fieldId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const { formatArea } = useFormatter()
  const fields = useLedgerQuery(listFields)
  const field = fields.find((candidate) => candidate.id === fieldId)
  const { form, isDirty, submitForm } = useSchemaForm<FieldFormValues>(
    createFieldSchema(
      t,
      fields.filter((candidate) => candidate.id !== fieldId),
    ),
    {
      name: field?.name ?? '',
      surveyNumber: field?.surveyNumber ?? '',
      area: createTypedArea(field?.manualAreaM2 ?? null),
    },
  )
  const writeAndLeave = useFormExit(isDirty)
  const { confirmTypedAreas, bighaSizeSheet } = useBighaConfirmation()

  async function saveField(values: FieldFormValues): Promise<void> {
    if (!(await confirmTypedAreas([values.area]))) return
    const details = {
      name: cleanName(values.name),
      surveyNumber: cleanName(values.surveyNumber) || null,
      manualAreaM2: readTypedAreaM2(values.area, getSettings(ledger)),
    }
    if (fieldId !== undefined) {
      writeAndLeave(() => updateRecord(ledger, 'field', fieldId, details))
      return
    }
    writeAndLeave(
      () => addField(ledger, details),
      (newField) =>
        navigation.dispatch(StackActions.replace('CropPicker', { fieldId: newField.id })),
    )
  }

  return (
    <Screen
      title={field ? t('fields.editTitle') : t('fields.newTitle')}
      onBack={navigation.goBack}
      footer={
        <Button icon="check" label={t('common.save')} onPress={() => submitForm(saveField)} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoFocus={!field}
      />
      <FormAreaField control={form.control} name="area" label={t('fields.areaOptional')} />
      <AreaUnitControl />
      {field?.areaM2 ? (
        <AlertRow
          severity="info"
          message={t('boundary.formHint', { area: formatArea(field.areaM2) })}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="surveyNumber"
        label={t('fields.surveyNumberOptional')}
      />
      {bighaSizeSheet}
    </Screen>
  )
}
