import type { Outcome } from '@mbi/domain';

import { button, heading, openTab } from '../shell/controls';
import { expectQuantity, row, total, ZONE_A } from '../stock/screens';
import { expect, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 9: a viewer has no Adjust, Transfer or Add, and the server refuses their write', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  const asViewer = await company.addMember('viewer');
  await device.enter(asViewer.user.email, company.name);
  const expectNoControls = async (title: string) => {
    await expect(heading(page, title)).toBeVisible();
    await expect(button(page, /^(Adjust|Transfer|Add|Edit|Scan|Reverse)/)).toHaveCount(0);
  };

  await expectNoControls('Branches');
  await row(page, 'Depot').click();
  await expectNoControls('Depot');
  await row(page, ZONE_A).click();
  await expectNoControls(ZONE_A);
  await row(page, 'Bolt M6').click();
  await expectNoControls('Bolt M6');
  await expectQuantity(total(page), 50);
  await row(page, 'Received').click();
  await expectNoControls('Received');
  await openTab(page, 'Items');
  await expectNoControls('Items');

  const sale = asViewer.operation('stock.adjust', {
    itemId: bolt,
    zoneId: zoneA,
    delta: -1,
    reason: 'sold',
  });
  const response = await asViewer.user.request('POST', '/ops', sale);
  expect((await response.json()) as Outcome).toMatchObject({
    status: 'rejected',
    code: 'forbidden',
  });
  expect(await company.quantity(bolt, zoneA)).toBe(50);
});
