import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fingerprint } from './fingerprint.mjs';
import { installIfMissing } from './install.mjs';
import { TARGETS } from './targets.mjs';
import { DIST, ROOT } from './workspace.mjs';

/**
 * @param {string} name
 * @returns {Promise<void>}
 */
async function buildIfStale(name) {
  const target = TARGETS[name];
  if (!target) throw new Error(`Cannot build "${name}". Name any of: ${Object.keys(TARGETS)}`);

  const stamp = path.join(DIST, `.${name}.built-from`);
  const current = fingerprint(ROOT, target.inputs);
  const isBuilt = existsSync(stamp) && existsSync(path.join(DIST, target.output));
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building the ${name}`);
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, current);
}

/**
 * Installs and builds what is missing or stale. Ends the process if that fails.
 *
 * @param {string[]} names the targets; none means all
 * @returns {Promise<void>}
 */
export async function bringUpToDate(names = []) {
  try {
    await installIfMissing();
    for (const name of names.length > 0 ? names : Object.keys(TARGETS)) await buildIfStale(name);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
