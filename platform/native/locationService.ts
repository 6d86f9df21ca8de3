import * as Location from 'expo-location'

import type { LocationService } from '../LocationService'

export const locationService: LocationService = {
  async requestAccess() {
    const { granted, android, ios } = await Location.requestForegroundPermissionsAsync()
    if (!granted) return 'denied'
    return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'precise' : 'approximate'
  },
}
