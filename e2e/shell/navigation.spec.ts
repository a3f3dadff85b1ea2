import { expect, OWNER, SCREENS, test } from '../support';
import { answer, button, field, heading, openSetting, openTab, text } from './controls';
import { startSale } from './moves';

test.beforeEach(({ device, northGoods }) => device.enter(OWNER, northGoods.company.name));

test('a screen’s URL survives a reload, with the way back beneath it', async ({
  page,
  northGoods: { bolt },
}) => {
  await openTab(page, 'Items');
  await button(page, /Bolt M6/).click();
  await expect(page).toHaveURL(`/items/item/${bolt}`);
  await page.reload();
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Items')).toBeVisible();

  await page.goto('/no/such/screen');
  await expect(heading(page, 'Branches')).toBeVisible();
});

test('the URL of a sheet or an editor opens it over the screen that it belongs to', async ({
  page,
  northGoods: { bolt },
}) => {
  for (const [path, exit, beneath] of [
    [`/adjust/${bolt}`, 'Close', 'Bolt M6'],
    [`/tally-line/${bolt}`, 'Close', 'Tally'],
    ['/edit-item', 'Cancel', 'Items'],
    ['/invite', 'Cancel', 'Members'],
    ['/switch-company', 'Cancel', 'Branches'],
  ] as const) {
    await page.goto(path);
    await button(page, exit).click();
    await expect(heading(page, beneath)).toBeVisible();
  }
});

test('the browser’s Back retraces sheets, screens and tabs', async ({ page }) => {
  await openTab(page, 'Items');
  await button(page, /Bolt M6/).click();
  await button(page, 'Adjust').click();
  await expect(page).toHaveURL(/adjust/);

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Items')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Branches')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Items')).toBeVisible();
});

