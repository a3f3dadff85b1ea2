import type { Page } from '@playwright/test';

import { type NorthGoods, OWNER } from '../support';

const DAY_MS = 86_400_000;

/** Signs in to the stand-in at the address of one of the company's pages. */
export async function openDashboard(page: Page, companyId: string, path: string, email = OWNER) {
  await page.goto(`/dashboard/${companyId}/${path}`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export const rowsOf = (page: Page) => page.locator('tbody tr');

/** Shop sold 2 bolts on each of the last 20 days and has 4 left, so it needs 24 of Depot's 50. */
export async function sellInShop({ company, bolt: itemId, zoneB: zoneId }: NorthGoods) {
  const adjust = (delta: number, reason: 'received' | 'sold', daysAgo: number) =>
    company.operation(
      'stock.adjust',
      { itemId, zoneId, delta, reason },
      new Date(Date.now() - daysAgo * DAY_MS),
    );
  await company.apply(
    adjust(44, 'received', 20),
    Array.from({ length: 20 }, (_, index) => adjust(-2, 'sold', 20 - index)),
  );
}
