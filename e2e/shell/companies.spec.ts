import { tapsFor } from '../stock/screens';
import { expect, OWNER, test } from '../support';
import { alert, answer, button, field, heading, openSetting, openTab, text } from './controls';
import { sell } from './moves';

test('switching company takes two taps, and leaves no screen of the other open', async ({
  device,
  page,
  northGoods,
}) => {
  const south = await northGoods.company.user.createCompany('South Supply');
  await south.addBranch('Harbour');
  await device.enter(OWNER, 'North Goods');
  await openTab(page, 'Items');
  await button(page, /Bolt M6/).click();
  await openTab(page, 'Branches');

  const taps = await tapsFor(page, async () => {
    await button(page, /Switch company/).click();
    await button(page, /South Supply/).click();
    await expect(button(page, /Harbour/)).toBeVisible();
  });

  expect(taps).toBe(2);
  await expect(page).toHaveURL('/branches');
  await openTab(page, 'Items');
  await expect(text(page, 'No items yet')).toBeVisible();
  await expect(page.getByText('Bolt M6')).toHaveCount(0);
});

test('a company that was left keeps syncing, and its rejection is shown in the open one', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await company.user.createCompany('South Supply');
  await device.enter(OWNER, 'South Supply');
  await button(page, /Switch company/).click();
  await button(page, /^North Goods/).click();
  await expect(button(page, /Depot/)).toBeVisible();
  await device.goOffline();
  await sell(page, 50);
  await openSetting(page, /Switch company/);
  await expect(button(page, /North Goods.*1 pending/)).toBeVisible();
  await button(page, /^South Supply/).click();
  await company.adjust(bolt, zoneA, -1);
  await device.goOnline();

  await expect(alert(page, 'In North Goods')).toBeVisible();
  await button(page, 'Open').click();
  await expect(button(page, '1 rejected')).toBeVisible();
});

test('a company’s name must have 1 to 80 characters', async ({ device, page }) => {
  await device.signIn(OWNER);
  await button(page, 'New company').click();
  await button(page, 'Save').click();
  await expect(alert(page, 'Enter a name')).toBeVisible();
  await field(page, 'Name').fill('x'.repeat(81));
  await expect(alert(page, 'at most 80 characters')).toBeVisible();
});

test('a company is renamed, and deleted only after its name is typed', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await openSetting(page, 'Rename company');
  await field(page, 'Name').fill('Nordic');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Nordic/)).toBeVisible();

  await button(page, 'Delete company').click();
  await field(page, 'Name').fill('North Goods');
  await button(page, 'Delete for good').click();
  await expect(alert(page, 'Type “Nordic” to confirm')).toBeVisible();
  await field(page, 'Name').fill('Nordic');
  await button(page, 'Delete for good').click();
  await expect(text(page, 'No companies yet')).toBeVisible();
});

test('a member is invited, accepts, is given another role and is removed', async ({
  device,
  page,
  openDevice,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await openSetting(page, 'Members');
  await button(page, 'Invite').click();
  await field(page, 'Email').fill('Bo@Example.com ');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await button(page, 'Send invite').click();
  await expect(button(page, /bo@example.com.*Invited.*Manager/)).toBeVisible();

  const bo = await openDevice();
  await bo.enter('bo@example.com', 'North Goods');
  await button(page, /bo@example.com.*Active/).click();
  await page.getByRole('radio', { name: /^Viewer/ }).click();
  await button(page, 'Save').click();
  await expect(button(bo.page, /North Goods, Viewer/)).toBeVisible();

  await button(page, /bo@example.com.*Viewer/).click();
  await button(page, 'Remove from company').click();
  await answer(page, 'Remove');
  await expect(heading(bo.page, 'No longer a member')).toBeVisible();
  await expect(heading(page, 'Members')).toBeVisible();
  await expect(text(page, 'bo@example.com')).toHaveCount(0);
});

test('an admin can neither change an owner nor make one', async ({ device, page, northGoods }) => {
  await northGoods.company.addMember('admin');
  await device.enter('admin@example.com', 'North Goods');
  await openSetting(page, 'Members');
  await expect(text(page, OWNER)).toBeVisible();
  await expect(button(page, /ann@example.com/)).toHaveCount(0);
  await button(page, 'Invite').click();
  await expect(page.getByRole('radio')).toHaveText([/Admin/, /Manager/, /Staff/, /Viewer/]);
});

test('an admin who is demoted loses the member list while looking at it', async ({
  device,
  page,
  northGoods: { company },
}) => {
  await company.addMember('admin');
  await device.enter('admin@example.com', 'North Goods');
  await openSetting(page, 'Members');
  await expect(text(page, OWNER)).toBeVisible();

  await company.user.call('PATCH', await company.memberPath('admin@example.com'), {
    role: 'staff',
  });

  await expect(text(page, 'Your role (staff) cannot manage members')).toBeVisible();
  await expect(page.getByText(OWNER)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Sync now')).toBeVisible();
  await expect(button(page, /^(Members|Rename company|Delete company)$/)).toHaveCount(0);
});

test('a removed member is told so, and sees what was not sent', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await company.addMember('staff');
  await device.enter('staff@example.com', 'North Goods');
  await device.goOffline();
  await sell(page, 5);
  await company.user.call('DELETE', await company.memberPath('staff@example.com'));
  await device.goOnline();

  await expect(heading(page, 'Changes that were not sent')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Sell 5 Bolt M6')).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(50);

  await button(page, 'Discard all').click();
  await answer(page, 'Discard');
  await expect(text(page, 'No companies yet')).toBeVisible();
});

test('members need a connection, and load when it returns', async ({
  device,
  page,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await device.goOffline();
  await openSetting(page, 'Members');
  await expect(text(page, 'This needs a connection')).toBeVisible();
  await device.goOnline();
  await expect(button(page, /\(you\)/)).toBeVisible();
});

test('the editor of an owner who steps down closes, even if the new role arrives before the reply', async ({
  device,
  page,
  northGoods,
}) => {
  await northGoods.company.addMember('owner', 'second@example.com');
  await device.enter(OWNER, 'North Goods');
  await device.context.route('**/members/*', async route => {
    const response = await route.fetch();
    await heading(page, 'Member').waitFor();
    await route.fulfill({ response });
  });
  await openSetting(page, 'Members');
  await button(page, /\(you\)/).click();
  await page.getByRole('radio', { name: /^Staff/ }).click();
  await button(page, 'Save').click();
  await answer(page, 'Step down');
  await expect(page).toHaveURL('/settings/members');
});
