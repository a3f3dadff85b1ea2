import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Where builds go. MBI_DIST keeps a second build beside the first. */
export const DIST = path.resolve(ROOT, process.env.MBI_DIST ?? 'dist');

/**
 * Runs a command in the checkout. Its output goes to standard error, which leaves standard output
 * to the server, or to `npm pack`.
 *
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${code ?? signal}`);
}
