import { button, text } from '../shell/controls';
import { expect, OWNER } from '../support';
import { cameraState, expectReady, openScan, test } from './fixtures';

test.beforeEach(async ({ device, northGoods }) => {
  await device.enter(OWNER, northGoods.company.name);
});

test('the camera is released while the page is hidden', async ({ page }) => {
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await openScan(page);
  await expectReady(page);
  await setVisibility('hidden');
  await expect.poll(() => cameraState(page)).toBe('ended');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await setVisibility('visible');
  await expect.poll(() => cameraState(page)).toBe('live');
});

test('a camera that is unplugged says so, and can be tried again', async ({ page }) => {
  await openScan(page);
  await expectReady(page);
  await expect(button(page, 'Turn torch on')).toHaveCount(0);
  await page
    .locator('video')
    .evaluate(video => video.srcObject.getTracks()[0].dispatchEvent(new Event('ended')));
  await expect(text(page, 'The camera stopped')).toBeVisible();
  await button(page, 'Try again').click();
  await expectReady(page);
});

test('a camera with a torch gets a button that switches it', async ({ page }) => {
  // Chromium's simulated camera has no torch.
  await page.evaluate(() => {
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => {
      window.torch = advanced[0].torch;
    };
  });
  await openScan(page);
  await button(page, 'Turn torch on').click();
  await expect.poll(() => page.evaluate(() => window.torch)).toBe(true);
  await button(page, 'Turn torch off').click();
  await expect.poll(() => page.evaluate(() => window.torch)).toBe(false);
});

for (const [name, explanation] of [
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is in use'],
]) {
  test(`a ${name} reads "${explanation}"`, async ({ page }) => {
    await page.evaluate(error => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', error));
    }, name);
    await openScan(page);
    await expect(text(page, explanation)).toBeVisible();
  });
}
