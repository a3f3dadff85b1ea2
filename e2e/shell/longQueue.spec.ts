import { expect, OWNER, test } from '../support';
import { storeQueue } from '../support/queue';
import { button, text } from './controls';

const QUEUED = 5000;

test('5,000 waiting changes are listed a screenful at a time, and drain', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enterAndGoOffline(OWNER, 'North Goods');
  const payload = { itemId: bolt, zoneId: zoneA, delta: 1, reason: 'received' } as const;
  const queue = Array.from({ length: QUEUED }, () => company.operation('stock.adjust', payload));
  await storeQueue(page, company.id, queue);
  await page.reload();

  await button(page, 'Offline · 5,000 pending').click();
  const rows = text(page, /^Change \d+$/);
  await rows.first().hover();
  expect(await rows.count()).toBeLessThan(60);
  await expect(async () => {
    await page.mouse.wheel(0, 400_000);
    await expect(text(page, 'Change 5000')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(60);

  await device.goOnline();
  await expect(text(page, 'Nothing pending')).toBeVisible({ timeout: 60_000 });
  expect(await company.quantity(bolt, zoneA)).toBe(50 + QUEUED);
});
