import { setHours } from 'date-fns/setHours'
import type { TFunction } from 'i18next'

import type { Ledger } from '@/db/ledger'
import { type NamedReminder, listOpenReminders } from '@/db/reminders'
import { getSettings } from '@/db/settings'
import { addDaysToDate, parseLocalDate } from '@/domain/dates'
import { formatRupees } from '@/domain/money'
import { createFormatter, joinFacts } from '@/locales/formatter'
import { i18n } from '@/locales/i18n'
import type { Notifier } from '@/platform/Notifier'

const NOTIFICATION_HOUR = 9
/** Android keeps at most 50 pending triggers. Later ones are scheduled as earlier ones pass. */
const MAX_SCHEDULED_NOTIFICATIONS = 48

interface PlannedNotification {
  id: string
  when: Date
  title: string
  body: string
}

export function describeReminder(reminder: NamedReminder, t: TFunction): string {
  return joinFacts(t(`reminders.kind.${reminder.kind}`), reminder.sharecropperName, reminder.title)
}

export function getNotifiedReminderId(notificationId: string): string {
  return notificationId.split('/')[0]
}

/** Lists the notifications of every open reminder, past ones included, earliest first. */
function planNotifications(ledger: Ledger): PlannedNotification[] {
  const settings = getSettings(ledger)
  const t = i18n.getFixedT(settings.language)
  const { formatDate } = createFormatter(settings.language, settings)

  const notifications = listOpenReminders(ledger).flatMap((reminder) => {
    const dates = new Set([
      addDaysToDate(reminder.dueDate, -reminder.notifyDaysBefore),
      reminder.dueDate,
    ])
    return [...dates].map((date) => ({
      id: `${reminder.id}/${date}`,
      when: setHours(parseLocalDate(date), NOTIFICATION_HOUR),
      title: describeReminder(reminder, t),
      body: joinFacts(
        t('reminders.notificationBody', { date: formatDate(reminder.dueDate) }),
        reminder.amountPaise !== null && formatRupees(reminder.amountPaise),
      ),
    }))
  })
  return notifications.sort((first, second) => first.when.getTime() - second.when.getTime())
}

/** Makes the phone's scheduled notifications match the open reminders and the current language. */
export async function reconcileNotifications(ledger: Ledger, notifier: Notifier): Promise<void> {
  const notifications = planNotifications(ledger)
  // A past notification that is still planned is left alone: an inexact alarm may be running late.
  for (const scheduledId of await notifier.listScheduledIds()) {
    if (!notifications.some(({ id }) => id === scheduledId)) await notifier.cancel(scheduledId)
  }
  const futureNotifications = notifications.filter(({ when }) => when > ledger.clock.getNow())
  for (const { id, when, title, body } of futureNotifications.slice(
    0,
    MAX_SCHEDULED_NOTIFICATIONS,
  )) {
    await notifier.schedule(id, when, title, body)
  }
}
