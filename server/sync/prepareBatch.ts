import {
  type Change,
  LOCAL_ONLY_KEYS,
  MAX_PAYLOAD_BYTES,
  type UploadResult,
} from '../../domain/backupProtocol'
import type { RecordVersion } from '../Store'

/** Far above any record's depth, and far below the depth that overflows a JSON serializer's stack. */
const MAX_PAYLOAD_DEPTH = 64

type RejectionReason = 'local_only_key' | 'payload_too_deep' | 'payload_too_large'

interface PreparedBatch {
  /** The latest acceptable version of each record in the batch. */
  versions: RecordVersion[]
  /** The response to send once `versions` are stored. */
  result: UploadResult
}

function findStructureViolation(value: unknown, depth: number): RejectionReason | null {
  if (typeof value !== 'object' || value === null) return null
  if (depth > MAX_PAYLOAD_DEPTH) return 'payload_too_deep'
  if (LOCAL_ONLY_KEYS.some((key) => Object.hasOwn(value, key))) return 'local_only_key'
  for (const child of Object.values(value)) {
    const reason = findStructureViolation(child, depth + 1)
    if (reason !== null) return reason
  }
  return null
}

function serializePayload(payload: unknown): { json: string } | { reason: RejectionReason } {
  const reason = findStructureViolation(payload, 1)
  if (reason !== null) return { reason }
  const json = JSON.stringify(payload)
  return Buffer.byteLength(json) > MAX_PAYLOAD_BYTES ? { reason: 'payload_too_large' } : { json }
}

export function prepareBatch(changes: Change[]): PreparedBatch {
  const versionsByKey = new Map<string, RecordVersion>()
  const acceptedIds = new Set(changes.map((change) => change.recordId))
  const rejected: UploadResult['rejected'] = []

  for (const { recordType, recordId, op, payload, updatedAt } of changes) {
    const serialized = serializePayload(payload)
    if ('reason' in serialized) {
      rejected.push({ recordId, reason: serialized.reason })
      // Even if another change with this id is stored: the phone could not tell which one was.
      acceptedIds.delete(recordId)
      continue
    }
    const key = `${recordType}/${recordId}`
    const updatedAtMs = Date.parse(updatedAt)
    const duplicate = versionsByKey.get(key)
    if (duplicate === undefined || updatedAtMs > duplicate.updatedAtMs) {
      const payloadJson = serialized.json
      versionsByKey.set(key, { recordType, recordId, op, payloadJson, updatedAtMs })
    }
  }
  return {
    versions: [...versionsByKey.values()],
    result: { acceptedIds: [...acceptedIds], rejected },
  }
}
