import path from 'node:path';

import type { PluginOption } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'];

/** What any Vite build needs to run the app's source in a browser. */
export function reactNativeWeb(): PluginOption {
  return {
    name: 'react-native-web',
    config: (_, { mode }) => ({
      define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
      resolve: {
        extensions,
        alias: [
          { find: /^react-native$/, replacement: 'react-native-web' },
          { find: '@', replacement: path.resolve(import.meta.dirname, '../../src') },
        ],
      },
      optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    }),
  };
}
