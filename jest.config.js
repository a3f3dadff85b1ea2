const nodeProject = (displayName, folder) => ({
  displayName,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  // Reading a global through Jest's sandbox is slow, and took most of the decoder's time.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // hucre ships as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!hucre/)'],
});

module.exports = {
  testTimeout: 120_000,
  // A worker keeps much of each file that it has run. The limit would also defeat `jest -i`.
  ...(process.env.npm_lifecycle_event === 'test' && { workerIdleMemoryLimit: '1500MB' }),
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
