import { listReminders } from '@/db/reminders'
import { saveDeviceSettings } from '@/db/settings'
import { createFakeDevice } from '@/dev/fakes/fakeDevice'
import { addDaysToDate } from '@/domain/dates'
import { createFakeNotifier } from '@/test/fakeNotifier'
import { insertReminder, openTestLedger } from '@/test/ledger'

import { completeReminder, updateReminder } from './editing'
import { reconcileNotifications } from './notifications'

let ledger
let notifier

beforeEach(async () => {
  ledger = await openTestLedger()
  notifier = createFakeNotifier(createFakeDevice())
})

async function listScheduledTimes() {
  await reconcileNotifications(ledger, notifier)
  return [...notifier.scheduled.values()].map(({ when }) => when)
}

const getNineOClock = (date) => new Date(`${date}T09:00:00+05:30`)

it.each([
  ['2027-01-20', 3, ['2027-01-17', '2027-01-20']],
  ['2027-01-20', 0, ['2027-01-20']],
  ['2027-01-09', 3, ['2027-01-09']],
  ['2027-01-01', 3, []],
])(
  'schedules a reminder due on %s with %p days of notice at 09:00 on %j',
  async (dueDate, notifyDaysBefore, expectedDates) => {
    insertReminder(ledger, { dueDate, notifyDaysBefore })

    expect(await listScheduledTimes()).toEqual(expectedDates.map(getNineOClock))
  },
)

it('cancels the notifications of the old date when a reminder moves', async () => {
  const reminder = insertReminder(ledger, { dueDate: '2027-01-20', notifyDaysBefore: 0 })
  await listScheduledTimes()

  updateReminder(ledger, reminder.id, { ...reminder, dueDate: '2027-02-01' })

  expect(await listScheduledTimes()).toEqual([getNineOClock('2027-02-01')])
})

it('cancels the notifications of a done reminder', async () => {
  const reminder = insertReminder(ledger, { dueDate: '2027-01-20' })
  await listScheduledTimes()

  completeReminder(ledger, reminder)

  expect(await listScheduledTimes()).toEqual([])
})

it('moves a repeating reminder to its next date when it is done', () => {
  completeReminder(
    ledger,
    insertReminder(ledger, { dueDate: '2027-01-20', repeatIntervalMonths: 6 }),
  )

  expect(listReminders(ledger)).toMatchObject([{ dueDate: '2027-07-20', done: false }])
})

it('returns to the 31st after February', () => {
  completeReminder(
    ledger,
    insertReminder(ledger, { dueDate: '2027-01-31', repeatIntervalMonths: 1 }),
  )
  completeReminder(ledger, listReminders(ledger)[0])

  expect(listReminders(ledger)).toMatchObject([{ dueDate: '2027-03-31' }])
})

it('does not cancel an alarm that is running late', async () => {
  insertReminder(ledger, { dueDate: '2027-01-09', notifyDaysBefore: 0 })
  await listScheduledTimes()

  ledger.clock.setNow('2027-01-09T09:20:00+05:30')

  expect(await listScheduledTimes()).toEqual([getNineOClock('2027-01-09')])
})

it('schedules only the nearest 48 notifications', async () => {
  const dueDates = Array.from({ length: 60 }, (_, index) => addDaysToDate('2027-02-01', index))
  dueDates
    .toReversed()
    .forEach((dueDate) => insertReminder(ledger, { dueDate, notifyDaysBefore: 0 }))

  expect(await listScheduledTimes()).toEqual(dueDates.slice(0, 48).map(getNineOClock))
})

it('writes the notification in the current language', async () => {
  insertReminder(ledger, { dueDate: '2027-01-20', notifyDaysBefore: 0, amountPaise: 25_000_00 })
  saveDeviceSettings(ledger, { language: 'hi' })

  await reconcileNotifications(ledger, notifier)

  expect([...notifier.scheduled.values()]).toMatchObject([
    { title: 'जमीन का किराया', body: 'तारीख 20 जनवरी 2027 · ₹25,000' },
  ])
})
