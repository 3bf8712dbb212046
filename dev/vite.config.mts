import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';
import { createBabelPlugin } from './vite/babel-plugin.mts';
import { bundledFiles } from './vite/bundled-files-plugin.mts';

const repository = path.resolve(import.meta.dirname, '..');

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...plainExtensions.map((extension) => `.web${extension}`),
  ...plainExtensions,
  '.json',
];

/** Several React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(repository, 'build/vite-cache'),
  plugins: [createBabelPlugin(repository), react(), bundledFiles(repository)],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [createBabelPlugin(repository)],
    },
  },
  build: { rolldownOptions: { moduleTypes } },
  worker: { format: 'es' },
  server: { host: '127.0.0.1' },
}));
