import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { ActivityPage, Snapshot } from '@mbi/domain';
import type { Page } from '@playwright/test';

import { expect, test } from '../support';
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
  await expect(page.getByRole('button', { name: 'Refused 3' })).toBeVisible();
  await page.getByLabel('Zone for rows that name none').selectOption(`zone:${zoneA}`);
  await expect(page.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
  await expect(page.getByRole('row', { name: /Nuss/ })).toContainText('Zahl: “-3” is below zero');

  await page.getByRole('checkbox', { name: 'Replace 1 existing quantity' }).check();
  await page.getByRole('button', { name: 'Quantity differs 1' }).click();
  await expect(page.getByRole('row', { name: /Bolt M6/ })).toContainText('50 → 42');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await company.quantity(bolt, zoneA)).toBe(50);

  await page.getByRole('button', { name: 'Import 2 rows' }).dblclick();
  await expect(page.getByText('Imported 2 rows')).toBeVisible();
  const path = `/companies/${company.id}`;
  const { items } = await company.user.call<Snapshot>('GET', `${path}/snapshot`);
  expect(items.map(item => item.name)).toEqual(['Bolt M6', 'Möhre']);
  expect(await company.quantity(bolt, zoneA)).toBe(42);
  const { entries } = await company.user.call<ActivityPage>('GET', `${path}/activity?limit=3`);
  expect(entries).toMatchObject([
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
  await expect(page.getByRole('alert')).toContainText('Choose its encoding');
  await page.getByLabel('Encoding').selectOption('windows-1251');
  await page.getByRole('button', { name: 'Import 30 rows' }).click();
  await expect(page.getByText('Imported 30 rows')).toBeInViewport();
  await expect(page.getByRole('row', { name: 'Чай 0' })).toContainText('Created');
});

test('the sample file imports, and a second time has nothing to import', async ({
  page,
  northGoods: { company },
}) => {
  await openDashboard(page, company.id, 'import');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Sample file' }).click();
  const sample = await readFile(await (await download).path());
  await chooseFile(page, sample);
  await page.getByRole('button', { name: 'Import 3 rows' }).click();
  await expect(page.getByText('Imported 3 rows')).toBeVisible();

  await page.getByRole('button', { name: 'Another file' }).click();
  await chooseFile(page, sample);
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('an unreadable file names its cause', async ({ page, northGoods: { company } }) => {
  await openDashboard(page, company.id, 'import');
  await chooseFile(page, 'Name,Qty\n"Nut,1\n');
  await expect(page.getByRole('alert')).toContainText('from line 2 on: a quote');
});
