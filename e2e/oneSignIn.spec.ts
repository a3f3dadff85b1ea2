import type { Page } from '@playwright/test';

import { rowsOf } from './dashboard/support';
import { button, field, heading, signOut, text } from './shell/controls';
import { sell } from './shell/moves';
import { ApiUser, expect, OWNER, test } from './support';
import { readSecret, writeSecret } from './support/secrets';

async function signInToDashboard(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
}

test('app and dashboard follow each other’s sign-in and sign-out', async ({
  device,
  page,
  northGoods: { company },
}) => {
  await company.addMember('staff');
  await device.enter(OWNER, 'North Goods');
  const dashboard = await device.context.newPage();
  await dashboard.goto(`/dashboard/${company.id}/stock`);
  await expect(rowsOf(dashboard)).toHaveCount(1);

  await signOut(page);
  await expect(dashboard.getByLabel('Email')).toBeVisible();
  await signInToDashboard(dashboard, 'staff@example.com');
  await expect(text(page, 'staff@example.com')).toBeVisible();

  await button(dashboard, 'Menu').click();
  await button(dashboard, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a sign-out on the dashboard reaches an app that was closed, and its work is kept', async ({
  openDevice,
  northGoods,
}) => {
  const device = await openDevice({ serviceWorkers: 'block' });
  const { page } = device;
  await device.enter(OWNER, northGoods.company.name);
  await device.context.route('/ops/batch', route => route.abort());
  await sell(page, 5);
  await page.goto('/dashboard');
  await button(page, 'Sign out').click();
  await page.getByLabel('Email').waitFor();

  await page.goto('/');
  await expect(field(page, 'Email')).toBeVisible();
  await expect(text(page, '1 change not sent')).toBeVisible();
});

test.describe('sessions stored by the earlier release', () => {
  async function storeDashboardSession(page: Page, { token, refreshToken, profile }: ApiUser) {
    const session = JSON.stringify({ token, refreshToken, user: profile, serverTime: '' });
    await page.evaluate(stored => localStorage.setItem('dashboard.session.v1', stored), session);
  }

  test('the dashboard’s holds where the app was never signed in to', async ({
    page,
    northGoods,
  }) => {
    await page.goto('/health');
    await storeDashboardSession(page, northGoods.company.user);
    await page.goto('/dashboard');
    await expect(button(page, /North Goods/)).toBeVisible();
  });

  test('the app’s holds for both, and the dashboard’s does not outlive the app’s sign-out', async ({
    page,
    server,
    northGoods,
  }) => {
    const { token, refreshToken } = northGoods.company.user;
    await page.goto('/health');
    await writeSecret(page, { token, refreshToken, owner: 'a profile' });
    await storeDashboardSession(page, await ApiUser.signIn(server, 'bo@example.com'));
    await page.goto('/dashboard');
    await expect(button(page, /North Goods/)).toBeVisible();
    expect(await readSecret(page)).toMatchObject({ person: { user: { email: OWNER } } });

    await writeSecret(page, null);
    await storeDashboardSession(page, northGoods.company.user);
    await page.reload();
    await expect(page.getByLabel('Email')).toBeVisible();
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  });
});
