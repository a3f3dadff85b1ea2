import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

declare const axe: typeof axeCore;

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds. Its Playwright package would load axe twice and open a tab for each look. */
export async function accessibilityViolations(page: Page): Promise<axeCore.Result[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  return page.evaluate(async () => (await axe.run({ resultTypes: ['violations'] })).violations);
}
