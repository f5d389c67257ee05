const untranspiledPackages = [
  'react-native',
  '@bugsnag',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
  'markdown-it',
  'mdurl',
  'uc.micro',
  'linkify-it',
  'entities',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testTimeout: 30_000,
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
};
