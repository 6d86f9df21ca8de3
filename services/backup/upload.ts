import { type Ledger, runTransaction } from '@/db/ledger'
import {
  type QueuedChange,
  acknowledgeChanges,
  listWaitingChanges,
  recordFailedAttempt,
} from '@/db/syncQueue'
import { MAX_UPLOAD_BYTES, type UploadResult } from '@/domain/backupProtocol'

import { type ApiClient, RequestError, sendRequest } from './api'

const ENVELOPE_BYTES = '{"changes":[]}'.length

export interface UploadStep {
  sentCount: number
  /** Whether the server answered the whole request with a 4xx that a retry would repeat. */
  isRefused: boolean
}

/** Always keeps the first change, so that an oversized one is refused instead of blocking the queue. */
function trimToUploadLimit(queuedChanges: QueuedChange[]): QueuedChange[] {
  const encoder = new TextEncoder()
  let totalBytes = ENVELOPE_BYTES
  for (const [index, { change }] of queuedChanges.entries()) {
    totalBytes += encoder.encode(`${JSON.stringify(change)},`).length
    if (totalBytes > MAX_UPLOAD_BYTES) return queuedChanges.slice(0, Math.max(index, 1))
  }
  return queuedChanges
}

function classifyFailure({ status }: RequestError): 'busy' | 'refused' | null {
  if (status === 408 || status === 429) return 'busy'
  return typeof status === 'number' && status >= 400 && status < 500 && status !== 401
    ? 'refused'
    : null
}

function storeUploadResult(ledger: Ledger, batch: QueuedChange[], result: UploadResult): void {
  const acceptedIds = new Set(result.acceptedIds)

  const isAccepted = ({ change }: QueuedChange): boolean => acceptedIds.has(change.recordId)
  runTransaction(ledger, () => {
    acknowledgeChanges(ledger, batch.filter(isAccepted))
    recordFailedAttempt(
      ledger,
      batch.filter((item) => !isAccepted(item)),
      'refused',
    )
  })
}

/**
 * Sends up to `batchSize` of the oldest waiting changes. A refused batch of one is marked failed;
 * a larger one is left waiting, for the caller to narrow down.
 */
export async function uploadNextBatch(
  ledger: Ledger,
  client: ApiClient,
  batchSize: number,
): Promise<UploadStep> {
  const batch = trimToUploadLimit(listWaitingChanges(ledger, batchSize))
  if (batch.length === 0) return { sentCount: 0, isRefused: false }
  try {
    const changes = batch.map(({ change }) => change)
    storeUploadResult(ledger, batch, await sendRequest(client, 'POST', '/sync', { changes }))
    return { sentCount: batch.length, isRefused: false }
  } catch (error) {
    if (!(error instanceof RequestError)) throw error
    const reason = classifyFailure(error)
    if (reason !== 'refused' || batch.length === 1) recordFailedAttempt(ledger, batch, reason)
    if (reason !== 'refused') throw error
    return { sentCount: batch.length, isRefused: true }
  }
}
