import {transformSync} from '@babel/core';
import {hash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Plugin} from 'vite';
import packageJson from '../../package.json' with {type: 'json'};

const WORKLETS_VERSION = packageJson.dependencies['react-native-worklets'];

function runBabel(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    retainLines: true,
  });
  return result?.code ?? code;
}

/**
 * Without the worklets Babel plugin, Reanimated's animations freeze and report
 * no error. It takes most of the build time, so its output is cached.
 */
export function compileWorklets(
  filePatterns: (string | RegExp)[],
  cacheRoot: string,
): Plugin {
  const cacheDirectory = join(
    cacheRoot,
    `worklets-${WORKLETS_VERSION}-${String(process.env.NODE_ENV)}`,
  );
  mkdirSync(cacheDirectory, {recursive: true});
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: filePatterns,
        code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/,
      },
      handler(code, filename) {
        const cachePath = join(cacheDirectory, hash('sha256', filename + code));
        if (!existsSync(cachePath)) {
          writeFileSync(cachePath, runBabel(code, filename));
        }
        return {code: readFileSync(cachePath, 'utf8'), map: null};
      },
    },
  };
}
