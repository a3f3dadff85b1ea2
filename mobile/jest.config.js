const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/journeys'],
  testMatch,
  testPathIgnorePatterns: ['/browser/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  globalSetup: '<rootDir>/testing/startServers.js',
  globalTeardown: '<rootDir>/testing/stopServers.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/native/install.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its CommonJS build makes worklets capture all of react-native. Metro uses the source too.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    // Metro follows Socket.IO's "browser" field away from Node's transports, and Jest does not.
    '^(\\..*)\\.node\\.js$': '$1.js',
  },
  transform: {
    '\\.[jt]sx?$': '<rootDir>/testing/transformer.js',
    '\\.wav$': '<rootDir>/testing/assetTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
});

// Journeys and whatever renders run as both systems. Plain logic runs once.
const BOTH = ['**/journeys/*.test.ts', '**/*.test.tsx'];

module.exports = {
  testTimeout: 120_000,
  projects: [project('ios', [...BOTH, '**/*.test.ts']), project('android', BOTH)],
};
