import { randomUUID } from 'expo-crypto'
import { Linking } from 'react-native'

import { systemClock } from '../Clock'
import type { PlatformAdapters } from '../PlatformAdapters'
import { appLifecycle } from './appLifecycle'
import { databaseFile } from './databaseFile'
import { NativeDatePicker } from './NativeDatePicker'
import { createNetworkStatus } from './networkStatus'
import { createSpeechEngine } from './speechEngine'
import { speechSynthesizer } from './speechSynthesizer'

export function createNativeAdapters(): PlatformAdapters {
  const networkStatus = createNetworkStatus()
  return {
    appLifecycle,
    clock: systemClock,
    createId: randomUUID,
    databaseFile,
    DatePicker: NativeDatePicker,
    networkStatus,
    openSystemSettings: () => Linking.openSettings(),
    speechEngine: createSpeechEngine(networkStatus),
    speechSynthesizer,
  }
}
