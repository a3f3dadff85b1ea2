const SERVER_LAYERS = require('./packages/server/layers');

const SERVER = ['@mbi/server', '@mbi/server/*'];
const CLIENT = ['@mbi/client', '@mbi/client/*'];
const SYNC = ['@mbi/sync', '@mbi/sync/*'];
const APPS = ['@mbi/mobile', '@mbi/mobile/*', '@mbi/dashboard', '@mbi/dashboard/*'];
const REACT_NATIVE = ['react-native*', '@react-native*', '@react-navigation/*'];
const NODE = ['node:*'];
const BEYOND_THE_APP = [...SERVER, '@mbi/dashboard', ...NODE];
const BEYOND_THE_SERVER = [...CLIENT, ...SYNC, ...APPS, ...REACT_NATIVE];
const TESTS = ['*.test.*', '*.spec.*', '*.stories.*', '**/testing/**'];

/** Imports point one way: mobile → sync → client → domain, dashboard → client, server → domain. */
const mayNotImport = (folder, group, part = 'src') => ({
  files: [`${folder}/${part}/**`, `${folder}/${part}.ts`],
  excludedFiles: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message: `${folder}/${part} may not depend on this: see docs/architecture.md.` },
          {
            group: ['domain', 'mobile', 'client', 'sync', 'server', 'dashboard'].map(
              workspace => `../**/${workspace}/src`,
            ),
            message: 'Import another workspace by its package name.',
          },
        ],
      },
    ],
  },
});

/** Keeps a part of the server from importing a later layer, and from importing migrations. */
const serverLayer = (layer, part = layer, more = ['**/migrations/*']) => {
  const later = SERVER_LAYERS.slice(SERVER_LAYERS.indexOf(layer) + 1);
  const paths = ['.', '..', '../..', '../../..'].flatMap(up => later.map(name => `${up}/${name}`));
  return mayNotImport('packages/server', [...BEYOND_THE_SERVER, ...paths, ...more], `src/${part}`);
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  env: { es2022: true },
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    'dist/',
    'mobile/android/',
    'mobile/ios/',
    'storybook-static/',
    'test-results/',
    '!.storybook',
  ],
  rules: {
    'simple-import-sort/imports': 'error',
    'simple-import-sort/exports': 'error',
    'max-lines': ['error', 300],
    'no-bitwise': 'off',
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: [...TESTS, 'e2e/**'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    mayNotImport('packages/client', [
      ...SYNC,
      ...SERVER,
      ...APPS,
      ...REACT_NATIVE,
      ...NODE,
      'react',
    ]),
    mayNotImport('domain', [
      ...CLIENT,
      ...SYNC,
      ...SERVER,
      ...APPS,
      ...REACT_NATIVE,
      ...NODE,
      'react',
    ]),
    mayNotImport('packages/sync', [...SERVER, ...APPS, ...REACT_NATIVE, ...NODE, 'react']),
    ...SERVER_LAYERS.map(layer => serverLayer(layer)),
    serverLayer('database', 'database/migrate', []),
    mayNotImport('packages/dashboard', [...SYNC, ...SERVER, '@mbi/mobile', ...REACT_NATIVE]),
    mayNotImport('mobile', BEYOND_THE_APP),
    mayNotImport('mobile', [...BEYOND_THE_APP, '**/navigators/*'], 'src/features'),
    mayNotImport(
      'mobile',
      [...BEYOND_THE_APP, '**/navigators/*', '**/tally/*'],
      'src/features/scan',
    ),
    mayNotImport(
      'mobile',
      [...BEYOND_THE_APP, '**/navigators/*', '**/features/*'],
      'src/{components,hooks,navigation,platform,theme}',
    ),
  ],
};
