import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { TermsFields } from '@/components/sharecroppers/TermsFields'
import {
  BLANK_TERMS_VALUES,
  type TermsValues,
  createTermsRules,
  createTermsValues,
  readTermsValues,
} from '@/components/sharecroppers/termsForm'
import { Button } from '@/components/ui/Button'
import { FormDateField, FormTextField } from '@/components/ui/formFields'
import { createNameRule } from '@/components/ui/formRules'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'
import { getRecord, runUndoableTransaction } from '@/db/records'
import { hasSharecropperDependents } from '@/db/sharecroppers'
import type { Sharecropper } from '@/domain/records'
import { cleanName } from '@/domain/text'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import {
  addSharecropper,
  deleteSharecropper,
  updateSharecropper,
} from '@/services/sharecroppers/editing'
import { showErrorToast, showToast } from '@/store/useToastStore'

import { useFormExit } from '../navigation/useFormExit'

interface SharecropperFormValues extends TermsValues {
  name: string
}

export function SharecropperFormScreen({
  route,
}: StaticScreenProps<{ sharecropperId?: string }>): ReactNode {
  const { sharecropperId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const formatter = useFormatter()
  const [sharecropper] = useState(() =>
    sharecropperId ? getRecord(ledger, 'sharecropper', sharecropperId) : null,
  )
  const { form, isDirty, submitForm } = useSchemaForm<SharecropperFormValues>(
    object({
      name: createNameRule(t, t('validation.nameRequired')),
      ...createTermsRules(t, { ledger, formatter, sharecropperId, isCropRequired: false }),
    }),
    sharecropper
      ? { name: sharecropper.name, ...createTermsValues(sharecropper) }
      : { name: '', ...BLANK_TERMS_VALUES },
  )
  const settlementDate = useWatch({ control: form.control, name: 'settlementDate' })
  const writeAndLeave = useFormExit(isDirty)

  function saveAccount(values: SharecropperFormValues): void {
    const details = { name: cleanName(values.name), ...readTermsValues(values) }
    writeAndLeave(() => {
      if (sharecropper) updateSharecropper(ledger, sharecropper.id, details)
      else addSharecropper(ledger, details)
      showToast(t('common.saved', { description: details.name }))
    })
  }

  function deleteAccount({ id, name }: Sharecropper): void {
    if (hasSharecropperDependents(ledger, id)) {
      showErrorToast(t('sharecroppers.deleteBlocked'))
      return
    }
    writeAndLeave(
      () => {
        const undo = runUndoableTransaction(ledger, () => deleteSharecropper(ledger, id))
        showToast(t('common.deleted', { description: name }), undo)
      },
      () => navigation.dispatch(StackActions.popToTop()),
    )
  }

  return (
    <Screen
      title={sharecropper ? t('sharecroppers.editTitle') : t('sharecroppers.newTitle')}
      onBack={navigation.goBack}
      headerActions={
        sharecropper && (
          <IconButton
            icon="trash"
            tone={TONES.expense}
            label={t('sharecroppers.delete')}
            onPress={() => deleteAccount(sharecropper)}
          />
        )
      }
      footer={
        <Button icon="check" label={t('common.save')} onPress={() => submitForm(saveAccount)} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('sharecroppers.name')}
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <TermsFields />
      </FormProvider>
      <FormDateField
        control={form.control}
        name="settlementDate"
        label={t('sharecroppers.settlementDate')}
        unsetText={t('common.notSet')}
      />
      {settlementDate !== null && (
        <Button
          variant="text"
          icon="x"
          label={t('sharecroppers.clearDate')}
          onPress={() => form.setValue('settlementDate', null, { shouldDirty: true })}
        />
      )}
    </Screen>
  )
}
