import { button } from '../shell/controls';
import { adjust, clock, expectQuantity, openItem, total } from '../stock/screens';
import { expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

const WITHIN_TEN_SECONDS = { timeout: 10_000 };

test('Check 7: −5 made in airplane mode is 1 pending, and then reaches a second device', async ({
  device,
  page,
  openDevice,
  northGoods: { company, bolt, zoneA },
}) => {
  await company.adjust(bolt, zoneA, -20);
  const second = await openDevice();
  for (const one of [device, second]) {
    await one.enter(OWNER, company.name);
    await openItem(one.page, 'Bolt M6');
  }

  await device.goOffline();
  await adjust(page, 'Sold', '-5');
  await expect(button(page, /1 pending/)).toBeVisible();
  await expectQuantity(total(page), 25);
  await expect(clock(total(page))).toBeVisible();
  await expectQuantity(total(second.page), 30);

  await device.goOnline();
  await Promise.all([
    expect(button(page, /1 pending/)).toHaveCount(0, WITHIN_TEN_SECONDS),
    expect(total(second.page)).toHaveText(/^25\D/, WITHIN_TEN_SECONDS),
  ]);
  await expect(clock(page)).toHaveCount(0);
});
