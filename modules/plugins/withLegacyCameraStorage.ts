import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins'

const PERMISSION_ATTRIBUTES = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
}

/** expo-image-picker refuses to open the camera without this permission, up to Android 9 only. */
const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_ATTRIBUTES['android:name'],
    )
    manifest['uses-permission'] = [...otherPermissions, { $: PERMISSION_ATTRIBUTES }]
    return manifestConfig
  })

export default withLegacyCameraStorage
