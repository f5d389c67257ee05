// Packages that are published as ES modules, JSX or Flow. All others run as they are.
const untranspiledPackages = [
  '@bugsnag',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-native(?!-paper|-screens|-svg)',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // With a cold cache, the first test of a worker also waits for libraries to be transformed.
  testTimeout: 90_000,
  // `npm test` runs pytest beside Jest, and under that load a worker misses Jest's 500 ms exit timeout.
  maxWorkers: 1,
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
  transform: {
    '/node_modules/.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('./test/libraryBabel.config.js') },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')}))`,
  ],
};
