import { button, openTab } from '../shell/controls';
import { adjust, expectQuantity, openItem, openZone, row, ZONE_A } from '../stock/screens';
import { ApiUser, expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 3: +50 received shows in the zone, and as one adjustment by this user', async ({
  device,
  page,
  server,
}) => {
  const company = await (await ApiUser.signIn(server, OWNER)).createCompany('North Goods');
  const zoneA = await company.addZone(await company.addBranch('Depot'), 'A', {
    aisle: '3',
    shelf: '2',
  });
  const bolt = await company.addItem('Bolt M6');
  await device.enter(OWNER, 'North Goods');

  await openItem(page, 'Bolt M6');
  await adjust(page, 'Received', 50);

  await openZone(page, 'Depot', ZONE_A);
  await expectQuantity(row(page, 'Bolt M6'), 50);
  await openTab(page, 'Activity');
  await expect(button(page, 'Synced')).toBeVisible();
  const adjustments = button(page, /Received/);
  await expect(adjustments).toHaveCount(1);
  await expect(adjustments).toContainText(/you · Received/);
  await expectQuantity(adjustments, '+50');
  expect(await company.quantity(bolt, zoneA)).toBe(50);
});
