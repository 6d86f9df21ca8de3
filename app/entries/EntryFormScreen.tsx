import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EntryFields } from '@/components/entries/EntryFields'
import { createEntryFormSchema } from '@/components/entries/entryFormSchema'
import {
  type EntryFormValues,
  type EntryValues,
  createBlankValues,
  createStoredValues,
} from '@/components/entries/entryFormValues'
import { saveEntryValues } from '@/components/entries/saveEntryValues'
import { useEntryDescriber } from '@/components/entries/useEntryDescriber'
import { SaveButtons } from '@/components/ui/SaveButtons'
import { Screen } from '@/components/ui/Screen'
import { listEntryParts } from '@/db/entries'
import { deleteRecord, runUndoableTransaction } from '@/db/records'
import { useEntryChoices } from '@/hooks/useEntryChoices'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/store/useToastStore'

import { NoCropScreen } from './NoCropScreen'
import { useFormExit } from '../navigation/useFormExit'

type EntryFormParams = {
  /** The entry to edit. Without it, the form adds one. */
  entryId?: string
  cropSeasonId?: string
  prefill?: Partial<Pick<EntryValues, 'amount' | 'category' | 'note' | 'payment'>>
}

export function EntryFormScreen({ route }: StaticScreenProps<EntryFormParams>): ReactNode {
  const { entryId, cropSeasonId, prefill } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const choices = useEntryChoices()
  const { describeBriefly } = useEntryDescriber(choices)
  const [storedParts] = useState(() =>
    entryId === undefined ? [] : listEntryParts(ledger, entryId),
  )
  const isEditing = storedParts.length > 0
  const [initialValues] = useState(() =>
    isEditing
      ? createStoredValues(choices, storedParts)
      : {
          ...createBlankValues(choices, cropSeasonId),
          ...prefill,
          statedAmount: prefill?.amount ?? '',
        },
  )
  const { form, isDirty, submitForm } = useSchemaForm<EntryFormValues>(
    createEntryFormSchema(t, choices),
    { entries: [initialValues] },
  )
  const writeAndLeave = useFormExit(isDirty)

  function saveEntry({ entries: [values] }: EntryFormValues): void {
    writeAndLeave(() => {
      const undo = runUndoableTransaction(ledger, () =>
        saveEntryValues(ledger, values, storedParts),
      )
      showToast(t('common.saved', { description: describeBriefly(values) }), undo)
    })
  }

  function deleteEntry(): void {
    writeAndLeave(() => {
      const undo = runUndoableTransaction(ledger, () =>
        storedParts.forEach((part) => deleteRecord(ledger, 'entry', part.id)),
      )
      showToast(t('common.deleted', { description: describeBriefly(initialValues) }), undo)
    })
  }

  if (choices.crops.length === 0) return <NoCropScreen />
  return (
    <Screen
      title={isEditing ? t('entry.editTitle') : t('entry.newTitle')}
      onBack={navigation.goBack}
      footer={
        <SaveButtons
          onSave={() => submitForm(saveEntry)}
          onDelete={isEditing ? deleteEntry : undefined}
        />
      }
    >
      <EntryFields form={form} index={0} choices={choices} />
    </Screen>
  )
}
