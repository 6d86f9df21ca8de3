// Phones and a fake backend for backup tests that need no screens.
import { createFakeBackend } from '@/dev/backend/createFakeBackend'
import { createFakeDevice, subscribeToSwitch } from '@/dev/fakes/fakeDevice'
import { createFakeFiles } from '@/dev/fakes/fakeFiles'
import { createFakeTokenStore } from '@/dev/fakes/fakeTokenStore'
import { requestSignInCode, startSession, verifySignInCode } from '@/services/backup/account'
import { createBackupRunner } from '@/services/backup/runner'

import { createFakeNotifier } from './fakeNotifier'
import { openTestLedger } from './ledger'

export const TEST_EMAIL = 'farmer@example.com'

/** The result is also a BackupServer. */
export async function createTestBackend() {
  return { ...(await createFakeBackend()), url: 'http://localhost' }
}

/** Returns an AccountContext. Replace `adapters.backupServer.fetch` to disturb its requests. */
export async function createBackupClient(backend) {
  const device = createFakeDevice()
  const ledger = await openTestLedger(device)
  const adapters = {
    ...createFakeFiles(device),
    appLifecycle: { subscribe: (listener) => subscribeToSwitch(device, 'isForeground', listener) },
    backupServer: { url: backend.url, fetch: backend.fetch },
    networkStatus: {
      isOnline: async () => device.getState().isOnline,
      subscribe: (listener) => subscribeToSwitch(device, 'isOnline', listener),
    },
    notifier: createFakeNotifier(device),
    tokenStore: createFakeTokenStore(),
  }
  return { device, ledger, adapters, runner: createBackupRunner(ledger, adapters) }
}

export async function signInClient(client, backend, email = TEST_EMAIL) {
  await requestSignInCode(client, email)
  await startSession(
    client,
    await verifySignInCode(client, email, backend.getLatestCode(email)),
    email,
  )
}

/** Signs a phone from test/phone.tsx in, before its launch. */
export function signInPhone(phone, backend, email = TEST_EMAIL) {
  const client = {
    ledger: phone.ledger,
    adapters: phone,
    runner: createBackupRunner(phone.ledger, phone),
  }
  return signInClient(client, backend, email)
}

/** Signs a new phone in and restores the account onto it. */
export async function createRestoredClient(backend, email = TEST_EMAIL) {
  const client = await createBackupClient(backend)
  await signInClient(client, backend, email)
  await client.runner.runBackup()
  return client
}

export function listUploads(backend) {
  return backend.requests
    .filter(({ path }) => path === '/sync')
    .map(({ body }) => JSON.parse(body).changes)
}
