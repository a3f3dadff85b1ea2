import { openScan, test, UNKNOWN_BARCODE } from '../scanning/fixtures';
import { button } from '../shell/controls';
import { expect } from '../support';

test('Check 10: staff who scan an unknown valid UPC see "Not found" and no create option', async ({
  device,
  page,
  camera,
  northGoods,
}) => {
  await northGoods.company.addMember('staff');
  await device.enter('staff@example.com', 'North Goods');
  camera.show(UNKNOWN_BARCODE);
  await openScan(page);
  await expect(page.getByText('Not found', { exact: true })).toBeVisible();
  await expect(button(page, /create/i)).toHaveCount(0);
});
