const { readdirSync } = require('node:fs');

const APP_SOURCE = ['./index.js', './App.tsx', './src'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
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

const FEATURES_DIRECTORY = './server/src/features';

/**
 * A server feature imports only those of earlier layers, so no two can import
 * each other. One that is not listed belongs to the last layer.
 */
const FEATURE_LAYERS = [
  ['admin-keys', 'audit', 'changes', 'media', 'notifications', 'plans'],
  ['attendance', 'auth', 'sites'],
  ['announcements', 'leave'],
  ['plan-changes'],
  ['company', 'schedule'],
  ['employees'],
  ['expenses', 'onboarding', 'punches', 'tasks', 'tickets'],
  ['regularizations'],
  ['timesheets'],
  ['payslips'],
  ['advances'],
];

function createFeatureZone(feature) {
  const index = FEATURE_LAYERS.findIndex(layer => layer.includes(feature));
  const earlierLayers = FEATURE_LAYERS.slice(0, index < 0 ? undefined : index);
  return {
    target: `${FEATURES_DIRECTORY}/${feature}`,
    from: FEATURES_DIRECTORY,
    except: [feature, ...earlierLayers.flat()],
    message: 'A feature imports only those of earlier FEATURE_LAYERS.',
  };
}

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
  { target: './server/src/core', from: FEATURES_DIRECTORY },
  {
    target: ['./server/src/core', FEATURES_DIRECTORY],
    from: './server/src/cli',
  },
  ...readdirSync(`${__dirname}/${FEATURES_DIRECTORY}`).map(createFeatureZone),
  {
    target: './server/src/**/*queries.ts',
    from: ['./server/src/**/*service.ts', './server/src/**/*routes.ts'],
  },
  { target: './server/src/**/*service.ts', from: './server/src/**/*routes.ts' },
];

const BROWSER_GLOBALS = [
  'alert',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

/** Hermes lacks these, or its version gives other results than Node's. */
const NON_PORTABLE_GLOBALS = [
  'Buffer',
  'crypto',
  'Intl',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

const NON_PORTABLE_PROPERTIES = [
  { object: 'AbortSignal' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { property: 'localeCompare' },
  { property: 'throwIfAborted' },
  { property: 'toLocaleDateString' },
  { property: 'toLocaleString' },
  { property: 'toLocaleTimeString' },
  { property: 'toSorted' },
];

const PHONE_MESSAGE = 'This is missing or differs on a phone.';

/** Rules for all code that Hermes runs. */
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[...BROWSER_GLOBALS, ...NON_PORTABLE_GLOBALS].map(name => ({
      name,
      message: PHONE_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...NON_PORTABLE_PROPERTIES.map(entry => ({
      ...entry,
      message: PHONE_MESSAGE,
    })),
  ],
};

/** Names that hold a number or a string, such as `length` or `unreadCount`. */
const NON_BOOLEAN_NAME =
  '/^(?!is|has|can|should).*(count|length|size|index|hours|minutes|amount|text|title|label|name|message)$/i';

const RESTRICTED_SYNTAX = [
  {
    selector: `JSXExpressionContainer LogicalExpression[operator="&&"][right.type=/^JSX/]:matches([left.name=${NON_BOOLEAN_NAME}], [left.property.name=${NON_BOOLEAN_NAME}])`,
    message:
      'A falsy number or string renders outside <Text>. Use a comparison or a ternary.',
  },
  {
    selector: 'Property[key.name="fontWeight"]',
    message:
      'fontWeight replaces the bundled font on Android. Use the weight prop of Text.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'A native Text ignores aria-live. Use useChangeAnnouncement.',
  },
  {
    selector: 'ImportSpecifier[imported.name="Alert"]',
    message: 'An Alert stays above the app lock. Use ConfirmDialog.',
  },
  {
    selector:
      'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
    message: "The phone's clock can be wrong. Use the clock service or useNow.",
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Shipped code has no browser branch.',
  },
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
      files: ['server/src/cli/**'],
      rules: { 'no-restricted-imports': ['error', 'pg', 'sql-template-tag'] },
    },
    {
      files: ['App.tsx', 'src/**', 'domain/src/**'],
      rules: HERMES_RULES,
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/device/native/**'],
      rules: {
        'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
        'react-native/no-raw-text': 'error',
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
