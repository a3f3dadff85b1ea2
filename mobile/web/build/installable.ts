import type { Plugin, PluginOption } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// By path, because Node would be left to load a workspace's TypeScript by itself.
import { palettes } from '../../../domain/src/tokens';
import { displayName } from '../../app.json';

const ICON_SIDES_PX = [192, 512];
const SERVER_PAGES = /^\/(dashboard|health|openapi\.json)([/?]|$)/;

/** Colours the page and the browser's own bars before any script has run. */
function groundColor(): Plugin {
  return {
    name: 'ground-color',
    transformIndexHtml: () =>
      Object.entries(palettes).flatMap(([scheme, { ground }]) => {
        const media = `(prefers-color-scheme: ${scheme})`;
        return [
          { tag: 'meta', attrs: { name: 'theme-color', media, content: ground }, injectTo: 'head' },
          {
            tag: 'style',
            attrs: { media },
            children: `html{background:${ground}}`,
            injectTo: 'head',
          },
        ];
      }),
  };
}

/** A manifest for the home screen, and a service worker that holds every file of the app. */
export function installable(): PluginOption {
  return [
    groundColor(),
    VitePWA({
      injectRegister: false,
      manifest: {
        name: 'Multi Branch Inventory',
        short_name: displayName,
        description: 'Stock across branches and zones, with or without a connection.',
        theme_color: palettes.light.ground,
        background_color: palettes.light.ground,
        icons: ICON_SIDES_PX.flatMap(side =>
          ['any', 'maskable'].map(purpose => ({
            src: `icon-${side}.png`,
            sizes: `${side}x${side}`,
            type: 'image/png',
            purpose,
          })),
        ),
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,wasm,woff2,svg}', 'assets/*.png'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        // Only page loads fall back to the app. Calls to the API always go to the network.
        navigateFallbackDenylist: [SERVER_PAGES],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ];
}
