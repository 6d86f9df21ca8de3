import * as ImagePicker from 'expo-image-picker'

import type { PhotoPicker } from '../PhotoPicker'

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 0.7 }

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' }
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
    const result = await launchPicker(PICKER_OPTIONS)
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', uri: result.assets[0].uri }
  },

  async getPendingPhotoUri() {
    const result = await ImagePicker.getPendingResultAsync()
    return result !== null && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null
  },
}
