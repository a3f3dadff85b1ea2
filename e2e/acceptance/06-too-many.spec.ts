import { alert, button, field } from '../shell/controls';
import { openZone, ZONE_A } from '../stock/screens';
import { expect, OWNER, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 6: a transfer of 31 from 30 has Save disabled, and says 30 available', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA, zoneB },
}) => {
  await company.transfer(bolt, zoneA, zoneB, 20);
  await device.enter(OWNER, company.name);
  await openZone(page, 'Depot', ZONE_A);
  await button(page, 'Transfer Bolt M6').click();

  await field(page, 'Quantity').fill('31');
  await page.keyboard.press('Enter');
  await expect(alert(page, '30 available')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await field(page, 'Quantity').fill('30');
  await expect(button(page, 'Save')).toBeEnabled();
});
