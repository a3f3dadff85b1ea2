import { readFile } from 'node:fs/promises';

import { REPORTS } from '@mbi/domain/src/reports';

import { accessibilityViolations, BOLT_BARCODE, expect, SCREENS, test } from '../support';
import { openDashboard, rowsOf, sellInShop } from './support';

test.use({ viewport: SCREENS.desktop });

test('a report’s view and filters are in its address', async ({ page, northGoods }) => {
  const { company, bolt, zoneA, zoneB } = northGoods;
  await company.transfer(bolt, zoneA, zoneB, 20);
  await openDashboard(page, company.id, 'stock');
  await expect(rowsOf(page)).toHaveText([
    /Bolt M6.*DepotA › Aisle 3 › Shelf 230 pcs/,
    /ShopB20 pcs/,
  ]);

  await page.getByRole('button', { name: 'By branch' }).click();
  await page.getByRole('combobox', { name: 'Branch' }).selectOption('Shop');
  await page.reload();
  await expect(rowsOf(page)).toHaveText([/^Shop120/]);
  await page.goBack();
  await expect(rowsOf(page)).toHaveCount(2);

  await page.getByLabel('As of').fill('2020-01-01');
  await expect(page.getByRole('heading', { name: 'No stock' })).toBeVisible();
});

test('a long report is searched, sorted and paged, and exported whole', async ({
  page,
  northGoods,
}) => {
  const { company } = northGoods;
  const names = ['=1+1', ...Array.from({ length: 60 }, (_, index) => `Étagère ${index + 1}`)];
  await company.apply(
    names.map(name => company.operation('item.create', { id: crypto.randomUUID(), name })),
  );
  await openDashboard(page, company.id, 'stock?by=item');
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('51–62 of 62')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^stock-\d{4}-\d\d-\d\d\.csv$/);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1, 3)).toEqual(["'=1+1,,,pcs,0", `Bolt M6,,'${BOLT_BARCODE},pcs,50`]);
  expect(lines).toHaveLength(63);

  await page.getByRole('button', { name: 'Quantity' }).click();
  await expect(rowsOf(page).first()).toContainText('Bolt M6');
  await page.getByRole('searchbox').pressSequentially('etagere 60');
  await expect(rowsOf(page)).toHaveText([/Étagère 60/]);
});

test('a period stays from one report to the next, and names its export with the branch', async ({
  page,
  northGoods,
}) => {
  await sellInShop(northGoods);
  const [from, to] = [7, 1].map(days =>
    new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10),
  );
  await openDashboard(page, northGoods.company.id, `movements?from=${from}&to=${to}`);
  await page.getByRole('link', { name: 'Stock', exact: true }).click();
  await page.getByRole('combobox', { name: 'Branch' }).selectOption('Shop');
  await page.getByRole('link', { name: 'Low stock' }).click();
  await expect(page.getByText('need 14 days')).toBeVisible();
  await expect(page.getByText('Nothing is low')).toBeHidden();

  await page.getByRole('link', { name: 'Movements' }).click();
  await expect(page.getByLabel('Period from')).toHaveValue(from!);
  await page.getByRole('button', { name: 'Each movement' }).click();
  await expect(rowsOf(page).first()).toContainText(/Bolt M6.*ShopB.*Sold.2/);
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect((await downloading).suggestedFilename()).toBe(`movements-Shop-${from}-to-${to}.csv`);
});

test('a figure’s formula is one click away, and follows the settings', async ({
  page,
  northGoods,
}) => {
  await sellInShop(northGoods);
  await northGoods.company.addItem('Nut M6');
  await openDashboard(page, northGoods.company.id, 'settings');
  await page.getByLabel('Service level').fill('100');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('The service level can be at most 99.99%');
  await page.getByLabel('Service level').fill('99.99');
  await page.getByLabel('Lead time').fill('9');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toHaveText('Saved');

  await page.getByRole('link', { name: 'Calculations' }).click();
  await expect(rowsOf(page).last()).toContainText('Too little history');
  await page.getByRole('button', { name: '18.0' }).click();
  await expect(page.getByRole('dialog')).toContainText('3.719 × 0 × √9');
  await expect(page.getByRole('dialog')).toContainText('2 × 9 + 0');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: '18.0' })).toBeFocused();
});

test('a report that cannot be read says so, and can be tried again', async ({
  page,
  device,
  northGoods,
}) => {
  await openDashboard(page, northGoods.company.id, 'stock');
  await expect(rowsOf(page)).toHaveCount(1);
  device.link.set('cut');
  await page.getByRole('link', { name: 'Opening and closing' }).click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  device.link.set('up');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(rowsOf(page)).toHaveText([/Bolt M6/]);
});

for (const [colorScheme, viewport] of [
  ['light', SCREENS.desktop],
  ['dark', SCREENS.smallPhone],
] as const) {
  test(`every page is accessible and fits ${viewport.width} wide, ${colorScheme}`, async ({
    openDevice,
    northGoods,
  }) => {
    test.slow();
    const { company, bolt, zoneA, zoneB } = northGoods;
    await sellInShop(northGoods);
    await company.transfer(bolt, zoneA, zoneB, 1);
    const tooMany = { itemId: bolt, zoneId: zoneA, delta: -999, reason: 'sold' } as const;
    await company.user.call('POST', '/ops', company.operation('stock.adjust', tooMany));
    const { page } = await openDevice({ colorScheme, viewport });
    await openDashboard(page, company.id, 'stock');
    await expect(rowsOf(page)).toHaveCount(2);
    for (const path of [...Object.keys(REPORTS), 'movements?by=movement', 'settings']) {
      await page.goto(`/dashboard/${company.id}/${path}`);
      await expect(
        page.locator(path === 'movements' ? '.chart svg' : 'tbody tr, form').first(),
      ).toBeVisible();
      expect(await accessibilityViolations(page), path).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(
        viewport.width,
      );
    }
  });
}
