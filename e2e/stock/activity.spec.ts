import type { Page } from '@playwright/test';

import { answer, button, heading, openTab, text } from '../shell/controls';
import { expect, OWNER, test } from '../support';
import {
  adjust,
  choice,
  clock,
  fillIn,
  fillTransfer,
  openItem,
  row,
  save,
  ZONE_A,
} from './screens';

const entries = (page: Page) => text(page, /^\d+:\d\d\s[AP]M ·/);

async function filterBy(page: Page, filter: string, value: string) {
  await button(page.getByRole('toolbar'), new RegExp(`^${filter}`)).click();
  await choice(page, value)
    .or(row(page, value).filter({ hasText: 'pcs' }))
    .click();
  await expect(button(page, `${filter}: ${value}`)).toBeVisible();
}

async function scrollTo(page: Page, wanted: ReturnType<typeof text>) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(wanted).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('all eight types read as plain words, and each filter narrows them', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA, zoneB },
}) => {
  const staff = await company.addMember('staff');
  await staff.transfer(bolt, zoneA, zoneB, 20);
  const id = await company.addItem('Nut');
  const updatedAt = new Date().toISOString();
  await company.apply(
    company.operation('item.update', { id, changes: { name: 'Nut M6' }, updatedAt }),
    company.operation('item.archive', { id }),
  );
  await page.setViewportSize({ width: 390, height: 1600 });
  await device.enter(OWNER, company.name);
  await openTab(page, 'Activity');
  for (const words of [
    /you · Archived item/,
    /you · Edited item · name Nut → Nut M6$/,
    /you · Created item/,
    /staff · Transfer · Depot, A 3·2 → Shop, B$/,
    /staff · Joined as staff/,
    /you · Received · Depot, A 3·2$/,
    /you · Created zone/,
    /you · Created branch/,
  ]) {
    await expect(text(page, words).first()).toBeVisible();
  }

  await filterBy(page, 'Branch', 'Shop');
  await expect(entries(page)).toHaveCount(3);
  await filterBy(page, 'User', 'ann');
  await expect(entries(page)).toHaveCount(2);
  await filterBy(page, 'Type', 'Zone changes');
  await expect(entries(page)).toHaveText([/Created zone/]);
  await filterBy(page, 'Item', 'Nut M6');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear').click();
  await filterBy(page, 'Item', 'Nut M6');
  await expect(entries(page)).toHaveCount(3);
});

test('a pending change is on top with its clock, until it is synced', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await device.goOffline();
  await openItem(page, 'Bolt M6');
  await adjust(page, 'Damaged', 2);
  await openTab(page, 'Activity');
  await expect(heading(page, 'Pending')).toBeVisible();
  await expect(clock(button(page, /Damaged/))).toBeVisible();

  await button(page, /Damaged/).click();
  await expect(text(page, 'Not yet')).toBeVisible();
  await device.goOnline();
  await expect(clock(page)).toHaveCount(0);
  await expect(heading(page, 'Damaged')).toBeVisible();
  await expect(text(page, 'Not yet')).toHaveCount(0);
});

test('a transfer’s detail shows both ends and its note, and reverses once', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await fillTransfer(page, 20);
  await fillIn(page, { Note: 'For the window' });
  await save(page);
  await openTab(page, 'Activity');
  await button(page, /Transfer/).click();
  await expect(row(page, ZONE_A)).toContainText(/From Depot.*50 →.*30/);
  await expect(row(page, 'B')).toContainText(/To Shop.*0 →.*20/);
  await expect(text(page, 'For the window')).toBeVisible();

  await button(page, 'Reverse').click();
  await answer(page, 'Reverse transfer');
  await expect(text(page, 'Bolt M6 · Reversed')).toBeVisible();
  await expect(button(page, 'Reverse')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, /Undid transfer/)).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(50);
});

test('Reverse says that the stock is gone before it asks anything', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await company.adjust(bolt, zoneA, -10);
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await button(page, /\+50/).click();
  await button(page, 'Reverse').click();
  await expect(page.getByRole('status')).toContainText('Only 40 available');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  expect(await company.quantity(bolt, zoneA)).toBe(40);
});

test.describe('a log longer than the device keeps', () => {
  test.beforeEach(async ({ device, northGoods: { company, zoneB: zoneId } }) => {
    const itemId = await company.addItem('Nut M6');
    const receipts = Array.from({ length: 560 }, (_, index) =>
      company.operation('stock.adjust', { itemId, zoneId, delta: index + 1, reason: 'received' }),
    );
    await company.apply(receipts);
    await device.enter(OWNER, company.name);
  });

  test('pages on from the server, and says so while it cannot', async ({ device, page }) => {
    await device.goOffline();
    await openTab(page, 'Activity');
    await scrollTo(page, text(page, 'Older entries need a connection'));
    await expect(text(page, /^\+61$/)).toBeVisible();

    await device.goOnline();
    await expect(text(page, /^\+60$/)).toHaveCount(1);
    await expect(text(page, /^\+61$/)).toHaveCount(1);
    await scrollTo(page, text(page, 'Joined as owner'));
    await expect(text(page, /older entries/i)).toHaveCount(0);
  });

  test('gives an item its older history, which opens by URL and can be reversed', async ({
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    await openItem(page, 'Bolt M6');
    await row(page, 'Received').click();
    await expect(row(page, ZONE_A)).toContainText(/0 →.*50/);
    await page.reload();
    await button(page, 'Reverse').click();
    await answer(page, 'Reverse adjustment');
    await expect.poll(() => company.quantity(bolt, zoneA)).toBe(0);
    await expect(button(page, 'Reverse')).toHaveCount(0);
  });
});

test('a transfer whose reversal the device no longer holds is marked as reversed', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA, zoneB },
}) => {
  const move = (fromZoneId: string, toZoneId: string, undoes?: string) =>
    company.operation('stock.transfer', {
      itemId: bolt,
      fromZoneId,
      toZoneId,
      quantity: 20,
      undoes,
    });
  const transfer = move(zoneA, zoneB);
  const receipt = {
    itemId: await company.addItem('Nut'),
    zoneId: zoneA,
    delta: 1,
    reason: 'received',
  } as const;
  const later = Array.from({ length: 500 }, () => company.operation('stock.adjust', receipt));
  await company.apply(transfer, move(zoneB, zoneA, transfer.id), later);
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await button(page, /^Transfer.+reversed by you.+20/).click();
  await expect(text(page, 'Bolt M6 · Reversed')).toBeVisible();
  await expect(text(page, 'Reversed by ann')).toBeVisible();
  await expect(button(page, 'Reverse')).toHaveCount(0);
});

test('past midnight, today becomes yesterday', async ({ device, page, northGoods }) => {
  await page.clock.install();
  await device.enter(OWNER, northGoods.company.name);
  await openTab(page, 'Activity');
  await expect(heading(page, 'Today')).toBeVisible();
  await device.goOffline();
  await page.clock.fastForward('24:00:00');
  await expect(heading(page, 'Yesterday')).toBeVisible();
  await expect(heading(page, 'Today')).toHaveCount(0);
});
