import { screen } from '@testing-library/react-native'

import { runTransaction } from '@/db/ledger'
import { deleteRecord } from '@/db/records'
import { settleAccount } from '@/services/sharecroppers/settling'
import {
  insertAdvance,
  insertCrop,
  insertExpense,
  insertSale,
  insertSharecropper,
  listLiveRecords,
} from '@/test/ledger'
import { createPhone, launchApp, tapControls, typeText } from '@/test/phone'

let phone
let cotton

beforeEach(async () => {
  phone = await createPhone()
  cotton = insertCrop(phone.ledger)
  insertExpense(phone.ledger, cotton, { rupees: 100, date: '2026-10-31', note: 'ડીએપી' })
  insertSale(phone.ledger, cotton, { rupees: 900, date: '2026-11-01' })
})

const listShownAmounts = () => screen.queryAllByText(/^[+−]₹/).map((text) => text.props.children)

it('narrows the list while a search is typed', async () => {
  await launchApp(phone)
  await tapControls('All entries')

  await typeText('Search', 'डीएपी')

  expect(listShownAmounts()).toEqual(['−₹100'])
})

it('narrows the list by month', async () => {
  await launchApp(phone)

  await tapControls('All entries', 'Month', 'November 2026')

  expect(listShownAmounts()).toEqual(['+₹900'])
})

it('renders only the visible rows of a long list', async () => {
  runTransaction(phone.ledger, () =>
    Array.from({ length: 500 }, () => insertExpense(phone.ledger, cotton, { rupees: 1 })),
  )
  await launchApp(phone)

  await tapControls('All entries')

  expect(screen.getAllByText('−₹1').length).toBeLessThan(25)
})

describe('Recently deleted', () => {
  let ramesh

  beforeEach(() => {
    ramesh = insertSharecropper(phone.ledger, [cotton])
    deleteRecord(phone.ledger, 'advance', insertAdvance(phone.ledger, ramesh, { rupees: 700 }).id)
  })

  it('brings back an advance', async () => {
    await launchApp(phone)

    await tapControls('All entries', 'Recently deleted', 'Advance given', 'Bring back')

    expect(listLiveRecords(phone.ledger, 'advance')).toHaveLength(1)
  })

  it('does not bring back an expense that its payer would not be credited for', async () => {
    const wheat = insertCrop(phone.ledger, { cropName: 'wheat' })
    const expense = insertExpense(phone.ledger, wheat, {
      rupees: 800,
      handledBySharecropperId: ramesh.id,
    })
    deleteRecord(phone.ledger, 'entry', expense.id)
    await launchApp(phone)

    await tapControls('All entries', 'Recently deleted', 'Fertiliser')

    expect(screen.getByText(/Link the crop to that account again/)).toBeOnTheScreen()
  })

  it('does not change a settled account', async () => {
    settleAccount(phone.ledger, ramesh.id)
    await launchApp(phone)

    await tapControls('All entries', 'Recently deleted', 'Advance given')

    expect(screen.getByText('This account is settled. Reopen it first.')).toBeOnTheScreen()
  })
})
