import { mergeIncomingRecords } from '@/db/incomingRecords'
import { type Ledger, runTransaction } from '@/db/ledger'
import { getSettings, saveDeviceSettings } from '@/db/settings'
import type { ChangePage } from '@/domain/backupProtocol'
import { parseChange } from '@/domain/changes'

import { type ApiClient, sendRequest } from './api'

/** Downloads the next page and commits it together with its cursor. */
export async function pullNextPage(
  ledger: Ledger,
  client: ApiClient,
  pageSize: number,
): Promise<ChangePage> {
  const { pullCursor, unreadableChangeCount, isRestorePending } = getSettings(ledger)
  const cursorQuery = pullCursor === null ? '' : `&cursor=${encodeURIComponent(pullCursor)}`
  const page = await sendRequest<ChangePage>(
    client,
    'GET',
    `/sync/all?limit=${pageSize}${cursorQuery}`,
  )
  // A change that this version cannot read is counted and reported; it must not block the rest.
  const records = page.changes.map(parseChange).filter((record) => record !== null)

  runTransaction(ledger, () => {
    mergeIncomingRecords(ledger, records, 'server')
    saveDeviceSettings(ledger, {
      pullCursor: page.nextCursor,
      isRestorePending: isRestorePending && page.hasMore,
      unreadableChangeCount: unreadableChangeCount + page.changes.length - records.length,
    })
  })
  return page
}
