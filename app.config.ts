import type { ExpoConfig } from 'expo/config'

const BRAND_COLOR = '#0C3A24'

const config: ExpoConfig = {
  name: 'Khetvahi',
  slug: 'khetvahi',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  android: {
    package: 'com.khetvahi.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  ios: { bundleIdentifier: 'com.khetvahi.app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-speech-recognition',
      {
        androidSpeechServicePackages: [
          'com.google.android.tts',
          'com.google.android.googlequicksearchbox',
        ],
      },
    ],
  ],
  experiments: { reactCompiler: true },
}

export default config
