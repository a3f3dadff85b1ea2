import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, type NorthGoods, OWNER, SCREENS, test } from '../support';
import { button, field } from './controls';
import { sell } from './moves';

const LONG_NAME = 'Hexagon head bolt, stainless steel A2, full thread, M6 × 120 mm, box of 500';

/** Runs in the page. Lists whatever is coloured, sticks out sideways or is too small to tap. */
function findFlaws(): string[] {
  const flaws: string[] = [];
  for (const element of document.querySelectorAll('#root *')) {
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    const name = element.ariaLabel ?? element.textContent?.slice(0, 40);
    const { color, backgroundColor, borderTopColor } = getComputedStyle(element);
    for (const paint of [color, backgroundColor, borderTopColor]) {
      if (new Set(paint.match(/[\d.]+/g)?.slice(0, 3)).size > 1) flaws.push(`${paint}: ${name}`);
    }
    const { left, right, width, height } = element.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) flaws.push(`overflows: ${name}`);
    const isControl = element.matches('button, [role=button], [role=radio], [role=tab]');
    if (isControl && Math.min(width, height) < 47.5) flaws.push(`too small: ${name}`);
  }
  return flaws;
}

async function inspect(page: Page, screen: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findFlaws), screen)
    .toEqual([]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(serious, screen).toEqual([]);
}

/** Long names and large numbers, and the paths of the screens that show them. */
async function seed({ company, depot, zoneA, zoneB }: NorthGoods) {
  const itemId = await company.addItem(LONG_NAME, { sku: 'HEX-A2-M6-120-FULL-THREAD-0500' });
  await company.adjust(itemId, zoneA, 1_000_000);
  const move = company.operation('stock.transfer', {
    itemId,
    fromZoneId: zoneA,
    toZoneId: zoneB,
    quantity: 1,
  });
  await company.apply(move);
  await company.addMember('staff', 'a.very.long.address.indeed@warehouse.example.com');
  return {
    branches: [
      'branches',
      `branches/branch/${depot}`,
      `branches/zone/${zoneA}`,
      'edit-branch',
      `edit-zone/${depot}`,
      'choose-zone',
    ],
    items: [
      'items',
      `items/item/${itemId}`,
      `edit-item?itemId=${itemId}`,
      'choose-item',
      `adjust/${itemId}`,
      `transfer/${itemId}`,
    ],
    'scan and activity': [
      'scan',
      `tally/${zoneA}`,
      'activity',
      `items/history/${itemId}`,
      `activity/movement/${move.id}`,
      'filter-activity/type',
    ],
    settings: [
      'settings',
      'settings/pending',
      'settings/members',
      'invite',
      'profile',
      'switch-company',
      'new-company',
      'delete-company',
    ],
  };
}

for (const [size, colorScheme] of [
  ['smallPhone', 'light'],
  ['tablet', 'dark'],
] as const) {
  test.describe(`grey, fitting and accessible (${size}, ${colorScheme})`, () => {
    test.slow();
    const options = { viewport: SCREENS[size], colorScheme, reducedMotion: 'reduce' } as const;

    for (const area of ['branches', 'items', 'scan and activity', 'settings'] as const) {
      test(`the screens of ${area}`, async ({ openDevice, northGoods }) => {
        const paths = (await seed(northGoods))[area];
        const device = await openDevice(options);
        const { page } = device;
        await device.enter(OWNER, 'North Goods');
        for (const path of paths) {
          await page.goto(`/${path}`);
          await page.getByRole('button').first().waitFor();
          await expect(page.getByText('Something went wrong'), path).toHaveCount(0);
          await expect(page).toHaveURL(`/${path}`);
          await inspect(page, path);
        }
      });
    }

    test('the way in, and a rejection', async ({
      openDevice,
      northGoods: { company, bolt, zoneA },
    }) => {
      const device = await openDevice(options);
      const { page } = device;
      await page.goto('/');
      await field(page, 'Email').waitFor();
      await inspect(page, 'sign-in');
      await device.signIn(OWNER);
      await inspect(page, 'company picker');
      await button(page, /North Goods/).click();
      await button(page, 'Synced').waitFor();

      await device.goOffline();
      await sell(page, 50);
      await company.adjust(bolt, zoneA, -1);
      await device.goOnline();
      await button(page, 'Review').waitFor();
      await inspect(page, 'banner');
      await button(page, 'Review').click();
      await inspect(page, 'pending changes');
      await button(page, 'Discard').click();
      await inspect(page, 'question');

      // The inspection itself must be able to fail.
      await page.getByRole('alertdialog').evaluate(card => {
        card.style.cssText = 'background: red; min-width: 2000px';
      });
      expect((await page.evaluate(findFlaws)).join()).toMatch(/rgb\(255, 0, 0\).*overflows/);
    });
  });
}
