import { button, openTab } from '../shell/controls';
import { expectQuantity, fillTransfer, openItem, save, shelf, ZONE_A } from '../stock/screens';
import { expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 5: 20 of 50 move from A to B in Shop, as one transfer entry', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA, zoneB },
}) => {
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await fillTransfer(page, 20);
  await save(page);

  await expectQuantity(shelf(page, 'Depot', ZONE_A), 30);
  await expectQuantity(shelf(page, 'Shop', 'B'), 20);
  await openTab(page, 'Activity');
  await expect(button(page, 'Synced')).toBeVisible();
  await expect(button(page, /Transfer/)).toHaveCount(1);
  await expect(button(page, /Transfer/)).toContainText('Depot, A 3·2 → Shop, B');
  expect(await company.quantity(bolt, zoneA)).toBe(30);
  expect(await company.quantity(bolt, zoneB)).toBe(20);
});
