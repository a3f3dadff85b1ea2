import { LAST_OWNER_MESSAGE } from '@mbi/domain';

import { alert, button, openSetting } from '../shell/controls';
import { expect, OWNER, test } from '../support';

test('Check 12: the only owner cannot change their own role', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, 'North Goods');
  await openSetting(page, 'Members');
  await button(page, /\(you\)/).click();
  await page.getByRole('radio', { name: /^Admin/ }).click();
  await button(page, 'Save').click();

  await expect(alert(page, LAST_OWNER_MESSAGE)).toBeVisible();
  expect(await northGoods.company.user.call('GET', '/companies')).toMatchObject({
    companies: [{ role: 'owner' }],
  });
});
