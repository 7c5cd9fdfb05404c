import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-passkey',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
    '**/platform/native/*',
  ],
  message: 'Native libraries are reached through an adapter in src/platform.',
};

const DEVELOPMENT_CODE = {
  regex: '/(dev|e2e)/',
  message: 'The app must build with dev/ and e2e/ deleted.',
};

/** For each layer of src/, the other layers that it may import values from. */
const ALLOWED_LAYERS = {
  navigation: ['containers', 'screens', 'components', 'hooks', 'store'],
  containers: ['screens', 'components', 'hooks', 'store'],
  screens: ['components'],
  components: [],
  hooks: ['components', 'store', 'services'],
  store: ['services'],
  services: [],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictLayer(directory, allowedLayers) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    layer => layer !== directory && !allowedLayers.includes(layer),
  );
  return restrictImports(
    [`src/${directory}/**`],
    [
      NATIVE_LIBRARIES,
      DEVELOPMENT_CODE,
      {
        regex: `\\.\\./(${forbiddenLayers.join('|')})/`,
        allowTypeImports: directory !== 'domain',
        message: `src/${directory} must not depend on this layer.`,
      },
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '.data',
    'android',
    'build',
    'ios',
    'server',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      typescript.configs.strictTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {project: ['./tsconfig.json', './tsconfig.dev.json']},
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      // RTK Query declares an endpoint without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
    },
  },
  {
    files: ['src/containers/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExportNamedDeclaration > FunctionDeclaration[id.name=/^use[A-Z]/]',
          message: 'Export this hook from src/hooks/<area>/.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [NATIVE_LIBRARIES, DEVELOPMENT_CODE]),
  restrictImports(['src/platform/native/**'], [DEVELOPMENT_CODE]),
  Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) =>
    restrictLayer(layer, allowedLayers),
  ),
  ['domain', 'i18n', 'styles'].map(directory => restrictLayer(directory, [])),
);
