import type { Change } from './backupProtocol'
import { type IncomingRecord, parseChange } from './changes'
import { isObject } from './valueChecks'

export const MAX_BACKUP_FILE_BYTES = 100_000_000

const FORMAT_NAME = 'khetvahi-backup'
const FORMAT_VERSION = 1
/** The format name is the first property, so a file that is cut short still starts with it. */
const HEADER_LENGTH = 100

export type BackupFileProblem = 'too_large' | 'foreign' | 'damaged' | 'newer_version'
export type ParsedBackupFile = { records: IncomingRecord[] } | { problem: BackupFileProblem }

export function serializeBackupFile(changes: Change[], createdAt: Date): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, changes })
}

/** Accepts a file only if every record in it is valid. */
export function parseBackupFile(text: string): ParsedBackupFile {
  let file: unknown
  try {
    file = JSON.parse(text.trim())
  } catch {
    return { problem: text.slice(0, HEADER_LENGTH).includes(FORMAT_NAME) ? 'damaged' : 'foreign' }
  }
  if (!isObject(file) || file.format !== FORMAT_NAME) return { problem: 'foreign' }
  if (typeof file.version === 'number' && file.version > FORMAT_VERSION) {
    return { problem: 'newer_version' }
  }
  if (file.version !== FORMAT_VERSION || !Array.isArray(file.changes)) return { problem: 'damaged' }

  const records = file.changes.map(parseChange)
  return records.every((record) => record !== null) ? { records } : { problem: 'damaged' }
}
