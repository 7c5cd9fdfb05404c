import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

/** `.web.js` selects the libraries' own web builds. The app has no such file. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

const APP_SOURCES = `${resolvePath('../../src')}/**/*.{ts,tsx}`;
const WORKLET_LIBRARIES =
  /react-native-(gesture-handler|reanimated|worklets)\/lib\/.*\.js$/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Without this Babel plugin, Reanimated's animations freeze and report no error. */
function compileWorklets(filePatterns: (string | RegExp)[]): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: filePatterns,
        code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
          retainLines: true,
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../build/vite-cache'),
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  oxc: {jsx: {runtime: 'automatic'}},
  plugins: [compileWorklets([APP_SOURCES, WORKLET_LIBRARIES])],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [compileWorklets([WORKLET_LIBRARIES])],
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
