import { screen } from '@testing-library/react-native'

import { getRecord } from '@/db/records'
import { saveDeviceSettings, saveFarmSetting } from '@/db/settings'
import {
  insertAdvance,
  insertCrop,
  insertExpense,
  insertSale,
  insertSharecropper,
  listLiveRecords,
} from '@/test/ledger'
import {
  createPhone,
  launchApp,
  setDeviceState,
  speakTranscript,
  tapControls,
  typeText,
  waitForSharedFile,
} from '@/test/phone'

let phone
let ramesh

beforeEach(async () => {
  phone = await createPhone()
  const { ledger } = phone
  saveDeviceSettings(ledger, { speechLanguage: 'gu' })
  saveFarmSetting(ledger, 'farmerName', 'Bharat')
  saveFarmSetting(ledger, 'village', 'Dadva')
  const cotton = insertCrop(ledger)
  ramesh = insertSharecropper(ledger, [cotton], {
    sharePercent: 25,
    categoryExpenseRules: { labour: 'sharecropper_pays' },
    settlementDate: '2027-03-22',
  })
  insertSale(ledger, cotton, { rupees: 7_27_000 })
  insertExpense(ledger, cotton, { rupees: 1_70_000 })
  insertExpense(ledger, cotton, { rupees: 44_000, category: 'labour' })
  insertAdvance(ledger, ramesh, { rupees: 90_000 })
  await launchApp(phone)
  await tapControls('Shares', 'Ramesh')
})

describe('the account', () => {
  it('shows every line of the sum', () => {
    for (const line of [
      'Share of sales, Quarter share of ₹7,27,000, ₹1,81,750',
      "Share-cropper's own costs, Labour, −₹44,000",
      'Advance given, −₹90,000',
      'To pay to Ramesh, ₹47,750',
    ]) {
      expect(screen.getByLabelText(line)).toBeOnTheScreen()
    }
  })

  it('is reflected on Home as what the owner keeps', async () => {
    await tapControls('Back', 'Home')

    expect(screen.getByLabelText('Profit, +₹5,13,000')).toBeOnTheScreen()
    expect(screen.getByLabelText('Yours after shares, ₹3,75,250')).toBeOnTheScreen()
  })

  it('says that the share-cropper owes the owner when an edit makes it negative', async () => {
    await tapControls('Today')
    await typeText('Amount', '140000')

    await tapControls('Save')

    expect(screen.getByLabelText('₹2,250, Ramesh owes the owner')).toBeOnTheScreen()
  })

  it('drops a deleted advance', async () => {
    await tapControls('Today', 'Delete')

    expect(screen.getByLabelText('₹1,37,750, To pay to Ramesh')).toBeOnTheScreen()
  })

  it('takes a bare spoken amount as an advance', async () => {
    await tapControls('Speak an advance')
    await speakTranscript(phone, 'બે હજાર')

    await tapControls('Save')

    expect(screen.getByLabelText('₹45,750, To pay to Ramesh')).toBeOnTheScreen()
  })

  it('falls back from speech to the form for an advance, not for an expense', async () => {
    phone.speechEngine.emitFailure('offline')
    await tapControls('Speak an advance', 'Fill in the form instead')
    await typeText('Amount', '2000')

    await tapControls('Save')

    expect(screen.getByLabelText('₹45,750, To pay to Ramesh')).toBeOnTheScreen()
  })

  it('accepts a typed percent and an exception for any category', async () => {
    await tapControls(
      'Edit account',
      'Other',
      'Set each kind of cost',
      'Seed',
      'Both, by their shares',
    )
    await typeText('Share in percent', '૩૫ %')

    await tapControls('Save')

    expect(getRecord(phone.ledger, 'sharecropper', ramesh.id)).toMatchObject({
      sharePercent: 35,
      categoryExpenseRules: { seed: 'shared_by_share', labour: 'sharecropper_pays' },
    })
  })
})

describe('settling', () => {
  const queryEditingControls = () =>
    screen.queryAllByRole('button', { name: /^(Edit account|Advance|Speak an advance|Today, .*)$/ })

  it('makes the account read-only', async () => {
    await tapControls('Settle', 'Paid in full: settle')

    expect(queryEditingControls()).toHaveLength(0)
  })

  it('is flagged in the list when a sale is added afterwards', async () => {
    await tapControls('Settle', 'Paid in full: settle', 'Back', 'Home', 'Add entry', 'Sale')
    await typeText('Amount', '40000')

    await tapControls('Save', 'Shares')

    expect(screen.getByText(/An entry changed after settling/)).toBeOnTheScreen()
  })

  it('withdraws the Undo of an earlier change', async () => {
    await tapControls('Today', 'Delete')

    await tapControls('Settle', 'Paid in full: settle')

    expect(screen.queryByText('Undo')).toBeNull()
  })

  it('is reversed by reopening', async () => {
    await tapControls('Settle', 'Paid in full: settle', 'Reopen the account', 'Reopen the account')

    expect(queryEditingControls()).toHaveLength(4)
  })

  it("can open next season's account with the unpaid balance", async () => {
    await tapControls('Settle', 'Carry to next season')

    expect(screen.getByLabelText('Still to pay from last season, ₹47,750')).toBeOnTheScreen()
  })
})

describe('an agreement', () => {
  beforeEach(() => tapControls('Agreement', 'New agreement'))

  it('is made from the prefilled form, in the chosen language', async () => {
    await tapControls('हिन्दी', 'Make and send PDF')

    expect((await waitForSharedFile(phone)).text).toContain('बटाईदार को 1/4 (चौथाई हिस्सा) मिलेगा')
  })

  it('can be sent again unchanged', async () => {
    await tapControls('Make and send PDF')
    const firstFile = await waitForSharedFile(phone)

    await tapControls('Send again')

    expect(await waitForSharedFile(phone)).toEqual(firstFile)
  })

  it.each([
    ['Update account', 50],
    ['Leave it', 25],
  ])(
    'with a different share and the answer %p leaves the account at %p%%',
    async (answer, sharePercent) => {
      await tapControls('1/2', 'Make and send PDF', answer)
      await waitForSharedFile(phone)

      expect(getRecord(phone.ledger, 'sharecropper', ramesh.id).sharePercent).toBe(sharePercent)
    },
  )

  it('that fails to print keeps the form and stores nothing', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.spyOn(phone.pdfPrinter, 'printToFile').mockRejectedValueOnce(new Error('Timed out'))
    await typeText('Another term (optional)', 'Fodder is his')

    await tapControls('Make and send PDF')

    expect(await screen.findByText(/could not be made or sent/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Fodder is his')).toBeOnTheScreen()
    expect(listLiveRecords(phone.ledger, 'agreement')).toEqual([])
  })
})

it('explains a denied camera', async () => {
  await setDeviceState(phone, { isCameraAllowed: false })

  await tapControls('ID photo', 'Take photo')

  expect(await screen.findByText(/The camera is not allowed/)).toBeOnTheScreen()
})
