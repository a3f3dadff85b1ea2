import { typeAsScanner } from '../scanning/hardwareScanner';
import { alert, answer, button, field, heading, openTab, text } from '../shell/controls';
import { BOLT_BARCODE, expect, OWNER, test } from '../support';
import {
  choice,
  fillIn,
  openBranch,
  openItem,
  openTabHome,
  openZone,
  row,
  save,
  ZONE_A,
} from './screens';

const TAPE_BARCODE = '050000463916';

test.beforeEach(({ device, northGoods }) => device.enter(OWNER, northGoods.company.name));

test('an edit sends only its fields, so a colleague’s rename survives', async ({
  page,
  northGoods: { company, bolt },
}) => {
  await openItem(page, 'Bolt M6');
  await button(page, 'Edit').click();
  await fillIn(page, { SKU: 'BLT-M6' });
  const updatedAt = new Date().toISOString();
  await company.apply(
    company.operation('item.update', { id: bolt, changes: { name: 'Hex bolt M6' }, updatedAt }),
  );
  await save(page);
  await expect(heading(page, 'Hex bolt M6')).toBeVisible();
  await expect(text(page, `BLT-M6 · ${BOLT_BARCODE}`)).toBeVisible();
  await expect(text(page, 'SKU none → BLT-M6')).toBeVisible();
});

test('the barcode of an archived item says so, in any of its forms, and opens it', async ({
  page,
  northGoods: { company },
}) => {
  const id = await company.addItem('Packing tape', { barcode: TAPE_BARCODE });
  await company.apply(company.operation('item.archive', { id }));
  await openTab(page, 'Items');
  await expect(page.getByRole('checkbox', { name: 'Archived' })).toBeVisible();
  await button(page, 'Add item').click();
  await fillIn(page, { Name: 'Tape', Barcode: '14006381333938' });
  await button(page, 'Save').click();
  await expect(alert(page, 'Invalid barcode')).toBeVisible();
  await expect(text(page, 'a case’s code')).toBeVisible();

  await fillIn(page, { Barcode: `0${TAPE_BARCODE}` });
  await expect(text(page, 'a case’s code')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(alert(page, 'Used by Packing tape (archived)')).toBeVisible();
  await button(page, 'Open Packing tape').click();
  await answer(page, 'Discard');
  await expect(heading(page, 'Packing tape')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, /^Archived$/)).toHaveCount(0);
});

for (const focused of ['Name', 'Barcode']) {
  test(`a hardware scanner typing into ${focused} fills the barcode and saves nothing yet`, async ({
    page,
  }) => {
    await openTab(page, 'Items');
    await button(page, 'Add item').click();
    await field(page, focused).click();
    await typeAsScanner(page, TAPE_BARCODE);
    await expect(field(page, 'Barcode')).toHaveValue(TAPE_BARCODE);
    await expect(field(page, 'Name')).toBeFocused();

    await page.keyboard.insertText('Packing tape');
    await button(page, 'Save').click();
    await expect(heading(page, 'Packing tape')).toBeVisible();
    await expect(text(page, TAPE_BARCODE)).toBeVisible();
  });
}

test('what is typed the moment a field takes the focus is kept', async ({ page }) => {
  await openTab(page, 'Items');
  await button(page, 'Add item').click();
  await field(page, 'Unit').evaluate(async (input: HTMLInputElement) => {
    input.focus();
    document.execCommand('insertText', false, 'bo');
    await new Promise(resolve => setTimeout(resolve));
  });
  await page.keyboard.type('x');
  await expect(field(page, 'Unit')).toHaveValue('box');
});

test('an item with stock cannot be deleted, and is archived instead', async ({ page }) => {
  await openItem(page, 'Bolt M6');
  await button(page, 'Edit').click();
  await button(page, 'Delete item').click();
  await expect(text(page, 'Bolt M6 still has 50 in stock, so it cannot be deleted')).toBeVisible();
  await answer(page, 'Archive item');
  await expect(text(page, /^Archived$/)).toBeVisible();

  await button(page, 'Adjust').click();
  await field(page, 'Quantity').fill('1');
  await expect(alert(page, 'stock can move out but not in')).toBeVisible();
  await field(page, 'Quantity').clear();
  await button(page, 'Close').click();

  await openTabHome(page, 'Items');
  await expect(row(page, 'Bolt M6')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(row(page, 'Bolt M6')).toBeVisible();
});

test('a zone with stock can be neither archived nor deleted, and an empty one can', async ({
  page,
}) => {
  await openZone(page, 'Depot', ZONE_A);
  await button(page, 'Edit').click();
  await button(page, 'Archive zone').click();
  await expect(text(page, 'Empty it before archiving it')).toBeVisible();
  await button(page, 'Delete zone').click();
  await expect(text(page, 'Move the stock out first')).toBeVisible();
  await button(page, 'Cancel').click();

  await openZone(page, 'Shop', 'B');
  await button(page, 'Edit').click();
  await button(page, 'Delete zone').click();
  await answer(page, 'Delete zone');
  await expect(heading(page, 'Shop')).toBeVisible();
  await expect(text(page, 'No zones yet')).toBeVisible();
});

test('a second zone in the same place is refused', async ({ page }) => {
  await openBranch(page, 'Depot');
  await button(page, 'Add zone').click();
  await button(page, 'Save').click();
  await expect(alert(page, 'Enter a name')).toBeVisible();
  await fillIn(page, { Name: 'a', Aisle: '3', Shelf: '2' });
  await button(page, 'Save').click();
  await expect(alert(page, `Depot already has the zone ${ZONE_A}`)).toBeVisible();
});

test('a branch is renamed, archived, restored and deleted', async ({ page }) => {
  await openBranch(page, 'Shop');
  await button(page, 'Edit').click();
  await fillIn(page, { Name: 'Kiosk' });
  await choice(page, 'Other').click();
  await save(page);
  await expect(text(page, /^Other ·.* 0 units$/)).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, 'Archive branch').click();
  await answer(page, 'Archive branch');
  await expect(heading(page, 'Kiosk')).toBeVisible();
  await expect(button(page, 'Add zone')).toHaveCount(0);
  await button(page, 'Restore').click();
  await expect(button(page, 'Add zone')).toBeVisible();

  await button(page, 'Edit').click();
  await fillIn(page, { Name: 'Half typed' });
  await button(page, 'Delete branch').click();
  await answer(page, 'Delete branch');
  await expect(row(page, 'Depot')).toBeVisible();
  await expect(row(page, 'Kiosk')).toHaveCount(0);
});

test('a record that another device deletes says so where it is open', async ({
  page,
  northGoods: { company, zoneB },
}) => {
  await openZone(page, 'Shop', 'B');
  await company.apply(company.operation('zone.delete', { id: zoneB }));
  await expect(text(page, 'This zone was deleted')).toBeVisible();
  await expect(button(page, 'Add item here')).toHaveCount(0);
});
