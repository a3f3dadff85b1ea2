import type { Page } from '@playwright/test';

import { row, save } from '../stock/screens';
import { button, field, openTab } from './controls';

async function openItems(page: Page) {
  await openTab(page, 'Items');
  // A second tap returns the tab to its first screen.
  await openTab(page, 'Items');
}

async function fillAdjustment(page: Page, item: string, reason: string, quantity: number) {
  await openItems(page);
  await button(page, new RegExp(`^${item}`)).click();
  await button(page, 'Adjust').click();
  await page.getByRole('radio', { name: reason }).click();
  await field(page, 'Quantity').fill(String(quantity));
}

export const startSale = (page: Page, quantity: number) =>
  fillAdjustment(page, 'Bolt M6', 'Sold', quantity);

export const sell = (page: Page, quantity: number) =>
  startSale(page, quantity).then(() => save(page));

/** For an item that no zone has held yet. */
export async function receive(page: Page, item: string, quantity: number, zone: string) {
  await fillAdjustment(page, item, 'Received', quantity);
  await button(page, /Choose a zone$/).click();
  await row(page, zone).click();
  await save(page);
}

export async function addItem(page: Page, name: string, barcode: string) {
  await openItems(page);
  await button(page, 'Add item').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Barcode').fill(barcode);
  await save(page);
}
