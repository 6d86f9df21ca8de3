import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { listMatchingEntryIds } from '@/db/entries'
import { useLedger } from '@/hooks/useLedger'

import type { EntryFieldProps } from './EntryFieldProps'
import { calculatePartsPaise, getCategory, listChosenCropIds } from './readEntryValues'

/** A split cost is compared by its first part. */
export function DuplicateNotice({ values, choices }: EntryFieldProps): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const category = getCategory(values)
  const cropSeasonId = listChosenCropIds(values).at(0)
  const amountPaise = calculatePartsPaise(values, choices.crops)?.at(0)
  if (category === null || cropSeasonId === undefined || amountPaise === undefined) return null

  // Not a live query: the entry would match itself while the saved form is closing.
  const matchingIds = listMatchingEntryIds(ledger, {
    cropSeasonId,
    category,
    amountPaise,
    date: values.date,
  })
  if (matchingIds.every((id) => values.storedParts.some((part) => part.id === id))) return null
  return <AlertRow message={t('entry.duplicateNotice')} />
}
