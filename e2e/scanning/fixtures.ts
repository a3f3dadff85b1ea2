import type { Page } from '@playwright/test';

import { openTab, text } from '../shell/controls';
import { expect, quickChromiumOptions, test as base } from '../support';
import { FakeCamera } from './fakeCamera';

export { typeAsScanner } from './hardwareScanner';

export const TAPE_BARCODE = '050000463916';
export const UNKNOWN_BARCODE = '036000291452';

export const test = base.extend<{ emptyView: void }, { camera: FakeCamera }>({
  camera: [
    async ({}, provide) => {
      const camera = new FakeCamera();
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) =>
      provide(quickChromiumOptions([...camera.chromiumArgs, '--deny-permission-prompts'])),
    { scope: 'worker' },
  ],
  emptyView: [({ camera }, provide) => provide(camera.show()), { auto: true }],
  device: async ({ openDevice }, provide) => provide(await openDevice({ permissions: ['camera'] })),
});

export const openScan = (page: Page) => openTab(page, 'Scan');
export const expectReady = (page: Page) => expect(text(page, 'Point at a barcode')).toBeVisible();
export const expectHolding = (page: Page) => expect(text(page, 'Move it away')).toBeVisible();

/** Shows a code until it is read, and takes it away until the app has noticed. */
export async function pass(page: Page, camera: FakeCamera, code: string) {
  camera.show(code);
  await expectHolding(page);
  camera.show();
  await expectReady(page);
}

export const cameraState = (page: Page) =>
  page
    .locator('video')
    .evaluate(
      (video: HTMLVideoElement) => (video.srcObject as MediaStream).getTracks()[0]?.readyState,
    );
