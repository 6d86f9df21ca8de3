import type { LocationFix } from '@/domain/boundary/walk'
import type { Coordinate } from '@/domain/records'

/** Only `precise` is enough to walk a boundary. */
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'switched_off'

export interface LocationService {
  /** Shows the system's permission prompt if it can still be shown. */
  requestAccess(): Promise<LocationAccess>
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>
  /** Returns a recent position of any accuracy without starting the GPS. */
  getLastKnownPosition(): Promise<Coordinate | null>
  /**
   * Reports about one fix a second while the app is in the foreground. After `onFailure`, no fix
   * is to be expected. Returns the unsubscribe function.
   */
  watchPosition(onFix: (fix: LocationFix) => void, onFailure: () => void): () => void
  /** Opens the settings page nearest to the phone's location switch. */
  openLocationSettings(): Promise<void>
}
