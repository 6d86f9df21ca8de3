import { screen } from '@testing-library/react-native'

import { insertCrop, insertExpense, listLiveRecords } from '../ledger'
import { createPhone, launchApp, tapControls } from '../phone'

let phone
let expense

beforeEach(async () => {
  phone = await createPhone({ language: 'gu' })
  expense = insertExpense(phone.ledger, insertCrop(phone.ledger), { rupees: 5_000 })
  await launchApp(phone)
  await tapControls('સેટિંગ', 'ભાષા', 'हिन्दी')
})

it('changes the open screen at once', () => {
  expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen()
  expect(screen.queryAllByText(/\p{Script=Gujarati}/u)).toHaveLength(0)
})

it('changes the screen beneath it', async () => {
  await tapControls('वापस जाएं')

  expect(
    screen.getByRole('button', { name: 'कपास, North plot, −₹5,000, अभी तक' }),
  ).toBeOnTheScreen()
  expect(screen.queryAllByText(/\p{Script=Gujarati}/u)).toHaveLength(0)
})

it('leaves the data unchanged', () => {
  expect(listLiveRecords(phone.ledger, 'entry')).toEqual([expense])
})
