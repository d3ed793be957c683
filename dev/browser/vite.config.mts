import path from 'node:path';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
const projectRoot = path.resolve(root, '../..');

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native libraries publish JSX in .js files, and import names that
// react-native-web does not export.
const libraryOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root,
  appType: 'mpa',
  // tesseract.js requests its language data by a fixed file name.
  publicDir: path.join(
    projectRoot,
    'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
  ),
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    // The scanner does not follow `new Worker()`, and a dependency that is
    // discovered late reloads the page.
    entries: ['*.html', 'recognition/recognition-worker.ts'],
    rolldownOptions: { ...libraryOptions, resolve: { extensions } },
  },
  worker: { format: 'es' },
  server: { host: '127.0.0.1' },
  build: {
    outDir: path.join(projectRoot, 'build/browser'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      ...libraryOptions,
      checks: { moduleLevelDirective: false, shimmedExport: false },
      input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
    },
  },
}));
