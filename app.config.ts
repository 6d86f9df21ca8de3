// Lets this file import other TypeScript files.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { GRADIENTS } from './constants/theme'
import { en } from './locales/en'
import { gu } from './locales/gu'
import { hi } from './locales/hi'
import { version } from './package.json'

const BRAND_COLOR = GRADIENTS.hero[0]
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY

/** Requested by the project template or by a library, and used by nothing in this app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`)

function buildPurposeStrings({ permissions }: typeof en): Record<string, string> {
  return {
    NSCameraUsageDescription: permissions.camera,
    NSFaceIDUsageDescription: permissions.faceId,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSSpeechRecognitionUsageDescription: permissions.speechRecognition,
  }
}

function buildNativeStrings(strings: typeof en): Record<string, object> {
  return {
    android: { app_name: strings.common.appName },
    ios: { CFBundleDisplayName: strings.common.appName, ...buildPurposeStrings(strings) },
  }
}

const config: ExpoConfig = {
  name: en.common.appName,
  slug: 'khetvahi',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: buildNativeStrings(en), gu: buildNativeStrings(gu), hi: buildNativeStrings(hi) },
  android: {
    package: 'com.khetvahi.app',
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  ios: {
    bundleIdentifier: 'com.khetvahi.app',
    infoPlist: {
      ...buildPurposeStrings(en),
      CFBundleAllowMixedLocalizations: true,
      // A development build reaches its bundler over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    'expo-background-task',
    // notifee ships its Android core as a local Maven repository.
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    // Its option `microphonePermission: false` would remove the microphone from the whole app.
    'expo-image-picker',
    'expo-local-authentication',
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Its backup rules keep the ID photos out of Android's device-to-device transfer.
    'expo-secure-store',
    [
      'expo-speech-recognition',
      {
        androidSpeechServicePackages: [
          'com.google.android.tts',
          'com.google.android.googlequicksearchbox',
        ],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './modules/plugins/withAdvanceTextWidth.ts',
    './modules/plugins/withLegacyCameraStorage.ts',
    './modules/plugins/withNotificationIcon.ts',
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  experiments: { reactCompiler: true },
}

export default config
