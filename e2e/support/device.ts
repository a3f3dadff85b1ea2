import { type BrowserContext, expect, type Page } from '@playwright/test';

import { ApiUser } from './api';
import type { Link } from './link';
import { openWithSecret } from './secrets';
import type { Server } from './server';

export const SCREENS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1280, height: 800 },
};

/** A browser with its own storage and its own link to the server. Use relative addresses. */
export class TestDevice {
  constructor(
    readonly page: Page,
    readonly link: Link,
    private readonly server: Server,
    readonly origin: string,
  ) {}

  get context(): BrowserContext {
    return this.page.context();
  }

  /** Airplane mode: connections break, and the system says so. */
  async goOffline(): Promise<void> {
    this.link.set('cut');
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    this.link.set('up');
    await this.context.setOffline(false);
  }

  /** Waits until the browser holds the whole app, so that it can be reloaded offline. */
  async waitUntilInstalled(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  /** Opens the app and signs in. Pass `name` for a user's first sign-in on a real server. */
  async signIn(email: string, { name }: { name?: string } = {}): Promise<void> {
    if (this.page.url() === 'about:blank') await this.page.goto('/');
    await this.field('Email').fill(email);
    await this.page.getByRole('button', { name: 'Continue' }).click();
    if (!this.server.isStandIn) await this.submit('Code', await this.server.signInCode(email));
    if (name) await this.submit('Name', name);
    await expect(this.page.getByRole('button', { name: 'New company' })).toBeVisible();
  }

  /** Opens an address as a user who signed in earlier. The session comes from the API. */
  async openAs(email: string, address = '/'): Promise<void> {
    const { profile: user, token, refreshToken } = await ApiUser.signIn(this.server, email);
    const person = { serverUrl: this.origin, user };
    await openWithSecret(this.page, address, {
      person,
      tokens: { token, refreshToken },
      challenge: null,
    });
  }

  /** Signs in, picks the company and lands on Home. */
  async enter(email: string, companyName: string): Promise<void> {
    await (this.page.url() === 'about:blank' ? this.openAs(email) : this.signIn(email));
    await this.page.getByRole('button', { name: companyName }).click();
    await expect(this.page.getByText('Synced', { exact: true }).first()).toBeVisible();
  }

  /** Lands on Home, and then loses the network with the whole app in hand for a reload. */
  async enterAndGoOffline(email: string, companyName: string): Promise<void> {
    await this.enter(email, companyName);
    await this.waitUntilInstalled();
    await this.goOffline();
  }

  private field(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  private async submit(label: string, text: string): Promise<void> {
    await this.field(label).fill(text);
    await this.page.keyboard.press('Enter');
  }
}
