import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const ICONS = '@react-native-vector-icons/material-design-icons';
const FONT = `${ICONS}/fonts/MaterialDesignIcons.ttf`;
const GLYPH_MAP = 'glyphmaps/MaterialDesignIcons.json';
const MOBILE = path.resolve(import.meta.dirname, '../..');

const { resolve } = createRequire(import.meta.url);

/** Every quoted word in the source that names an icon. A few are chance, and cost little. */
function glyphsInUse(): Record<string, number> {
  const source = ['src', 'web']
    .flatMap(name => readdirSync(path.join(MOBILE, name), { recursive: true, withFileTypes: true }))
    .filter(file => /\.tsx?$/.test(file.name))
    .map(file => readFileSync(path.join(file.parentPath, file.name), 'utf8'))
    .join();
  const words = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const glyphMap = readFileSync(resolve(`${ICONS}/${GLYPH_MAP}`), 'utf8');
  const glyphs = Object.entries<number>(JSON.parse(glyphMap));
  return Object.fromEntries(glyphs.filter(([name]) => words.has(name)));
}

/** The whole icon set is a font of 1.3 MB and a name table of 200 kB. This keeps what is used. */
export function iconSubset(): Plugin {
  let glyphs: Record<string, number>;
  return {
    name: 'icon-subset',
    apply: 'build',
    enforce: 'pre',
    async config() {
      glyphs = glyphsInUse();
      const text = String.fromCodePoint(...Object.values(glyphs));
      const font = await subsetFont(readFileSync(resolve(FONT)), text, { targetFormat: 'woff2' });
      const file = path.join(MOBILE, '.cache/icons.woff2');
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, font);
      return { resolve: { alias: [{ find: FONT, replacement: file }] } };
    },
    load: {
      filter: { id: new RegExp(`${GLYPH_MAP}$`) },
      handler: () => JSON.stringify(glyphs),
    },
  };
}
