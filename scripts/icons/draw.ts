// Writes the app's icon, launch mark and launch colours for Android, iOS and browsers.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Palette, palettes } from '@mbi/domain';
import sharp from 'sharp';

import { CANVAS, MARK_PATH, markSvg } from './mark';

const ANDROID = 'mobile/android/app/src/main/res';
const IOS = 'mobile/ios/MultiBranchInventory/Images.xcassets';
const WEB = 'mobile/web/public';

const { light, dark } = palettes;

function write(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

/** Square and opaque, as the App Store demands. Each system cuts its own shape from it. */
function iconPng(sidePx: number): Promise<Buffer> {
  const svg = Buffer.from(markSvg(light.onInk, light.ink));
  return sharp(svg).resize(sidePx).removeAlpha().png({ compressionLevel: 9 }).toBuffer();
}

function drawAndroid(): void {
  const vector = (color: string): string =>
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS}dp" android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">
    <path android:fillColor="${color}" android:pathData="${MARK_PATH}" />
</vector>
`;
  const colors = ({ ground, ink }: Palette): string => `<resources>
    <color name="ground">${ground}</color>
    <color name="ink">${ink}</color>
    <color name="icon_ground">${light.ink}</color>
</resources>
`;
  write(`${ANDROID}/drawable/icon_mark.xml`, vector(light.onInk));
  write(`${ANDROID}/drawable/launch_mark.xml`, vector('@color/ink'));
  write(`${ANDROID}/values/colors.xml`, colors(light));
  write(`${ANDROID}/values-night/colors.xml`, colors(dark));
}

async function drawIos(): Promise<void> {
  const describe = (asset: string, contents: object): void => {
    const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
    write(`${IOS}/${asset}/Contents.json`, `${json}\n`);
  };
  const byScheme = (inLight: object, inDark: object): object[] => [
    { idiom: 'universal', ...inLight },
    { idiom: 'universal', appearances: [{ appearance: 'luminosity', value: 'dark' }], ...inDark },
  ];
  const color = (grey: string): object => {
    const level = `0x${grey.slice(1, 3).toUpperCase()}`;
    const components = { red: level, green: level, blue: level, alpha: '1.000' };
    return { color: { 'color-space': 'srgb', components } };
  };

  write(`${IOS}/AppIcon.appiconset/icon.png`, await iconPng(1024));
  describe('AppIcon.appiconset', {
    images: [{ idiom: 'universal', platform: 'ios', size: '1024x1024', filename: 'icon.png' }],
  });
  write(`${IOS}/LaunchMark.imageset/light.svg`, markSvg(light.ink));
  write(`${IOS}/LaunchMark.imageset/dark.svg`, markSvg(dark.ink));
  describe('LaunchMark.imageset', {
    images: byScheme({ filename: 'light.svg' }, { filename: 'dark.svg' }),
  });
  describe('Ground.colorset', { colors: byScheme(color(light.ground), color(dark.ground)) });
}

async function drawWeb(): Promise<void> {
  write(`${WEB}/icon.svg`, markSvg(light.onInk, light.ink, 16));
  write(`${WEB}/icon-192.png`, await iconPng(192));
  write(`${WEB}/icon-512.png`, await iconPng(512));
}

drawAndroid();
void drawIos().then(drawWeb);
