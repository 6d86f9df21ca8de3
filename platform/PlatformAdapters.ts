import type { ComponentType } from 'react'

import type { AppLifecycle } from './AppLifecycle'
import type { Clock } from './Clock'
import type { DatabaseFile } from './DatabaseFile'
import type { DatePickerProps } from './DatePicker'
import type { NetworkStatus } from './NetworkStatus'
import type { SpeechEngine } from './SpeechEngine'
import type { SpeechSynthesizer } from './SpeechSynthesizer'

/** Everything that cannot run off the phone. An entry point creates it and passes it to App. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  databaseFile: DatabaseFile
  DatePicker: ComponentType<DatePickerProps>
  networkStatus: NetworkStatus
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => Promise<void>
  speechEngine: SpeechEngine
  speechSynthesizer: SpeechSynthesizer
}
