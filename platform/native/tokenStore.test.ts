import { setItemAsync } from 'expo-secure-store'

import { tokenStore } from './tokenStore'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device only',
  setItemAsync: jest.fn(),
}))

it('keeps the token on this device, readable by a background backup', async () => {
  await tokenStore.saveToken('token')

  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'device only',
  })
})
