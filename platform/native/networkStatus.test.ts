import NetInfo from '@react-native-community/netinfo'

import { createNetworkStatus } from './networkStatus'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }))

it('switches off the probe that would contact Google', () => {
  createNetworkStatus()

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %p as online %p', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false })

  expect(await createNetworkStatus().isOnline()).toBe(expected)
})
