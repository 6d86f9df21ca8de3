import { sumAdvances } from '@/db/advances'
import { listCrops } from '@/db/cropSeasons'
import { sumEntries } from '@/db/entries'
import type { Ledger } from '@/db/ledger'
import { listSharecroppers } from '@/db/sharecroppers'
import type { FieldCrop } from '@/domain/crops'
import type { Settlement, Sharecropper } from '@/domain/records'
import { calculateSettlement } from '@/domain/settlement'

export interface SharecropperBalance {
  sharecropper: Sharecropper
  /** Positive when the owner owes. A settled account is owed nothing. */
  balancePaise: number
}

export interface SharecropperAccount {
  sharecropper: Sharecropper
  crops: FieldCrop[]
  /** The frozen figures of a settled account, or the current ones of an active account. */
  settlement: Settlement
  hasChangedSinceSettling: boolean
}

export function calculateCurrentSettlement(
  ledger: Ledger,
  sharecropper: Sharecropper,
  allSharecroppers: readonly Sharecropper[],
): Settlement {
  const entries = sumEntries(ledger, sharecropper.cropSeasonIds)
  return calculateSettlement({
    sharecropper,
    entries,
    advances: sumAdvances(ledger, sharecropper.id),
    allSharecroppers,
  })
}

export function listSharecropperBalances(ledger: Ledger): SharecropperBalance[] {
  const sharecroppers = listSharecroppers(ledger)
  return sharecroppers.map((sharecropper) => ({
    sharecropper,
    balancePaise:
      sharecropper.status === 'settled'
        ? 0
        : calculateCurrentSettlement(ledger, sharecropper, sharecroppers).balancePaise,
  }))
}

export function findSharecropperAccount(
  ledger: Ledger,
  sharecropperId: string,
): SharecropperAccount | null {
  const sharecroppers = listSharecroppers(ledger)
  const sharecropper = sharecroppers.find(({ id }) => id === sharecropperId)
  if (sharecropper === undefined) return null

  const current = calculateCurrentSettlement(ledger, sharecropper, sharecroppers)
  const settlement = sharecropper.settlementSnapshot ?? current
  return {
    sharecropper,
    crops: listCrops(ledger).filter((crop) => sharecropper.cropSeasonIds.includes(crop.id)),
    settlement,
    hasChangedSinceSettling:
      settlement.balancePaise !== current.balancePaise ||
      settlement.salesPaise !== current.salesPaise,
  }
}
