import { expect, type Locator, type Page } from '@playwright/test';

import { button, field, openTab } from '../shell/controls';

export const ZONE_A = 'A › Aisle 3 › Shelf 2';

/** A row by the start of its name, which runs on into its details and quantity. */
export const row = (page: Page, title: string) =>
  button(page, new RegExp(`^${title.replace(/[$()*+.?[\]^|]/g, '\\$&')}(\\s|$)`));
/** On Item detail: a branch that has the item on one shelf. */
export const shelf = (page: Page, branch: string, zone: string) => row(page, `${branch} ${zone}`);
export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');
export const total = (page: Page) => page.getByTestId('total').filter({ visible: true });
export const clock = (scope: Page | Locator) => scope.getByRole('img', { name: 'Pending' });

export const expectQuantity = (scope: Locator, quantity: string | number) =>
  expect(scope.getByText(String(quantity), { exact: true })).toBeVisible();

export async function openTabHome(page: Page, name: string) {
  await openTab(page, name);
  // A second tap returns the tab to its first screen.
  await openTab(page, name);
}

export async function openItem(page: Page, name: string) {
  await openTabHome(page, 'Items');
  await row(page, name).click();
}

export async function openBranch(page: Page, name: string) {
  await openTabHome(page, 'Branches');
  await row(page, name).click();
}

export async function openZone(page: Page, branch: string, zone: string) {
  await openBranch(page, branch);
  await row(page, zone).click();
}

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
}

/** From Item detail. */
export async function adjust(page: Page, reason: string, quantity: number | string) {
  await button(page, 'Adjust').click();
  await choice(page, reason).click();
  await field(page, 'Quantity').fill(String(quantity));
  await save(page);
}

/** From Item detail, up to the tap on Save. With no `zone`, the only other one is preset. */
export async function fillTransfer(page: Page, quantity: number, zone?: string) {
  await button(page, 'Transfer').click();
  await field(page, 'Quantity').fill(String(quantity));
  if (!zone) return;
  await button(page, /Choose a zone$/).click();
  await row(page, zone).click();
}

/** The taps that the page itself felt while the job was done. */
export async function tapsFor(page: Page, job: () => Promise<void>): Promise<number> {
  const felt = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    window.addEventListener('pointerdown', () => counter.taps++, { capture: true });
    return counter;
  });
  await job();
  return felt.evaluate(({ taps }) => taps);
}
