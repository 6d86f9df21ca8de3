import { screen } from '@testing-library/react-native'

import { insertCrop, insertExpense, insertSale } from '../ledger'
import { createPhone, launchApp, tapControls } from '../phone'

beforeEach(async () => {
  const phone = await createPhone()
  const cotton = insertCrop(phone.ledger)
  insertExpense(phone.ledger, cotton, { rupees: 30_000 })
  insertSale(phone.ledger, cotton, { rupees: 80_000 })
  await launchApp(phone)
  await tapControls('Cotton')
})

it('shows sales minus expenses as the net', () => {
  expect(screen.getByLabelText('Profit, +₹50,000')).toBeOnTheScreen()
})

it('leaves a deleted sale out of the net', async () => {
  await tapControls('Crop sale', 'Today', 'Delete')

  expect(screen.getByLabelText('So far, −₹30,000')).toBeOnTheScreen()
})

it('restores the net when the deletion is undone', async () => {
  await tapControls('Crop sale', 'Today', 'Delete', 'Undo')

  expect(screen.getByLabelText('Profit, +₹50,000')).toBeOnTheScreen()
})
