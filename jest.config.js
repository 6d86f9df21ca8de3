// Users are in India, where local midnight is on the previous day in UTC.
process.env.TZ = 'Asia/Kolkata'

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
]

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
}

function createPhoneProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true }
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      // As in a release build, React Compiler transforms the app's own files and no others.
      '/node_modules/.+\\.m?[jt]sx?$': [
        'babel-jest',
        { caller: { ...caller, isNodeModule: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  }
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/platform/native/'],
    },
    createPhoneProject('android', [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/platform/native/**/*.test.ts',
    ]),
    createPhoneProject('ios', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
}
