import { screen } from '@testing-library/react-native'

import { saveDeviceSettings } from '@/db/settings'
import { insertCrop, insertExpense } from '@/test/ledger'
import {
  createPhone,
  launchApp,
  restartApp,
  setDeviceState,
  tapControls,
  typeText,
} from '@/test/phone'

const NET_LABEL = 'So far, −₹5,000'
let phone

beforeEach(async () => {
  phone = await createPhone()
  insertExpense(phone.ledger, insertCrop(phone.ledger), { rupees: 5_000 })
})

describe('a database that fails to open', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.spyOn(phone.databaseFile, 'open').mockRejectedValueOnce(new Error('disk I/O error'))
    await launchApp(phone)
  })

  it('is explained in all three languages', () => {
    expect(screen.getAllByText(/did not open|ખૂલ્યો નહીં|नहीं खुला/)).toHaveLength(3)
  })

  it('opens with its data on a retry', async () => {
    await tapControls(screen.getByRole('button').props.accessibilityLabel)

    expect(await screen.findByLabelText(NET_LABEL)).toBeOnTheScreen()
  })
})

it('shows an error page in place of a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  phone.ledger.connection.queryArrays('UPDATE entries SET amount_paise = 0.5', [])

  await launchApp(phone)

  expect(screen.getByText('This screen stopped working. What you saved is safe.')).toBeOnTheScreen()
  consoleError.mockRestore()
})

describe('the app lock', () => {
  async function leaveAppUntil(instant) {
    await setDeviceState(phone, { isForeground: false, isOwnerPresent: false })
    phone.clock.setNow(instant)
    await setDeviceState(phone, { isForeground: true })
  }

  it('hides the ledger at the next launch once it is switched on', async () => {
    await launchApp(phone)
    await tapControls('Settings', 'App lock', "The phone's fingerprint or PIN")
    await screen.findByRole('button', { name: "App lock, The phone's fingerprint or PIN" })

    phone.device.setState({ isOwnerPresent: false })
    await restartApp(phone)

    expect(screen.getByText('The account book is locked.')).toBeOnTheScreen()
    expect(screen.queryByLabelText(NET_LABEL)).toBeNull()
  })

  it('cannot be switched on without a screen lock', async () => {
    phone.device.setState({ hasScreenLock: false })
    await launchApp(phone)

    await tapControls('Settings', 'App lock', "The phone's fingerprint or PIN")

    expect(await screen.findByText(/Set a PIN or fingerprint/)).toBeOnTheScreen()
  })

  describe('when on', () => {
    beforeEach(() => saveDeviceSettings(phone.ledger, { isAppLockEnabled: true }))

    it('lets the owner in after the screen lock has been removed', async () => {
      phone.device.setState({ hasScreenLock: false, isOwnerPresent: false })

      await launchApp(phone)

      expect(await screen.findByLabelText(NET_LABEL)).toBeOnTheScreen()
    })

    it('stays open after a brief absence', async () => {
      await launchApp(phone)

      await leaveAppUntil('2027-01-08T10:00:30+05:30')

      expect(screen.getByLabelText(NET_LABEL)).toBeOnTheScreen()
    })

    it('keeps a half-typed entry while it is locked', async () => {
      await launchApp(phone)
      await tapControls('Add entry')
      await typeText('Amount', '750')
      await leaveAppUntil('2027-01-08T10:05:00+05:30')

      await setDeviceState(phone, { isOwnerPresent: true })
      await tapControls('Unlock')

      expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('750')
    })
  })
})
