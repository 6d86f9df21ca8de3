import { screen } from '@testing-library/react-native'

import {
  ACRE_CORNERS,
  changePhoneSettings,
  getStoredField,
  openBoundaryEditor,
  tapCanvas,
} from '../boundaryEditor'
import { getControl, tapControls } from '../phone'

let phone

beforeEach(async () => {
  phone = await openBoundaryEditor({
    deviceState: { isLocationAllowed: false },
    openSystemSettings: jest.fn(async () => {}),
  })
})

it('disables walk mode with an explanation', () => {
  expect(getControl('Walk')).toBeDisabled()
  expect(screen.getByText('To walk, allow location in settings.')).toBeOnTheScreen()
})

it('still saves a drawn boundary', async () => {
  await tapCanvas(...ACRE_CORNERS)
  await tapControls('Save')

  expect(getStoredField(phone).boundary).toHaveLength(4)
})

it("leads to the phone's settings", async () => {
  await tapControls('Open phone settings')

  expect(phone.openSystemSettings).toHaveBeenCalledTimes(1)
})

it('enables walk mode on return with the permission granted', async () => {
  await changePhoneSettings(phone, { isLocationAllowed: true })

  expect(getControl('Walk')).toBeEnabled()
})
