// Drives the Boundary Editor. An empty canvas is 328 by 280 dp, at 0.4 m per dp.
import { act, fireEvent, screen } from '@testing-library/react-native'

import { addField, listFields } from '@/db/fields'
import { saveFarmSetting } from '@/db/settings'
import { saveBoundary } from '@/services/boundary'

import { createPhone, launchApp, setDeviceState, tapControls } from './phone'

/** 159 dp is 63.6 m. */
export const ACRE_CORNERS = [
  [80, 50],
  [239, 50],
  [239, 209],
  [80, 209],
]

/** Launches a phone that has one field, North plot, and opens its Field Detail. */
export async function openFieldDetail({
  boundary = null,
  manualAreaM2 = null,
  settings = { bighaM2: 1618.7 },
  deviceState = {},
  ...adapterOverrides
} = {}) {
  const phone = await createPhone(adapterOverrides)
  const field = addField(phone.ledger, { name: 'North plot', surveyNumber: null, manualAreaM2 })
  if (boundary !== null) saveBoundary(phone.ledger, field.id, boundary, 'typed')
  Object.entries(settings).forEach(([key, value]) => saveFarmSetting(phone.ledger, key, value))
  phone.device.setState(deviceState)
  await launchApp(phone)
  await tapControls('Fields', 'North plot')
  return phone
}

export async function openBoundaryEditor(options = {}) {
  const phone = await openFieldDetail(options)
  await tapControls(options.boundary ? 'Boundary' : 'Mark the boundary')
  return phone
}

export const getStoredField = (phone) => listFields(phone.ledger)[0]

export function getPointCount() {
  return Number(screen.getByText(/^Points: /).props.children.match(/\d+/)[0])
}

/** Sends one responder event with a finger at each [x, y]. */
export async function touchCanvas(eventName, ...fingers) {
  const touches = fingers.map(([x, y]) => ({ locationX: x, locationY: y, pageX: x, pageY: y }))
  const canvas = screen.getByLabelText('Map of the boundary')
  await act(async () => fireEvent(canvas, eventName, { nativeEvent: { ...touches[0], touches } }))
}

export async function tapCanvas(...corners) {
  for (const corner of corners) {
    await touchCanvas('responderGrant', corner)
    await touchCanvas('responderRelease', corner)
  }
}

export async function dragOnCanvas(start, end) {
  await touchCanvas('responderGrant', start)
  await touchCanvas('responderMove', end)
  await touchCanvas('responderRelease', end)
}

export async function emitFixes(phone, fixes) {
  await act(async () => fixes.forEach((fix) => phone.locationService.emitFix(fix)))
}

/** Leaves the app, changes the phone's switches, and returns. */
export async function changePhoneSettings(phone, deviceState) {
  await setDeviceState(phone, { isForeground: false, ...deviceState })
  await setDeviceState(phone, { isForeground: true })
}
