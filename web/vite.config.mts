import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';
import { parsePanelConfig } from './src/app/panel-config.ts';

export default defineConfig(({ mode }) => {
  // A missing value fails the build, not the deployed page.
  parsePanelConfig(loadEnv(mode, import.meta.dirname));
  return {
    // Relative asset URLs work under any path of any static host.
    base: './',
    cacheDir: '../.cache/vite-web',
    plugins: [react()],
    // Every page is in one chunk, so that navigation works while offline.
    build: { chunkSizeWarningLimit: 4_000 },
  };
});
