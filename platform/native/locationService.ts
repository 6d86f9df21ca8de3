import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'

import type { LocationAccess, LocationService } from '../LocationService'

const MAX_LAST_POSITION_AGE_MS = 5 * 60_000

// Every fix is requested, because domain/boundary/walk.ts decides which ones become points.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
}

async function readAccess({
  granted,
  android,
  ios,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switched_off'
  if (!granted) return 'denied'
  return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'precise' : 'approximate'
}

async function startWatch(
  onLocation: Location.LocationCallback,
  onError: () => void,
): Promise<Location.LocationSubscription> {
  try {
    return await Location.watchPositionAsync(WATCH_OPTIONS, onLocation, onError)
  } catch (error) {
    // Android rejects the watch if the user declines network location, which GPS does not need.
    if (!(await Location.hasServicesEnabledAsync())) throw error
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false }
    return Location.watchPositionAsync(options, onLocation, onError)
  }
}

export const locationService: LocationService = {
  requestAccess: async () => readAccess(await Location.requestForegroundPermissionsAsync()),

  getAccess: async () => readAccess(await Location.getForegroundPermissionsAsync()),

  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS })
    return location ? [location.coords.latitude, location.coords.longitude] : null
  },

  watchPosition(onFix, onFailure) {
    let isSubscribed = true
    let subscription: Location.LocationSubscription | undefined

    function reportLocation({ coords, timestamp }: Location.LocationObject): void {
      const { latitude, longitude, accuracy } = coords
      // iOS marks an invalid coordinate with a negative accuracy.
      if (!isSubscribed || accuracy === null || accuracy < 0) return
      onFix({ coordinate: [latitude, longitude], accuracyM: accuracy, timestampMs: timestamp })
    }

    function reportFailure(): void {
      if (isSubscribed) onFailure()
    }

    startWatch(reportLocation, reportFailure).then((startedSubscription) => {
      if (isSubscribed) subscription = startedSubscription
      else startedSubscription.remove()
    }, reportFailure)

    return () => {
      isSubscribed = false
      subscription?.remove()
    }
  },

  // iOS has no public link to the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
}
