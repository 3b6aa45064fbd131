const { projects } = require('../../jest.config');

const { transform, transformIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'logic',
);

/** Needs the emulators: run it by `npm run test:server`. */
module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/server/*.test.ts'],
  transform,
  transformIgnorePatterns,
  // Each function starts a process at its first call.
  testTimeout: 120_000,
};
