const preset = require('@react-native/jest-preset');

const packagesToTransform = [
  '[^/]*react-native[^/]*',
  '@shopify',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@tanstack',
  'immer',
  'react-freeze',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: '<rootDir>/test/resolver.js',
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesToTransform.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 120_000,
};
