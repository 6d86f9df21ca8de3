import { mergeIncomingRecords } from '@/db/incomingRecords'
import type { Ledger } from '@/db/ledger'
import { listRecords } from '@/db/records'
import {
  type BackupFileProblem,
  MAX_BACKUP_FILE_BYTES,
  parseBackupFile,
  serializeBackupFile,
} from '@/domain/backupFile'
import { type IncomingRecord, buildChange } from '@/domain/changes'
import { RECORD_TYPES } from '@/domain/recordChecks'
import { FARM_SETTING_IDS } from '@/domain/settings'
import type { PickedDocument } from '@/platform/DocumentPicker'

/** Deleted records are included, so that restoring the file elsewhere deletes them there too. */
export function buildBackupFile(ledger: Ledger): string {
  const changes = RECORD_TYPES.flatMap((recordType) =>
    listRecords(ledger, recordType).map((record) => buildChange(recordType, record)),
  )
  return serializeBackupFile(changes, ledger.clock.getNow())
}

export interface BackupFileSummary {
  farmerName: string
  entryCount: number
}

function summarizeRecords(records: readonly IncomingRecord[]): BackupFileSummary {
  const nameSetting = records.find(({ record }) => record.id === FARM_SETTING_IDS.farmerName)
  return {
    farmerName: String(nameSetting?.record.value ?? ''),
    entryCount: records.filter(
      ({ recordType, record }) => recordType === 'entry' && !record.deleted,
    ).length,
  }
}

/** A file with any problem changes nothing. Returns null if `confirmRestore` declines. */
export async function restoreBackupFile(
  ledger: Ledger,
  document: PickedDocument,
  confirmRestore: (summary: BackupFileSummary) => Promise<boolean>,
): Promise<{ restoredCount: number } | { problem: BackupFileProblem } | null> {
  if (document.sizeBytes > MAX_BACKUP_FILE_BYTES) return { problem: 'too_large' }
  const file = parseBackupFile(await document.readText())
  if ('problem' in file) return file
  if (!(await confirmRestore(summarizeRecords(file.records)))) return null
  return { restoredCount: mergeIncomingRecords(ledger, file.records, 'file') }
}
