import { mergeIncomingRecords } from '@/db/incomingRecords'
import type { Ledger } from '@/db/ledger'
import { listRecords } from '@/db/records'
import {
  type BackupFileProblem,
  MAX_BACKUP_FILE_BYTES,
  parseBackupFile,
  serializeBackupFile,
} from '@/domain/backupFile'
import { buildChange } from '@/domain/changes'
import { RECORD_TYPES } from '@/domain/recordChecks'
import type { PickedDocument } from '@/platform/DocumentPicker'

/** Deleted records are included, so that restoring the file elsewhere deletes them there too. */
export function buildBackupFile(ledger: Ledger): string {
  const changes = RECORD_TYPES.flatMap((recordType) =>
    listRecords(ledger, recordType).map((record) => buildChange(recordType, record)),
  )
  return serializeBackupFile(changes, ledger.clock.getNow())
}

/** A file with any problem changes nothing. */
export async function restoreBackupFile(
  ledger: Ledger,
  document: PickedDocument,
): Promise<{ restoredCount: number } | { problem: BackupFileProblem }> {
  if (document.sizeBytes > MAX_BACKUP_FILE_BYTES) return { problem: 'too_large' }
  const file = parseBackupFile(await document.readText())
  return 'problem' in file
    ? file
    : { restoredCount: mergeIncomingRecords(ledger, file.records, 'file') }
}
