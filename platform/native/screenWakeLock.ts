import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import type { ScreenWakeLock } from '../ScreenWakeLock'

const LOCK_TAG = 'khetvahi'

export const screenWakeLock: ScreenWakeLock = {
  acquire: () => activateKeepAwakeAsync(LOCK_TAG),
  release: () => deactivateKeepAwake(LOCK_TAG),
}
