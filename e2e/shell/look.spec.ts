import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, OWNER, SCREENS, test } from '../support';
import { button, field } from './controls';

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

for (const [size, colorScheme] of [
  ['smallPhone', 'light'],
  ['tablet', 'dark'],
] as const) {
  test(`every screen is grey, fits and is accessible: ${size}, ${colorScheme}`, async ({
    openDevice,
    northGoods: { company, depot, zoneA, zoneB },
  }) => {
    test.slow();
    const item = await company.addItem(LONG_NAME, { sku: 'HEX-A2-M6-120-FULL-THREAD-0500' });
    await company.adjust(item, zoneA, 1_000_000);
    const move = company.operation('stock.transfer', {
      itemId: item,
      fromZoneId: zoneA,
      toZoneId: zoneB,
      quantity: 1,
    });
    await company.apply(move);
    await company.addMember('staff', 'a.very.long.address.indeed@warehouse.example.com');
    const device = await openDevice({
      viewport: SCREENS[size],
      colorScheme,
      reducedMotion: 'reduce',
    });
    const { page } = device;

    await page.goto('/');
    await field(page, 'Email').waitFor();
    await inspect(page, 'sign-in');
    await device.signIn(OWNER);
    await inspect(page, 'company picker');
    await button(page, /North Goods/).click();
    await button(page, 'Synced').waitFor();

    const paths = [
      'branches',
      `branches/branch/${depot}`,
      `branches/zone/${zoneA}`,
      'edit-branch',
      `edit-zone/${depot}`,
      'choose-zone',
      'items',
      `items/item/${item}`,
      `items/history/${item}`,
      `edit-item?itemId=${item}`,
      'choose-item',
      `adjust/${item}`,
      `transfer/${item}`,
      'scan',
      `tally/${zoneA}`,
      'activity',
      `activity/movement/${move.id}`,
      'filter-activity/type',
      'settings',
      'settings/pending',
      'settings/members',
      'invite',
      'profile',
      'switch-company',
      'new-company',
      'delete-company',
    ];
    for (const path of paths) {
      await page.goto(`/${path}`);
      await page.getByRole('button').first().waitFor();
      await expect(page.getByText('Something went wrong'), path).toHaveCount(0);
      await expect(page).toHaveURL(`/${path}`);
      await inspect(page, path);
    }

    await page.goto(`/adjust/${item}?zoneId=${zoneB}&reason=sold`);
    await field(page, 'Quantity').fill('1');
    await device.goOffline();
    await button(page, 'Save').click();
    await company.adjust(item, zoneB, -1);
    await device.goOnline();
    await button(page, 'Review').waitFor();
    await inspect(page, 'rejection banner');
    await button(page, 'Review').click();
    await button(page, 'Discard').click();
    await inspect(page, 'question over the rejected change');
  });
}
