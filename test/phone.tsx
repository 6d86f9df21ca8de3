// Drives the whole app as a user does, over real SQLite and the stand-ins.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { App } from '@/app/App'
import { openLedger } from '@/db/ledger'
import { saveDeviceSettings } from '@/db/settings'
import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters'
import { i18n } from '@/locales/i18n'
import { answerConfirmation } from '@/store/useConfirmationStore'
import { dismissToast } from '@/store/useToastStore'

import { createTestClock, loadSqlJs } from './ledger'

const CONTROL_ROLES = /^(button|radio|checkbox|switch|tab)$/

/**
 * Returns the adapters of a phone, and a `ledger` on its database for arranging data before the
 * launch and reading it afterwards. A `language` of null leaves the phone freshly installed.
 */
export async function createPhone({ language = 'en', ...adapterOverrides } = {}) {
  const adapters = {
    ...createFakeAdapters(await loadSqlJs()),
    clock: createTestClock(),
    ...adapterOverrides,
  }
  const ledger = await openLedger(adapters)
  if (language !== null) saveDeviceSettings(ledger, { language, isOnboarded: true })
  return { ...adapters, ledger }
}

export async function launchApp(phone) {
  dismissToast()
  answerConfirmation(false)
  render(<App adapters={phone} />)
  await act(async () => {})
  await screen.findAllByRole('heading')
}

export async function restartApp(phone) {
  screen.unmount()
  await launchApp(phone)
}

/** Finds the control whose label is `name`, or else starts with it and a comma. */
export function getControl(name) {
  const controls = screen.getAllByRole(CONTROL_ROLES)
  const getLabel = (control) =>
    control.props.accessibilityLabel ?? control.props['aria-label'] ?? ''
  const control =
    controls.findLast((candidate) => getLabel(candidate) === name) ??
    controls.find((candidate) => getLabel(candidate).startsWith(`${name},`))
  if (control === undefined) {
    throw new Error(
      `No control is labelled "${name}". Labels: ${controls.map(getLabel).join(' | ')}`,
    )
  }
  return control
}

/** Taps each named control in turn. */
export async function tapControls(...names) {
  for (const name of names) {
    const control = await waitFor(() => getControl(name))
    await act(async () => void fireEvent.press(control))
  }
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label)
  await act(async () => void fireEvent.changeText(input, text))
}

/** Opens the date field labelled `label` and picks `date`, given as YYYY-MM-DD. */
export async function pickDate(label, date) {
  await tapControls(label)
  await typeText('YYYY-MM-DD', date)
  await tapControls(i18n.t('common.choose'))
}

/** Ends the open speech session with the recognizer's alternatives. */
export async function speakTranscript(phone, ...alternatives) {
  await act(async () => phone.speechEngine.emitResult(...alternatives))
}

export async function setDeviceState(phone, state) {
  await act(async () => phone.device.setState(state))
}

/** Waits for the next file to reach the share sheet, and returns it. */
export async function waitForSharedFile({ exchange }) {
  await waitFor(() => expect(exchange.getState().sharedFiles).toHaveLength(1))
  const [file] = exchange.getState().sharedFiles
  exchange.setState({ sharedFiles: [] })
  return file
}
