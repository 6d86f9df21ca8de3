import { type Ledger, subscribeToLedger } from '@/db/ledger'
import { listOpenReminders } from '@/db/reminders'
import { getSettings, saveDeviceSettings } from '@/db/settings'
import { i18n } from '@/locales/i18n'
import type { Notifier } from '@/platform/Notifier'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import { createSerialQueue } from '@/platform/serialQueue'

import { reconcileNotifications } from './notifications'

export type NotificationProblem = 'denied' | 'schedulingFailed'

async function refreshNotifications(
  ledger: Ledger,
  notifier: Notifier,
): Promise<NotificationProblem | null> {
  // The permission is requested once, when the first reminder has been saved or restored.
  if (!getSettings(ledger).hasRequestedNotifications && listOpenReminders(ledger).length > 0) {
    saveDeviceSettings(ledger, { hasRequestedNotifications: true })
    await notifier.requestPermission()
  }
  await reconcileNotifications(ledger, notifier)
  return (await notifier.hasPermission()) ? null : 'denied'
}

/** Keeps the notifications current until the returned function is called. */
export function startReminderScheduler(
  ledger: Ledger,
  { notifier, appLifecycle }: Pick<PlatformAdapters, 'notifier' | 'appLifecycle'>,
  onResult: (problem: NotificationProblem | null) => void,
): () => void {
  const enqueue = createSerialQueue()

  function requestRefresh(): void {
    enqueue(() => refreshNotifications(ledger, notifier)).then(onResult, (error: unknown) => {
      console.warn('Scheduling notifications failed', error)
      onResult('schedulingFailed')
    })
  }

  const unsubscribeFromLedger = subscribeToLedger(ledger, ({ recordTypes }) => {
    if (recordTypes.has('reminder') || recordTypes.has('sharecropper')) requestRefresh()
  })
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
    if (isForeground) requestRefresh()
  })
  i18n.on('languageChanged', requestRefresh)
  requestRefresh()

  return () => {
    unsubscribeFromLedger()
    unsubscribeFromLifecycle()
    i18n.off('languageChanged', requestRefresh)
  }
}
