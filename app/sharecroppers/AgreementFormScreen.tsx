import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { Controller, FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { LanguageChoice } from '@/components/documents/LanguageChoice'
import {
  type AgreementFormValues,
  createAgreementSchema,
  createAgreementValues,
  readAgreementValues,
} from '@/components/sharecroppers/agreementForm'
import { TermsFields } from '@/components/sharecroppers/TermsFields'
import { readTermsValues } from '@/components/sharecroppers/termsForm'
import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { FormDateField, FormTextField } from '@/components/ui/formFields'
import { Screen } from '@/components/ui/Screen'
import { runTransaction } from '@/db/ledger'
import { createRecord, getRecord } from '@/db/records'
import { type ShareTerms, areTermsEqual } from '@/domain/shareTerms'
import { useAdapters } from '@/hooks/useAdapters'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { buildAgreementDocument } from '@/services/documents/agreementDocument'
import { buildFileName, printDocument } from '@/services/documents/sharing'
import { updateSharecropper } from '@/services/sharecroppers/editing'
import { requestConfirmation } from '@/store/useConfirmationStore'

import { useFormExit } from '../navigation/useFormExit'

export function AgreementFormScreen({
  route,
}: StaticScreenProps<{ sharecropperId: string }>): ReactNode {
  const { sharecropperId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const adapters = useAdapters()
  const formatter = useFormatter()
  const [sharecropper] = useState(() => getRecord(ledger, 'sharecropper', sharecropperId))
  const [initialValues] = useState(() => createAgreementValues(ledger, sharecropper))
  const { form, isDirty, submitForm } = useSchemaForm(
    createAgreementSchema(t, ledger, formatter, sharecropperId),
    initialValues,
  )
  const { control } = form
  const writeAndLeave = useFormExit(isDirty)
  const { isRunning, runAction } = useAsyncAction(t('documents.failed'))

  async function confirmAccountUpdate(shareTerms: ShareTerms): Promise<boolean> {
    if (areTermsEqual(shareTerms, sharecropper)) return false
    return requestConfirmation({
      title: t('agreement.updateTitle'),
      message: t('agreement.updateMessage', { name: sharecropper.name }),
      confirmLabel: t('agreement.update'),
      cancelLabel: t('agreement.keepAccount'),
    })
  }

  async function createAgreement(values: AgreementFormValues): Promise<void> {
    const agreement = {
      sharecropperId,
      terms: readAgreementValues(ledger, values),
      createdAt: ledger.clock.getNow().toISOString(),
    }
    const document = buildAgreementDocument(ledger, agreement)
    // Printing comes first, so that a failure stores nothing and keeps the form.
    const pdfUri = await printDocument(adapters, document)
    const shareTerms = readTermsValues(values)
    const shouldUpdateAccount = await confirmAccountUpdate(shareTerms)

    const isWritten = writeAndLeave(() =>
      runTransaction(ledger, () => {
        createRecord(ledger, 'agreement', {
          ...agreement,
          pdfLocalUri: buildFileName(document.nameParts, 'pdf'),
        })
        if (shouldUpdateAccount) {
          updateSharecropper(ledger, sharecropperId, { name: sharecropper.name, ...shareTerms })
        }
      }),
    )
    if (isWritten) await adapters.shareSheet.shareFile(pdfUri, 'pdf')
  }

  return (
    <Screen
      title={t('agreement.add')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="share-2"
          label={t(isRunning ? 'documents.making' : 'documents.send')}
          isBusy={isRunning}
          onPress={() => submitForm((values) => runAction(() => createAgreement(values)))}
        />
      }
    >
      <AlertRow icon="info" message={t('agreement.lawNotice')} />
      <Controller
        control={control}
        name="language"
        render={({ field }) => <LanguageChoice value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('agreement.ownerName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="sharecropperName"
        label={t('sharecroppers.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="village"
        label={t('settings.village')}
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <TermsFields />
      </FormProvider>
      <FormDateField control={control} name="startDate" label={t('agreement.startDate')} />
      <FormDateField control={control} name="endDate" label={t('agreement.endDate')} />
      <FormDateField
        control={control}
        name="settlementDate"
        label={t('sharecroppers.settlementDate')}
      />
      <FormTextField
        control={control}
        name="extraTerm"
        label={t('agreement.extraTerm')}
        multiline
      />
    </Screen>
  )
}
