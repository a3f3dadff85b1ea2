import { openScan, test } from '../scanning/fixtures';
import { button, field, heading, text } from '../shell/controls';
import { BOLT_BARCODE, expect, OWNER } from '../support';

test('Check 11: with camera permission denied, Scan explains and a manual lookup works', async ({
  openDevice,
  northGoods,
}) => {
  const device = await openDevice({ permissions: [] });
  const { page } = device;
  await device.enter(OWNER, northGoods.company.name);
  await openScan(page);
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(text(page, /give camera permission in the site settings/)).toBeVisible();
  await field(page, 'Barcode').fill(BOLT_BARCODE);
  await button(page, 'Look up').click();
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});
