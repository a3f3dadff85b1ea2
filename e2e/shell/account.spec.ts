import { ApiUser, expect, OWNER, test } from '../support';
import { alert, answer, button, field, heading, openSetting, signOut, text } from './controls';
import { sell } from './moves';

test.describe('with sign-in codes', () => {
  test.use({ serverMode: 'real' });

  test('a bad email and a wrong code are named, and a new code works', async ({ page, server }) => {
    await page.goto('/');
    await field(page, 'Email').fill('ann');
    await page.keyboard.press('Enter');
    await expect(alert(page, 'Enter an email address')).toBeVisible();

    await field(page, 'Email').fill(' Ann@Example.com ');
    await page.keyboard.press('Enter');
    const code = await server.signInCode(OWNER);
    await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
    await page.keyboard.press('Enter');
    await expect(alert(page, 'code')).toBeVisible();

    await button(page, 'Send a new code').click();
    await expect(field(page, 'Code')).toHaveValue('');
    await field(page, 'Code').fill(await server.signInCode(OWNER));
    await page.keyboard.press('Enter');
    await field(page, 'Name').press('Enter');
    await expect(alert(page, 'Enter a name')).toBeVisible();
  });

  test('a device that another signs out asks for a code, and carries on where it was', async ({
    device,
    page,
    openDevice,
    server,
    northGoods,
  }) => {
    await device.enter(OWNER, northGoods.company.name);
    const lost = await openDevice();
    await lost.enter(OWNER, 'North Goods');

    await openSetting(page, 'Sign out other devices');
    await answer(page, 'Sign them out');
    await expect(heading(lost.page, 'Sign in again')).toBeVisible();

    await button(lost.page, 'Continue').click();
    await field(lost.page, 'Code').fill(await server.signInCode(OWNER));
    await lost.page.keyboard.press('Enter');
    await expect(heading(lost.page, 'Branches')).toBeVisible();
    await expect(button(lost.page, 'Synced')).toBeVisible();
    await expect(button(page, 'Synced')).toBeVisible();
  });
});

test('signing in without a connection says that it needs one', async ({ device, page }) => {
  await page.goto('/');
  await field(page, 'Email').fill(OWNER);
  await device.goOffline();
  await button(page, 'Continue').click();
  await expect(alert(page, 'needs a connection')).toBeVisible();
});

test('an expired session keeps the work, allows more, and sends it after a sign-in', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await device.enter(OWNER, 'North Goods');
  await device.goOffline();
  await sell(page, 5);
  await company.user.call('POST', '/stand-in/expire', { email: OWNER });
  await device.goOnline();

  await expect(text(page, '1 change waiting')).toBeVisible();
  await button(page, 'Work offline').click();
  await sell(page, 2);
  await button(page, 'Sign in to sync').click();
  await button(page, 'Sign in').click();
  await button(page, 'Continue').click();

  await expect(text(page, 'Nothing pending')).toBeVisible();
  expect(await company.quantity(bolt, zoneA)).toBe(43);
});

test('work left at sign-out waits for its user, and another user neither sees nor sends it', async ({
  device,
  page,
  northGoods: { company, bolt, zoneA },
}) => {
  await company.addMember('staff');
  // The stand-in's tokens are fixed, so the owner's sign-out below ends the seeding session too.
  const viewer = await company.addMember('viewer');
  await device.enter('staff@example.com', 'North Goods');
  await device.goOffline();
  await sell(page, 5);
  await signOut(page);
  await expect(text(page, '1 change not sent')).toBeVisible();
  await device.goOnline();

  await device.enter(OWNER, 'North Goods');
  await button(page, 'Synced').click();
  await expect(text(page, 'Nothing pending')).toBeVisible();
  expect(await viewer.quantity(bolt, zoneA)).toBe(50);

  await signOut(page);
  await device.enter('staff@example.com', 'North Goods');
  expect(await viewer.quantity(bolt, zoneA)).toBe(45);
});

test('the profile takes a name and a phone number, and refuses letters in it', async ({
  device,
  page,
  server,
  northGoods,
}) => {
  await device.enter(OWNER, northGoods.company.name);
  await openSetting(page, /ann@example.com/);
  await field(page, 'Name').fill('Ann Åberg');
  await field(page, 'Phone').fill('call me');
  await page.keyboard.press('Enter');
  await expect(alert(page, 'A phone number has digits')).toBeVisible();

  await field(page, 'Phone').fill('+46 70 123 45 67');
  await page.keyboard.press('Enter');
  await expect(button(page, /Ann Åberg.*\+46 70/)).toBeVisible();
  expect(await (await ApiUser.signIn(server, OWNER)).call('GET', '/me')).toMatchObject({
    user: { name: 'Ann Åberg', phone: '+46 70 123 45 67' },
  });
});

test('an address without https says what it lacks', async ({ openDevice }) => {
  const { page } = await openDevice({ insecure: true });
  await page.goto('/');
  await expect(text(page, 'need https')).toBeVisible();
});
