import type { Ledger } from '@/db/ledger'
import { getSettings, saveDeviceSettings } from '@/db/settings'
import { MAX_CHANGES_PER_UPLOAD } from '@/domain/backupProtocol'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import { type SerialQueue, createSerialQueue } from '@/platform/serialQueue'

import { RequestError } from './api'
import { synchronizeLedger } from './synchronize'

export interface BackupFailure {
  cause: 'offline' | 'unreachable' | 'storage'
  /** The least delay before a retry that the server asked for. */
  retryAfterMs: number
}

export interface BackupProgress {
  isRunning: boolean
  /** The changes downloaded so far in this run. */
  pulledCount: number
  /** Why the last run ended early. */
  failure: BackupFailure | null
}

export interface BackupRunner {
  /** Never rejects. Calls made during a run share the one run that follows it. */
  runBackup(): Promise<BackupFailure | null>
  /** Ends the current run after its current request, then runs the task with no run alongside. */
  runExclusively: SerialQueue
}

type RunnerAdapters = Pick<PlatformAdapters, 'backupServer' | 'networkStatus' | 'tokenStore'>

export function createBackupRunner(
  ledger: Ledger,
  { backupServer: server, networkStatus, tokenStore }: RunnerAdapters,
  onProgress: (progress: BackupProgress) => void = () => {},
): BackupRunner {
  const enqueue = createSerialQueue()
  let nextRun: Promise<BackupFailure | null> | null = null
  let exclusiveTaskCount = 0
  let batchSize = MAX_CHANGES_PER_UPLOAD

  function expireSession(): null {
    saveDeviceSettings(ledger, { sessionStatus: 'expired' })
    return null
  }

  async function attemptBackup(): Promise<BackupFailure | null> {
    if (server === null || getSettings(ledger).sessionStatus !== 'signed_in') return null
    if (!(await networkStatus.isOnline())) return { cause: 'offline', retryAfterMs: 0 }
    const token = await tokenStore.getToken()
    if (token === null) return expireSession()

    let pulledCount = 0
    onProgress({ isRunning: true, pulledCount, failure: null })
    try {
      await synchronizeLedger({
        ledger,
        client: { server, token },
        batchSize,
        isCancelled: () => exclusiveTaskCount > 0,
        onPagePulled(changeCount) {
          pulledCount += changeCount
          onProgress({ isRunning: true, pulledCount, failure: null })
        },
      })
      batchSize = Math.min(MAX_CHANGES_PER_UPLOAD, 2 * batchSize)
      return null
    } catch (error) {
      if (!(error instanceof RequestError)) throw error
      if (error.status === 401) return expireSession()
      // A smaller request can still finish in time on a slow link.
      if (error.status === 'timeout') batchSize = Math.ceil(batchSize / 2)
      return { cause: 'unreachable', retryAfterMs: error.retryAfterMs }
    }
  }

  async function runAndReport(): Promise<BackupFailure | null> {
    nextRun = null
    const failure = await attemptBackup().catch((error: unknown): BackupFailure => {
      console.warn('Backup failed on the phone', error)
      return { cause: 'storage', retryAfterMs: 0 }
    })
    onProgress({ isRunning: false, pulledCount: 0, failure })
    return failure
  }

  return {
    runBackup() {
      nextRun ??= enqueue(runAndReport)
      return nextRun
    },
    runExclusively(task) {
      exclusiveTaskCount += 1
      // A run that is already waiting will be cancelled, so a later call must not share it.
      nextRun = null
      return enqueue(() => {
        exclusiveTaskCount -= 1
        return task()
      })
    },
  }
}
