import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PAGES = ['index.html', 'phone.html', 'web-panel/index.html'];

// React Native libraries ship their own browser builds as `.web.*` files.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

/** Applies Reanimated's Babel plugin to the app's animations, as Metro does. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Loads listener-cleanup.ts before the page's own scripts. */
function addListenerCleanup(): Plugin {
  return {
    name: 'add-listener-cleanup',
    transformIndexHtml: {
      order: 'pre',
      handler: () => [
        {
          tag: 'script',
          attrs: { type: 'module', src: '/preview/listener-cleanup.ts' },
        },
      ],
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  clearScreen: false,
  plugins: [react(), compileWorklets(), addListenerCleanup()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // A declared encoding stops Vite from compressing 7 MB of scripts for every page that a test opens.
  preview: { headers: { 'Content-Encoding': 'identity' } },
  build: {
    outDir: '../.cache/preview',
    emptyOutDir: true,
    // The build serves tests on this machine, where readable stack traces matter and size does not.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: PAGES.map(page => path.join(import.meta.dirname, page)),
    },
  },
}));
