import { button, openTab, text } from '../shell/controls';
import { expectQuantity, fillTransfer, openItem, save, shelf, total } from '../stock/screens';
import { expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 8: of two offline transfers of the same 25, one is applied and one is rejected', async ({
  device: first,
  openDevice,
  northGoods: { company, shop, bolt, zoneA, zoneB },
}) => {
  await company.adjust(bolt, zoneA, -25);
  const zoneC = await company.addZone(shop, 'C');
  const second = await openDevice();
  for (const [one, zone] of [
    [first, 'B'],
    [second, 'C'],
  ] as const) {
    await one.enter(OWNER, company.name);
    await one.goOffline();
    await openItem(one.page, 'Bolt M6');
    await fillTransfer(one.page, 25, zone);
    await save(one.page);
    await expectQuantity(shelf(one.page, 'Shop', zone), 25);
  }

  await Promise.all([first.goOnline(), second.goOnline()]);
  const arrived = async () => [
    await company.quantity(bolt, zoneB),
    await company.quantity(bolt, zoneC),
  ];
  await expect.poll(arrived).toContain(25);
  const [inB, inC] = await arrived();
  expect(inB! + inC!).toBe(25);
  const [loser, kept, reverted] = inB ? [second, 'B', 'C'] : [first, 'C', 'B'];

  await expect(button(loser.page, '1 rejected')).toBeVisible();
  await expect(shelf(loser.page, 'Shop', reverted)).toHaveCount(0);
  for (const { page } of [first, second]) {
    await expectQuantity(shelf(page, 'Shop', kept), 25);
    await expectQuantity(total(page), 25);
  }
  await openTab(loser.page, 'Settings');
  await expect(text(loser.page, /^Transfer 25 Bolt M6$/)).toBeVisible();
  await expect(text(loser.page, 'Only 0 available').last()).toBeVisible();
});
