// A package with native code that is not linked builds without complaint, and crashes the app.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../build/workspace.mjs';

const ANDROID_ONLY = ['react-native-vision-camera-barcode-scanner'];

/** @type {Record<string, (folder: string) => boolean>} */
const HAS_NATIVE_CODE = {
  android: folder =>
    ['build.gradle', 'build.gradle.kts'].some(name =>
      existsSync(path.join(folder, 'android', name)),
    ),
  ios: folder => readdirSync(folder).some(name => name.endsWith('.podspec')),
};

const cwd = path.join(ROOT, 'mobile');
const config = JSON.parse(execSync('npx react-native config', { cwd, encoding: 'utf8' }));
const lockfile = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
// The lockfile also lists what came in as another package's peer, which autolinking overlooks.
const folders = Object.entries(lockfile.packages)
  .filter(([folder, { dev, link }]) => folder.includes('node_modules/') && !dev && !link)
  .map(([folder]) => folder)
  .filter(folder => folder !== 'node_modules/react-native' && existsSync(path.join(ROOT, folder)));

for (const [platform, hasNativeCode] of Object.entries(HAS_NATIVE_CODE)) {
  assert(config.project[platform], `No ${platform} project was found`);
  const expected = folders
    .filter(folder => hasNativeCode(path.join(ROOT, folder)))
    .map(folder => folder.replace(/.*node_modules\//, ''))
    .filter(name => platform === 'android' || !ANDROID_ONLY.includes(name));
  const linked = Object.keys(config.dependencies).filter(
    name => config.dependencies[name].platforms[platform],
  );
  assert.deepEqual(linked.sort(), expected.sort());
  console.log(`${platform}: ${linked.length} native packages are linked`);
}
