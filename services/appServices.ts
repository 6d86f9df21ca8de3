// The work that runs beside the screens while the app is open, and without them in the background.
import { type Ledger, openLedger } from '@/db/ledger'
import { getSettings } from '@/db/settings'
import { i18n } from '@/locales/i18n'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'

import { type BackupProgress, type BackupRunner, createBackupRunner } from './backup/runner'
import { startAutomaticBackup } from './backup/triggers'
import { reconcileNotifications } from './reminders/notifications'
import { type NotificationProblem, startReminderScheduler } from './reminders/scheduler'
import { deleteUnusedPhotos, recoverPendingIdPhoto } from './sharecroppers/idPhotos'

export interface AppServices {
  ledger: Ledger
  runner: BackupRunner
  stop(): void
}

interface ServiceListeners {
  onBackupProgress: (progress: BackupProgress) => void
  onNotificationResult: (problem: NotificationProblem | null) => void
}

/** The background task shares the open app's ledger, so that the screens see what it pulls. */
let runningServices: AppServices | null = null

async function cleanUpAfterLastLaunch(ledger: Ledger, adapters: PlatformAdapters): Promise<void> {
  // The iOS keychain outlives a reinstall, and can hold the token of a ledger that is gone.
  if (getSettings(ledger).sessionStatus === 'signed_out') await adapters.tokenStore.deleteToken()
  // A shared file is kept until now, because the receiving app may read it after the sheet closes.
  adapters.fileStore.clearOutbox()
  await recoverPendingIdPhoto(ledger, adapters)
  deleteUnusedPhotos(ledger, adapters)
}

export function startAppServices(
  ledger: Ledger,
  adapters: PlatformAdapters,
  listeners: ServiceListeners,
): AppServices {
  const runner = startAutomaticBackup(
    ledger,
    adapters,
    createBackupRunner(ledger, adapters, listeners.onBackupProgress),
  )
  const stopReminders = startReminderScheduler(ledger, adapters, listeners.onNotificationResult)
  cleanUpAfterLastLaunch(ledger, adapters).catch((error: unknown) =>
    console.warn('Start-up clean-up failed', error),
  )

  runningServices = {
    ledger,
    runner,
    stop() {
      runningServices = null
      runner.stop()
      stopReminders()
    },
  }
  return runningServices
}

async function backUpAndReschedule(
  ledger: Ledger,
  runner: BackupRunner,
  { notifier }: PlatformAdapters,
): Promise<boolean> {
  const failure = await runner.runBackup()
  await reconcileNotifications(ledger, notifier)
  return failure === null
}

/** Returns whether the backup succeeded. */
export async function runBackgroundTask(adapters: PlatformAdapters): Promise<boolean> {
  if (runningServices !== null) {
    return backUpAndReschedule(runningServices.ledger, runningServices.runner, adapters)
  }

  const ledger = await openLedger(adapters)
  try {
    await i18n.changeLanguage(getSettings(ledger).language)
    return await backUpAndReschedule(ledger, createBackupRunner(ledger, adapters), adapters)
  } finally {
    ledger.connection.close()
  }
}
