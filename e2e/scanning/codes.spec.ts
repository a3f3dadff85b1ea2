import { labelLinkOf } from '@mbi/domain';

import { alert, button, field, heading, text } from '../shell/controls';
import { openItem, row, save, tapsFor } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import { expectReady, openScan, TAPE_BARCODE, test, typeAsScanner } from './fixtures';

const CASE = '14006381333938';
const PACK_SIZE = 'How many in this pack?';
const CARTON = [
  { text: BOLT_BARCODE, y: -70 },
  { text: CASE, y: 90 },
];

test.beforeEach(({ device, northGoods }) => device.enter(OWNER, northGoods.company.name));

test('a carton’s code is taught offline in 3 taps, and is never asked about again', async ({
  device,
  page,
  camera,
}) => {
  await device.waitUntilInstalled();
  await device.goOffline();
  camera.show(...CARTON);
  await openScan(page);
  await expect(text(page, `${CASE} · a case’s code`)).toBeVisible();
  const taps = await tapsFor(page, async () => {
    await button(page, 'Add to an existing item').click();
    await row(page, 'Bolt M6').first().click();
    await expect(field(page, PACK_SIZE)).toBeFocused();
    await expect(field(page, PACK_SIZE)).toHaveValue('');
    await expect(button(page, 'Save')).toBeDisabled();
    await page.keyboard.type('12');
    await save(page);
  });
  expect(taps).toBe(3);
  await expect(heading(page, 'Bolt M6')).toBeVisible();

  await page.goto('/scan');
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Bolt M6.*pack of 12/)).toBeVisible();
});

test('a label opens its item or its zone, and any other QR code is passed over', async ({
  page,
  camera,
  northGoods: { bolt, zoneB },
}) => {
  const origin = 'https://stock.example.com';
  const label = (kind, id) => ({
    text: labelLinkOf(origin, { kind, id }),
    modulePixels: 4,
    y: 150,
  });
  const recipe = { text: 'https://example.com/recipes', modulePixels: 4, y: -30 };
  camera.show(recipe, label('item', bolt));
  await openScan(page);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  camera.show(label('zone', zoneB));
  await button(page, 'Back').click();
  await expect(heading(page, 'B')).toBeVisible();
  camera.show(label('zone', crypto.randomUUID()));
  await button(page, 'Back').click();
  await expect(text(page, /^This label is not in this company$/)).toBeVisible();
});

test('a further code is scanned into the item form, and a repeat names its holder', async ({
  page,
  camera,
  northGoods: { company },
}) => {
  await company.addItem('Packing tape', { barcode: TAPE_BARCODE });
  await openItem(page, 'Bolt M6');
  await button(page, 'Edit').click();
  await button(page, 'Scan a further code').click();
  await expectReady(page);
  camera.show(CASE);
  await expect(field(page, PACK_SIZE)).toBeFocused();
  await field(page, PACK_SIZE).fill('24');
  await typeAsScanner(page, TAPE_BARCODE);
  await button(page, 'Save').click();
  await expect(alert(page, 'Used by Packing tape')).toBeVisible();
  await button(page, `Remove ${TAPE_BARCODE}`).click();
  await save(page);

  await button(page, 'Edit').click();
  await expect(row(page, CASE)).toContainText('24');
  await expect(field(page, 'Barcode')).toHaveValue(BOLT_BARCODE);
});
