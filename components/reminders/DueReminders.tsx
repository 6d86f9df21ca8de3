import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { listOpenReminders } from '@/db/reminders'
import { countDaysBetween } from '@/domain/dates'
import { formatRupees } from '@/domain/money'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { describeReminder } from '@/services/reminders/notifications'
import { useNotificationStore } from '@/store/useNotificationStore'

import { describeDueDate } from './describeDueDate'

const UPCOMING_DAY_COUNT = 14
const MAX_ROWS = 3

interface DueRemindersProps {
  onOpenReminder: (reminderId: string) => void
  onOpenList: () => void
}

/** Overdue and upcoming reminders, shown whatever the notification permission is. */
export function DueReminders({ onOpenReminder, onOpenList }: DueRemindersProps): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const problem = useNotificationStore((state) => state.problem)
  const reminders = useLedgerQuery(listOpenReminders).filter(
    ({ dueDate, notifyDaysBefore }) =>
      countDaysBetween(today, dueDate) <= Math.max(UPCOMING_DAY_COUNT, notifyDaysBefore),
  )
  if (reminders.length === 0) return null

  return (
    <>
      {problem !== null && (
        <AlertRow icon="bell-off" message={t(`reminders.${problem}`)} onPress={onOpenList} />
      )}
      {reminders.slice(0, MAX_ROWS).map((reminder) => (
        <AlertRow
          key={reminder.id}
          icon="bell-ring"
          severity={reminder.dueDate < today ? 'error' : 'warning'}
          message={joinFacts(
            describeReminder(reminder, t),
            describeDueDate(reminder.dueDate, today, t),
          )}
          amountText={
            reminder.amountPaise === null ? undefined : formatRupees(reminder.amountPaise)
          }
          onPress={() => onOpenReminder(reminder.id)}
        />
      ))}
      {reminders.length > MAX_ROWS && (
        <AlertRow
          icon="bell"
          message={t('reminders.moreDue', { reminderCount: reminders.length - MAX_ROWS })}
          onPress={onOpenList}
        />
      )}
    </>
  )
}
