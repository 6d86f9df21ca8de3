import { listEntryParts } from '@/db/entries'
import { type Ledger, runTransaction } from '@/db/ledger'
import { findRecord, listDeletedRecords, undeleteRecord } from '@/db/records'
import { compareDates } from '@/domain/dates'
import { sumPaise } from '@/domain/money'
import type { Advance, Entry, Payment } from '@/domain/records'

const MAX_RECORDS_PER_TYPE = 200

export type DeletedItem = { id: string; amountPaise: number } & (
  | { recordType: 'entry'; record: Entry }
  | { recordType: 'advance'; record: Advance }
  | { recordType: 'payment'; record: Payment }
)

/** A split cost is one item, represented by its first part. */
function listDeletedEntries(ledger: Ledger): DeletedItem[] {
  // An amount of 0 marks a part that was dropped from a split cost.
  const entries = listDeletedRecords(ledger, 'entry', MAX_RECORDS_PER_TYPE).filter(
    (entry) => entry.amountPaise > 0,
  )
  return entries.flatMap((record) => {
    const parts = record.splitGroupId === null ? [record] : listEntryParts(ledger, record.id)
    return parts[0].id === record.id
      ? [{ id: record.id, amountPaise: sumPaise(parts), recordType: 'entry', record }]
      : []
  })
}

/** Lists the most recently deleted first. */
export function listDeletedItems(ledger: Ledger): DeletedItem[] {
  const advances = listDeletedRecords(ledger, 'advance', MAX_RECORDS_PER_TYPE)
  const payments = listDeletedRecords(ledger, 'payment', MAX_RECORDS_PER_TYPE)
  const items: DeletedItem[] = [
    ...listDeletedEntries(ledger),
    ...advances.map((record) => ({
      id: record.id,
      amountPaise: record.amountPaise,
      recordType: 'advance' as const,
      record,
    })),
    ...payments.map((record) => ({
      id: record.id,
      amountPaise: record.amountPaise,
      recordType: 'payment' as const,
      record,
    })),
  ]
  return items.sort((first, second) =>
    compareDates(second.record.updatedAt, first.record.updatedAt),
  )
}

export function findRestoreObstacle(
  ledger: Ledger,
  { recordType, record }: DeletedItem,
): 'account_settled' | 'crop_unlinked' | null {
  if (recordType === 'advance') {
    const account = findRecord(ledger, 'sharecropper', record.sharecropperId)
    if (account?.status === 'settled') return 'account_settled'
  }
  if (recordType === 'entry' && record.handledBySharecropperId !== null) {
    const linkedCropIds =
      findRecord(ledger, 'sharecropper', record.handledBySharecropperId)?.cropSeasonIds ?? []
    if (
      !listEntryParts(ledger, record.id).every((part) => linkedCropIds.includes(part.cropSeasonId))
    ) {
      return 'crop_unlinked'
    }
  }
  return null
}

export function restoreItem(ledger: Ledger, { recordType, record }: DeletedItem): void {
  const records = recordType === 'entry' ? listEntryParts(ledger, record.id) : [record]
  runTransaction(ledger, () => records.forEach(({ id }) => undeleteRecord(ledger, recordType, id)))
}
