import { randomUUID } from 'node:crypto';

import { button, heading, openTab, text } from '../shell/controls';
import { BOLT_BARCODE, expect, OWNER, test } from '../support';
import {
  expectQuantity,
  openBranch,
  openItem,
  openZone,
  row,
  save,
  shelf,
  ZONE_A,
} from './screens';

const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('search ignores case, accents and word order, names sort naturally, and an exact match is first', async ({
  device,
  page,
  northGoods: { company },
}) => {
  const names = ['Bolt M10', 'Éclair', 'Étagère blanche', 'Zinc'];
  for (const name of names.toReversed()) await company.addItem(name);
  await device.enter(OWNER, company.name);
  await openTab(page, 'Items');
  const rows = button(page, /pcs/);
  await expect(rows).toContainText(['Bolt M6', ...names]);

  for (const query of ['etagere', 'ÉTAGÈRE', 'blanche eta']) {
    await page.getByRole('searchbox').fill('no such thing');
    await expect(text(page, 'Not found')).toBeVisible();
    await page.getByRole('searchbox').fill(query);
    await expect(rows).toHaveText([/^Étagère blanche/]);
  }

  await company.addItem('Anchor', { sku: 'SK-120' });
  await company.addItem('Washer', { sku: 'SK-12' });
  await company.addItem('Hot zinc');
  await page.getByRole('searchbox').fill('SK-12');
  await expect(rows).toHaveText([/^Washer/, /^Anchor/]);
  await page.getByRole('searchbox').fill('zinc');
  await expect(rows).toHaveText([/^Zinc/, /^Hot zinc/]);
});

test('scrolling reaches the last of many matches, in Items and in the picker', async ({
  device,
  page,
  northGoods: { company },
}) => {
  const parts = numbers(250).map(number => ({ id: randomUUID(), name: `Part ${number}` }));
  await company.apply(parts.map(part => company.operation('item.create', part)));
  await device.enter(OWNER, company.name);
  const scrollToLast = async () => {
    await page.getByRole('searchbox').fill('part');
    await row(page, 'Part 1').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5_000);
      await expect(row(page, 'Part 250')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  };
  await openTab(page, 'Items');
  await scrollToLast();
  await openZone(page, 'Depot', ZONE_A);
  await button(page, 'Add item here').click();
  await scrollToLast();
});

test('a hardware scanner in the search opens the item, or starts a new one', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await openTab(page, 'Items');
  await page.getByRole('searchbox').pressSequentially(`${BOLT_BARCODE}\n`);
  await expect(heading(page, 'Bolt M6')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('searchbox').pressSequentially('050000463916\n');
  await button(page, 'Create item with this barcode').click();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('050000463916');
});

test('600 zones fold into a tree with totals, and are searched in the picker', async ({
  device,
  page,
  northGoods: { company, depot, bolt },
}) => {
  const shelves = numbers(30).flatMap(aisle =>
    numbers(20).map(level => ({
      id: randomUUID(),
      branchId: depot,
      name: 'Racks',
      aisle: String(aisle),
      shelf: String(level),
    })),
  );
  await company.apply(shelves.map(zone => company.operation('zone.create', zone)));
  await company.adjust(bolt, shelves[1]!.id, 7);
  await company.adjust(bolt, shelves[9]!.id, 4);
  await device.enter(OWNER, company.name);

  await openBranch(page, 'Depot');
  await expect(page.getByRole('heading', { name: 'Racks · 11 units' })).toBeVisible();
  await expectQuantity(row(page, 'Aisle 1'), 11);
  await row(page, 'Aisle 1').click();
  await expectQuantity(row(page, 'Shelf 2'), 7);
  await row(page, 'Shelf 2').hover();
  await page.mouse.wheel(0, 150);
  const topOf = async (title: string) => (await row(page, title).boundingBox())!.y;
  expect(await topOf('Shelf 2')).toBeLessThan(await topOf('Shelf 10'));
  expect(await page.getByRole('button').count()).toBeLessThan(60);

  await openItem(page, 'Bolt M6');
  await button(page, 'Transfer').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await button(page, 'Somewhere else').click();
  await page.getByRole('searchbox').fill('2-1');
  await expect(button(page, /^Racks/).first()).toContainText('Racks 2·1Depot');
  await page.getByRole('searchbox').fill('aisle 27 shelf 19');
  await expect(button(page, /^Racks/)).toContainText(['Racks 27·19']);
  await page.getByRole('searchbox').fill('2 1');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'Racks › Aisle 2 › Shelf 1 ' })).toBeChecked();
  await save(page);
  await expectQuantity(row(page, 'Racks › Aisle 2 › Shelf 1'), 3);
});

test('an item in many zones shows the first, and the rest a tap away', async ({
  device,
  page,
  northGoods: { company, shop, bolt },
}) => {
  for (const bin of numbers(25))
    await company.adjust(bolt, await company.addZone(shop, `Bin ${bin}`), 2);
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await expectQuantity(shelf(page, 'Depot', ZONE_A), 50);
  await expectQuantity(row(page, 'Shop'), 50);
  await expect(row(page, 'Bin 11')).toHaveCount(0);
  await button(page, 'All 25 zones').click();
  await expectQuantity(row(page, 'Bin 11'), 2);
});

test('a zone with many items can be searched', async ({
  device,
  page,
  northGoods: { company, zoneA },
}) => {
  for (const size of numbers(12))
    await company.adjust(await company.addItem(`Washer ${size}`), zoneA, size);
  await company.addItem('Washer 11, never stocked');
  await device.enter(OWNER, company.name);
  await openZone(page, 'Depot', ZONE_A);
  await expect(text(page, 'Depot · 13 items')).toBeVisible();
  await page.getByRole('searchbox').fill('washer 11');
  await expect(button(page, /^(Washer|Bolt)/)).toHaveText([/^Washer 11/]);
});

test('staff move stock, but edit neither the catalogue nor the structure', async ({
  device,
  page,
  northGoods: { company, bolt },
}) => {
  await device.enter((await company.addMember('staff')).user.email, company.name);
  await openZone(page, 'Depot', ZONE_A);
  await expect(button(page, 'Adjust Bolt M6')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Add item here').click();
  await expect(heading(page, 'Choose an item')).toBeVisible();
  await expect(button(page, 'Add item')).toHaveCount(0);

  await page.goto(`/edit-item?itemId=${bolt}`);
  await expect(text(page, 'Your role (staff) cannot edit items')).toBeVisible();
});
