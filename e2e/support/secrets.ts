import type { Page } from '@playwright/test';

/** Runs in the page, and with a text replaces the stored sign-in. Gives what was stored before. */
function swapSecret(secret?: string) {
  return new Promise<string | undefined>(resolve => {
    const opening = indexedDB.open('secrets', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      const reading = transaction.objectStore('entries').get('session');
      if (secret) transaction.objectStore('entries').put(secret, 'session');
      transaction.oncomplete = () => resolve(reading.result);
    };
  });
}

export const readSecret = async (page: Page) =>
  JSON.parse((await page.evaluate(swapSecret, undefined))!);
export const writeSecret = (page: Page, secret: object | null) =>
  page.evaluate(swapSecret, JSON.stringify(secret));

/** Opens an address with this sign-in stored, which spares the steps of signing in. */
export async function openWithSecret(page: Page, address: string, secret: object): Promise<void> {
  const script = await page.addInitScript(swapSecret, JSON.stringify(secret));
  await page.goto(address);
  await script.dispose();
}
