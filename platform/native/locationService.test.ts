import * as Location from 'expo-location'
import { Linking } from 'react-native'

import { locationService } from './locationService'

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}))

const subscription = { remove: jest.fn() }
const onFix = jest.fn()
const onFailure = jest.fn()
const flushPromises = () => new Promise(setImmediate)
const buildLocation = (accuracy) => ({
  coords: { latitude: 22.3, longitude: 70.8, accuracy },
  timestamp: 1000,
})

async function startWatch() {
  const unsubscribe = locationService.watchPosition(onFix, onFailure)
  await flushPromises()
  const [options, emitLocation, emitError] = Location.watchPositionAsync.mock.lastCall
  return { options, emitLocation, emitError, unsubscribe }
}

beforeEach(() => {
  jest.clearAllMocks()
  Location.hasServicesEnabledAsync.mockResolvedValue(true)
  Location.watchPositionAsync.mockResolvedValue(subscription)
})

describe('access', () => {
  it.each([
    [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: false, ios: { accuracy: 'full' } }, 'denied'],
  ])('reads %j as %s', async (permission, access) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission)

    expect(await locationService.requestAccess()).toBe(access)
  })

  it('reports location that is switched off, not the denial that iOS gives for it', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false })
    Location.hasServicesEnabledAsync.mockResolvedValue(false)

    expect(await locationService.getAccess()).toBe('switched_off')
  })

  it('is rechecked without a prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false })

    await locationService.getAccess()

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  })
})

describe('watchPosition', () => {
  it('requests every fix at the best accuracy', async () => {
    const { options } = await startWatch()

    expect(options).toEqual({ accuracy: 6, timeInterval: 1000, distanceInterval: 0 })
  })

  it('reports a location as a fix', async () => {
    const { emitLocation } = await startWatch()

    emitLocation(buildLocation(4))

    expect(onFix).toHaveBeenCalledWith({
      coordinate: [22.3, 70.8],
      accuracyM: 4,
      timestampMs: 1000,
    })
  })

  it.each([null, -1])('drops a location whose accuracy is %s', async (accuracy) => {
    const { emitLocation } = await startWatch()

    emitLocation(buildLocation(accuracy))

    expect(onFix).not.toHaveBeenCalled()
  })

  it('retries without the dialog when network location is declined', async () => {
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('unsatisfied device settings'))

    const { options } = await startWatch()

    expect(options.mayShowUserSettingsDialog).toBe(false)
  })

  it('fails when location is switched off', async () => {
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('unsatisfied device settings'))
    Location.hasServicesEnabledAsync.mockResolvedValue(false)

    await startWatch()

    expect(onFailure).toHaveBeenCalledTimes(1)
  })

  it('reports an error of a running watch', async () => {
    const { emitError } = await startWatch()

    emitError('Location is unavailable')

    expect(onFailure).toHaveBeenCalledTimes(1)
  })

  it('removes the subscription on unsubscribe', async () => {
    const { unsubscribe } = await startWatch()

    unsubscribe()

    expect(subscription.remove).toHaveBeenCalledTimes(1)
  })

  it('removes a subscription that arrives after unsubscribe', async () => {
    const unsubscribe = locationService.watchPosition(onFix, onFailure)

    unsubscribe()
    await flushPromises()

    expect(subscription.remove).toHaveBeenCalledTimes(1)
  })
})

it.each([
  [buildLocation(500), [22.3, 70.8]],
  [null, null],
])('converts the last known location %j', async (location, position) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(location)

  expect(await locationService.getLastKnownPosition()).toEqual(position)
})

it("opens Android's location switch", async () => {
  await locationService.openLocationSettings()

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS')
})
