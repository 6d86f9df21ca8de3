import { act, fireEvent, screen } from '@testing-library/react-native'

import { saveFarmSetting } from '@/db/settings'
import {
  insertCrop,
  insertExpense,
  insertSale,
  insertSharecropper,
  listLiveRecords,
} from '@/test/ledger'
import {
  createPhone,
  getControl,
  launchApp,
  pickDate,
  setDeviceState,
  tapControls,
  typeText,
} from '@/test/phone'

const MORE = 'Quantity, credit, note'
let phone
let cotton

beforeEach(async () => {
  phone = await createPhone()
  cotton = insertCrop(phone.ledger)
})

const listEntries = () => listLiveRecords(phone.ledger, 'entry')

async function startSeedExpense(amount) {
  await launchApp(phone)
  await tapControls('Add entry', 'Seed')
  await typeText('Amount', amount)
}

it.each([
  ['25,000', 25_000_00],
  ['₹ 500/-', 500_00],
  ['૫૦૦૦', 5_000_00],
  ['12.50', 12_50],
])('saves the typed amount %p as %p paise', async (amount, amountPaise) => {
  await startSeedExpense(amount)

  await tapControls('Save')

  expect(listEntries()).toMatchObject([{ amountPaise, category: 'seed', cropSeasonId: cotton.id }])
})

it.each([
  ['', 'Enter the amount.'],
  ['0', 'It must be more than 0.'],
  ['1.2.3', 'Use only one decimal point.'],
  ['12,50', 'A comma or space is misplaced. Use a point (.) for a fraction.'],
  ['-500', 'Leave out the minus sign.'],
  ['10.999', 'Use at most 2 digits after the point.'],
  ['1,00,00,001', 'It can be at most ₹1,00,00,000.'],
])('refuses the amount %p with its cause, and keeps it', async (amount, message) => {
  await startSeedExpense(amount)

  await tapControls('Save')

  expect(screen.getByRole('alert')).toHaveTextContent(message)
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount)
})

it('asks for the crop when the farm has several', async () => {
  insertCrop(phone.ledger, { cropName: 'wheat' })
  await startSeedExpense('500')

  await tapControls('Save')

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the crop.')
})

it('refuses a date after tomorrow', async () => {
  await startSeedExpense('500')

  await pickDate('Date', '2027-01-10')
  await tapControls('Save')

  expect(screen.getByRole('alert')).toHaveTextContent('The date cannot be later than tomorrow.')
})

it('dates an entry made at 00:30 on 1 November as 1 November', async () => {
  phone.clock.setNow('2026-11-01T00:30:00+05:30')
  await startSeedExpense('500')

  await tapControls('Save')

  expect(listEntries()).toMatchObject([{ date: '2026-11-01' }])
})

it('writes one entry on a double tap', async () => {
  await startSeedExpense('500')
  const saveButton = getControl('Save')

  await act(async () => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })

  expect(listEntries()).toHaveLength(1)
})

it('reports a failed write and keeps the form', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await startSeedExpense('500')
  await setDeviceState(phone, { isStorageFull: true })

  await tapControls('Save')

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500')
})

it('asks before discarding a changed form', async () => {
  await startSeedExpense('500')

  await tapControls('Back', 'Stay here')

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500')
})

it('restores the previous amount when an edit is undone', async () => {
  insertExpense(phone.ledger, cotton, { rupees: 500 })
  await launchApp(phone)
  await tapControls('All entries', 'Fertiliser')
  await typeText('Amount', '900')

  await tapControls('Save', 'Undo')

  expect(listEntries()).toMatchObject([{ amountPaise: 500_00 }])
})

it('keeps a typed amount when only a quantity is added', async () => {
  await startSeedExpense('500')
  await tapControls(MORE)

  await typeText('Quantity (kg)', '4')

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500')
})

it('points out a duplicate and still saves it', async () => {
  insertExpense(phone.ledger, cotton, { rupees: 500, category: 'seed' })
  await startSeedExpense('500')
  expect(screen.getByRole('alert')).toHaveTextContent(/already in the book/)

  await tapControls('Save')

  expect(listEntries()).toHaveLength(2)
})

it('records an expense as paid by the share-cropper', async () => {
  const ramesh = insertSharecropper(phone.ledger, [cotton])
  await startSeedExpense('500')

  await tapControls(MORE, 'On credit', 'Ramesh paid', 'Save')

  expect(listEntries()).toMatchObject([{ handledBySharecropperId: ramesh.id, isOnCredit: false }])
})

it('refuses a payer who has no share in the chosen crop', async () => {
  insertSharecropper(phone.ledger, [cotton])
  insertCrop(phone.ledger, { cropName: 'wheat' })
  await startSeedExpense('500')
  await tapControls('Which crop?', 'Cotton', MORE, 'Ramesh paid')

  await tapControls('North plot', 'Wheat', 'Save')

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This share-cropper has no share in the chosen crop.',
  )
})

describe('a market sale', () => {
  it('gets its net amount from weight, rate and deductions', async () => {
    await launchApp(phone)
    await tapControls('Add entry', 'Sale', MORE)

    await typeText('Quantity (man)', '20')
    await typeText('Plus kg', '7')
    await typeText('Rate per man (₹)', '1500')
    await typeText('Yard deductions (₹)', '325')
    await tapControls('Save')

    expect(listEntries()).toMatchObject([
      {
        amountPaise: 30_200_00,
        quantity: 20.35,
        quantityUnit: 'maund',
        maundKg: 20,
        unitPricePaise: 1_500_00,
        deductionPaise: 325_00,
      },
    ])
  })

  it('keeps its amount when its rate is erased digit by digit', async () => {
    insertSale(phone.ledger, cotton, {
      rupees: 30_000,
      quantity: 20,
      quantityUnit: 'maund',
      unitPricePaise: 1_500_00,
    })
    await launchApp(phone)
    await tapControls('All entries', 'Crop sale')

    for (const text of ['1,50', '1,5', '1,', '1', '']) await typeText('Rate per man (₹)', text)
    await tapControls('Save')

    expect(listEntries()).toMatchObject([{ amountPaise: 30_000_00, unitPricePaise: null }])
  })

  it('is unchanged by an edit after the weight of a maund has changed', async () => {
    const details = {
      quantity: 20.35,
      quantityUnit: 'maund',
      maundKg: 20,
      unitPricePaise: 1_500_00,
      amountPaise: 30_500_00,
    }
    insertSale(phone.ledger, cotton, details)
    saveFarmSetting(phone.ledger, 'maundKg', 40)
    await launchApp(phone)

    await tapControls('All entries', 'Crop sale', 'Save')

    expect(listEntries()).toMatchObject([{ ...details, updatedAt: '2027-01-08T04:30:00.001Z' }])
  })
})
