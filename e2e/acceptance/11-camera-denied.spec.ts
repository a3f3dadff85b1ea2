import { openScan } from '../scanning/fixtures';
import { button, field, heading, text } from '../shell/controls';
import { BOLT_BARCODE, chromiumOptions, expect, OWNER, test } from '../support';

// The whole browser, so that the refusal is Chromium's own.
test.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
  ]),
});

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
