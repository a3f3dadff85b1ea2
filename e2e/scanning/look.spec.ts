import { alert, button, field, text } from '../shell/controls';
import { inspect } from '../shell/inspection';
import { LOOKS } from '../shell/looks';
import { expect, OWNER } from '../support';
import { expectReady, openScan, test, typeAsScanner } from './fixtures';

for (const { title, device: openInLook } of LOOKS) {
  test.describe(title, () => {
    test.use({ device: openInLook });

    test('unknown and refused codes', async ({ device, page, northGoods }) => {
      await device.enter(OWNER, northGoods.company.name);
      await openScan(page);
      await expectReady(page);
      await typeAsScanner(page, 'https://example.com/recipes');
      await text(page, /^This QR code/).waitFor();
      await inspect(page, 'refused code');
      await typeAsScanner(page, '14006381333938');
      await button(page, 'Add to an existing item').waitFor();
      await inspect(page, 'unknown code');
      await button(page, 'Create item with this barcode').click();
      await field(page, 'Name').fill('Bolts');
      await button(page, 'Save').click();
      await expect(alert(page, 'Enter the number of units')).toBeInViewport();
      await inspect(page, 'new item from a case');
    });
  });
}
