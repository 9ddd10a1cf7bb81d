const path = require('node:path');

const fromPackage = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
  transform: {
    '/node_modules/@?react-native.*\\.[jt]sx?$': '<rootDir>/test/support/compileOnce.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@exodus/bytes|nativewind|junk|quick-lru))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/react-native-paper/lib/commonjs/.*\\.js$',
  ],
  moduleNameMapper: {
    '^~/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest, and these tests talk to a real server.
    '^axios$': fromPackage('axios', 'dist/node/axios.cjs'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  // The first test of a cold run also compiles React Native.
  testTimeout: 120_000,
  maxWorkers: 1,
};
