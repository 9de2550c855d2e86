const APP_SOURCE = ['./index.js', './App.tsx', './src'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-geolocation',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-vision-camera*',
];

/** Each zone forbids files under `target` to import files under `from`. */
const IMPORT_ZONES = [
  {
    target: [...APP_SOURCE, './domain/src', './server/src'],
    from: ['./dev', './test', './bench', './server/test', './domain/test'],
    message: 'Shipped code does not import development or test code.',
  },
  { target: [...APP_SOURCE, './domain/src'], from: './server' },
  { target: ['./server/src', './domain/src'], from: './src' },
  {
    target: ['./App.tsx', './src/!(device)/**/*', './src/device/*.ts'],
    from: './src/device/native',
    message: 'Only an entry point imports the native adapters.',
  },
  {
    target: './src/device',
    from: ['./src/services', './src/redux'],
  },
  {
    target: ['./src/device', './src/services', './src/redux', './src/utils'],
    from: ['./src/hooks', './src/components', './src/navigation'],
  },
  { target: './src/!(screens|navigation)/**/*', from: './src/screens' },
  { target: './src/hooks', from: './src/components' },
  {
    target: './server/src/**/*queries.ts',
    from: ['./server/src/**/*service.ts', './server/src/**/*routes.ts'],
  },
  { target: './server/src/**/*service.ts', from: './server/src/**/*routes.ts' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['.local/', 'server/dist/', 'coverage/', 'ios/', 'android/'],
  env: { es2021: true },
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    curly: 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', '{src,domain/src,server/src}/**/*.{ts,tsx}'],
      rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/device/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: DEVICE_LIBRARIES,
                message: 'Only src/device/native imports a device library.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '.*[lL]abel',
                '.*[tT]itle',
                '.*[mM]essage',
                '.*[hH]int',
                'placeholder',
              ],
            },
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'Import lucide-react-native/icons/<name> instead.',
              },
            ],
            patterns: [
              {
                group: ['**/services/**'],
                allowTypeImports: true,
                message: 'Screens and components reach services through hooks.',
              },
            ],
          },
        ],
      },
    },
  ],
};
