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
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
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
