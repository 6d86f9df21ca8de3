import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication'

import type { ScreenLock } from '../ScreenLock'

export const screenLock: ScreenLock = {
  // isEnrolledAsync reports only biometrics, and would miss a phone that has just a PIN.
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (labels) => (await authenticateAsync(labels)).success,
}
