import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import { screenWakeLock } from './screenWakeLock'

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))

it('releases the tag that it acquired', async () => {
  await screenWakeLock.acquire()
  await screenWakeLock.release()

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0])
})
