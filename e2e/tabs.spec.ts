import type { Snapshot } from '@mbi/domain';
import type { Page } from '@playwright/test';

import { expect, OWNER, test } from './support';

const handOverButton = (tab: Page) => tab.getByRole('button', { name: 'Use here' });
const badge = (tab: Page, text: string) => tab.getByText(text, { exact: true }).first();

async function addBranch(tab: Page, name: string) {
  await tab.getByRole('button', { name: 'Add branch' }).click();
  await tab.getByRole('textbox', { name: 'Name' }).fill(name);
  await tab.getByRole('button', { name: 'Save' }).click();
  await expect(tab.getByRole('textbox', { name: 'Name' })).toBeHidden();
}

for (const insecure of [false, true]) {
  test.describe(insecure ? 'on plain http' : 'on a secure address', () => {
    test('changes queued in two tabs in turn all reach the server', async ({
      openDevice,
      northGoods,
    }) => {
      const device = await openDevice({ insecure, serviceWorkers: 'block' });
      const first = device.page;
      await device.enter(OWNER, northGoods.company.name);
      expect(await first.evaluate(() => isSecureContext)).toBe(!insecure);
      // Plain http has no offline copy, so the pages must still load while nothing can be sent.
      await device.context.route('/ops/batch', route => route.abort());
      const second = await device.context.newPage();
      await second.goto('/');
      await expect(handOverButton(second)).toBeVisible();

      await addBranch(first, 'From the first tab');
      await handOverButton(second).click();
      await expect(handOverButton(first)).toBeVisible();
      await addBranch(second, 'From the second tab');
      await handOverButton(first).click();
      await expect(badge(first, 'Offline · 2 pending')).toBeVisible();

      await device.context.unrouteAll();
      await first.reload();
      await expect(badge(first, 'Synced')).toBeVisible();
      const { user, id } = northGoods.company;
      const { branches } = await user.call<Snapshot>('GET', `/companies/${id}/snapshot`);
      expect(branches.map(({ name }) => name).sort()).toEqual([
        'Depot',
        'From the first tab',
        'From the second tab',
        'Shop',
      ]);
    });

    test('the app goes to the tab that asks, and to a waiting one when that closes', async ({
      openDevice,
    }) => {
      const { page: first, context } = await openDevice({ insecure });
      const email = (tab: Page) => tab.getByRole('textbox', { name: 'Email' });
      const openWaitingTab = async () => {
        const tab = await context.newPage();
        await tab.goto('/');
        await expect(handOverButton(tab)).toBeVisible();
        return tab;
      };
      await first.goto('/');
      await expect(email(first)).toBeVisible();
      const second = await openWaitingTab();
      const third = await openWaitingTab();

      await handOverButton(third).click();
      await expect(email(third)).toBeVisible();
      await expect(handOverButton(first)).toBeVisible();
      await expect(handOverButton(second)).toBeVisible();

      const fourth = await openWaitingTab();
      await third.close();
      await expect(email(fourth)).toBeVisible();
      await fourth.reload();
      await expect(email(fourth)).toBeVisible();
    });
  });
}
