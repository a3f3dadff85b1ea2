import type { Locator, Page } from '@playwright/test';

import {
  adjust,
  expectQuantity,
  openItem,
  openZone,
  row,
  sheet,
  total,
  ZONE_A,
} from '../stock/screens';
import { expect, OWNER, test } from '../support';
import { button, field, heading, openTab } from './controls';

test.beforeEach(({ device, northGoods }) => device.enter(OWNER, northGoods.company.name));

/** Notes the text of whatever is added to the page from now on. */
const watchAdditions = (page: Page) =>
  page.evaluateHandle(() => {
    const added: string[] = [];
    new MutationObserver(changes => {
      for (const node of changes.flatMap(change => [...change.addedNodes]))
        added.push(node.textContent!);
    }).observe(document.body, { childList: true, subtree: true });
    return added;
  });

/** Leaves the button down on a link, once the screen with those words has been drawn. */
async function hold(link: Locator, words: string) {
  const page = link.page();
  const added = await watchAdditions(page);
  await link.hover();
  await page.mouse.down();
  await expect.poll(async () => (await added.jsonValue()).join()).toContain(words);
}

async function slideOff(page: Page) {
  await page.mouse.move(1, 1);
  await page.mouse.up();
}

test('a sheet is drawn once, while the finger is down, and opens ready to type in', async ({
  page,
}) => {
  await openItem(page, 'Bolt M6');
  const added = await watchAdditions(page);
  await page.evaluate(log => addEventListener('click', () => log.push('lift'), true), added);
  await button(page, 'Adjust').click();

  await expect(field(page, 'Quantity')).toBeFocused();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  const steps = (await added.jsonValue()).flatMap(words => /lift|Change by/.exec(words) ?? []);
  expect(steps).toEqual(['Change by', 'lift']);
});

test('a touch that slides off a link keeps the screen and its Undo', async ({ page }) => {
  await openItem(page, 'Bolt M6');
  await adjust(page, 'Received', 5);
  const address = /items\/item/;
  for (const [link, words] of [
    ['Edit', 'Edit item'],
    ['Adjust', 'Change by'],
  ] as const) {
    await hold(button(page, link), words);
    await expect(sheet(page)).toHaveCount(0);
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await slideOff(page);
    await expect(page).toHaveURL(address);
  }
  await button(page, 'Undo').click();
  await expectQuantity(total(page), 50);
  await expect(page.getByText('Change by')).toHaveCount(0);
});

test('an editor takes the focus when it opens, and not before', async ({ page }) => {
  const focused = await page.evaluateHandle(() => {
    const tags: string[] = [];
    addEventListener('focusin', ({ target }) => tags.push((target as Element).tagName));
    return tags;
  });
  await hold(button(page, 'Add branch'), 'New branch');
  expect(await focused.jsonValue()).toEqual(['BUTTON']);
  await page.mouse.up();
  await expect(field(page, 'Name')).toBeFocused();
});

test('an item that is touched and not opened is no recent item', async ({
  page,
  northGoods: { company },
}) => {
  await company.addItem('Washer');
  await openTab(page, 'Items');
  await hold(row(page, 'Bolt M6'), 'Recent activity');
  await slideOff(page);
  await row(page, 'Washer').click();
  await openTab(page, 'Branches');
  await expect(row(page, 'Washer')).toBeVisible();
  await expect(row(page, 'Bolt M6')).toHaveCount(0);
});

test('a picker that is drawn early leaves Escape to its sheet', async ({ page }) => {
  await openItem(page, 'Bolt M6');
  await button(page, 'Adjust').click();
  await hold(button(page, /^Receive in/), 'Choose a zone');
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});

test('a tab is drawn while the finger is down, and shown only at the tap', async ({ page }) => {
  await hold(page.getByRole('tab', { name: 'Settings' }), 'Sign out');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Branches');
  await expect(page).toHaveURL('/branches');
  await page.mouse.up();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
  await expect(page).toHaveTitle(/^Settings/);
});

test('an item in a tab that is touched and not opened does not become the latest', async ({
  page,
  northGoods: { company, zoneA },
}) => {
  await company.adjust(await company.addItem('Washer'), zoneA, 1);
  await openItem(page, 'Bolt M6');
  await openZone(page, 'Depot', ZONE_A);
  await row(page, 'Washer').click();
  await page.getByRole('tab', { name: 'Items' }).hover();
  await page.mouse.down();
  await slideOff(page);
  await openTab(page, 'Branches');
  await expect(button(page, /^(Washer|Bolt M6)/)).toHaveText([/Washer/, /Bolt M6/]);
});

test('a saved sheet asks no question in the frame before it is removed', async ({ page }) => {
  await openItem(page, 'Bolt M6');
  await button(page, 'Adjust').click();
  await field(page, 'Quantity').fill('5');
  const unloads = await sheet(page).evaluateHandle(dialog => {
    const allowed: boolean[] = [];
    new MutationObserver((_, observer) => {
      if (dialog.checkVisibility({ opacityProperty: true })) return;
      observer.disconnect();
      allowed.push(dispatchEvent(new Event('beforeunload', { cancelable: true })));
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
    }).observe(document.body, { attributes: true, subtree: true });
    return allowed;
  });
  await button(page, 'Save').click();
  await expect.poll(() => unloads.jsonValue()).toEqual([true]);
  await expect(page.getByText('Change by')).toHaveCount(0);
  await expectQuantity(total(page), 55);
});
