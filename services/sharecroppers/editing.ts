import { listCrops } from '@/db/cropSeasons'
import { sumEntries } from '@/db/entries'
import { type Ledger, runTransaction } from '@/db/ledger'
import { createRecord, deleteRecord, getRecord, updateRecord } from '@/db/records'
import { hasSharecropperDependents, listSharecroppers } from '@/db/sharecroppers'
import { isSameAccountSeries } from '@/domain/derivedIds'
import type { Sharecropper } from '@/domain/records'
import { type ShareTerms, findOverSharedCropId } from '@/domain/shareTerms'

import { moveSettlementReminder } from '../reminders/editing'

export const OPEN_ACCOUNT_STATE = {
  status: 'active',
  settledAt: null,
  settlementSnapshot: null,
  carriedToSharecropperId: null,
} as const

export type SharecropperDetails = ShareTerms & Pick<Sharecropper, 'name'>

export interface TermsConflict {
  reason: 'over_shared' | 'in_other_account' | 'has_handled_entries'
  cropSeasonId: string
}

/** Checks `terms` against the rest of the ledger. `sharecropperId` is undefined for a new account. */
export function findTermsConflict(
  ledger: Ledger,
  sharecropperId: string | undefined,
  terms: Pick<ShareTerms, 'sharePercent' | 'cropSeasonIds'>,
): TermsConflict | null {
  const sharecroppers = listSharecroppers(ledger)
  const otherAccounts = sharecroppers.filter(({ id }) => id !== sharecropperId)
  // A deleted crop can still be linked, but has nothing to share.
  const cropSeasonIds = listCrops(ledger)
    .map(({ id }) => id)
    .filter((id) => terms.cropSeasonIds.includes(id))

  const repeatedCropId = otherAccounts
    .filter(({ id }) => sharecropperId !== undefined && isSameAccountSeries(id, sharecropperId))
    .flatMap((account) => account.cropSeasonIds)
    .find((id) => cropSeasonIds.includes(id))
  if (repeatedCropId !== undefined) {
    return { reason: 'in_other_account', cropSeasonId: repeatedCropId }
  }

  const overSharedCropId = findOverSharedCropId({ ...terms, cropSeasonIds }, otherAccounts)
  if (overSharedCropId !== undefined) {
    return { reason: 'over_shared', cropSeasonId: overSharedCropId }
  }

  const linkedCropIds = sharecroppers.find(({ id }) => id === sharecropperId)?.cropSeasonIds ?? []
  const unlinkedCropIds = linkedCropIds.filter((id) => !terms.cropSeasonIds.includes(id))
  const handledSum = sumEntries(ledger, unlinkedCropIds).find(
    (entrySum) => entrySum.handledBySharecropperId === sharecropperId,
  )
  return handledSum
    ? { reason: 'has_handled_entries', cropSeasonId: handledSum.cropSeasonId }
    : null
}

export function addSharecropper(ledger: Ledger, details: SharecropperDetails): Sharecropper {
  return runTransaction(ledger, () => {
    const sharecropper = createRecord(ledger, 'sharecropper', {
      ...details,
      ...OPEN_ACCOUNT_STATE,

      idPhotoLocalUri: null,
    })
    moveSettlementReminder(ledger, sharecropper.id, details.settlementDate)
    return sharecropper
  })
}

export function updateSharecropper(
  ledger: Ledger,
  sharecropperId: string,
  details: SharecropperDetails,
): void {
  const previous = getRecord(ledger, 'sharecropper', sharecropperId)
  runTransaction(ledger, () => {
    updateRecord(ledger, 'sharecropper', sharecropperId, details)
    // A reminder that the user deleted stays deleted until the date changes.
    if (details.settlementDate !== previous.settlementDate) {
      moveSettlementReminder(ledger, sharecropperId, details.settlementDate)
    }
  })
}

export function deleteSharecropper(ledger: Ledger, sharecropperId: string): void {
  if (hasSharecropperDependents(ledger, sharecropperId)) {
    throw new Error(`Share-cropper ${sharecropperId} has dependent records and cannot be deleted`)
  }
  runTransaction(ledger, () => {
    deleteRecord(ledger, 'sharecropper', sharecropperId)
    moveSettlementReminder(ledger, sharecropperId, null)
  })
}
