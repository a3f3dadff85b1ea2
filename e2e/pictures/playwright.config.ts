import { defineConfig } from '@playwright/test';

import config from '../../playwright.config';
import { chromiumOptions } from '../support/chromium';

export default defineConfig(config, {
  testDir: '.',
  testMatch: 'take.ts',
  outputDir: '../../test-results/pictures',
  globalSetup: '../support/installChromium.ts',
  use: { launchOptions: chromiumOptions(), deviceScaleFactor: 2 },
});
