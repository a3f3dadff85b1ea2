const nodeProject = (displayName, folder) => ({
  displayName,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // hucre ships as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!hucre/)'],
});

module.exports = {
  testTimeout: 60_000,
  // A worker keeps much of each test file that it has run.
  workerIdleMemoryLimit: '2GB',
  globalSetup: '<rootDir>/scripts/buildServerForTests.js',
  projects: [
    nodeProject('domain', 'domain'),
    nodeProject('sync', 'packages/sync'),
    nodeProject('server', 'packages/server'),
    nodeProject('simulation', 'simulation'),
    nodeProject('decoder', 'mobile/src/platform/camera/browser'),
    ...require('./mobile/jest.config').projects,
  ],
};
