// Makes a platform's release bundle as Gradle and Xcode do, which needs neither of them. It catches
// imports that only a browser accepts, and syntax that Hermes refuses.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run } from '../build/workspace.mjs';

/** @type {Record<string, string>} */
const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const [platform = ''] = process.argv.slice(2);
const folder = path.join(ROOT, '.cache/phone');
const bundle = path.join(folder, `${platform}.js`);
mkdirSync(folder, { recursive: true });

const cli = path.join(ROOT, 'node_modules/react-native/cli.js');
const flags = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
await run(
  process.execPath,
  [cli, 'bundle', '--platform', platform, ...flags, '--bundle-output', bundle],
  { cwd: path.join(ROOT, 'mobile') },
);

const host = `${process.platform} ${process.arch}`;
if (HERMESC[host]) {
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC[host]);
  // With a source map beside it, as Gradle asks for, the bytecode holds no debug information.
  await run(hermesc, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
} else {
  console.warn(`Bundled but not compiled: Hermes has no compiler for ${host}.`);
}
