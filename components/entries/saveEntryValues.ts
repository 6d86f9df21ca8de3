import { requireValue } from '@/components/ui/formRules'
import { listCrops } from '@/db/cropSeasons'
import type { Ledger } from '@/db/ledger'
import { createRecord } from '@/db/records'
import { parseRupees } from '@/domain/money'
import type { Entry } from '@/domain/records'
import { saveEntry } from '@/services/entries'

import type { EntryValues } from './entryFormValues'
import { getCategory, getHandlerId, listCropWeights, readQuantityDetails } from './readEntryValues'

/** Writes validated form values as an advance, an entry, or the entries of a split cost. */
export function saveEntryValues(
  ledger: Ledger,
  values: EntryValues,
  previousParts: readonly Entry[] = [],
): void {
  const { type, date, note, source } = values
  const amountPaise = requireValue(parseRupees(values.amount), 'amount')

  if (type === 'advance') {
    const sharecropperId = requireValue(values.advanceSharecropperId, 'advanceSharecropperId')
    createRecord(ledger, 'advance', {
      sharecropperId,
      kind: values.advanceKind,
      amountPaise,
      date,
      note,
    })
    return
  }

  const input = {
    type,
    amountPaise,
    category: requireValue(getCategory(values), 'category'),
    date,
    note,
    source,
    ...readQuantityDetails(values),
    handledBySharecropperId: getHandlerId(values),
    counterpartyName: values.payment === 'credit' ? values.counterpartyName : null,
    cropWeights: listCropWeights(values, listCrops(ledger)),
  }
  saveEntry(ledger, input, previousParts)
}
