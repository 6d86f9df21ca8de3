import type { LocationService } from '@/platform/LocationService'

import type { FakeDevice } from './fakeDevice'

export type FakeLocationService = LocationService

export function createFakeLocationService(device: FakeDevice): FakeLocationService {
  return {
    async requestAccess() {
      const { isLocationAllowed, isLocationPrecise } = device.getState()
      if (!isLocationAllowed) return 'denied'
      return isLocationPrecise ? 'precise' : 'approximate'
    },
  }
}
