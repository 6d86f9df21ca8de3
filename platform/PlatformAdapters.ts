import type { ComponentType } from 'react'

import type { AppLifecycle } from './AppLifecycle'
import type { BackupServer } from './BackupServer'
import type { BoundaryMapProps } from './BoundaryMap'
import type { Clock } from './Clock'
import type { DatabaseFile } from './DatabaseFile'
import type { DatePickerProps } from './DatePicker'
import type { DocumentPicker } from './DocumentPicker'
import type { FileStore } from './FileStore'
import type { LocationService } from './LocationService'
import type { NetworkStatus } from './NetworkStatus'
import type { Notifier } from './Notifier'
import type { PdfPrinter } from './PdfPrinter'
import type { PhotoPicker } from './PhotoPicker'
import type { ScreenLock } from './ScreenLock'
import type { ScreenWakeLock } from './ScreenWakeLock'
import type { ShareSheet } from './ShareSheet'
import type { SpeechEngine } from './SpeechEngine'
import type { SpeechSynthesizer } from './SpeechSynthesizer'
import type { TokenStore } from './TokenStore'

/** Everything that cannot run off the phone. An entry point creates it and passes it to App. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle
  /** Null when this build has no API address. */
  backupServer: BackupServer | null
  /** Null when this build cannot show a map. */
  BoundaryMap: ComponentType<BoundaryMapProps> | null
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  databaseFile: DatabaseFile
  DatePicker: ComponentType<DatePickerProps>
  documentPicker: DocumentPicker
  fileStore: FileStore
  locationService: LocationService
  networkStatus: NetworkStatus
  notifier: Notifier
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => Promise<void>
  pdfPrinter: PdfPrinter
  photoPicker: PhotoPicker
  screenLock: ScreenLock
  screenWakeLock: ScreenWakeLock
  shareSheet: ShareSheet
  speechEngine: SpeechEngine
  speechSynthesizer: SpeechSynthesizer
  tokenStore: TokenStore
}
