import { button, field, heading, openTab, text } from '../shell/controls';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import {
  cameraState,
  expectHolding,
  expectReady,
  openScan,
  TAPE_BARCODE,
  test,
  typeAsScanner,
  UNKNOWN_BARCODE,
} from './fixtures';

const CASE = '10049000000440';
const OWN_CODE = { text: '00000017', symbology: 'ean8' };

test.beforeEach(async ({ device, northGoods: { company } }) => {
  await company.addItem('Packing tape', { barcode: `0${TAPE_BARCODE}` });
  const id = await company.addItem('Cola', { barcode: '049000000443' });
  await company.apply(company.operation('item.addBarcode', { id, barcode: CASE, units: 24 }));
  await company.addItem('Gum', { barcode: '73513537' });
  await company.addItem('Scones', { sku: OWN_CODE.text });
  await device.enter(OWNER, 'North Goods');
});

test('each kind of barcode is read, offline after a reload, without having scanned before', async ({
  device,
  page,
  camera,
}) => {
  await device.waitUntilInstalled();
  await device.goOffline();
  await page.reload();
  for (const [code, name] of [
    [BOLT_BARCODE, 'Bolt M6'],
    [TAPE_BARCODE, 'Packing tape'],
    ['04904403', 'Cola'],
    ['73513537', 'Gum'],
    [CASE, 'Cola'],
    [OWN_CODE, 'Scones'],
  ]) {
    camera.show(code);
    await openScan(page);
    await expect(heading(page, name)).toBeVisible();
  }
});

test('a code that stays in view opens its item once, and the camera rests meanwhile', async ({
  page,
  camera,
}) => {
  camera.show(BOLT_BARCODE);
  await openScan(page);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await expect.poll(() => cameraState(page)).toBe('ended');

  await button(page, 'Adjust').click();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expectHolding(page);
  camera.show();
  await expectReady(page);
  await expect(button(page, /Bolt M6.*Last scanned/)).toBeVisible();
  camera.show(BOLT_BARCODE);
  await expect(heading(page, 'Bolt M6')).toBeVisible();

  await openTab(page, 'Items');
  await openScan(page);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});

test('of two codes in view, the one nearest the centre opens', async ({ page, camera }) => {
  camera.show({ text: BOLT_BARCODE, y: -200 }, { text: TAPE_BARCODE, y: 30 });
  await openScan(page);
  await expect(heading(page, 'Packing tape')).toBeVisible();
});

test('an unknown code leads through a new item straight to receiving it', async ({
  page,
  camera,
}) => {
  camera.show(UNKNOWN_BARCODE);
  await openScan(page);
  await button(page, 'Create item with this barcode').click();
  await expect(field(page, 'Barcode')).toHaveValue(UNKNOWN_BARCODE);
  await field(page, 'Name').fill('Tissues');
  await button(page, 'Save').click();
  const sheet = page.getByRole('dialog', { name: 'Adjust' });
  await expect(sheet.getByRole('radio', { name: 'Received' })).toBeChecked();
  await expect(sheet).toContainText('Tissues');
});

test('an archived item opens, marked as archived', async ({ page, northGoods }) => {
  const { company, bolt } = northGoods;
  await company.apply(company.operation('item.archive', { id: bolt }));
  await openScan(page);
  await typeAsScanner(page, BOLT_BARCODE);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await expect(text(page, /archived/i).first()).toBeVisible();
});

test('a mistyped code is refused with its cause, and the next code replaces it', async ({
  page,
}) => {
  await openScan(page);
  const entry = field(page, 'Barcode');
  await entry.fill('4006381333932');
  await entry.press('Enter');
  await expect(text(page, /^Invalid barcode$/)).toBeVisible();
  await expect(text(page, /^The last digit/)).toBeVisible();
  await expect(entry).toHaveValue('4006381333932');
  await typeAsScanner(page, '4 006381-333931');
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});

test('the item form takes its barcode from the camera, and keeps what was typed', async ({
  page,
  camera,
}) => {
  await openTab(page, 'Items');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Tissues');
  camera.show(UNKNOWN_BARCODE);
  await button(page, 'Scan barcode').click();
  await expect(field(page, 'Barcode')).toHaveValue(UNKNOWN_BARCODE);
  await expect(field(page, 'Name')).toHaveValue('Tissues');
});

test('the camera starts by itself once the permission is given', async ({ openDevice }) => {
  const other = await openDevice({ permissions: [] });
  await other.enter(OWNER, 'North Goods');
  await openScan(other.page);
  await expect(text(other.page, 'Camera access is off')).toBeVisible();
  await other.context.grantPermissions(['camera']);
  await expectReady(other.page);
});

test('at a plain http address, Scan says that the camera needs https', async ({ openDevice }) => {
  const other = await openDevice({ insecure: true });
  await other.enter(OWNER, 'North Goods');
  await openScan(other.page);
  await expect(text(other.page, 'The camera needs https')).toBeVisible();
  await expect(field(other.page, 'Barcode')).toBeVisible();
});