test('a screen that a modal opened stays closed once it is left', async ({ page }) => {
  await openTab(page, 'Items');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Washer');
  await button(page, 'Save').click();
  await expect(heading(page, 'Washer')).toBeVisible();
  await expect(page).toHaveURL(/\/items\/item\/[\w-]+$/);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/items');

  await openTab(page, 'Settings');
  await openTab(page, 'Items');
  await expect(heading(page, 'Items')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Items')).toBeVisible();
  await expect(page).toHaveURL('/items');
});

test('an editor asks before dropping typed text, on every way out', async ({ page }) => {
  await openSetting(page, /ann@example.com/);
  await field(page, 'Name').fill('Anna');
  const waysOut = [
    () => button(page, 'Cancel').click(),
    () => page.keyboard.press('Escape'),
    () => page.evaluate('history.back()'),
  ];
  for (const leave of waysOut) {
    await leave();
    await answer(page, 'Keep editing');
    await expect(field(page, 'Name')).toHaveValue('Anna');
    await expect(page).toHaveURL('/profile');
  }
  await page.evaluate('history.back()');
  await answer(page, 'Discard');
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a sheet keeps the keyboard to itself, and Escape closes it', async ({ page }) => {
  await openTab(page, 'Items');
  await button(page, /Bolt M6/).click();
  await button(page, 'Adjust').click();
  await expect(field(page, 'Quantity')).toBeFocused();
  await expect(page.getByRole('tab')).toHaveCount(0);
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus:not([role=dialog] *)')).toHaveCount(0);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});

test('a sheet’s quantity and Save stay in the room that a keyboard leaves', async ({ page }) => {
  await startSale(page, 5);
  await field(page, 'Note').evaluate(note => note.scrollIntoView());
  const gapBelow = async () => {
    const box = await page.getByRole('dialog').boundingBox();
    return Math.round(SCREENS.phone.height - box!.y - box!.height);
  };
  await expect.poll(gapBelow).toBe(0);

  await page.setViewportSize({ width: 320, height: 330 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Quantity')).toBeInViewport({ ratio: 0.9 });
});

test('a sheet that is dragged away asks first, and comes back if it is kept', async ({ page }) => {
  await startSale(page, 5);
  const dragAway = async () => {
    await button(page, 'Save').hover();
    const { x, y, width } = (await page.getByRole('dialog').boundingBox())!;
    await page.mouse.move(x + width / 2, y - 10);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, SCREENS.phone.height - 10, { steps: 10 });
    await page.mouse.up();
  };
  await dragAway();
  await answer(page, 'Keep editing');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await dragAway();
  await answer(page, 'Discard');
  await expect(heading(page, 'Bolt M6')).toBeVisible();
});

test('a covered screen has caught up when it is shown', async ({
  page,
  northGoods: { company, depot },
}) => {
  await openTab(page, 'Activity');
  await company.apply(
    company.operation('branch.update', {
      id: depot,
      changes: { name: 'Yard' },
      updatedAt: new Date().toISOString(),
    }),
  );
  await expect(text(page, 'Depot → Yard')).toBeVisible();

  await openTab(page, 'Branches');
  await expect(button(page, /^Yard/)).toBeVisible();
});

test('a tablet shows list and detail side by side, and rotation keeps the place', async ({
  page,
  northGoods: { company },
}) => {
  await company.addItem('Washer');
  await page.setViewportSize(SCREENS.tablet);
  await openTab(page, 'Items');
  await button(page, /^Bolt M6/).click();
  await button(page, /^Washer/).click();
  const list = await heading(page, 'Items').boundingBox();
  const detail = await heading(page, 'Washer').boundingBox();
  const rail = await page.getByRole('tablist').boundingBox();
  expect(rail!.x + rail!.width).toBeLessThan(list!.x);
  expect(list!.x + list!.width).toBeLessThan(detail!.x);

  await page.setViewportSize({ width: 844, height: 300 });
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 744, height: 1024 });
  await expect(heading(page, 'Items')).toHaveCount(0);
  await expect(heading(page, 'Washer')).toBeVisible();
  // The second item took the first one's place, so Back leads to the list.
  await button(page, 'Back').click();
  await expect(heading(page, 'Items')).toBeVisible();
});

test('a list keeps its place while it is covered, and when the window turns', async ({
  page,
  northGoods: { company },
}) => {
  const parts = Array.from({ length: 150 }, (_, n) => `Part ${n + 1}`);
  await company.apply(
    parts.map(name => company.operation('item.create', { id: crypto.randomUUID(), name })),
  );
  await openTab(page, 'Items');
  await button(page, /^Part 1\s/).hover();
  const part = button(page, /^Part 120\s/);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(part).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await part.evaluate(row => row.scrollIntoView({ block: 'center' }));
  const { y } = (await part.boundingBox())!;

  await part.click();
  await openTab(page, 'Settings');
  await openTab(page, 'Items');
  await button(page, 'Back').click();
  await expect.poll(async () => (await part.boundingBox())?.y).toBe(y);
  for (const size of [SCREENS.tablet, SCREENS.phone]) {
    await page.setViewportSize(size);
    await expect(button(page, 'Adjust')).toHaveCount(size === SCREENS.tablet ? 1 : 0);
    await expect(part).toBeInViewport();
  }
});

test('keys reach only the open tab, and a tap on a control leaves the focus in its field', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Items' }).press('Space');
  await expect(heading(page, 'Items')).toBeVisible();
  await expect(page.getByText('Depot', { exact: true })).toBeHidden();

  await startSale(page, 5);
  await button(page, 'Decrease').click();
  await expect(field(page, 'Quantity')).toBeFocused();
  await page.getByRole('radio', { name: 'Damaged' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Damaged' })).toBeChecked();
});

test('turning the window keeps what was typed in both panes', async ({
  page,
  northGoods: { company, depot },
}) => {
  for (let bin = 1; bin <= 10; bin++) await company.addZone(depot, `Bin ${bin}`);
  await button(page, /^Depot/).click();
  const search = page.getByRole('searchbox');
  await search.fill('bin 7');
  for (const size of [SCREENS.tablet, SCREENS.phone]) {
    await page.setViewportSize(size);
    await expect(heading(page, 'Branches')).toHaveCount(size === SCREENS.tablet ? 1 : 0);
    await expect(search).toHaveValue('bin 7');
  }
  await openTab(page, 'Items');
  await search.fill('bolt');
  await page.setViewportSize(SCREENS.tablet);
  await expect(search).toHaveValue('bolt');
});
