const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

// A directory may import from the rows below its own.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['db'],
  ['platform'],
  ['constants', 'locales'],
  ['domain'],
]
const APP_DIRECTORIES = LAYERS.flat()
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: directories,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer imports only from the layers below it.',
  })),
  {
    target: [...APP_DIRECTORIES, 'server', 'index.ts'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code does not import development code.',
  },
  {
    target: [...APP_DIRECTORIES.filter((directory) => directory !== 'platform'), 'dev'],
    from: 'platform/native',
    message: 'Only index.ts creates native adapters.',
  },
  {
    target: 'server',
    from: APP_DIRECTORIES.filter((directory) => directory !== 'domain'),
    message: 'The server shares only domain/ with the app.',
  },
  { target: APP_DIRECTORIES, from: 'server', message: 'The app reaches the server over HTTP.' },
]

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }))

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', 'date-fns/locale', 'to-words'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: the root puts the whole package in the bundle.',
          })),
        },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a token from constants/theme.ts.',
        },
      ],
    },
  },
])
