import type { Ledger } from '@/db/ledger'
import { saveDeviceSettings } from '@/db/settings'
import { clearFailures, countQueuedChanges } from '@/db/syncQueue'

import type { ApiClient } from './api'
import { pullNextPage } from './pull'
import { uploadNextBatch } from './upload'

/** A server that refuses everything is not asked about each record of a long queue in turn. */
const MAX_CONSECUTIVE_REFUSALS = 20

export interface SyncRun {
  ledger: Ledger
  client: ApiClient
  /** The most changes in one request, in either direction. */
  batchSize: number
  /** Checked between requests. */
  isCancelled: () => boolean
  onPagePulled: (changeCount: number) => void
}

async function drainQueue({ ledger, client, batchSize, isCancelled }: SyncRun): Promise<void> {
  let nextSize = batchSize
  let refusalCount = 0
  while (!isCancelled() && refusalCount < MAX_CONSECUTIVE_REFUSALS) {
    const { sentCount, isRefused } = await uploadNextBatch(ledger, client, nextSize)
    if (sentCount === 0) return
    // Halving a refused batch isolates the offending change, so that only it is marked failed.
    nextSize = isRefused ? Math.ceil(sentCount / 2) : Math.min(batchSize, 2 * nextSize)
    refusalCount = isRefused ? refusalCount + 1 : 0
  }
}

/** Uploads the queue, then pulls what other phones have changed. */
export async function synchronizeLedger(run: SyncRun): Promise<void> {
  const { ledger } = run
  clearFailures(ledger, ['busy'])
  await drainQueue(run)
  const isQueueEmpty = countQueuedChanges(ledger).length === 0

  let hasMore = true
  while (hasMore && !run.isCancelled()) {
    const page = await pullNextPage(ledger, run.client, run.batchSize)
    run.onPagePulled(page.changes.length)
    hasMore = page.hasMore
  }
  if (isQueueEmpty && !hasMore) {
    saveDeviceSettings(ledger, { lastBackupAt: ledger.clock.getNow().toISOString() })
  }
}
