import { answer, button, field, heading, text } from '../shell/controls';
import { choice, openZone, ZONE_A } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import {
  expectHolding,
  expectReady,
  openScan,
  pass,
  TAPE_BARCODE,
  test,
  typeAsScanner,
  UNKNOWN_BARCODE,
} from './fixtures';

let tape, washer, inZoneA;

const choose = (page, name) => choice(page, name).click();
const line = (page, name) => button(page, new RegExp(`^${name}`));

async function review(page, kind) {
  await button(page, /^Review/).click();
  if (kind) await choose(page, kind);
}

async function setLine(page, name, quantity) {
  await line(page, name).click();
  await field(page, 'Quantity').fill(String(quantity));
  await button(page, 'Set').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(async ({ device, page, northGoods: { company, zoneA } }) => {
  tape = await company.addItem('Packing tape', { barcode: TAPE_BARCODE });
  washer = await company.addItem('Washer M6', { sku: 'WSH-6' });
  await company.adjust(washer, zoneA, 8);
  inZoneA = (...itemIds) => Promise.all(itemIds.map(itemId => company.quantity(itemId, zoneA)));
  await device.enter(OWNER, 'North Goods');
  await openZone(page, 'Depot', ZONE_A);
  await button(page, 'Scan').click();
  await expectReady(page);
});

test('several items are received with one note, and one Undo takes them all back', async ({
  page,
  camera,
  northGoods: { bolt, company },
}) => {
  for (const code of [BOLT_BARCODE, BOLT_BARCODE, TAPE_BARCODE]) await pass(page, camera, code);
  await button(page, 'Find item').click();
  await page.getByRole('searchbox').fill('wsh-6');
  await page.keyboard.press('Enter');
  await line(page, 'Washer M6.*Latest').click();
  await choose(page, 'Cases × size');
  await field(page, 'Cases').fill('3');
  await field(page, 'Per case').fill('12');
  await button(page, 'Set').click();

  await review(page);
  await expect(line(page, 'Bolt M6')).toContainText('Book 50 → 52');
  await expect(line(page, 'Washer M6')).toContainText('Book 8 → 44');
  await field(page, 'Note').fill('Delivery 118');
  await button(page, 'Save').click();
  await button(page, 'Undo').click();

  const logged = async () => {
    const { entries } = await company.user.call('GET', `/companies/${company.id}/activity`);
    return entries
      .filter(({ after }) => after?.note || after?.undoes)
      .map(({ after }) => after.delta);
  };
  await expect
    .poll(async () => (await logged()).sort((a, b) => a - b))
    .toEqual([-36, -2, -1, 1, 2, 36]);
  expect(await inZoneA(bolt, tape, washer)).toEqual([50, 0, 8]);
});

test('a code that stays in view counts once, also after its number was typed', async ({
  page,
  camera,
}) => {
  camera.show(BOLT_BARCODE);
  await setLine(page, 'Bolt M6.*Latest', 20);
  await expectHolding(page);
  camera.show();
  await expectReady(page);
  await review(page);
  await expect(line(page, 'Bolt M6')).toContainText('Book 50 → 70');
});

test('20 are scanned, 3 are sold, and the tally is saved as a count: 17', async ({
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  for (let scans = 0; scans < 20; scans++) await typeAsScanner(page, BOLT_BARCODE);
  await review(page, 'Counted');
  await expect(line(page, 'Bolt M6')).toContainText('Book 50 · 30 missing');
  await company.adjust(bolt, zoneA, -3);
  await expect(line(page, 'Bolt M6')).toContainText('−3 since the scan');
  await expect(heading(page, 'Not scanned')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => inZoneA(bolt, washer)).toEqual([17, 8]);
});

test('a count sets an item that was not scanned, when the user says so', async ({
  page,
  northGoods: { bolt },
}) => {
  await typeAsScanner(page, BOLT_BARCODE);
  await review(page, 'Counted');
  await setLine(page, 'Washer M6', 0);
  await button(page, 'Save').click();
  await expect.poll(() => inZoneA(bolt, washer)).toEqual([1, 0]);
});

test('a transfer names the line that lacks stock, and is saved without it', async ({
  page,
  northGoods: { company, bolt, zoneB },
}) => {
  for (const code of [TAPE_BARCODE, BOLT_BARCODE]) await typeAsScanner(page, code);
  await review(page, 'Transfer');
  await expect(button(page, 'Save')).toBeDisabled();
  await choose(page, 'Shop › B');
  await expect(line(page, '.*Packing tape')).toContainText('Only 0 available');
  await expect(button(page, 'Save')).toBeDisabled();
  await line(page, '.*Packing tape').click();
  await button(page, 'Remove from tally').click();
  await button(page, 'Save').click();
  await expect.poll(() => company.quantity(bolt, zoneB)).toBe(1);
  expect(await inZoneA(bolt)).toEqual([49]);
});

test('a tally and what was chosen for it survive a restart, offline', async ({
  device,
  page,
  northGoods: { bolt },
}) => {
  await device.waitUntilInstalled();
  await device.goOffline();
  await typeAsScanner(page, BOLT_BARCODE);
  await review(page, 'Sold');
  await setLine(page, 'Bolt M6', 5);
  await page.goto('/');
  await openScan(page);
  await line(page, '.*Unsaved tally').click();
  await review(page);
  await expect(line(page, 'Bolt M6')).toContainText('Book 50 → 45');
  await button(page, 'Save').click();
  await device.goOnline();
  await expect.poll(() => inZoneA(bolt)).toEqual([45]);
});

test('unknown codes outlast the save, and their scans go to a new or a chosen item', async ({
  page,
  northGoods: { bolt },
}) => {
  for (const code of [UNKNOWN_BARCODE, UNKNOWN_BARCODE, '04904403', BOLT_BARCODE]) {
    await typeAsScanner(page, code);
  }
  await expect(text(page, '2 unknown codes set aside')).toBeVisible();
  await review(page);
  await button(page, 'Save').click();
  await button(page, 'Scan').click();
  await review(page);

  await line(page, `.*${UNKNOWN_BARCODE}`).click();
  await button(page, 'Create item with this barcode').click();
  await field(page, 'Name').fill('Tissues');
  await page.keyboard.press('Enter');
  await expect(line(page, 'Tissues')).toContainText('Book 0 → 2');
  await line(page, '.*04904403').click();
  await button(page, 'Count as another item').click();
  await line(page, 'Packing tape').click();
  await button(page, 'Save').click();
  await expect.poll(() => inZoneA(bolt, tape)).toEqual([51, 1]);
});

test('another zone does not take over an unsaved tally without a question', async ({
  page,
  northGoods: { zoneB },
}) => {
  await typeAsScanner(page, BOLT_BARCODE);
  await expect(button(page, 'Review 1')).toBeVisible();
  await page.goto(`/tally/${zoneB}`);
  await button(page, 'Discard it and start here').click();
  await answer(page, 'Discard tally');
  await expectReady(page);
  await expect(button(page, 'Review')).toBeDisabled();
});

test('in a short window, the frame’s corners lie under the lines', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 260 });
  await typeAsScanner(page, TAPE_BARCODE);
  const name = line(page, 'Packing tape').getByText('Packing tape');
  const cornerless = await name.screenshot({ style: '* { border-color: #0000 !important }' });
  expect(cornerless.equals(await name.screenshot())).toBe(true);
});

test('a thumb that rests on the screen does not stop the scanning', async ({ page, camera }) => {
  await page.mouse.move(10, 300);
  await page.mouse.down();
  await pass(page, camera, TAPE_BARCODE);
  await expect(line(page, 'Packing tape')).toBeVisible();
});
