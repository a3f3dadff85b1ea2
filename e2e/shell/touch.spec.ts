import { expect, OWNER, test } from '../support';
import { button, field, heading } from './controls';

test('a finger taps a control once, and scrolls a list without opening a row', async ({
  openDevice,
  northGoods: { company },
}) => {
  const parts = Array.from({ length: 60 }, (_, n) => `Part ${n + 1}`);
  for (const name of parts) await company.addItem(name);
  const device = await openDevice({ hasTouch: true });
  const { page } = device;
  await device.enter(OWNER, company.name);
  await page.getByRole('tab', { name: 'Items' }).tap();
  await button(page, /^Bolt M6/).tap();
  await button(page, 'Adjust').tap();
  await button(page, 'Increase').tap();
  await button(page, 'Decrease').tap();
  await button(page, 'Increase').tap();
  await button(page, 'Increase').tap();
  await expect(field(page, 'Quantity')).toHaveValue('2');
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();

  const tabs = (await page.getByRole('tablist').boundingBox())!;
  const lastRow = (await button(page, /^Part/).last().boundingBox())!;
  expect(lastRow.y + lastRow.height, 'the rows reach the tab bar').toBeGreaterThanOrEqual(tabs.y);

  const finger = await device.context.newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...ys: number[]) =>
    finger.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map(y => ({ x: 150, y })) });
  await touch('touchStart', 600);
  for (const y of [550, 450, 350, 250]) await touch('touchMove', y);
  await touch('touchEnd');
  await expect(button(page, /^Bolt M6/)).not.toBeInViewport();
  await expect(button(page, /^Part 15/)).toBeVisible();
  await expect(heading(page, 'Items')).toBeVisible();
});
