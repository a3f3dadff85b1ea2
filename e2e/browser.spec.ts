import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { DIST, expect, OWNER, test } from './support';

const depotRow = (page: Page) => page.getByRole('button', { name: /Depot/ });

test('the app opens with no network, at any of its addresses', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enterAndGoOffline(OWNER, northGoods.company.name);

  await page.reload();
  await expect(depotRow(page)).toContainText('50');
  await page.goto('/items');
  await expect(page.getByRole('button', { name: /Bolt M6/ })).toBeVisible();
});

test('the barcode reader and the icons are there offline, even if never used', async ({
  device,
  page,
}) => {
  await page.goto('/');
  await device.waitUntilInstalled();
  await device.goOffline();

  const assets = readdirSync(path.join(DIST, 'app/assets')).filter(
    name => !/\.(br|gz)$/.test(name),
  );
  expect(assets.map(name => path.extname(name))).toEqual(
    expect.arrayContaining(['.wasm', '.woff2']),
  );
  const missing = await page.evaluate(async names => {
    const isServed = await Promise.all(
      names.map(name => fetch(`/assets/${name}`).catch(() => null)),
    );
    return names.filter((_, index) => !isServed[index]?.ok);
  }, assets);
  expect(missing).toEqual([]);
});

test('the offline copy never answers for the API or the dashboard', async ({ device, page }) => {
  await page.goto('/');
  await device.waitUntilInstalled();

  for (const address of ['/health', '/openapi.json', '/dashboard', '/dashboard/reports']) {
    expect((await page.goto(address))?.fromServiceWorker(), address).toBe(false);
  }
  expect((await page.goto('/items'))?.fromServiceWorker()).toBe(true);
  const [call] = await Promise.all([
    page.waitForResponse('/me'),
    page.evaluate(() => fetch('/me')),
  ]);
  expect(call.fromServiceWorker()).toBe(false);
});

test('the manifest is fit for a home screen', async ({ page, context }) => {
  await page.goto('/items');
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Multi Branch Inventory',
    display: 'standalone',
    start_url: '/',
  });
  const realSizes = await page.evaluate(
    icons =>
      Promise.all(
        icons.map(async ({ src }) => {
          const { width, height } = await createImageBitmap(await (await fetch(`/${src}`)).blob());
          return `${width}x${height}`;
        }),
      ),
    manifest.icons as { src: string }[],
  );
  expect(realSizes).toEqual(['192x192', '192x192', '512x512', '512x512']);
});

test('the app asks the browser to keep its data', async ({ page }) => {
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => {
      sessionStorage.askedToPersist = 'yes';
      return persist();
    };
  });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => sessionStorage.askedToPersist)).toBe('yes');
});

/** Writes ever smaller noise to a database of its own, until not even a little fits. */
function fillStorage() {
  return new Promise<void>(resolve => {
    const opening = indexedDB.open('filler');
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore('noise', { autoIncrement: true });
    const write = (bytes: number) => {
      const transaction = opening.result.transaction('noise', 'readwrite');
      transaction.objectStore('noise').add(crypto.getRandomValues(new Uint8Array(bytes)));
      transaction.oncomplete = () => write(bytes);
      transaction.onabort = () => (bytes > 64 ? write(bytes / 4) : resolve());
    };
    opening.onsuccess = () => write(65_536);
  });
}

test('with the browser’s storage full, a save says so and can be tried again', async ({
  openDevice,
  northGoods,
}) => {
  const device = await openDevice({ serviceWorkers: 'block' });
  const { page } = device;
  const { origin } = new URL((await page.goto('/health'))!.url());
  const devtools = await device.context.newCDPSession(page);
  // Chromium remembers the room that is left, so the quota is set before the first write.
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 500_000 });
  await page.goto('/');
  await device.enter(OWNER, northGoods.company.name);
  await page.evaluate(fillStorage);

  await page.getByRole('button', { name: 'Add branch' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Annex');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Free some storage/).first()).toBeVisible();

  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Annex/ })).toBeVisible();
});
