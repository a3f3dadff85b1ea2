import type { Page } from '@playwright/test';

import { button, text } from '../shell/controls';
import { expect, OWNER, test } from '../support';
import {
  adjust,
  choice,
  expectQuantity,
  openItem,
  openZone,
  row,
  save,
  sheet,
  tapsFor,
  total,
  ZONE_A,
} from './screens';

/** Into whatever has the focus, so this fails unless the number field is ready. */
async function typeDigits(page: Page, digits: string, name = 'Quantity') {
  await expect(sheet(page).getByRole('textbox', { name })).toBeFocused();
  await page.keyboard.type(digits);
}

test.beforeEach(async ({ device, page, northGoods }) => {
  await device.enter(OWNER, northGoods.company.name);
  await openItem(page, 'Bolt M6');
});

test('receiving in the usual zone takes 2 taps, and its Undo 1', async ({ page }) => {
  const toReceive = await tapsFor(page, async () => {
    await button(page, 'Adjust').click();
    await typeDigits(page, '12');
    await save(page);
  });
  await expectQuantity(total(page), 62);
  const toUndo = await tapsFor(page, () => button(page, 'Undo').click());
  await expectQuantity(total(page), 50);
  expect({ toReceive, toUndo }).toEqual({ toReceive: 2, toUndo: 1 });
});

test('another reason takes 3 taps, and is remembered: selling again takes 2', async ({ page }) => {
  const first = await tapsFor(page, async () => {
    await button(page, 'Adjust').click();
    await choice(page, 'Sold').click();
    await typeDigits(page, '5');
    await expect(text(sheet(page), 'Sell 5 pcs')).toBeVisible();
    await expect(button(sheet(page), `From ${ZONE_A} Depot 50 → 45`)).toBeVisible();
    await save(page);
  });
  await page.reload();
  await expectQuantity(total(page), 45);
  const again = await tapsFor(page, async () => {
    await button(page, 'Adjust').click();
    await typeDigits(page, '5');
    await save(page);
  });
  await expectQuantity(total(page), 40);
  expect({ first, again }).toEqual({ first: 3, again: 2 });
});

test('a sale after a count takes 3 taps, and its number is the units sold', async ({ page }) => {
  await adjust(page, 'Counted', 48);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Adjust').click();
    await choice(page, 'Sold').click();
    await typeDigits(page, '5');
    await save(page);
  });
  await expectQuantity(total(page), 43);
  expect(taps).toBe(3);
});

test('a transfer to one of the item’s own shelves takes 3 taps, from an item or a zone’s row', async ({
  page,
  northGoods: { company, shop, bolt, zoneA },
}) => {
  for (const name of ['C', 'D']) await company.addZone(shop, name);
  const zoneE = await company.addZone(shop, 'E');
  await company.adjust(bolt, zoneE, 1);
  const transferToShop = (opener: string) =>
    tapsFor(page, async () => {
      await button(page, opener).click();
      await typeDigits(page, '10');
      await page.getByRole('radio', { name: 'Shop E' }).click();
      await save(page);
    });

  const fromItem = await transferToShop('Transfer');
  await openZone(page, 'Depot', ZONE_A);
  const fromRow = await transferToShop('Transfer Bolt M6');

  expect({ fromItem, fromRow }).toEqual({ fromItem: 3, fromRow: 3 });
  await expect.poll(() => company.quantity(bolt, zoneE)).toBe(21);
  expect(await company.quantity(bolt, zoneA)).toBe(30);
});

test('a branch’s minimum takes 2 taps', async ({ page }) => {
  const taps = await tapsFor(page, async () => {
    await row(page, 'Depot').click();
    await typeDigits(page, '60', 'Minimum');
    await save(page);
  });
  await expect(row(page, 'Depot')).toContainText('low, minimum 60');
  expect(taps).toBe(2);
});
