import { alert, answer, button, openTab, text } from '../shell/controls';
import { fillIn, row } from '../stock/screens';
import { expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 4: an item with barcode 4006381333932 is blocked with "Invalid barcode"', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await openTab(page, 'Items');
  await button(page, 'Add item').click();
  await fillIn(page, { Name: 'Nut M6', Barcode: '4006381333932' });
  await button(page, 'Save').click();

  await expect(alert(page, 'Invalid barcode')).toBeVisible();
  await expect(text(page, 'The last digit does not match')).toBeVisible();

  await button(page, 'Cancel').click();
  await answer(page, 'Discard');
  await expect(row(page, 'Bolt M6')).toBeVisible();
  await expect(row(page, 'Nut M6')).toHaveCount(0);
});
