import { waitFor } from '@testing-library/react-native'

import { createPhone, launchApp, pickDate, tapControls, typeText } from '../phone'

it('notifies at 09:00, three days before the rent is due', async () => {
  const phone = await createPhone()
  phone.clock.setNow('2027-01-08T07:00:00+05:30')
  await launchApp(phone)

  await tapControls('Reminders', 'Add a reminder')
  await pickDate('Due date', '2027-01-11')
  await typeText('Amount in ₹ (optional)', '25000')
  await tapControls('Save')
  await waitFor(() => expect(phone.notifier.scheduled.size).toBe(2))

  expect(phone.notifier.listDelivered(new Date('2027-01-08T08:59:59+05:30'))).toEqual([])
  expect(phone.notifier.listDelivered(new Date('2027-01-08T09:00:00+05:30'))).toMatchObject([
    { title: 'Land rent', body: 'Due on 11 January 2027 · ₹25,000' },
  ])
})
