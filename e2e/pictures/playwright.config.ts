import { defineConfig } from '@playwright/test';

import config from '../../playwright.config';

export default defineConfig(config, {
  testDir: '.',
  testMatch: 'take.ts',
  outputDir: '../../test-results/pictures',
  globalSetup: '../support/installChromium.ts',
  use: { deviceScaleFactor: 2 },
});
