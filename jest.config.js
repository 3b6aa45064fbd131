const ESM_ONLY_PACKAGES = ['@noble', 'mrz', '@nkzw'];
const NATIVE_PACKAGES = ['(jest-)?@?react-native', '@?expo', '@react-navigation', '@shopify'];

const transformOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const phoneProject = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: transformOnly([...ESM_ONLY_PACKAGES, ...NATIVE_PACKAGES]),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      // Through Jest's sandbox, each look-up of a global makes pixel loops ten times slower.
      sandboxInjectedGlobals: ['Math', 'Number', 'Infinity'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/', '/__tests__/server/'],
      transformIgnorePatterns: transformOnly(ESM_ONLY_PACKAGES),
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
