import type { Page } from '@playwright/test';

import { expect, OWNER, SCREENS, type Server, test } from '../support';
import { readSecret, writeSecret } from '../support/secrets';
import { openDashboard, rowsOf, sellInShop } from './support';

test.use({ viewport: SCREENS.desktop });

test('a viewer reads the reports, and is offered nothing else', async ({ page, northGoods }) => {
  const { company } = northGoods;
  await sellInShop(northGoods);
  await company.addMember('viewer');
  await openDashboard(page, company.id, 'suggestions', 'viewer@example.com');
  await expect(rowsOf(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Review' })).toHaveCount(0);
  await expect(page.getByRole('link', { name: /Rejected changes|Settings|Import/ })).toHaveCount(0);
  await page.goto(`/dashboard/${company.id}/rejections`);
  await expect(page.getByText('That needs the manager role')).toBeVisible();
});

test('an ended session asks for a sign-in, and the next person sees none of the last one’s data', async ({
  page,
  northGoods,
}) => {
  const { company } = northGoods;
  await openDashboard(page, company.id, 'stock');
  await expect(rowsOf(page)).toHaveCount(1);
  await company.user.call('POST', '/stand-in/expire', { email: OWNER });
  await page.getByLabel('Email').fill('stranger@example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('You are not a member');
  await expect(page.getByText('North Goods')).toHaveCount(0);
});

test('a tab that is left open follows a demotion, and is cleared by a removal', async ({
  device,
  page,
  northGoods: { company },
}) => {
  const { user } = await company.addMember('manager');
  await device.openAs(user.email, `/dashboard/${company.id}/stock`);
  await expect(rowsOf(page)).toHaveCount(1);
  const path = await company.memberPath(user.email);

  await company.user.call('PATCH', path, { role: 'viewer' });
  await expect(page.getByRole('link', { name: 'Import' })).toHaveCount(0);
  await company.user.call('DELETE', path);
  await expect(page.getByRole('alert')).toHaveText('You are not a member of this company.');
  await expect(page.getByText(/North Goods|Bolt M6/)).toHaveCount(0);
});

test('settings that two people change at once both hold', async ({
  device,
  page,
  northGoods: { company },
}) => {
  const path = `/companies/${company.id}`;
  await device.context.routeWebSocket(/socket.io/, () => {});
  await device.openAs(OWNER, `/dashboard/${company.id}/settings`);
  await page.getByLabel('Lead time').fill('12');
  await company.user.call('PATCH', path, { name: 'Nordic', serviceLevel: 0.9 });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toHaveText('Saved');
  await expect(page.getByLabel('Company name')).toHaveValue('Nordic');
  expect(await company.user.call('GET', path)).toMatchObject({
    company: { name: 'Nordic', serviceLevel: 0.9, leadTimeDays: 12 },
  });
});

test('an invitation can be declined, after a question', async ({ page, northGoods }) => {
  const { company } = northGoods;
  const email = 'ben@example.com';
  await company.user.call('POST', `/companies/${company.id}/members`, { email, role: 'staff' });
  await page.goto('/dashboard');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  const decline = page.getByRole('button', { name: 'Decline the invitation to North Goods' });
  await expect(page.getByText('From ann (ann@example.com)')).toBeVisible();
  await decline.click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(decline).toBeFocused();
  await decline.click();
  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('No company yet')).toBeVisible();
});

test.describe('with emailed codes', () => {
  test.use({ serverMode: 'real' });

  async function enterCode(page: Page, server: Server, email: string) {
    await page.getByLabel('Code').fill(await server.signInCode(email));
    await page.keyboard.press('Enter');
  }

  test('a newcomer signs in, gives a name, joins and signs out', async ({
    page,
    server,
    northGoods,
  }) => {
    const { company } = northGoods;
    await company.user.call('POST', `/companies/${company.id}/members`, {
      email: 'ben@example.com',
      role: 'manager',
    });
    await page.goto('/dashboard');
    await page.getByLabel('Email').fill('Ben@Example.com');
    await page.keyboard.press('Enter');
    await page.getByLabel('Code').waitFor();
    await page.reload();
    await page.getByLabel('Code').fill('12');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Enter the six-digit code');
    await enterCode(page, server, 'ben@example.com');
    await page.getByLabel('Name').fill('Ben');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'North Goods Join' }).click();
    await expect(rowsOf(page)).toHaveCount(1);
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.reload();
    await expect(page.getByLabel('Email')).toBeVisible();
  });

  for (const insecure of [false, true]) {
    test(`two tabs whose token has expired both stay signed in${insecure ? ', on plain HTTP' : ''}`, async ({
      openDevice,
      server,
      northGoods,
    }) => {
      const { page, context } = await openDevice({ insecure });
      await openDashboard(page, northGoods.company.id, 'stock');
      await enterCode(page, server, OWNER);
      await expect(rowsOf(page)).toHaveCount(1);
      const other = await context.newPage();

      const expireAndLoadBoth = async () => {
        const stored = await readSecret(page);
        await writeSecret(page, { ...stored, tokens: { ...stored.tokens, token: 'expired' } });
        await Promise.all([page.reload(), other.goto(page.url())]);
        for (const tab of [page, other]) await expect(rowsOf(tab)).toHaveCount(1);
      };
      await expireAndLoadBoth();
      await expireAndLoadBoth();
    });
  }
});
