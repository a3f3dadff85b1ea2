export { accessibilityViolations } from './accessibility';
export { ApiCompany, ApiUser } from './api';
export { chromiumOptions, quickChromiumOptions } from './chromium';
export { SCREENS } from './device';
export { test } from './fixtures';
export { BOLT_BARCODE, type NorthGoods, OWNER } from './northGoods';
export { DIST, Server } from './server';
export { expect } from '@playwright/test';
