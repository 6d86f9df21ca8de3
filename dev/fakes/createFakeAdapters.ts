import { systemClock } from '@/platform/Clock'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import type { SqlJsStatic } from 'sql.js'

import { FakeDatePicker } from './FakeDatePicker'
import { type FakeDevice, createFakeDevice, subscribeToSwitch } from './fakeDevice'
import { type FakeLocationService, createFakeLocationService } from './fakeLocationService'
import { type FakeSpeechEngine, createFakeSpeechEngine } from './fakeSpeechEngine'
import { type FakeSpeechSynthesizer, createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer'
import { type DatabasePersistence, createSqlJsDatabaseFile } from './sqlJsDatabaseFile'

/** The stand-ins, with the controls that the dev panel and the tests use. */
export interface FakeAdapters extends PlatformAdapters {
  device: FakeDevice
  locationService: FakeLocationService
  speechEngine: FakeSpeechEngine
  speechSynthesizer: FakeSpeechSynthesizer
}

export function createFakeAdapters(
  sqlJs: SqlJsStatic,
  persistence?: DatabasePersistence,
): FakeAdapters {
  const device = createFakeDevice()
  return {
    device,
    appLifecycle: { subscribe: (listener) => subscribeToSwitch(device, 'isForeground', listener) },
    BoundaryMap: null,
    clock: systemClock,
    createId: () => crypto.randomUUID(),
    databaseFile: createSqlJsDatabaseFile(sqlJs, device, persistence),
    DatePicker: FakeDatePicker,
    locationService: createFakeLocationService(device),
    networkStatus: {
      isOnline: async () => device.getState().isOnline,
      subscribe: (listener) => subscribeToSwitch(device, 'isOnline', listener),
    },
    openSystemSettings: async () => {},
    screenWakeLock: {
      acquire: async () => device.setState({ isScreenKeptAwake: true }),
      release: async () => device.setState({ isScreenKeptAwake: false }),
    },
    speechEngine: createFakeSpeechEngine(device),
    speechSynthesizer: createFakeSpeechSynthesizer(device),
  }
}
