import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

const FOLDER = path.resolve(__dirname, '../../docs/pictures');
const GAP_PX = 32;

export const shoot = (page: Page) => page.screenshot({ animations: 'disabled' });

/** Saves screens side by side as one picture of the docs. */
export async function saveStrip(name: string, screens: Buffer[]) {
  const background = '#d4d4d4';
  const join = { across: screens.length, shim: GAP_PX, background };
  const joined = screens.length > 1 ? sharp(screens, { join }) : sharp(screens[0]);
  await sharp(await joined.png().toBuffer())
    .extend({ top: GAP_PX, bottom: GAP_PX, left: GAP_PX, right: GAP_PX, background })
    .png({ palette: true, colours: 32, dither: 0 })
    .toFile(path.join(FOLDER, `${name}.png`));
}
