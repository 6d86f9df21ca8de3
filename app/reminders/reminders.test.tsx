import { act, screen, waitFor } from '@testing-library/react-native'

import { insertCrop, insertReminder, listLiveRecords } from '@/test/ledger'
import { createPhone, getControl, launchApp, pickDate, tapControls } from '@/test/phone'

let phone

beforeEach(async () => {
  phone = await createPhone()
  insertCrop(phone.ledger)
})

it('asks for the notification permission when the first reminder is saved', async () => {
  await launchApp(phone)
  await tapControls('Reminders', 'Add a reminder')
  await pickDate('Due date', '2027-02-01')
  expect(phone.notifier.calls).toEqual([])

  await tapControls('Save')

  await waitFor(() =>
    expect(phone.notifier.calls).toEqual(['requestPermission', 'schedule', 'schedule']),
  )
})

it('shows overdue and upcoming reminders on Home, but not distant ones', async () => {
  for (const dueDate of ['2027-01-01', '2027-01-11', '2027-06-01']) {
    insertReminder(phone.ledger, { dueDate })
  }

  await launchApp(phone)

  expect(screen.getAllByText(/^Land rent/).map((text) => text.props.children)).toEqual([
    'Land rent · Overdue',
    'Land rent · In 3 days',
  ])
})

describe('a rent reminder', () => {
  beforeEach(() => {
    insertReminder(phone.ledger, {
      dueDate: '2027-01-11',
      amountPaise: 25_000_00,
      title: 'River plot',
    })
  })

  it('comes with a banner on Home when notifications are denied', async () => {
    phone.device.setState({ areNotificationsAllowed: false })

    await launchApp(phone)

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen()
  })

  it('opens when its notification is tapped', async () => {
    await launchApp(phone)

    await act(async () => phone.notifier.pressNotification([...phone.notifier.scheduled.keys()][0]))

    expect(getControl('Due date, 11 January')).toBeOnTheScreen()
  })

  it.each([['Reminders'], ['Land rent · River plot · In 3 days']])(
    'marked done through %p offers to record the expense',
    async (entryPoint) => {
      await launchApp(phone)

      await tapControls(entryPoint, 'Mark done', 'Add expense', 'Save')

      expect(listLiveRecords(phone.ledger, 'entry')).toMatchObject([
        { category: 'rent', amountPaise: 25_000_00, note: 'River plot' },
      ])
    },
  )

  it('is scheduled again in the new language', async () => {
    await launchApp(phone)

    await tapControls('Settings', 'Language', 'ગુજરાતી')

    await waitFor(() =>
      expect([...phone.notifier.scheduled.values()]).toMatchObject([
        { title: 'જમીન ભાડું · River plot' },
      ]),
    )
  })

  it('loses its notifications when it is deleted', async () => {
    await launchApp(phone)

    await tapControls('Reminders', 'Land rent · River plot', 'Delete')

    await waitFor(() => expect(phone.notifier.scheduled.size).toBe(0))
  })
})
