import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support';

const CHECKOUT = path.resolve(__dirname, '..');

test('npm start reuses the build, takes a relative path, and stops on a signal', async ({
  request,
}, testInfo) => {
  const cwd = testInfo.outputPath();
  mkdirSync(cwd, { recursive: true });
  const npm = spawn('npm', ['--prefix', CHECKOUT, 'start', '--', '--port', '0', '--data', 'data'], {
    cwd,
  });
  const exited = once(npm, 'exit');
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', text => (output += text));
  const address = () => output.match(/http:\S+/)?.[0] ?? '';

  try {
    await expect.poll(address).not.toBe('');
    expect(output).not.toMatch(/Installing|Building/);
    expect(existsSync(path.join(cwd, 'data'))).toBe(true);
    for (const page of ['/', '/dashboard', '/health']) {
      await expect(
        await request.get(address() + page, { headers: { accept: 'text/html' } }),
      ).toBeOK();
    }
  } finally {
    npm.kill('SIGTERM');
  }

  expect(await exited).toEqual([0, null]);
  await expect(request.get(`${address()}/health`)).rejects.toThrow('ECONNREFUSED');
});
