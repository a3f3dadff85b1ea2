import { button, heading, openTab, text } from '../shell/controls';
import { expectQuantity, fillIn, row, save, total, ZONE_A } from '../stock/screens';
import { ApiUser, BOLT_BARCODE, expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 2: the owner adds Depot, zone A and Bolt M6, whose detail shows quantity 0', async ({
  device,
  page,
  server,
}) => {
  await (await ApiUser.signIn(server, OWNER)).createCompany('North Goods');
  await device.enter(OWNER, 'North Goods');

  await button(page, 'Add branch').click();
  await fillIn(page, { Name: 'Depot' });
  await save(page);
  await row(page, 'Depot').click();
  await button(page, 'Add zone').click();
  await fillIn(page, { Name: 'A', Aisle: '3', Shelf: '2' });
  await save(page);
  await expectQuantity(row(page, ZONE_A), 0);

  await openTab(page, 'Items');
  await expect(text(page, 'No items yet')).toBeVisible();
  await button(page, 'Add item').click();
  await fillIn(page, { Name: 'Bolt M6', Barcode: BOLT_BARCODE });
  await save(page);

  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await expect(text(page, BOLT_BARCODE)).toBeVisible();
  await expectQuantity(total(page), 0);
  await openTab(page, 'Branches');
  await button(page, 'Back').click();
  await expect(row(page, 'Depot')).toContainText('Warehouse · 1 zone');
  await expect(button(page, 'Synced')).toBeVisible();
});
