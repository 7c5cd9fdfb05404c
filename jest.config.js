/** Prefixes of the packages that publish ES modules, JSX or fonts. */
const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 120_000,
};
