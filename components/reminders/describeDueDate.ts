import type { TFunction } from 'i18next'

import { type LocalDate, countDaysBetween } from '@/domain/dates'

export function describeDueDate(dueDate: LocalDate, today: LocalDate, t: TFunction): string {
  const dayCount = countDaysBetween(today, dueDate)
  if (dayCount < 0) return t('reminders.overdue')
  if (dayCount === 0) return t('common.today')
  return dayCount === 1 ? t('reminders.tomorrow') : t('reminders.inDays', { dayCount })
}
