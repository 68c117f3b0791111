import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const HOST = '127.0.0.1';
const apiPort = Number(process.env.API_PORT ?? 8000);
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const cacheDirectory = `../../../node_modules/.vite/${previewPort}`;

// React Native libraries ship their browser implementations as `.web` files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = { __DEV__: 'true', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' };

/** Reanimated needs its Babel plugin over every module that may declare a worklet. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: filePattern, exclude: /\/\.vite\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/preview/',
  cacheDir: cacheDirectory,
  build: {
    outDir: `${cacheDirectory}/build`,
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
  },
  preview: { port: previewPort },
  clearScreen: false,
  define,
  oxc: { jsx: { runtime: 'automatic' } },
  plugins: [createWorkletsPlugin(/\.(js|tsx?)$/)],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin(/\.js$/)],
      resolve: { extensions },
      transform: { define },
    },
  },
  server: {
    host: HOST,
    port: previewPort,
    strictPort: true,
    // The API sends no CORS headers, so every path outside `base` is proxied to it.
    proxy: { '^/(?!preview|$)': { target: `http://${HOST}:${apiPort}`, ws: true } },
  },
});
