// Checks the manifest and Info.plist that the config plugins produce, with no native SDK.
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

function introspectConfig(environment) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment }
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const config = JSON.parse(execFileSync(process.execPath, cliArguments, { env, encoding: 'utf8' }))
  const { android, ios } = config._internal.modResults
  const { manifest } = android.manifest
  return {
    config,
    android,
    manifest,
    application: manifest.application[0],
    infoPlist: ios.infoPlist,
  }
}

function findMapsKey({ application }) {
  return application['meta-data'].find(
    (item) => item.$['android:name'] === 'com.google.android.geo.API_KEY',
  )?.$['android:value']
}

const keylessBuild = introspectConfig({ GOOGLE_MAPS_API_KEY: '' })
const { config, android, manifest, application, infoPlist } = keylessBuild
const permissions = Object.fromEntries(
  manifest['uses-permission'].map(({ $ }) => [$['android:name'].split('.').at(-1), $]),
)
const purposeKeys = Object.keys(infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
)

describe('Android', () => {
  it('requests only the permissions in use', () => {
    const requestedNames = Object.keys(permissions).filter(
      (name) => permissions[name]['tools:node'] !== 'remove',
    )

    expect(requestedNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it.each([
    'ACCESS_BACKGROUND_LOCATION',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
  ])('removes %s from every library', (name) => {
    expect(permissions[name]['tools:node']).toBe('remove')
  })

  it('limits external storage to the versions whose camera needs it', () => {
    expect(permissions.WRITE_EXTERNAL_STORAGE['android:maxSdkVersion']).toBe('28')
  })

  it('allows no cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false')
  })

  it('turns Auto Backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false')
  })

  it.each(['android:dataExtractionRules', 'android:fullBackupContent'])(
    'admits no file, so no ID photo, in %s',
    (attribute) => {
      const rulesPath = `node_modules/expo-secure-store/android/src/main/res/${application.$[attribute].slice(1)}.xml`

      const includedDomains = readFileSync(rulesPath, 'utf8').match(/(?<=<include domain=")\w+/g)

      expect(new Set(includedDomains)).toEqual(new Set(['sharedpref']))
    },
  )

  it("can see both of Google's speech services", () => {
    const packageNames = manifest.queries
      .flatMap((query) => query.package ?? [])
      .map(({ $ }) => $['android:name'])

    expect(packageNames).toEqual(
      expect.arrayContaining(['com.google.android.tts', 'com.google.android.googlequicksearchbox']),
    )
  })

  it('measures text by advance width', () => {
    const textStyle = android.styles.resources.style.find(({ $ }) => $.name === 'AppTextView')

    expect(textStyle.item).toMatchObject([{ $: { name: 'android:useBoundsForWidth' }, _: 'false' }])
  })

  it('has no maps key and no map unless the environment gives a key', () => {
    expect([findMapsKey(keylessBuild), config.extra.hasGoogleMapsKey]).toEqual([undefined, false])
  })

  it("takes the maps key from the build's environment", () => {
    const build = introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key' })

    expect([findMapsKey(build), build.config.extra.hasGoogleMapsKey]).toEqual(['test-key', true])
  })
})

describe('iOS', () => {
  it('declares only the purposes in use', () => {
    expect(purposeKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ])
  })

  it("replaces each plugin's default purpose string", () => {
    expect(purposeKeys.filter((key) => !infoPlist[key].startsWith('Khetvahi'))).toEqual([])
  })

  it.each([
    ['gu', /\p{Script=Gujarati}/u],
    ['hi', /\p{Script=Devanagari}/u],
  ])('translates every purpose string into %s', (language, script) => {
    expect(purposeKeys.filter((key) => !script.test(config.locales[language].ios[key]))).toEqual([])
  })

  it('allows no cleartext traffic to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    })
  })

  it('has no background location mode', () => {
    expect(infoPlist.UIBackgroundModes).not.toContain('location')
  })
})
