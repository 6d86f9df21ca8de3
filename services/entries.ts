import { findOrCreateCounterparty } from '@/db/counterparties'
import { type Ledger, runTransaction } from '@/db/ledger'
import { createRecord, updateRecord } from '@/db/records'
import { QUANTITY_DECIMALS } from '@/domain/quantity'
import type { Entry, RecordValues } from '@/domain/records'
import { allocateInteger } from '@/domain/split'

/** A part whose amount belongs to the other parts of its cost, and so must never be restored. */
const EMPTY_PART = { amountPaise: 0, splitGroupId: null }

export interface CropWeight {
  cropSeasonId: string
  weight: number
}

export interface EntryInput extends Omit<
  RecordValues<Entry>,
  'cropSeasonId' | 'splitGroupId' | 'counterpartyId' | 'isOnCredit'
> {
  /** With several crops, the amount and the quantity are split in proportion to the weights. */
  cropWeights: CropWeight[]
  /** The shop or buyer, when the entry is on credit. */
  counterpartyName: string | null
}

function allocateQuantity(quantity: number | null, weights: number[]): (number | null)[] {
  if (quantity === null) return weights.map(() => null)
  const scale = 10 ** QUANTITY_DECIMALS
  return allocateInteger(Math.round(quantity * scale), weights).map((part) => part / scale)
}

/** Writes one entry per crop. When editing, `previousParts` are the entries being replaced. */
export function saveEntry(
  ledger: Ledger,
  input: EntryInput,
  previousParts: readonly Entry[] = [],
): void {
  const { cropWeights, counterpartyName, ...sharedValues } = input
  const weights = cropWeights.map(({ weight }) => weight)
  const amountsPaise = allocateInteger(input.amountPaise, weights)
  const quantities = allocateQuantity(input.quantity, weights)
  const splitGroupId =
    cropWeights.length > 1 ? (previousParts.at(0)?.splitGroupId ?? ledger.createId()) : null

  runTransaction(ledger, () => {
    const counterpartyId =
      counterpartyName === null
        ? null
        : findOrCreateCounterparty(ledger, counterpartyName, previousParts.at(0)?.counterpartyId).id

    cropWeights.forEach(({ cropSeasonId }, index) => {
      const values = {
        ...sharedValues,
        cropSeasonId,
        amountPaise: amountsPaise[index],
        quantity: quantities[index],
        isOnCredit: counterpartyId !== null,
        counterpartyId,
        splitGroupId,
      }
      if (previousParts.length === 0) {
        createRecord(ledger, 'entry', values)
        return
      }
      // A part that an edit adds starts out empty, so that undoing the edit leaves it empty again.
      const part =
        previousParts.at(index) ?? createRecord(ledger, 'entry', { ...values, ...EMPTY_PART })
      updateRecord(ledger, 'entry', part.id, { ...values, deleted: false })
    })

    for (const droppedPart of previousParts.slice(cropWeights.length)) {
      updateRecord(ledger, 'entry', droppedPart.id, {
        ...EMPTY_PART,
        deleted: true,
      })
    }
  })
}
