import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { quickChromiumOptions } from './e2e/support/chromium';
import { DIST } from './e2e/support/server';

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', path.basename(DIST)),
  globalSetup: './e2e/support/installChromium.ts',
  // Playwright would otherwise compile the built server again, in every worker.
  build: { external: [path.join(DIST, '**')] },
  fullyParallel: true,
  // Playwright's own percentages also count the cores that this process may not use.
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: quickChromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
