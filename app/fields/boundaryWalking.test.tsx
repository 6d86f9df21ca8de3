import { act, screen } from '@testing-library/react-native'

import { simulateWalk } from '@/dev/walk/simulateWalk'
import {
  changePhoneSettings,
  emitFixes,
  getPointCount,
  openBoundaryEditor,
  tapCanvas,
} from '@/test/boundaryEditor'
import { getControl, restartApp, setDeviceState, tapControls } from '@/test/phone'
import { buildFix } from '@/test/rings'

const UNSAVED_NOTICE = 'A boundary you marked is not saved yet. Tap to finish it.'

/** Starts a walk and records three points, the last one 12 m east at second 3. */
async function startWalk() {
  const phone = await openBoundaryEditor({ deviceState: { isOnline: false } })
  await tapControls('Start')
  await emitFixes(
    phone,
    [0, 0, 6, 12].map((eastM, second) => buildFix({ second, eastM })),
  )
  return phone
}

function walkOnePoint(phone) {
  return emitFixes(phone, [buildFix({ second: 9, eastM: 18 }), buildFix({ second: 10, eastM: 19 })])
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }))

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

describe('recording', () => {
  it('saves the approximate area that it showed for a noisy walk', async () => {
    const phone = await openBoundaryEditor()
    await tapControls('Start')
    await emitFixes(phone, simulateWalk({ seed: 1 }))
    await tapControls('Stop')
    expect(screen.getByLabelText(/^About, 2.65 bigha/)).toBeOnTheScreen()

    await tapControls('Save')

    expect(getControl('Boundary, About 2.65 bigha')).toBeOnTheScreen()
  })

  it('adds no point after Stop', async () => {
    const phone = await startWalk()

    await tapControls('Stop')
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(3)
  })

  it('adds no point for a touch', async () => {
    await startWalk()

    await tapCanvas([20, 20])

    expect(getPointCount()).toBe(3)
  })

  it('keeps the screen awake until Stop', async () => {
    const phone = await startWalk()
    expect(phone.device.getState().isScreenKeptAwake).toBe(true)

    await tapControls('Stop')

    expect(phone.device.getState().isScreenKeptAwake).toBe(false)
  })

  it('releases the GPS and the screen when the editor closes', async () => {
    const phone = await startWalk()

    await tapControls('Back', 'Discard')

    expect(phone.locationService.getWatchCount()).toBe(0)
    expect(phone.device.getState().isScreenKeptAwake).toBe(false)
  })
})

describe('the signal', () => {
  it('shows the banner at an accuracy worse than 20 m', async () => {
    const phone = await startWalk()

    await emitFixes(phone, [buildFix({ second: 4, accuracyM: 24 })])

    expect(screen.getByRole('alert')).toHaveTextContent(/Weak GPS \(±24 m\)/)
  })

  it('warns when no fix has arrived for 10 s', async () => {
    await startWalk()

    await advanceTime(10_000)

    expect(screen.getByRole('alert')).toHaveTextContent(/Looking for GPS/)
  })

  it('is watched again after a failure', async () => {
    const phone = await startWalk()
    await act(async () => phone.locationService.emitFailure())

    await advanceTime(3000)
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
  })
})

describe('location access', () => {
  it('explains an approximate-only permission', async () => {
    await openBoundaryEditor({ deviceState: { isLocationPrecise: false } })

    expect(screen.getByText('To walk, allow precise location in settings.')).toBeOnTheScreen()
  })

  it('leads to the location switch when that is off', async () => {
    const phone = await openBoundaryEditor({ deviceState: { isLocationEnabled: false } })
    const openLocationSettings = jest.spyOn(phone.locationService, 'openLocationSettings')

    await tapControls('Open phone settings')

    expect(openLocationSettings).toHaveBeenCalledTimes(1)
  })

  it('notices location being switched off while the app stays open', async () => {
    const phone = await startWalk()

    await setDeviceState(phone, { isLocationEnabled: false })
    await advanceTime(3000)

    expect(screen.getByText("To walk, switch on the phone's location.")).toBeOnTheScreen()
  })

  it('resumes the walk when location is switched on again', async () => {
    const phone = await startWalk()
    await changePhoneSettings(phone, { isLocationEnabled: false })

    await changePhoneSettings(phone, { isLocationEnabled: true })
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
  })
})

describe('an unsaved walk', () => {
  it('continues after a visit to draw mode', async () => {
    const phone = await startWalk()

    await tapControls('Draw', 'Walk', 'Continue')
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
  })

  it('returns with one Undo after Clear, although the user walked on', async () => {
    const phone = await startWalk()
    await tapControls('Clear all points')
    await walkOnePoint(phone)

    await tapControls('Undo')

    expect(getPointCount()).toBe(3)
  })

  it('continues when the user stays after Back', async () => {
    const phone = await startWalk()

    await tapControls('Back', 'Stay here')
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
  })

  it('is gone once discarded', async () => {
    await startWalk()

    await tapControls('Back', 'Discard', 'Mark the boundary')

    expect(getPointCount()).toBe(0)
  })

  it('says that nothing was recorded during a call', async () => {
    const phone = await startWalk()

    await setDeviceState(phone, { isForeground: false })
    await setDeviceState(phone, { isForeground: true })

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was recorded while/)
  })

  it('gives the length that was walked during a call', async () => {
    const phone = await startWalk()
    await setDeviceState(phone, { isForeground: false })
    await setDeviceState(phone, { isForeground: true })

    await emitFixes(phone, [buildFix({ second: 60, eastM: 57 })])

    expect(screen.getByRole('alert')).toHaveTextContent(/^45 m was not recorded/)
  })

  it('continues after the process was killed', async () => {
    const phone = await startWalk()

    await restartApp(phone)
    await tapControls('Fields', 'North plot, No area yet · Boundary not saved')
    await tapControls(UNSAVED_NOTICE, 'Continue')
    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
  })

  it('continues in memory, with a warning, on a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const phone = await startWalk()
    await setDeviceState(phone, { isStorageFull: true })

    await walkOnePoint(phone)

    expect(getPointCount()).toBe(4)
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be stored/)
  })
})
