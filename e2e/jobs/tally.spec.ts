import { labelLinkOf } from '@mbi/domain';

import {
  expectHolding,
  expectReady,
  openScan,
  pass,
  TAPE_BARCODE,
  test,
  typeAsScanner,
  UNKNOWN_BARCODE,
} from '../scanning/fixtures';
import { answer, button, field, heading, openTab, text } from '../shell/controls';
import { choice, openZone, row, sheet, ZONE_A } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER, SCREENS } from '../support';

let tape, washer, inZoneA;

const review = page => button(page, /^Review/).click();

async function start(page, purpose) {
  await button(page, purpose).click();
  await expectReady(page);
}

async function set(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
  await button(page, 'Set').click();
  await expect(sheet(page)).toHaveCount(0);
}

test.beforeEach(async ({ device, page, northGoods: { company, zoneA } }) => {
  tape = await company.addItem('Packing tape', { barcode: TAPE_BARCODE });
  washer = await company.addItem('Washer M6', { sku: 'WSH-6' });
  await company.adjust(washer, zoneA, 8);
  inZoneA = (...itemIds) => Promise.all(itemIds.map(itemId => company.quantity(itemId, zoneA)));
  await device.enter(OWNER, 'North Goods');
  await openZone(page, 'Depot', ZONE_A);
});

test('a delivery is scanned, found and typed, and Undo gives its lines back', async ({
  page,
  camera,
  northGoods: { bolt, company },
}) => {
  await start(page, 'Receive');
  camera.show(BOLT_BARCODE);
  await row(page, 'Bolt M6').click();
  await set(page, { Quantity: 2 });
  // A code that stays in view counts once, also after its number was typed.
  await expectHolding(page);
  camera.show();
  await button(page, 'Find item').click();
  await row(page, 'Washer M6').click();
  await choice(page, 'Cases × size').click();
  await set(page, { Cases: 3, 'Per case': 12 });
  await button(page, 'Type a code').click();
  await field(page, 'Barcode').fill(TAPE_BARCODE);
  await button(page, 'Add').click();

  await button(page, 'Review 3').click();
  await expect(row(page, 'Washer M6')).toContainText('Book 8 → 44');
  await field(page, 'Note').fill('Delivery 118');
  await button(page, 'Receive 39 units').click();
  await expect.poll(() => inZoneA(bolt, tape, washer)).toEqual([52, 1, 44]);
  const { entries } = await company.user.call('GET', `/companies/${company.id}/activity?limit=3`);
  const { tallyId } = entries[0].after;
  expect(entries).toMatchObject(Array(3).fill({ after: { note: 'Delivery 118', tallyId } }));

  await button(page, 'Undo').click();
  await expect.poll(() => inZoneA(bolt, tape, washer)).toEqual([50, 0, 8]);
  await expect(button(page, 'Receive 39 units')).toBeEnabled();
  await expect(field(page, 'Note')).toHaveValue('Delivery 118');
});

test('hardware scans count on the review, over a typed number, and in its pickers', async ({
  page,
}) => {
  await start(page, 'Receive');
  for (const code of [BOLT_BARCODE, '4006381333932', BOLT_BARCODE]) await typeAsScanner(page, code);
  await expect(button(page, /1 code set aside/)).toContainText('Invalid barcode');
  await button(page, 'Find item').click();
  await heading(page, 'Choose an item').waitFor();
  await typeAsScanner(page, BOLT_BARCODE);
  await button(page, 'Cancel').click();
  await review(page);
  await row(page, 'Bolt M6').waitFor();
  await typeAsScanner(page, BOLT_BARCODE);
  await button(page, 'Receive 4 units').waitFor();

  await row(page, 'Bolt M6').click();
  await field(page, 'Quantity').fill('20');
  await typeAsScanner(page, BOLT_BARCODE);
  await expect(text(page, 'with 1 just scanned')).toBeVisible();
  await set(page, {});
  await row(page, 'Into').click();
  await heading(page, 'Receive into').waitFor();
  await typeAsScanner(page, BOLT_BARCODE);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Receive 22 units')).toBeEnabled();
});

