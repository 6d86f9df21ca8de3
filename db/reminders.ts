import { eq, getTableColumns } from 'drizzle-orm'

import type { Reminder } from '@/domain/records'

import type { Ledger } from './ledger'
import { reminders, sharecroppers } from './schema'

export interface NamedReminder extends Reminder {
  sharecropperName: string | null
}

/** Lists open and done reminders by due date. */
export function listReminders(ledger: Ledger): NamedReminder[] {
  return ledger.database
    .select({ ...getTableColumns(reminders), sharecropperName: sharecroppers.name })
    .from(reminders)
    .leftJoin(sharecroppers, eq(sharecroppers.id, reminders.refId))
    .where(eq(reminders.deleted, false))
    .orderBy(reminders.dueDate)
    .all()
}

export function listOpenReminders(ledger: Ledger): NamedReminder[] {
  return listReminders(ledger).filter((reminder) => !reminder.done)
}
