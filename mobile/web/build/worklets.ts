import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

// In a browser only the callers of animated hooks need it, not Reanimated itself.
const ANIMATED_SOURCE = /(mobile\/src|node_modules\/@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;

/** Without this Babel plugin, animated hooks do not see their inputs and silently stop updating. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: ANIMATED_SOURCE, code: /worklet|reanimated|gesture-handler/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}
