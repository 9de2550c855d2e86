const preset = require('@react-native/jest-preset');

/** Prefixes of the packages that publish only ES modules or untranspiled code. */
const TRANSFORMED_PACKAGES = [
  '@dr.pogodin',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/app/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  // A global is slow to look up in Jest's sandbox; these become local variables.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'RegExp',
    'Set',
    'String',
    'Symbol',
  ],
  transform: {
    '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/transformers/jest-transformer.cjs',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  globalSetup: '<rootDir>/test/app/support/global-setup.ts',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/android-[^/]*$'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      // Resolves the `.android.js` files of React Native and its libraries.
      haste: { ...preset.haste, defaultPlatform: 'android' },
      testMatch: ['<rootDir>/test/app/{every-screen,android-*}.test.tsx'],
    },
  ],
};
