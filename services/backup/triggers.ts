import { type Ledger, subscribeToLedger } from '@/db/ledger'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import type { BackupFailure, BackupRunner } from './runner'

/** Lets the screen that follows a save be drawn first. */
const WRITE_DELAY_MS = 1_000
const FIRST_RETRY_DELAY_MS = 5_000
const MAX_RETRY_DELAY_MS = 5 * 60_000

export interface AutomaticBackup extends BackupRunner {
  stop(): void
}

/** Runs a backup now, after a write, on reconnection and on foreground, and retries with backoff. */
export function startAutomaticBackup(
  ledger: Ledger,
  { appLifecycle, networkStatus }: Pick<PlatformAdapters, 'appLifecycle' | 'networkStatus'>,
  runner: BackupRunner,
): AutomaticBackup {
  let timer: ReturnType<typeof setTimeout> | undefined
  let retryDelayMs = FIRST_RETRY_DELAY_MS
  let isStopped = false

  function scheduleBackup(delayMs: number): void {
    clearTimeout(timer)
    if (!isStopped) timer = setTimeout(runBackup, delayMs)
  }

  async function runBackup(): Promise<BackupFailure | null> {
    clearTimeout(timer)
    const failure = await runner.runBackup()
    // While the phone is offline, the next trigger is the connection's return.
    if (failure === null || failure.cause === 'offline') {
      retryDelayMs = FIRST_RETRY_DELAY_MS
    } else {
      scheduleBackup(Math.max(retryDelayMs, failure.retryAfterMs))
      retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, 2 * retryDelayMs)
    }
    return failure
  }

  const unsubscribers = [
    subscribeToLedger(ledger, ({ hasQueuedChanges }) => {
      if (hasQueuedChanges) scheduleBackup(WRITE_DELAY_MS)
    }),
    networkStatus.subscribe((isOnline) => {
      if (isOnline) void runBackup()
    }),
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) void runBackup()
    }),
  ]
  void runBackup()

  return {
    runBackup,
    runExclusively: runner.runExclusively,
    stop() {
      isStopped = true
      clearTimeout(timer)
      unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
  }
}
