import { screen } from '@testing-library/react-native'

import { insertCrop, insertExpense, insertSale } from '../ledger'
import { createPhone, launchApp, tapControls, typeText } from '../phone'

it('owes ₹30,000 on a half share of shared costs after a ₹10,000 advance', async () => {
  const phone = await createPhone()
  const cotton = insertCrop(phone.ledger)
  insertSale(phone.ledger, cotton, { rupees: 1_00_000 })
  insertExpense(phone.ledger, cotton, { rupees: 20_000 })
  await launchApp(phone)

  await tapControls('Shares', 'Add a share-cropper')
  await typeText("Share-cropper's name", 'Ramesh')
  await tapControls('1/2', 'Cotton', 'Both, by their shares', 'Save', 'Ramesh', 'Advance')
  await typeText('Amount', '10000')
  await tapControls('Save')

  expect(screen.getByLabelText('₹30,000, To pay to Ramesh')).toBeOnTheScreen()
})
