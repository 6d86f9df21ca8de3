// An unsaved boundary is stored after every edit, so that it survives the process being killed.
// It stays on this phone: device settings are not backed up.
import { eq, like } from 'drizzle-orm'

import type { BoundaryDraft } from '@/domain/boundary/draft'

import { type Ledger, runTransaction } from './ledger'
import { deviceSettings } from './schema'

const KEY_PREFIX = 'draft:boundary:'

export function findBoundaryDraft(ledger: Ledger, fieldId: string): BoundaryDraft | null {
  const row = ledger.database
    .select()
    .from(deviceSettings)
    .where(eq(deviceSettings.key, KEY_PREFIX + fieldId))
    .get()
  return (row?.value ?? null) as BoundaryDraft | null
}

export function listDraftFieldIds(ledger: Ledger): string[] {
  return ledger.database
    .select({ key: deviceSettings.key })
    .from(deviceSettings)
    .where(like(deviceSettings.key, `${KEY_PREFIX}%`))
    .all()
    .map(({ key }) => key.slice(KEY_PREFIX.length))
}

/**
 * Notifies no listener, because every mounted query would otherwise run again for each point of a
 * walk. It opens its own transaction, so it cannot be called inside `runTransaction`.
 */
export function saveBoundaryDraft(ledger: Ledger, fieldId: string, draft: BoundaryDraft): void {
  ledger.database.transaction((transaction) => {
    transaction
      .insert(deviceSettings)
      .values({ key: KEY_PREFIX + fieldId, value: draft })
      .onConflictDoUpdate({ target: deviceSettings.key, set: { value: draft } })
      .run()
  })
}

/** Notifies the listeners, so that screens withdraw their notice about the draft. */
export function deleteBoundaryDraft(ledger: Ledger, fieldId: string): void {
  runTransaction(ledger, (commit) => {
    commit.recordTypes.add('field')
    ledger.database
      .delete(deviceSettings)
      .where(eq(deviceSettings.key, KEY_PREFIX + fieldId))
      .run()
  })
}
