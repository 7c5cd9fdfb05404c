import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {compileWorklets} from './compileWorklets.mts';

/** `.web.js` selects the libraries' own web builds. The app has no such file. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

const CACHE_DIRECTORY = resolvePath('../../build/vite-cache');
const APP_SOURCES = `${resolvePath('../../src')}/**/*.{ts,tsx}`;
const WORKLET_LIBRARIES =
  /react-native-(gesture-handler|reanimated|worklets)\/lib\/.*\.js$/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: CACHE_DIRECTORY,
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  oxc: {jsx: {runtime: 'automatic'}},
  plugins: [compileWorklets([APP_SOURCES, WORKLET_LIBRARIES], CACHE_DIRECTORY)],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [compileWorklets([WORKLET_LIBRARIES], CACHE_DIRECTORY)],
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    // The app is a single bundle on a phone too.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // The libraries' 'use client' directives matter only to server rendering.
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
}));
