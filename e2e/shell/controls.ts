import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

/** By its whole name, or by a pattern for a row whose name runs on into its details. */
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: string) =>
  scope.getByRole('heading', { name, exact: true });
export const text = (scope: Scope, content: string | RegExp) =>
  scope.getByText(content).filter({ visible: true });
export const alert = (scope: Scope, hasText: string) =>
  scope.getByRole('alert').filter({ hasText });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const answer = (page: Page, name: string) =>
  button(page.getByRole('alertdialog'), name).click();

export async function openSetting(page: Page, name: string | RegExp) {
  await openTab(page, 'Settings');
  // A second tap returns the tab to its first screen.
  await openTab(page, 'Settings');
  await button(page, name).click();
}

export async function signOut(page: Page) {
  await openSetting(page, 'Sign out');
  await answer(page, 'Sign out');
  await heading(page, 'Sign in').waitFor();
}
