const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/reference/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/'],
};
