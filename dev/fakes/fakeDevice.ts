import { type StoreApi, createStore } from 'zustand/vanilla'

/** The switches of the simulated phone. The dev panel and the tests set them. */
export interface FakeDeviceState {
  isOnline: boolean
  isForeground: boolean
  isMicrophoneAllowed: boolean
  isLocationAllowed: boolean
  isLocationPrecise: boolean
  isLocationEnabled: boolean
  isScreenKeptAwake: boolean
  hasSynthesizerVoices: boolean
  isCameraAllowed: boolean
  areNotificationsAllowed: boolean
  hasScreenLock: boolean
  isOwnerPresent: boolean
  isStorageFull: boolean
  isDatabaseUnreadable: boolean
}

export type FakeDevice = StoreApi<FakeDeviceState>

export function createFakeDevice(): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    isMicrophoneAllowed: true,
    isLocationAllowed: true,
    isLocationPrecise: true,
    isLocationEnabled: true,
    isScreenKeptAwake: false,
    hasSynthesizerVoices: true,
    isCameraAllowed: true,
    areNotificationsAllowed: true,
    hasScreenLock: true,
    isOwnerPresent: true,
    isStorageFull: false,
    isDatabaseUnreadable: false,
  }))
}

export function subscribeToSwitch(
  device: FakeDevice,
  key: keyof FakeDeviceState,
  listener: (value: boolean) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key])
  })
}
