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

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
