import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { reactNativeWeb } from './web/build/reactNativeWeb';

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [react(), reactNativeWeb()],
  build: { chunkSizeWarningLimit: 2500, reportCompressedSize: false },
});
