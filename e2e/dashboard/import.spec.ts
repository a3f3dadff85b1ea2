import { readFile } from 'node:fs/promises';

import type { ActivityPage, Snapshot } from '@mbi/domain';
import type { Page, Route } from '@playwright/test';

import { accessibilityViolations, expect, test } from '../support';
import { openDashboard } from './support';

test.beforeEach(({ page }) => page.setViewportSize({ width: 1280, height: 900 }));

function chooseFile(page: Page, content: string | Buffer): Promise<void> {
  const file = { name: 'monday.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

test('a file is mapped, previewed and imported, and its changes are logged', async ({
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await openDashboard(page, company.id, 'import');
  await chooseFile(page, 'Ware;Zahl\nMöhre;5\nBolt M6;42\nNuss;-3\n');
  await expect(page.getByRole('alert')).toContainText('Map the columns');
  await page.getByLabel('Ware').selectOption('name');
  await page.getByLabel('Zahl').selectOption('quantity');
  await expect(page.getByRole('button', { name: 'Refused 2' })).toBeVisible();
  await page.getByLabel('Zone for rows that name none').selectOption(`zone:${zoneA}`);
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
  await expect(page.getByRole('region', { name: 'Left out, and why' })).toContainText(
    /Not applied.*\(1 cell\)42/,
  );
  await expect(page.getByRole('row', { name: /Nuss/ })).toContainText('Zahl: “-3” is below zero');

  await page.getByRole('checkbox', { name: 'Replace 1 existing quantity' }).check();
  await page.getByRole('button', { name: 'Quantity differs 1' }).click();
  await expect(page.getByRole('row', { name: /Bolt M6/ })).toContainText('50 → 42');
  expect(await accessibilityViolations(page)).toEqual([]);
  expect(await company.quantity(bolt, zoneA)).toBe(50);

  const sale = { itemId: bolt, zoneId: zoneA, delta: -4, reason: 'sold' } as const;
  await company.apply(company.operation('stock.adjust', sale));
  await page.getByRole('button', { name: 'Import 3 rows' }).dblclick();
  await expect(page.getByText('Imported 3 rows')).toBeVisible();
  const path = `/companies/${company.id}`;
  const { items } = await company.user.call<Snapshot>('GET', `${path}/snapshot`);
  expect(items.map(item => item.name)).toEqual(['Bolt M6', 'Möhre', 'Nuss']);
  expect(await company.quantity(bolt, zoneA)).toBe(38);
  const { entries } = await company.user.call<ActivityPage>('GET', `${path}/activity?limit=4`);
  expect(entries).toMatchObject([
    { type: 'item_created' },
    { after: { delta: -8, note: 'Imported from monday.csv' } },
    { after: { delta: 5, note: 'Imported from monday.csv' } },
    { type: 'item_created' },
  ]);
});

test('a file in another encoding is imported once that is chosen, and the result is in view', async ({
  page,
  northGoods: { company },
}) => {
  await page.setViewportSize({ width: 1280, height: 400 });
  await openDashboard(page, company.id, 'import');
  const teaIn1251 = '\xd7\xe0\xe9';
  const lines = Array.from({ length: 30 }, (_, index) => `${teaIn1251} ${index}\n`);
  await chooseFile(page, Buffer.from(`Name\n${lines.join('')}`, 'latin1'));
  await expect(page.getByText('Choose its encoding')).toBeVisible();
  await page.getByLabel('Encoding').selectOption('windows-1251');
  await page.getByRole('button', { name: 'Import 30 rows' }).click();
  await expect(page.getByText('Imported 30 rows')).toBeInViewport();
  await expect(page.getByRole('row', { name: 'Чай 0' })).toContainText('Created');
});

test('the sample file fits a manager’s company, and another file waits for its result', async ({
  page,
  northGoods: { company },
}) => {
  await company.addMember('manager', 'manager@example.com');
  await openDashboard(page, company.id, 'import', 'manager@example.com');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Sample file' }).click();
  const sample = await readFile(await (await download).path());
  await chooseFile(page, sample);
  const held = new Promise<Route>(resolve => page.route(/progress=true/, resolve));
  await page.getByRole('button', { name: 'Import 3 rows' }).click();
  await expect(page.getByRole('button', { name: 'Another file' })).toBeDisabled();
  await (await held).continue();
  await expect(page.getByText('Imported 3 rows')).toBeVisible();

  await page.getByRole('button', { name: 'Another file' }).click();
  await chooseFile(page, sample);
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a stocktake gains a branch and sets what it leaves out to 0, and sales follow it', async ({
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await openDashboard(page, company.id, 'import');
  await chooseFile(page, 'Item,Depot,York\nHammer,4,20\n');
  await page.getByRole('button', { name: 'Make “York” a branch' }).click();
  await expect(page.getByRole('region', { name: 'Booked in' })).toContainText(
    'York (new branch)20',
  );
  await expect(page.getByRole('region', { name: 'Not in the file' })).toContainText('Bolt M6');
  await page.getByRole('checkbox', { name: 'Set to 0 what the file leaves out: 50' }).check();
  await expect(page.getByText('50 → 24')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(page.getByRole('region', { name: 'Not in the file, and set to 0' })).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(0);

  await page.getByRole('button', { name: 'Another file' }).click();
  await page.getByRole('button', { name: 'Sales' }).click();
  await chooseFile(page, 'Date,Item,Store,Qty\n01/02/2020,Hammer,York,3\n');
  await expect(page.getByRole('alert')).toContainText('the first of February');
  await page.getByLabel('Dates').selectOption('dmy');
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await expect(page.getByRole('row', { name: /Hammer 2020-02-01 Booked/ })).toBeVisible();

  await page.getByRole('button', { name: 'Another file' }).click();
  await page.getByRole('button', { name: 'Sales' }).click();
  await chooseFile(page, 'Date,Item,Store,Qty\n2020-02-01,Hammer,York,5\n');
  await page.getByLabel('Does this file include those units?').selectOption('included');
  await expect(page.getByRole('region', { name: 'Sold in' })).toContainText('York2');
});

test('an unreadable file names its cause', async ({ page, northGoods: { company } }) => {
  await openDashboard(page, company.id, 'import');
  await chooseFile(page, 'Name,Qty\n"Nut,1\n');
  await expect(page.getByRole('alert')).toContainText('from line 2 on: a quote');
});