test('a count keeps the time of its scans, also when a line is set unchanged', async ({
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await start(page, 'Count');
  for (let scans = 0; scans < 20; scans++) await typeAsScanner(page, BOLT_BARCODE);
  await review(page);
  await expect(row(page, 'Bolt M6')).toContainText('Book 50 · 30 missing');
  await company.adjust(bolt, zoneA, -3);
  await expect(row(page, 'Bolt M6')).toContainText('−3 since the scan');
  await row(page, 'Bolt M6').click();
  await set(page, {});
  await button(page, 'Save count').click();
  await expect.poll(() => inZoneA(bolt, washer)).toEqual([17, 8]);
});

test('the Scan tab opens on Look up, and labels take a count from shelf to shelf', async ({
  page,
  camera,
  northGoods: { bolt, zoneA, zoneB },
}) => {
  const labelOf = (id: string) => labelLinkOf('https://stock.example.com', { kind: 'zone', id });
  await openScan(page);
  await choice(page, 'Count').click();
  await button(page, /which zone/).waitFor();
  await pass(page, camera, labelOf(zoneA));
  await pass(page, camera, BOLT_BARCODE);
  camera.show(labelOf(zoneB));
  await button(page, 'Save count').click();
  await expect(button(page, /^In Shop › B/)).toBeVisible();
  await expect.poll(() => inZoneA(bolt)).toEqual([1]);

  camera.show();
  await openTab(page, 'Items');
  await openScan(page);
  await expect(choice(page, 'Look up')).toBeChecked();
});

test('a tally outlives a reload offline, holds up no other purpose, and can change its own', async ({
  device,
  page,
  northGoods: { bolt },
}) => {
  await device.waitUntilInstalled();
  await device.goOffline();
  await start(page, 'Receive');
  await typeAsScanner(page, BOLT_BARCODE);
  await button(page, 'Review 1').waitFor();
  await page.goto('/');
  await expect(row(page, 'Receive')).toContainText('1 item');
  await openZone(page, 'Shop', 'B');
  await start(page, 'Count');
  await button(page, 'Back').click();
  await button(page, 'Receive').click();
  await answer(page, 'Review it');

  await button(page, 'Change purpose').click();
  await choice(page, 'Remove').click();
  await expect(button(page, 'Choose a reason')).toBeDisabled();
  await choice(page, 'Damaged').click();
  await button(page, 'Write off 1 unit').click();
  await device.goOnline();
  await expect.poll(() => inZoneA(bolt)).toEqual([49]);
});

test('a code that is left over is named, and its scans go to the item that is made for it', async ({
  page,
}) => {
  await start(page, 'Receive');
  for (const code of [UNKNOWN_BARCODE, `0${UNKNOWN_BARCODE}`, BOLT_BARCODE])
    await typeAsScanner(page, code);
  await button(page, 'Review 1').click();
  await button(page, 'Receive 1 unit').click();
  await expect(page.getByRole('status')).toContainText('1 unknown code left');
  await openTab(page, 'Branches');
  await button(page, /1 code left over/).click();
  await row(page, UNKNOWN_BARCODE).click();
  await button(page, 'Create item with this barcode').click();
  await field(page, 'Name').fill('Tissues');
  await page.keyboard.press('Enter');
  await expect(row(page, 'Tissues')).toContainText('Book 0 → 2');
  await expect(button(page, 'Receive 2 units')).toBeEnabled();
});

test('at 320 wide with long names, the frame and the end of the place stay in view', async ({
  page,
  camera,
  northGoods: { company, depot, zoneA },
}) => {
  const name = 'Stainless steel hexagon head bolts, A2, full thread';
  const updatedAt = new Date().toISOString();
  const rename = (kind, id) => company.operation(kind, { id, changes: { name }, updatedAt });
  await company.apply(
    rename('item.update', tape),
    rename('zone.update', zoneA),
    rename('branch.update', depot),
  );
  await page.setViewportSize(SCREENS.smallPhone);
  await start(page, 'Receive');
  // A thumb that rests on the screen does not stop the scanning.
  await page.mouse.move(10, 200);
  await page.mouse.down();
  for (const code of [UNKNOWN_BARCODE, BOLT_BARCODE]) await typeAsScanner(page, code);
  await pass(page, camera, TAPE_BARCODE);

  const picture = (await page.getByTestId('picture').boundingBox())!;
  const frameBottom = picture.y + picture.height * (0.5 + 0.28 / 2);
  expect((await row(page, name).boundingBox())!.y).toBeGreaterThan(frameBottom);
  const pill = button(page, /^Receive into/);
  const [place, around] = [
    await pill.getByText(/3·2$/).last().boundingBox(),
    await pill.boundingBox(),
  ];
  expect(place!.x + place!.width).toBeLessThan(around!.x + around!.width);
});
