const { projects } = require('../../jest.config');

const { transform, transformIgnorePatterns } = projects.find(
  (project) => project.displayName === 'node',
);

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts'],
  globalSetup: '<rootDir>/test/native/support/build-host.js',
  testTimeout: 120_000,
  transform,
  transformIgnorePatterns,
};
