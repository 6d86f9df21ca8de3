import type { LocationFix } from '@/domain/boundary/walk'
import type { Coordinate } from '@/domain/records'
import type { LocationAccess, LocationService } from '@/platform/LocationService'

import type { FakeDevice } from './fakeDevice'

export interface FakeLocationService extends LocationService {
  /** As on a phone, the fix is lost in the background or without precise access. */
  emitFix(fix: LocationFix): void
  /** Ends every watch with a failure. */
  emitFailure(): void
  getWatchCount(): number
}

interface Watch {
  onFix: (fix: LocationFix) => void
  onFailure: () => void
}

export function createFakeLocationService(device: FakeDevice): FakeLocationService {
  const watches = new Set<Watch>()
  let lastPosition: Coordinate | null = null

  function readAccess(): LocationAccess {
    const { isLocationEnabled, isLocationAllowed, isLocationPrecise } = device.getState()
    if (!isLocationEnabled) return 'switched_off'
    if (!isLocationAllowed) return 'denied'
    return isLocationPrecise ? 'precise' : 'approximate'
  }

  return {
    requestAccess: async () => readAccess(),
    getAccess: async () => readAccess(),
    getLastKnownPosition: async () => lastPosition,
    openLocationSettings: async () => {},
    watchPosition(onFix, onFailure) {
      const watch = { onFix, onFailure }
      watches.add(watch)
      return () => void watches.delete(watch)
    },
    emitFix(fix) {
      lastPosition = fix.coordinate
      if (!device.getState().isForeground || readAccess() !== 'precise') return
      watches.forEach((watch) => watch.onFix(fix))
    },
    emitFailure() {
      watches.forEach((watch) => watch.onFailure())
      watches.clear()
    },
    getWatchCount: () => watches.size,
  }
}
