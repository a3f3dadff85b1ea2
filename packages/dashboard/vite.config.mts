import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const SERVER = 'http://127.0.0.1:4000';

export default defineConfig({
  root: import.meta.dirname,
  base: '/dashboard/',
  plugins: [react()],
  build: { outDir: '../../dist/dashboard', emptyOutDir: true, chunkSizeWarningLimit: 700 },
  server: {
    proxy: { '^/(auth|me|companies|ops)\\b': SERVER, '/socket.io': { target: SERVER, ws: true } },
  },
});
