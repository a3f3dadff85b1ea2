import { ZONE_A } from '../stock/screens';
import { expect, OWNER, test } from '../support';
import { alert, answer, button, field, openSetting, openTab, text } from './controls';
import { addItem, receive, sell } from './moves';

test.beforeEach(async ({ device, page, northGoods }) => {
  await page.addInitScript('navigator.storage.persist = async () => false');
  await device.enter(OWNER, northGoods.company.name);
});

test('the badge follows the connection and the queue', async ({ device, page }) => {
  await device.goOffline();
  await expect(button(page, 'Offline')).toBeVisible();
  await sell(page, 1);
  await sell(page, 2);
  await button(page, 'Offline · 2 pending').click();
  await expect(text(page, /^Sell \d Bolt M6$/)).toHaveText(['Sell 1 Bolt M6', 'Sell 2 Bolt M6']);
  await expect(button(page, 'Discard')).toHaveCount(0);
  await expect(text(page, 'This browser may clear these changes')).toBeVisible();

  await device.goOnline();
  await expect(text(page, 'Nothing pending')).toBeVisible();
  await expect(text(page, 'This browser may clear')).toHaveCount(0);
  await openTab(page, 'Activity');
  await expect(button(page, 'Synced')).toBeVisible();
});

test('requests that hang count as offline, and the change is applied once', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  device.link.set('losing-answers');
  await sell(page, 5);
  await expect(button(page, '1 pending')).toBeVisible();
  await expect(button(page, 'Offline · 1 pending')).toBeVisible({ timeout: 30_000 });

  device.link.set('up');
  await openSetting(page, 'Sync now');
  await expect(button(page, 'Synced')).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(45);
});

test.describe(() => {
  // A request can slip past a route while a service worker takes over the page.
  test.use({ serviceWorkers: 'block' });

  test('a failing server shows as a sync error, with its cause', async ({ page, context }) => {
    await context.route('**/ops/batch', route => route.fulfill({ status: 503 }));
    await sell(page, 5);
    await button(page, 'Sync error · 1 pending').click();
    await expect(text(page, 'The server answered 503')).toBeVisible();

    await context.unrouteAll();
    await expect(text(page, 'Nothing pending')).toBeVisible({ timeout: 40_000 });
  });
});

test.describe('a sale of more than is left', () => {
  test.beforeEach(async ({ device, page, northGoods: { company, bolt, zoneA } }) => {
    await device.goOffline();
    await sell(page, 40);
    await company.adjust(bolt, zoneA, -30);
    await device.goOnline();
    await expect(alert(page, 'Sell 40 Bolt M6')).toContainText('20 available');
  });

  test('is retried with a corrected quantity', async ({
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    await button(page, 'Review').click();
    await button(page, 'Retry').click();
    const sheet = page.getByRole('dialog');
    await expect(button(sheet, 'Retry')).toBeDisabled();
    await field(sheet, 'Quantity').fill('15');
    await page.keyboard.press('Enter');

    await expect(text(page, 'Nothing pending')).toBeVisible();
    expect(await company.quantity(bolt, zoneA)).toBe(5);
  });

  test('stays in Settings after a restart, until it is discarded', async ({
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    await page.reload();
    await button(page, 'Dismiss').click();
    await openSetting(page, 'Discard');
    await answer(page, 'Cancel');
    await expect(button(page, '1 rejected')).toBeVisible();
    await expect(text(page, 'Sell 40 Bolt M6')).toBeVisible();

    await button(page, 'Discard').click();
    await answer(page, 'Discard');
    await expect(button(page, 'Synced')).toBeVisible();
    expect(await company.quantity(bolt, zoneA)).toBe(20);
  });
});

test('a refused item is listed with its stock, and both are retried after a correction', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.goOffline();
  await sell(page, 1);
  await addItem(page, 'Washer', '050000463916');
  await receive(page, 'Washer', 12, ZONE_A);
  await company.addItem('Nut', { barcode: '050000463916' });
  await device.goOnline();
  await button(page, 'Review').click();
  await expect(text(page, 'Used by Nut')).toBeVisible();
  await expect(button(page, 'Leave out “Receive 12 Washer”')).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(49);

  await button(page, 'Retry').click();
  await button(page, 'Retry').click();
  await expect(alert(page, 'Used by Nut')).toBeVisible();
  await field(page, 'Barcode').fill('049000000443');
  await page.keyboard.press('Enter');

  await expect(text(page, 'Nothing pending')).toBeVisible();
  await openTab(page, 'Items');
  await expect(button(page, /Washer.*12/)).toBeVisible();
});
