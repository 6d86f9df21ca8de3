// Converts between stored records and the changes that the server and backup files hold.
import type { Change } from './backupProtocol'
import { FARM_SETTING_CHECKS, RECORD_CHECKS, RECORD_TYPES } from './recordChecks'
import type { RecordType, SyncedRecord } from './records'
import { FARM_SETTING_IDS, type FarmSettings } from './settings'
import { type Check, isObject, isTimestamp, isUuid } from './valueChecks'

export interface IncomingRecord {
  recordType: RecordType
  /** Has every property of its type except those that stay on a phone. */
  record: SyncedRecord & Record<string, unknown>
}

/** Copies only the properties listed in RECORD_CHECKS, so a local file name cannot leave. */
export function buildChange(recordType: RecordType, record: SyncedRecord): Change {
  const payloadEntries = Object.entries(record).filter(([key]) => key in RECORD_CHECKS[recordType])
  return {
    recordType,
    recordId: record.id,
    op: record.deleted ? 'delete' : 'upsert',
    payload: Object.fromEntries(payloadEntries),
    updatedAt: record.updatedAt,
  }
}

function isSettingValid(id: string, value: unknown): boolean {
  const keys = Object.keys(FARM_SETTING_IDS) as (keyof FarmSettings)[]
  return keys.every((key) => FARM_SETTING_IDS[key] !== id || FARM_SETTING_CHECKS[key](value))
}

/** Returns null unless `change` is a complete, valid record of a type that this version knows. */
export function parseChange(change: unknown): IncomingRecord | null {
  if (!isObject(change)) return null
  const { recordId, op, payload, updatedAt } = change
  const recordType = RECORD_TYPES.find((type) => type === change.recordType)
  if (recordType === undefined || (op !== 'upsert' && op !== 'delete')) return null
  if (!isUuid(recordId) || !isTimestamp(updatedAt) || !isObject(payload)) return null
  if (recordType === 'setting' && !isSettingValid(recordId, payload.value)) return null

  const record: IncomingRecord['record'] = {
    id: recordId,
    updatedAt,
    deleted: op === 'delete',
  }
  for (const [key, check] of Object.entries<Check>(RECORD_CHECKS[recordType])) {
    if (!(key in payload) || !check(payload[key])) return null
    record[key] = payload[key]
  }
  return { recordType, record }
}
