import type { ComponentType } from 'react'

import type { AppLifecycle } from './AppLifecycle'
import type { BoundaryMapProps } from './BoundaryMap'
import type { Clock } from './Clock'
import type { DatabaseFile } from './DatabaseFile'
import type { DatePickerProps } from './DatePicker'
import type { LocationService } from './LocationService'
import type { NetworkStatus } from './NetworkStatus'
import type { ScreenWakeLock } from './ScreenWakeLock'
import type { SpeechEngine } from './SpeechEngine'
import type { SpeechSynthesizer } from './SpeechSynthesizer'

/** Everything that cannot run off the phone. An entry point creates it and passes it to App. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle
  /** Null when this build cannot show a map. */
  BoundaryMap: ComponentType<BoundaryMapProps> | null
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  databaseFile: DatabaseFile
  DatePicker: ComponentType<DatePickerProps>
  locationService: LocationService
  networkStatus: NetworkStatus
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => Promise<void>
  screenWakeLock: ScreenWakeLock
  speechEngine: SpeechEngine
  speechSynthesizer: SpeechSynthesizer
}
