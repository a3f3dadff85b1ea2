import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DIST, expect, OWNER, Server, test as base } from './support';

// A server on a copy of the build, which the test may change.
const test = base.extend({
  server: async ({ serverMode }, provide, testInfo) => {
    const dist = testInfo.outputPath('dist');
    cpSync(DIST, dist, { recursive: true, filter: file => !/\.(br|gz)$/.test(file) });
    const server = new Server([`--${serverMode}`], dist);
    await server.start();
    await provide(server);
    await server.stop('SIGKILL');
  },
});

function publishNewRelease({ dist }: Server) {
  const edit = (name: string, pattern: RegExp, replacement: string) => {
    const file = path.join(dist, 'app', name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(pattern, replacement));
  };
  edit('index.html', /<html/, '<html data-release="new"');
  edit('sw.js', /url:"index\.html",revision:"/, '$&new');
}

test('a new release waits for the next opening, and keeps unsent work', async ({
  device,
  page,
  server,
  northGoods,
}) => {
  const html = page.locator('html');
  await device.enter(OWNER, northGoods.company.name);
  await device.waitUntilInstalled();
  await page.getByRole('button', { name: 'Add branch' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Annex');

  publishNewRelease(server);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await device.goOffline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await expect(html).not.toHaveAttribute('data-release');

  await page.reload();
  await expect(html).toHaveAttribute('data-release', 'new');
  await expect(page.getByText('Offline · 1 pending').first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Annex/ })).toBeVisible();
});
