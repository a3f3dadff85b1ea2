import { button, field, heading, openTab, text } from '../shell/controls';
import { expectQuantity, openItem, openZone, row, total, ZONE_A } from '../stock/screens';
import { BOLT_BARCODE, expect, OWNER } from '../support';
import { expectReady, openScan, TAPE_BARCODE, test, typeAsScanner } from './fixtures';

test.beforeEach(({ device, northGoods }) => device.enter(OWNER, northGoods.company.name));

test('four scans in a row each open their item, and press no button', async ({
  page,
  northGoods,
}) => {
  await northGoods.company.addItem('Packing tape', { barcode: TAPE_BARCODE });
  await openScan(page);
  await page.getByRole('tab', { name: 'Settings' }).focus();
  await typeAsScanner(page, '73513538');
  await expect(text(page, /^The last digit does not match/)).toBeVisible();
  for (let round = 0; round < 2; round++) {
    await typeAsScanner(page, BOLT_BARCODE, { ending: '\n\n' });
    await expect(heading(page, 'Bolt M6')).toBeVisible();
    await button(page, 'Back').focus();
    await typeAsScanner(page, TAPE_BARCODE);
    await expect(heading(page, 'Packing tape')).toBeVisible();
  }
});

test('a tally counts each scan once, however the scanner is set up', async ({ page }) => {
  await openZone(page, 'Depot', ZONE_A);
  await button(page, 'Receive').click();
  await expectReady(page);
  const scans = [
    [BOLT_BARCODE, { ending: '\t' }],
    [BOLT_BARCODE, { ending: '' }],
    [BOLT_BARCODE, { ending: '\n\n' }],
    [`]E0${BOLT_BARCODE}`, {}],
    [BOLT_BARCODE, { digitKeys: 'à&é"\'(-è_ç' }],
  ] as const;
  for (const [index, [code, setUp]] of scans.entries()) {
    await typeAsScanner(page, code, setUp);
    await expectQuantity(row(page, 'Bolt M6'), index + 1);
  }
});

test('a scan while Adjust is open saves nothing, and sounds unlike a good one until muted', async ({
  page,
}) => {
  const played = await page.evaluateHandle(() => {
    const lengths: number[] = [];
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      lengths.push(this.buffer!.duration);
      start.call(this);
    };
    return lengths;
  });
  await openItem(page, 'Bolt M6');
  await button(page, 'Adjust').click();
  await field(page, 'Quantity').fill('7');
  await typeAsScanner(page, '00123457');
  await expect(text(page, 'That scan was not used')).toBeVisible();
  await expect(field(page, 'Quantity')).toHaveValue('7');
  await button(page, 'Save').click();
  await expectQuantity(total(page), 57);

  await openScan(page);
  await expectReady(page);
  await typeAsScanner(page, BOLT_BARCODE);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await openTab(page, 'Settings');
  await button(page, /^Scan sounds/).click();
  await expect(button(page, /^Scan sounds/)).toContainText('Off');
  await openScan(page);
  await expectReady(page);
  await typeAsScanner(page, BOLT_BARCODE);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  const [bad, good, ...more] = await played.jsonValue();
  expect([bad! > 2 * good!, more]).toEqual([true, []]);
});
