import { screen } from '@testing-library/react-native'

import { findOrCreateCounterparty } from '@/db/counterparties'
import { insertCrop, insertExpense, insertSale } from '@/test/ledger'
import {
  createPhone,
  getControl,
  launchApp,
  tapControls,
  typeText,
  waitForSharedFile,
} from '@/test/phone'
import { listTableRows } from '@/test/tableRows'

let phone

beforeEach(async () => {
  phone = await createPhone()
  const cotton = insertCrop(phone.ledger)
  const buildCredit = (name) => ({
    isOnCredit: true,
    counterpartyId: findOrCreateCounterparty(phone.ledger, name).id,
  })
  insertExpense(phone.ledger, cotton, { rupees: 5_000, ...buildCredit('Kisan Agro') })
  insertSale(phone.ledger, cotton, { rupees: 9_000, ...buildCredit('Shiv Traders') })
  await launchApp(phone)
  await tapControls('Credit')
})

async function addPayment(counterpartyName, amount) {
  await tapControls(counterpartyName, 'Add a payment')
  await typeText('Amount', amount)
  await tapControls('Save')
}

it('totals what is to pay and to receive separately', () => {
  expect(screen.getByLabelText('To pay, ₹5,000')).toBeOnTheScreen()
  expect(screen.getByLabelText('To receive, ₹9,000')).toBeOnTheScreen()
})

it.each([
  ['Kisan Agro', '₹3,000, To pay to Kisan Agro'],
  ['Shiv Traders', '₹7,000, To receive from Shiv Traders'],
])('reduces the balance of %s by a part payment', async (name, expectedLabel) => {
  await addPayment(name, '2000')

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

it('leaves the profit unchanged by a payment', async () => {
  await addPayment('Kisan Agro', '2000')

  await tapControls('Back', 'Back')

  expect(screen.getByLabelText('Profit, +₹4,000')).toBeOnTheScreen()
})

it('adds to the same account when its name is typed in another case', async () => {
  await tapControls('Add entry', 'Seed')
  await typeText('Amount', '700')
  await typeText('On credit from (shop or person)', ' kisan  AGRO')

  await tapControls('Save')

  expect(getControl('Kisan Agro, To pay, ₹5,700')).toBeOnTheScreen()
})

it('renames an account', async () => {
  await tapControls('Kisan Agro', 'Change the name')
  await typeText('Shop or buyer', 'Kisan Seeds')

  await tapControls('Save')

  expect(screen.getByLabelText('₹5,000, To pay to Kisan Seeds')).toBeOnTheScreen()
})

it('shares a statement with the running balance', async () => {
  await addPayment('Kisan Agro', '2000')

  await tapControls('Send', 'Make and send PDF')

  expect(listTableRows((await waitForSharedFile(phone)).text)).toEqual([
    ['08-01-2027', 'Fertiliser', '₹5,000', '₹5,000', ''],
    ['08-01-2027', 'Money paid', '₹2,000', '₹3,000', ''],
    ['', 'Outstanding', '', '₹3,000', ''],
  ])
})
