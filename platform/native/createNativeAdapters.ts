import { randomUUID } from 'expo-crypto'
import { Linking } from 'react-native'

import { systemClock } from '../Clock'
import type { PlatformAdapters } from '../PlatformAdapters'
import { appLifecycle } from './appLifecycle'
import { databaseFile } from './databaseFile'
import { locationService } from './locationService'
import { NativeDatePicker } from './NativeDatePicker'
import { createNetworkStatus } from './networkStatus'
import { screenWakeLock } from './screenWakeLock'
import { createSpeechEngine } from './speechEngine'
import { speechSynthesizer } from './speechSynthesizer'

export function createNativeAdapters(): PlatformAdapters {
  const networkStatus = createNetworkStatus()
  return {
    appLifecycle,
    BoundaryMap: null,
    clock: systemClock,
    createId: randomUUID,
    databaseFile,
    DatePicker: NativeDatePicker,
    locationService,
    networkStatus,
    openSystemSettings: () => Linking.openSettings(),
    screenWakeLock,
    speechEngine: createSpeechEngine(networkStatus),
    speechSynthesizer,
  }
}
