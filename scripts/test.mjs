import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { buffer } from 'node:stream/consumers';

import { bringUpToDate } from './build/update.mjs';
import { ROOT } from './build/workspace.mjs';

/**
 * @param {string} name
 * @param {string} command
 * @param {'inherit' | 'pipe'} output with `pipe`, it is held back and returned
 * @returns {Promise<{ passed: boolean, held: Buffer | string, summary: string }>}
 */
async function runSuite(name, command, output) {
  const startMs = performance.now();
  const child = spawn(`${command} 2>&1`, { cwd: ROOT, shell: true, stdio: ['ignore', output, 2] });
  const [held, [status]] = await Promise.all([
    child.stdout ? buffer(child.stdout) : '',
    once(child, 'exit'),
  ]);
  const seconds = Math.round((performance.now() - startMs) / 1000);
  const passed = status === 0;
  return { passed, held, summary: `${name} ${passed ? 'passed' : 'FAILED'} in ${seconds} s` };
}

await bringUpToDate();

// Browser tests spend much of their time waiting, and Jest fills the gaps.
const jestWorkers = Math.ceil(availableParallelism() * 0.75);
const results = await Promise.all([
  runSuite('Playwright', 'playwright test', 'inherit'),
  runSuite('Jest', `jest --maxWorkers ${jestWorkers}`, 'pipe'),
]);
for (const { held } of results) process.stdout.write(held);
for (const { summary } of results) console.log(summary);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
