import { button, heading } from '../shell/controls';
import { adjust, openItem, openZone, tapsFor, ZONE_A } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import { expectReady, openScan, pass, TAPE_BARCODE, test } from './fixtures';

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

for (const [job, reason, bolts] of [
  ['receiving', 'Received', 61],
  ['counting', 'Counted', 1],
]) {
  test(`${job} several items in a zone takes 3 taps`, async ({ page, camera, northGoods }) => {
    const { company, bolt, zoneA } = northGoods;
    const codes = [TAPE_BARCODE, '04904403'];
    const others = await Promise.all(codes.map(barcode => company.addItem(barcode, { barcode })));
    // The review starts on the reason that was used last.
    await openItem(page, 'Bolt M6');
    await adjust(page, reason, 10);
    await openZone(page, 'Depot', ZONE_A);

    const taps = await tapsFor(page, async () => {
      await button(page, 'Scan').click();
      for (const code of [BOLT_BARCODE, ...codes]) await pass(page, camera, code);
      await button(page, 'Review 3').click();
      await button(page, 'Save').click();
    });
    expect(taps).toBe(3);
    const held = () => Promise.all([bolt, ...others].map(id => company.quantity(id, zoneA)));
    await expect.poll(held).toEqual([bolts, 1, 1]);
  });
}
