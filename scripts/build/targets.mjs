import { existsSync, readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { precompress } from './precompress.mjs';
import { DIST, ROOT, run } from './workspace.mjs';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build', 'domain/src'];

/**
 * Each `FOLDER/worker.ts` of the server becomes `workers/FOLDER.js`, where `workers.ts` looks for it.
 *
 * @returns {{ in: string, out: string }[]}
 */
function workerEntries() {
  const source = path.join(ROOT, 'packages/server/src');
  return readdirSync(source)
    .map(folder => ({ in: path.join(source, folder, 'worker.ts'), out: `workers/${folder}` }))
    .filter(entry => existsSync(entry.in));
}

/** @returns {Promise<void>} */
async function bundleServer() {
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: [
      { in: 'packages/server/src/cli/main.ts', out: 'server' },
      // Not shipped: browser tests load it once, and start a server in it for each test.
      { in: 'packages/server/src/index.ts', out: 'library' },
      ...workerEntries(),
    ],
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: ['better-sqlite3'],
    // Bundled CommonJS libraries expect these.
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`,
    },
  });
  await writeFile(path.join(DIST, 'package.json'), '{ "type": "module" }\n');
}

/**
 * @param {string} workspace
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function bundleWithVite(workspace, folder) {
  const vite = path.join(ROOT, 'node_modules/vite/bin/vite.js');
  const flags = ['--outDir', path.join(DIST, folder), '--emptyOutDir', '--logLevel', 'warn'];
  await run(process.execPath, [vite, 'build', ...flags], {
    cwd: path.join(ROOT, workspace),
    env: { ...process.env, NODE_ENV: 'production', VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  });
  await precompress(path.join(DIST, folder));
}

/** @type {Record<string, { inputs: string[], output: string, build: () => Promise<void> }>} */
export const TARGETS = {
  server: {
    inputs: [...SHARED_INPUTS, 'packages/server'],
    output: 'server.js',
    build: bundleServer,
  },
  app: {
    inputs: [
      ...SHARED_INPUTS,
      'packages/client/src',
      'packages/sync/src',
      'mobile/src',
      'mobile/web',
      'mobile/app.json',
      'mobile/vite.config.mts',
    ],
    output: 'app/index.html',
    build: () => bundleWithVite('mobile', 'app'),
  },
  dashboard: {
    inputs: [...SHARED_INPUTS, 'packages/client/src', 'packages/dashboard'],
    output: 'dashboard/index.html',
    build: () => bundleWithVite('packages/dashboard', 'dashboard'),
  },
};
