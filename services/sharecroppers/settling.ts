import { type Ledger, runTransaction } from '@/db/ledger'
import { createRecord, getRecord, updateRecord } from '@/db/records'
import { listSharecroppers } from '@/db/sharecroppers'
import { deriveNextAccountId } from '@/domain/derivedIds'
import type { Sharecropper } from '@/domain/records'

import { calculateCurrentSettlement } from './accounts'
import { OPEN_ACCOUNT_STATE } from './editing'
import { setSettlementReminderDone } from '../reminders/editing'

/** Freezes the figures and makes the account read-only. */
export function settleAccount(ledger: Ledger, sharecropperId: string): void {
  const sharecropper = getRecord(ledger, 'sharecropper', sharecropperId)
  if (sharecropper.status === 'settled') {
    throw new Error(`Share-cropper ${sharecropperId} is already settled`)
  }

  const settlementSnapshot = calculateCurrentSettlement(
    ledger,
    sharecropper,
    listSharecroppers(ledger),
  )
  runTransaction(ledger, () => {
    const settledAt = ledger.clock.getNow().toISOString()
    updateRecord(ledger, 'sharecropper', sharecropperId, {
      status: 'settled',
      settledAt,
      settlementSnapshot,
    })
    setSettlementReminderDone(ledger, sharecropperId, true)
  })
}

/** An account that was carried and then reopened already has a successor, which is reused. */
function findOrCreateNextAccount(ledger: Ledger, previous: Sharecropper): Sharecropper {
  const nextId = deriveNextAccountId(previous.id)
  const next = listSharecroppers(ledger).find(({ id }) => id === nextId)
  if (next !== undefined) {
    return next.status === 'active' ? next : findOrCreateNextAccount(ledger, next)
  }

  const values = {
    ...previous,
    ...OPEN_ACCOUNT_STATE,
    cropSeasonIds: [],
    settlementDate: null,
  }
  return createRecord(ledger, 'sharecropper', values, nextId)
}

/** Settles the account and carries its balance to next season's, whose id is returned. */
export function settleAndCarryAccount(ledger: Ledger, sharecropperId: string): string {
  return runTransaction(ledger, () => {
    settleAccount(ledger, sharecropperId)
    const next = findOrCreateNextAccount(ledger, getRecord(ledger, 'sharecropper', sharecropperId))
    updateRecord(ledger, 'sharecropper', sharecropperId, { carriedToSharecropperId: next.id })
    return next.id
  })
}

/** False while the carried balance is frozen inside the next account's own settlement. */
export function canReopenAccount(ledger: Ledger, sharecropper: Sharecropper): boolean {
  const next = listSharecroppers(ledger).find(
    ({ id }) => id === sharecropper.carriedToSharecropperId,
  )
  return next?.status !== 'settled'
}

/** Takes a carried balance back from the next account, so that it is never counted twice. */
export function reopenAccount(ledger: Ledger, sharecropperId: string): void {
  const sharecropper = getRecord(ledger, 'sharecropper', sharecropperId)
  if (!canReopenAccount(ledger, sharecropper)) {
    throw new Error(`Share-cropper ${sharecropperId} was carried into a settled account`)
  }

  runTransaction(ledger, () => {
    updateRecord(ledger, 'sharecropper', sharecropperId, OPEN_ACCOUNT_STATE)
    setSettlementReminderDone(ledger, sharecropperId, false)
  })
}
