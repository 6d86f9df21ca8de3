import type { Ledger } from '@/db/ledger'
import { createRecord, deleteRecord, findRecord, getRecord, updateRecord } from '@/db/records'
import { type LocalDate, addMonthsToDate, countMonthsBetween } from '@/domain/dates'
import { deriveSettlementReminderId } from '@/domain/derivedIds'
import type { RecordValues, Reminder } from '@/domain/records'

export const DEFAULT_NOTIFY_DAYS_BEFORE = 3

export type ReminderDetails = Omit<RecordValues<Reminder>, 'refId' | 'firstDueDate' | 'done'>

function findSettlementReminder(ledger: Ledger, sharecropperId: string): Reminder | null {
  const reminder = findRecord(ledger, 'reminder', deriveSettlementReminderId(sharecropperId))
  return reminder?.deleted ? null : reminder
}

/** Creates or moves the account's one automatic reminder. A null `dueDate` deletes it. */
export function moveSettlementReminder(
  ledger: Ledger,
  sharecropperId: string,
  dueDate: LocalDate | null,
): void {
  const reminder = findSettlementReminder(ledger, sharecropperId)
  if (dueDate === null) {
    if (reminder !== null) deleteRecord(ledger, 'reminder', reminder.id)
    return
  }
  const defaults = {
    title: null,
    amountPaise: null,
    notifyDaysBefore: DEFAULT_NOTIFY_DAYS_BEFORE,
    repeatIntervalMonths: null,
  }
  createRecord(
    ledger,
    'reminder',
    {
      ...defaults,
      ...reminder,
      kind: 'settlement',
      refId: sharecropperId,
      dueDate,
      firstDueDate: dueDate,
      done: false,
    },
    deriveSettlementReminderId(sharecropperId),
  )
}

export function setSettlementReminderDone(
  ledger: Ledger,
  sharecropperId: string,
  done: boolean,
): void {
  const reminder = findSettlementReminder(ledger, sharecropperId)
  if (reminder !== null) updateRecord(ledger, 'reminder', reminder.id, { done })
}

export function addReminder(ledger: Ledger, details: ReminderDetails): Reminder {
  return createRecord(ledger, 'reminder', {
    ...details,
    refId: null,
    firstDueDate: details.dueDate,
    done: false,
  })
}

/** A new due date reopens the reminder and restarts its repetition. */
export function updateReminder(ledger: Ledger, reminderId: string, details: ReminderDetails): void {
  const isMoved = details.dueDate !== getRecord(ledger, 'reminder', reminderId).dueDate
  updateRecord(
    ledger,
    'reminder',
    reminderId,
    isMoved ? { ...details, firstDueDate: details.dueDate, done: false } : details,
  )
}

/** Marks the reminder done or, if it repeats, moves it to its next due date. */
export function completeReminder(
  ledger: Ledger,
  { id, dueDate, firstDueDate, repeatIntervalMonths }: Reminder,
): void {
  if (repeatIntervalMonths === null) {
    updateRecord(ledger, 'reminder', id, { done: true })
    return
  }
  const monthCount = countMonthsBetween(firstDueDate, dueDate) + repeatIntervalMonths
  updateRecord(ledger, 'reminder', id, { dueDate: addMonthsToDate(firstDueDate, monthCount) })
}
