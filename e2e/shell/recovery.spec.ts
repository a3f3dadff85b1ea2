import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { DIST, expect, OWNER, test } from '../support';
import { alert, button, field, heading, openTab, text } from './controls';
import { sell, startSale } from './moves';

test.describe(() => {
  // A request can slip past a route while a service worker takes over the page.
  test.use({ serviceWorkers: 'block' });

  test('a first sync shows its progress, and carries on after a break and a restart', async ({
    device,
    page,
    context,
    northGoods: { company },
  }) => {
    const items = Array.from({ length: 12_000 }, (_, n) => ({
      id: randomUUID(),
      name: `Part ${n}`,
    }));
    await company.apply(items.map(item => company.operation('item.create', item)));
    await context.route(/snapshot.*since=/, route => route.abort());
    await device.signIn(OWNER);
    await button(page, /North Goods/).click();
    await expect(text(page, 'Paused')).toBeVisible();
    const done = await page.getByRole('progressbar').getAttribute('aria-valuenow');
    expect(Number(done)).toBeGreaterThan(0);

    const pulls: string[] = [];
    context.on(
      'request',
      request => request.url().includes('/snapshot') && pulls.push(request.url()),
    );
    await page.reload();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', done!);
    await context.unrouteAll();
    await openTab(page, 'Items');
    await page.getByRole('searchbox').fill('Part 11999');
    await expect(button(page, /Part 11999/)).toBeVisible();
    expect(pulls.filter(url => !url.includes('since='))).toEqual([]);
  });
});

test('a save on a full device fails in the open sheet, and works once there is room', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enter(OWNER, 'North Goods');
  await startSale(page, 5);
  const realPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
    return put;
  });
  await button(page, 'Save').click();
  await expect(alert(page.getByRole('dialog'), 'Free some storage')).toBeVisible();

  await page.evaluate(put => Object.assign(IDBObjectStore.prototype, { put }) && null, realPut);
  await button(page, 'Save').click();
  await expect.poll(() => company.quantity(bolt, zoneA)).toBe(45);
});

test('storage that cannot be read is left alone, and opens on a second try', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enterAndGoOffline(OWNER, 'North Goods');
  await sell(page, 5);
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (!('readable' in window)) throw new DOMException('', 'UnknownError');
      return get.call(this, key);
    };
  });
  await page.reload();
  await expect(heading(page, 'Your data did not open')).toBeVisible();

  await page.evaluate('window.readable = true');
  await button(page, 'Try again').click();
  await expect(button(page, 'Offline · 1 pending')).toBeVisible();
  await device.goOnline();
  await expect.poll(() => company.quantity(bolt, zoneA)).toBe(45);
});

test.describe('on a server with a database', () => {
  test.use({ serverMode: 'real' });

  test('a restore is announced with its lost import, and the unsent work survives it', async ({
    device,
    page,
    server,
    northGoods: { company, bolt, zoneA },
  }, testInfo) => {
    const run = (command: string) =>
      execFileSync(
        process.execPath,
        [path.join(DIST, 'server.js'), command, testInfo.outputPath('backup'), ...server.flags],
        { env: {} },
      );
    run('backup');
    await company.adjust(bolt, zoneA, 100);
    await fetch(`${server.url}/companies/${company.id}/imports?filename=mugs.csv`, {
      method: 'POST',
      headers: { authorization: `Bearer ${company.user.token}` },
      body: 'Name\nMug\n',
    });
    await device.enter(OWNER, 'North Goods');
    await device.goOffline();
    await sell(page, 5);
    await server.stop();
    run('restore');
    await server.start();
    await device.goOnline();

    await button(page, 'Continue').click();
    await field(page, 'Code').fill(await server.signInCode(OWNER));
    await page.keyboard.press('Enter');
    await expect(alert(page, 'restored from a backup')).toContainText('An import was lost');
    await button(page, 'Review').click();
    await expect(alert(page, 'restored from a backup')).toHaveCount(0);
    await expect(button(page, /^Import “mugs.csv” again.*\d:\d\d/)).toBeVisible();
    await button(page, /^Dismiss “Import/).click();
    await openTab(page, 'Branches');
    await expect(button(page, /Depot.*45/)).toBeVisible();
    await expect(button(page, 'Synced')).toBeVisible();
  });
});
