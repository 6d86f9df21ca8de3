import { type Ledger, runTransaction } from '@/db/ledger'
import { createRecord, deleteRecord, findRecord, updateRecord } from '@/db/records'
import { type LocalDate, addMonthsToDate } from '@/domain/dates'
import { deriveSettlementReminderId } from '@/domain/derivedIds'
import type { RecordValues, Reminder } from '@/domain/records'

export const DEFAULT_NOTIFY_DAYS_BEFORE = 3

export type ReminderDetails = Omit<RecordValues<Reminder>, 'refId' | 'done'>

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
    { ...defaults, ...reminder, kind: 'settlement', refId: sharecropperId, dueDate, done: false },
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
  return createRecord(ledger, 'reminder', { ...details, refId: null, done: false })
}

/** A new due date reopens the reminder, and becomes the settlement date of its active account. */
export function updateReminder(ledger: Ledger, reminder: Reminder, details: ReminderDetails): void {
  const isMoved = details.dueDate !== reminder.dueDate
  const sharecropper =
    reminder.refId === null ? null : findRecord(ledger, 'sharecropper', reminder.refId)
  runTransaction(ledger, () => {
    updateRecord(ledger, 'reminder', reminder.id, { ...details, done: reminder.done && !isMoved })
    if (isMoved && sharecropper?.status === 'active') {
      updateRecord(ledger, 'sharecropper', sharecropper.id, { settlementDate: details.dueDate })
    }
  })
}

/** Marks the reminder done or, if it repeats, moves it to its next due date. */
export function completeReminder(
  ledger: Ledger,
  { id, dueDate, repeatIntervalMonths }: Reminder,
): void {
  if (repeatIntervalMonths === null) updateRecord(ledger, 'reminder', id, { done: true })
  else
    updateRecord(ledger, 'reminder', id, {
      dueDate: addMonthsToDate(dueDate, repeatIntervalMonths),
    })
}
