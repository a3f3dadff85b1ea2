import { button, field, heading, text } from '../shell/controls';
import { expect, test } from '../support';

test.use({ serverMode: 'real' });

test('Check 1: a new user creates "North Goods" and lands on an empty Home as its owner', async ({
  device,
  page,
}) => {
  await device.signIn('ann@example.com', { name: 'Ann' });
  await expect(text(page, 'Create a company, or ask for an invite.')).toBeVisible();

  await button(page, 'New company').click();
  await field(page, 'Name').fill('North Goods');
  await page.keyboard.press('Enter');

  await expect(heading(page, 'Branches')).toBeVisible();
  await expect(text(page, 'No branches yet')).toBeVisible();
  await expect(button(page, /North Goods/).getByText('Owner', { exact: true })).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
});
