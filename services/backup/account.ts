import { eraseLedger } from '@/db/erase'
import { type Ledger, runTransaction } from '@/db/ledger'
import { listRecords } from '@/db/records'
import { getSettings, saveDeviceSettings } from '@/db/settings'
import { clearFailures, enqueueRecords } from '@/db/syncQueue'
import type { Session } from '@/domain/backupProtocol'
import { RECORD_TYPES } from '@/domain/recordChecks'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import { type ApiClient, RequestError, sendRequest } from './api'
import type { BackupRunner } from './runner'

export interface AccountContext {
  ledger: Ledger
  adapters: Pick<PlatformAdapters, 'backupServer' | 'fileStore' | 'notifier' | 'tokenStore'>
  runner: BackupRunner
}

function createClient({ adapters }: AccountContext, token?: string | null): ApiClient {
  if (adapters.backupServer === null) {
    throw new RequestError('No API address is configured', 'network')
  }
  return { server: adapters.backupServer, token: token ?? undefined }
}

export async function requestSignInCode(context: AccountContext, email: string): Promise<void> {
  await sendRequest(createClient(context), 'POST', '/auth/request', {
    email,
    language: getSettings(context.ledger).language,
  })
}

export async function verifySignInCode(
  context: AccountContext,
  email: string,
  code: string,
): Promise<Session> {
  return sendRequest(createClient(context), 'POST', '/auth/verify', { email, code })
}

export function isLedgerOfAnotherAccount(ledger: Ledger, session: Session): boolean {
  const { userId } = getSettings(ledger)
  return userId !== null && userId !== session.userId
}

async function erasePhone({ ledger, adapters }: AccountContext): Promise<void> {
  eraseLedger(ledger)
  adapters.fileStore.deleteAll()
  await adapters.tokenStore.deleteToken()
  await adapters.notifier.cancelAll()
}

/** Signs in. The next backup merges the phone's records with the account's. */
export function startSession(
  { ledger, adapters, runner }: AccountContext,
  { token, userId }: Session,
  email: string,
): Promise<void> {
  return runner.runExclusively(async () => {
    // If a later step fails, the new token must not be used with the previous account's cursor.
    saveDeviceSettings(ledger, { sessionStatus: 'signed_out' })
    await adapters.tokenStore.saveToken(token)
    runTransaction(ledger, () => {
      if (getSettings(ledger).userId !== userId) {
        for (const recordType of RECORD_TYPES) {
          const recordIds = listRecords(ledger, recordType).map(({ id }) => id)
          enqueueRecords(ledger, recordType, recordIds)
        }
        saveDeviceSettings(ledger, {
          pullCursor: null,
          isRestorePending: true,
          unreadableChangeCount: 0,
          lastBackupAt: null,
        })
      }
      saveDeviceSettings(ledger, { sessionStatus: 'signed_in', userId, email, isOnboarded: true })
    })
  })
}

/** Erases the phone's copy of another account's ledger. The server's copy stays. */
export function removeLedgerFromPhone(context: AccountContext): Promise<void> {
  return context.runner.runExclusively(async () => {
    const { language, speechLanguage } = getSettings(context.ledger)
    await erasePhone(context)
    saveDeviceSettings(context.ledger, { language, speechLanguage })
  })
}

/** Keeps the ledger and its queue. */
export function signOut(context: AccountContext): Promise<void> {
  const { ledger, adapters, runner } = context
  return runner.runExclusively(async () => {
    const token = await adapters.tokenStore.getToken()
    saveDeviceSettings(ledger, { sessionStatus: 'signed_out' })
    await adapters.tokenStore.deleteToken()
    // Signing out must work offline. The phone held the only copy of the token.
    sendRequest(createClient(context, token), 'DELETE', '/auth/session').catch(() => {})
  })
}

/** Deletes the server's copy, if there is one, and only then the phone's. */
export function deleteAllData(context: AccountContext): Promise<'deleted' | 'server_failed'> {
  const { ledger, adapters, runner } = context
  return runner.runExclusively(async () => {
    try {
      if (getSettings(ledger).userId !== null) {
        await sendRequest(
          createClient(context, await adapters.tokenStore.getToken()),
          'DELETE',
          '/account',
        )
      }
    } catch (error) {
      if (!(error instanceof RequestError)) throw error
      if (error.status === 401) saveDeviceSettings(ledger, { sessionStatus: 'expired' })
      return 'server_failed'
    }
    await erasePhone(context)
    return 'deleted'
  })
}

/** Sends the failed changes again, and downloads everything again if some of it was unreadable. */
export async function retryFailedChanges({ ledger, runner }: AccountContext): Promise<void> {
  await runner.runExclusively(async () => {
    clearFailures(ledger, ['busy', 'refused'])
    if (getSettings(ledger).unreadableChangeCount > 0) {
      saveDeviceSettings(ledger, { pullCursor: null, unreadableChangeCount: 0 })
    }
  })
  await runner.runBackup()
}
