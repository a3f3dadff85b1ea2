import { type BrowserContextOptions, expect, test as base } from '@playwright/test';

import { findHeadlessShell, INSECURE_HOST, obeyCameraPermission } from './chromium';
import { TestDevice } from './device';
import { Link } from './link';
import { createNorthGoods, type NorthGoods } from './northGoods';
import { Server } from './server';
import { SharedProcessServer } from './sharedProcessServer';

interface DeviceOptions extends BrowserContextOptions {
  /** Reach the server as over plain http on a LAN, where browsers withhold some features. */
  insecure?: boolean;
}

interface Fixtures {
  /** Set with `test.use`. `real` is a process of its own, with data on disk and sign-in codes. */
  serverMode: 'stand-in' | 'sample' | 'real';
  server: Server;
  openDevice: (options?: DeviceOptions) => Promise<TestDevice>;
  /** The first device. `page` is its page. */
  device: TestDevice;
  northGoods: NorthGoods;
}

export const test = base.extend<Fixtures>({
  serverMode: ['stand-in', { option: true }],

  server: async ({ serverMode }, provide, testInfo) => {
    const server =
      serverMode === 'real'
        ? new Server(['--data', testInfo.outputPath('data')])
        : new SharedProcessServer(serverMode === 'sample');
    try {
      await server.start();
      await provide(server);
    } finally {
      await server.stop('SIGKILL');
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output });
    }
  },

  openDevice: async ({ browser, launchOptions, server }, provide) => {
    const devices: TestDevice[] = [];
    const uncaughtErrors: string[] = [];
    const isHeadlessShell = launchOptions.executablePath === findHeadlessShell();

    await provide(async ({ insecure, ...options } = {}) => {
      const link = new Link(() => server.port);
      const baseURL = `http://${insecure ? INSECURE_HOST : '127.0.0.1'}:${await link.open()}`;
      const context = await browser.newContext({ baseURL, ...options });
      if (isHeadlessShell) await context.addInitScript(obeyCameraPermission);
      context.on('weberror', event =>
        uncaughtErrors.push(event.error().stack || `${event.error()}`),
      );
      const device = new TestDevice(await context.newPage(), link, server, baseURL);
      devices.push(device);
      return device;
    });

    for (const device of devices) {
      await device.context.close();
      device.link.close();
    }
    expect(uncaughtErrors, 'uncaught errors in a page').toEqual([]);
  },

  device: async ({ openDevice }, provide) => provide(await openDevice()),
  context: ({ device }, provide) => provide(device.context),
  page: ({ device }, provide) => provide(device.page),
  northGoods: async ({ server }, provide) => provide(await createNorthGoods(server)),
});
