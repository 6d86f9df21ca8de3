import { screen } from '@testing-library/react-native'

import { ACRE_CORNERS, getStoredField, openBoundaryEditor, tapCanvas } from '../boundaryEditor'
import { tapControls } from '../phone'

let phone

beforeEach(async () => {
  phone = await openBoundaryEditor({ settings: { areaUnit: 'acre' } })
  await tapControls('Draw')
  await tapCanvas(...ACRE_CORNERS)
})

it('shows a 63.6 m square as 1.00 acre', () => {
  expect(screen.getByText('1.00 acre')).toBeOnTheScreen()
})

it('shows it as 2.50 bigha after the unit is switched', async () => {
  await tapControls('bigha')

  expect(screen.getByText('2.50 bigha')).toBeOnTheScreen()
})

it("saves its area as the field's", async () => {
  await tapControls('Save')

  expect(getStoredField(phone).areaM2).toBeCloseTo(63.6 * 63.6, -1)
})
