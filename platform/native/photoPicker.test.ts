import * as ImagePicker from 'expo-image-picker'

import { photoPicker } from './photoPicker'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'gallery.jpg' }] }),
  getPendingResultAsync: jest.fn(),
}))

it('reports a denied camera', async () => {
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' })
})

it('opens the gallery without the camera permission', async () => {
  expect(await photoPicker.pickPhoto('gallery')).toEqual({ status: 'picked', uri: 'gallery.jpg' })
})

it.each([
  [{ canceled: false, assets: [{ uri: 'pending.jpg' }] }, 'pending.jpg'],
  [{ canceled: true, assets: null }, null],
  [{ code: 'ERR', message: 'Failed' }, null],
  [null, null],
])('reads the pending result %j as %p', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result)

  expect(await photoPicker.getPendingPhotoUri()).toBe(expectedUri)
})
