import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { NativeDatePicker } from './NativeDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

const EARLY_MORNING = new Date('2026-11-01T00:30:00+05:30')

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  const onSelect = jest.fn()
  render(
    <NativeDatePicker
      date="2027-01-08"
      confirmLabel="Choose"
      cancelLabel="Cancel"
      onSelect={onSelect}
    />,
  )
  return onSelect
}

it('returns the local date chosen in the Android dialog', () => {
  const onSelect = renderPicker('android')

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, EARLY_MORNING)

  expect(onSelect).toHaveBeenCalledWith('2026-11-01')
})

it('returns the local date chosen on iOS once it is confirmed', () => {
  const onSelect = renderPicker('ios')

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, EARLY_MORNING)
  fireEvent.press(screen.getByText('Choose'))

  expect(onSelect.mock.calls).toEqual([['2026-11-01']])
})
