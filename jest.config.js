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
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
};
