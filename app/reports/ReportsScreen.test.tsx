import { screen } from '@testing-library/react-native'

import { addSampleFarm } from '@/dev/sampleFarm/addSampleFarm'
import { createPhone, launchApp, tapControls, waitForSharedFile } from '@/test/phone'

let phone

beforeEach(async () => {
  phone = await createPhone()
  addSampleFarm(phone.ledger, 'en')
  await launchApp(phone)
  await tapControls('Reports')
})

it("compares the year's crops by profit per bigha", async () => {
  await tapControls('Year')

  expect(screen.getByLabelText('Cotton, East plot · Kharif · Profit, +₹21,642')).toBeOnTheScreen()
  expect(
    screen.getByLabelText('Groundnut, River plot · Kharif · Profit, +₹15,525'),
  ).toBeOnTheScreen()
})

it('narrows a month to one crop', async () => {
  await tapControls('Month', 'Period', 'November 2026', 'Crop', 'Cumin')

  expect(screen.getByLabelText('So far, −₹13,600')).toBeOnTheScreen()
})

it('offers no PDF for an empty period', async () => {
  await tapControls('Month', 'Period', 'June 2026', 'Crop', 'Cumin')

  expect(screen.getByText(/There are no entries in this period/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull()
})

it("makes the PDF in the recipient's language", async () => {
  await tapControls('Send', 'ગુજરાતી', 'Make and send PDF')

  expect((await waitForSharedFile(phone)).fileName).toBe('ખેતવહી-રિપોર્ટ-શિયાળુ-2026-27.pdf')
})
