import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { reactNativeWeb } from '../web/build/reactNativeWeb';

export default defineConfig({ plugins: [react(), reactNativeWeb()] });
