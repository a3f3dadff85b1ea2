import { heading } from '../shell/controls';
import { openZone, tapsFor, ZONE_A } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import { expectReady, openScan, test } from './fixtures';

test.beforeEach(async ({ device, northGoods }) => {
  await device.enter(OWNER, northGoods.company.name);
});

test('a live camera is 1 tap from anywhere, and a barcode in view 0 from Item detail', async ({
  page,
  camera,
}) => {
  const reachCamera = () => openScan(page).then(() => expectReady(page));
  await openZone(page, 'Depot', ZONE_A);
  expect(await tapsFor(page, reachCamera)).toBe(1);

  const taps = await tapsFor(page, async () => {
    camera.show(BOLT_BARCODE);
    await expect(heading(page, 'Bolt M6')).toBeVisible();
  });
  expect(taps).toBe(0);

  camera.show();
  expect(await tapsFor(page, reachCamera)).toBe(1);
});
