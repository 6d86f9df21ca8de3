import type { UseFormReturn } from 'react-hook-form'

import type { EntryChoices } from '@/hooks/useEntryChoices'

import type { EntryFormValues, EntryValues } from './entryFormValues'

/** Addresses one entry of a form. */
export interface EntryFieldProps {
  form: UseFormReturn<EntryFormValues>
  path: `entries.${number}`
  values: EntryValues
  choices: EntryChoices
}
