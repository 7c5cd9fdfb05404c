// Checks the autolinking, modules and bytecode size of the iOS and Android bundles. Needs neither SDK.
import {existsSync} from 'node:fs';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {relative} from 'node:path';
import {dependencies} from '../package.json';
import {resolveProjectPath} from './support/environment';
import {runCommand} from './support/processes';
import {runScript, ScriptError} from './support/script';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BYTECODE_BYTES = 5_500_000;
const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');
const REACT_NATIVE_PATH = resolveProjectPath('node_modules/.bin/react-native');
const HERMESC_PATH = resolveProjectPath(
  `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, {platforms: Record<Platform, object | null>}>
  >;
}

function assertEmpty(problem: string, items: string[]) {
  if (items.length > 0) {
    throw new ScriptError(`${problem}:\n${items.join('\n')}`);
  }
}

async function checkAutolinking() {
  const config = JSON.parse(
    await runCommand(REACT_NATIVE_PATH, ['config']),
  ) as AutolinkingConfig;
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(resolveProjectPath(`node_modules/${name}/android/src`)),
  );
  for (const platform of PLATFORMS) {
    assertEmpty(
      `These native packages are not autolinked on ${platform}`,
      nativePackages.filter(
        name => !config.dependencies[name]?.platforms[platform],
      ),
    );
  }
  console.log(`autolinking: ${nativePackages.length} native packages`);
}

async function buildBundle(platform: Platform, bundlePath: string) {
  await runCommand(
    REACT_NATIVE_PATH,
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Xcode and Gradle also leave minification to Hermes.
      '--minify=false',
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {env: {LEDGERLINE_SERVER_URL: 'https://ledgerline.example'}},
  );
}

async function checkBundledModules(bundlePath: string) {
  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(path =>
    relative(resolveProjectPath('.'), path),
  );
  if (!modulePaths.includes('src/App.tsx')) {
    throw new ScriptError(`${bundlePath}.map does not list src/App.tsx.`);
  }
  assertEmpty(
    `${bundlePath} contains development code`,
    modulePaths.filter(path => /^(dev|e2e)\//.test(path)),
  );
}

async function checkBytecode(platform: Platform, bundlePath: string) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const {size} = await stat(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new ScriptError(
      `${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes.`,
    );
  }
}

runScript(async () => {
  await checkAutolinking();
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const platform of PLATFORMS) {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
    await buildBundle(platform, bundlePath);
    await checkBundledModules(bundlePath);
    await checkBytecode(platform, bundlePath);
  }
});
