import { randomUUID } from 'node:crypto';

import { accessibilityViolations, expect, OWNER, SCREENS, test } from '../support';
import { readPrintedLabels } from './printedLabels';

const L7160 = { left: 7.21, top: 15.15, width: 63.5, height: 38.1, columnPitch: 66.04, rows: 7 };
const LETTER = { left: 4.76, top: 12.7, width: 66.68, height: 25.4, columnPitch: 69.85, rows: 10 };
const LONG_NAME = 'Stainless countersunk socket screw, fully threaded, '.repeat(4);

const blanks = (count: number) => Array(count).fill('');

test.use({ viewport: SCREENS.desktop, colorScheme: 'dark' });

test('shelf labels print in their places on A4, and each opens its zone', async ({
  page,
  device,
  northGoods: { company, depot: branchId, zoneA },
}) => {
  const ids = Array.from({ length: 22 }, () => randomUUID());
  await company.apply(
    ids.map((id, shelf) => {
      const place = { name: LONG_NAME.slice(0, 80), aisle: '4', shelf: String(shelf + 1) };
      return company.operation('zone.create', { id, branchId, ...place });
    }),
  );
  await device.openAs(OWNER, `/dashboard/${company.id}/labels`);
  await page.getByLabel('Sheet', { exact: true }).selectOption('a4');
  await expect(page.getByText('Aisle 4 › Shelf 22')).toBeVisible();
  expect(await accessibilityViolations(page)).toEqual([]);

  const links = [zoneA, ...ids].map(id => `${device.origin}/branches/zone/${id}`);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  expect(await readPrintedLabels(pdf, L7160)).toEqual([
    { size: [210, 297], strayInk: 0, reads: links.slice(0, 21) },
    { size: [210, 297], strayInk: 0, reads: [...links.slice(21), ...blanks(19)] },
  ]);

  // This browser has never opened the app, so it asks for the company first.
  await page.goto(links[3]!);
  await page.getByRole('button', { name: company.name }).click();
  await expect(page.getByRole('heading', { name: /Aisle 4 › Shelf 3/ })).toBeVisible();
});

test('labels for items with no barcode fill a part-used Letter sheet, and open their items', async ({
  page,
  device,
  northGoods: { company },
}) => {
  const ids = Array.from({ length: 28 }, () => randomUUID());
  const nameOf = (number: number) => `${10 + number} ${LONG_NAME}`.trim();
  await company.apply(
    ids.map((id, number) =>
      company.operation('item.create', { id, name: nameOf(number), sku: `SCREW-${number}` }),
    ),
  );
  await device.enter(OWNER, company.name);
  await page.goto(`/dashboard/${company.id}/labels`);
  await page.getByLabel('Labels for').selectOption('Items with no barcode');
  await page.getByLabel('Sheet', { exact: true }).selectOption('letter');
  await page.getByLabel('Start at').selectOption('Label 3');
  await expect(page.getByText('SCREW-27')).toBeVisible();

  const links = ids.map(id => `${device.origin}/items/item/${id}`);
  expect(await readPrintedLabels(await page.pdf({ preferCSSPageSize: true }), LETTER)).toEqual([
    { size: [216, 279], strayInk: 0, reads: [...blanks(2), ...links] },
  ]);

  await page.goto(links[5]!);
  await expect(page.getByRole('heading', { name: nameOf(5) })).toBeVisible();
});
