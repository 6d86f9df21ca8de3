import type { SqlJsStatic } from 'sql.js'

import { systemClock } from '@/platform/Clock'
import type { PlatformAdapters } from '@/platform/PlatformAdapters'
import { type FakeNotifier, createFakeNotifier } from '@/test/fakeNotifier'

import { FakeDatePicker } from './FakeDatePicker'
import { type FakeDevice, createFakeDevice, subscribeToSwitch } from './fakeDevice'
import { type FakeFiles, createFakeFiles } from './fakeFiles'
import { type FakeLocationService, createFakeLocationService } from './fakeLocationService'
import { type FakeSpeechEngine, createFakeSpeechEngine } from './fakeSpeechEngine'
import { type FakeSpeechSynthesizer, createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer'
import { type TokenPersistence, createFakeTokenStore } from './fakeTokenStore'
import {
  type DatabasePersistence,
  type FakeDatabaseFile,
  createSqlJsDatabaseFile,
} from './sqlJsDatabaseFile'

/** The stand-ins, with the controls that the dev panel and the tests use. */
export interface FakeAdapters extends PlatformAdapters, FakeFiles {
  databaseFile: FakeDatabaseFile
  device: FakeDevice
  locationService: FakeLocationService
  notifier: FakeNotifier
  speechEngine: FakeSpeechEngine
  speechSynthesizer: FakeSpeechSynthesizer
}

export function createFakeAdapters(
  sqlJs: SqlJsStatic,
  persistence?: DatabasePersistence & TokenPersistence,
): FakeAdapters {
  const device = createFakeDevice()
  return {
    ...createFakeFiles(device),
    device,
    appLifecycle: { subscribe: (listener) => subscribeToSwitch(device, 'isForeground', listener) },
    backupServer: null,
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
    notifier: createFakeNotifier(device),
    openSystemSettings: async () => {},
    screenLock: {
      isEnrolled: async () => device.getState().hasScreenLock,
      authenticateUser: async () => device.getState().isOwnerPresent,
    },
    screenWakeLock: {
      acquire: async () => device.setState({ isScreenKeptAwake: true }),
      release: async () => device.setState({ isScreenKeptAwake: false }),
    },
    speechEngine: createFakeSpeechEngine(device),
    speechSynthesizer: createFakeSpeechSynthesizer(device),
    tokenStore: createFakeTokenStore(persistence),
  }
}
