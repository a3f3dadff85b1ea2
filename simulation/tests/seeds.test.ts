import './testing/quiet';

import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { runSeed } from '../run/runSeed';

// Through the command, since a run takes twice as long inside Jest's sandbox.
test('the first 40 seeds pass', () => {
  const command = ['--import', 'tsx', join(__dirname, '../main.ts'), '--runs=40', '--processes=1'];
  const { stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(stdout + stderr).toContain('40 of 40 runs passed');
}, 300_000);

test('a seed replays exactly', async () => {
  expect((await runSeed(1)).trace).toEqual((await runSeed(1)).trace);
});
