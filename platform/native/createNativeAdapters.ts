import { randomUUID } from 'expo-crypto'
import { Linking } from 'react-native'

import { systemClock } from '../Clock'
import type { PlatformAdapters } from '../PlatformAdapters'
import { appLifecycle } from './appLifecycle'
import { databaseFile } from './databaseFile'
import { documentPicker } from './documentPicker'
import { fileStore } from './fileStore'
import { createNotifier } from './notifier'
import { createPdfPrinter } from './pdfPrinter'
import { createBackupServer } from '../BackupServer'
import { locationService } from './locationService'
import { getNativeBoundaryMap } from './NativeBoundaryMap'
import { NativeDatePicker } from './NativeDatePicker'
import { createNetworkStatus } from './networkStatus'
import { photoPicker } from './photoPicker'
import { screenLock } from './screenLock'
import { screenWakeLock } from './screenWakeLock'
import { shareSheet } from './shareSheet'
import { createSpeechEngine } from './speechEngine'
import { speechSynthesizer } from './speechSynthesizer'
import { tokenStore } from './tokenStore'

export function createNativeAdapters(): PlatformAdapters {
  const networkStatus = createNetworkStatus()
  return {
    appLifecycle,
    backupServer: createBackupServer(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    BoundaryMap: getNativeBoundaryMap(),
    clock: systemClock,
    createId: randomUUID,
    databaseFile,
    DatePicker: NativeDatePicker,
    documentPicker,
    fileStore,
    locationService,
    networkStatus,
    notifier: createNotifier(),
    openSystemSettings: () => Linking.openSettings(),
    pdfPrinter: createPdfPrinter(),
    photoPicker,
    screenLock,
    screenWakeLock,
    shareSheet,
    speechEngine: createSpeechEngine(networkStatus),
    speechSynthesizer,
    tokenStore,
  }
}
