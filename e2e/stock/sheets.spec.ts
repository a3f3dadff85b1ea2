import type { ActivityPage } from '@mbi/domain';

import { alert, button, field, text } from '../shell/controls';
import { type ApiCompany, ApiUser, expect, OWNER, test } from '../support';
import {
  adjust,
  choice,
  clock,
  expectQuantity,
  fillIn,
  fillTransfer,
  openItem,
  openZone,
  row,
  save,
  sheet,
  shelf,
  total,
  ZONE_A,
} from './screens';

async function logged({ id, user }: ApiCompany, type: string) {
  return (await user.call<ActivityPage>('GET', `/companies/${id}/activity?type=${type}`)).entries;
}

test.describe('with 50 bolts in zone A', () => {
  test.beforeEach(async ({ device, page, northGoods }) => {
    await device.enter(OWNER, northGoods.company.name);
    await openItem(page, 'Bolt M6');
  });

  test('Save tapped twice on a transfer of 20 leaves 30 and 20, and one entry', async ({
    page,
    northGoods: { company },
  }) => {
    await fillTransfer(page, 20);
    await button(page, 'Save').evaluate((element: HTMLElement) => {
      element.click();
      element.click();
    });
    await expectQuantity(shelf(page, 'Depot', ZONE_A), 30);
    await expectQuantity(shelf(page, 'Shop', 'B'), 20);
    await expect(clock(page)).toHaveCount(0);
    expect(await logged(company, 'transfer')).toHaveLength(1);
  });

  test('1,234 saved untouched is a count of 1234, and 1.5 is refused', async ({
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    await company.adjust(bolt, zoneA, 1184);
    await expectQuantity(total(page), '1,234');
    await button(page, 'Adjust').click();
    await choice(page, 'New quantity').click();
    await expect(field(page, 'Quantity')).toHaveValue('1,234');
    await expect(choice(page, 'Counted')).toBeChecked();
    await save(page);
    await expect
      .poll(async () => (await logged(company, 'adjustment'))[0]?.after)
      .toMatchObject({ counted: 1234, delta: 0, quantity: 1234 });

    await button(page, 'Adjust').click();
    await field(page, 'Quantity').fill('1.5');
    await expect(alert(page, 'Enter a whole number')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  });

  test('Other goes either way, and keeps its note', async ({ page }) => {
    await button(page, 'Adjust').click();
    await choice(page, 'Other').click();
    await choice(page, 'Remove').click();
    await fillIn(page, { Quantity: '3', Note: 'Lent to the workshop' });
    await save(page);
    await expectQuantity(total(page), 47);
    await row(page, 'Adjusted').click();
    await expect(text(page, 'Lent to the workshop')).toBeVisible();
  });

  test('what the rules would refuse is said before Save, and follows other devices', async ({
    page,
    northGoods: { company, bolt, zoneA },
  }) => {
    await button(page, 'Adjust').click();
    await field(page, 'Quantity').fill('1000000');
    await expect(alert(page, 'can hold at most 1,000,000')).toBeVisible();
    await field(page, 'Quantity').fill('-45');
    await expect(alert(page, '“Received” can only add stock')).toBeVisible();
    await choice(page, 'Sold').click();
    await expect(button(page, 'Save')).toBeEnabled();

    await company.adjust(bolt, zoneA, -10);
    await expect(alert(page, '40 available')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  });

  test('the zone is the one the user came from, and is asked for in a branch that never held the item', async ({
    page,
    northGoods: { company, bolt, zoneA, zoneB },
  }) => {
    const nut = await company.addItem('Nut M6');
    await company.adjust(nut, zoneA, 9);
    await company.adjust(bolt, zoneB, 2);
    await openZone(page, 'Shop', 'B');
    await row(page, 'Bolt M6').click();
    await adjust(page, 'Sold', 1);
    await expectQuantity(shelf(page, 'Shop', 'B'), 1);

    await openItem(page, 'Nut M6');
    await button(page, 'Adjust').click();
    await button(sheet(page), 'From Choose a zone').click();
    await row(page, ZONE_A).click();
    await field(page, 'Quantity').fill('4');
    await save(page);
    await expectQuantity(shelf(page, 'Depot', ZONE_A), 5);
  });

  test('a place that does not fit keeps its end', async ({ page, northGoods }) => {
    const { company, bolt, shop } = northGoods;
    const name = 'Temperature-controlled display area by the main doors';
    const zoneId = await company.addZone(shop, name, { aisle: '4', shelf: '3' });
    await page.goto(`/adjust/${bolt}?zoneId=${zoneId}`);
    const inView = await text(sheet(page), `${name} 4·3`).evaluate(place => {
      const [whole, line] = [place, place.parentElement!].map(part => part.getBoundingClientRect());
      return { start: whole!.left >= line!.left, end: whole!.right <= line!.right + 1 };
    });
    expect(inView).toEqual({ start: false, end: true });
  });

  test('"Add item here" receives an item that is created on the way', async ({ page }) => {
    await openZone(page, 'Shop', 'B');
    await button(page, 'Add item here').click();
    await page.getByRole('searchbox').fill('Packing tape');
    await button(page, 'Add item').click();
    await expect(field(page, 'Name')).toHaveValue('Packing tape');
    await button(page, 'Save').click();
    await field(page, 'Quantity').fill('24');
    await save(page);
    await expectQuantity(row(page, 'Packing tape'), 24);
  });
});

test('with no zone yet, Adjust leads through adding one', async ({ device, page, server }) => {
  const company = await (await ApiUser.signIn(server, OWNER)).createCompany('North Goods');
  await company.addItem('Bolt M6');
  await device.enter(OWNER, company.name);
  await openItem(page, 'Bolt M6');
  await button(page, 'Adjust').click();
  await expect(text(page, 'No zones yet')).toBeVisible();
  await button(page, 'Add branch').click();
  await fillIn(page, { Name: 'Depot' });
  await save(page);
  await button(page, 'Add zone').click();
  await fillIn(page, { Name: 'A' });
  await button(page, 'Save').click();

  await field(page, 'Quantity').fill('7');
  await save(page);
  await expectQuantity(total(page), 7);
  await button(page, 'Transfer').click();
  await expect(text(page, 'A transfer needs a second zone')).toBeVisible();
});
