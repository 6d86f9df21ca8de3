import { useEffect, useState } from 'react'

import { subscribeToLedger } from '@/db/ledger'
import { type QueueCount, countQueuedChanges } from '@/db/syncQueue'
import { useBackupStore } from '@/store/useBackupStore'
import { useSettingsStore } from '@/store/useSettingsStore'

import { useLedger } from './useLedger'

export type BackupState =
  'off' | 'expired' | 'restoring' | 'running' | 'failed' | 'waiting' | 'complete'

interface BackupStatus {
  state: BackupState
  /** Waiting and failed changes together. */
  queuedCount: number
  failedCounts: QueueCount[]
}

export function useBackupStatus(): BackupStatus {
  const ledger = useLedger()
  const { sessionStatus, isRestorePending, unreadableChangeCount } = useSettingsStore()
  const isRunning = useBackupStore((progress) => progress.isRunning)
  // An acknowledgement changes no record, so useLedgerQuery would not see it.
  const [counts, setCounts] = useState(() => countQueuedChanges(ledger))
  useEffect(() => subscribeToLedger(ledger, () => setCounts(countQueuedChanges(ledger))), [ledger])
  const queuedCount = counts.reduce((total, { changeCount }) => total + changeCount, 0)
  const failedCounts = counts.filter(({ failureReason }) => failureReason !== null)

  function getState(): BackupState {
    if (sessionStatus === 'signed_out') return 'off'
    if (sessionStatus === 'expired') return 'expired'
    if (isRestorePending) return 'restoring'
    if (isRunning) return 'running'
    if (failedCounts.length > 0 || unreadableChangeCount > 0) return 'failed'
    return queuedCount > 0 ? 'waiting' : 'complete'
  }

  return { state: getState(), queuedCount, failedCounts }
}
