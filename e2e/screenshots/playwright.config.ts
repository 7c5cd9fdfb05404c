import {defineConfig} from '@playwright/test';
import {baseConfig} from '../support/baseConfig';

export default defineConfig(baseConfig, {
  globalSetup: ['../setup/servePreview.ts', '../setup/createDemoTemplate.ts'],
  testMatch: '*.scenes.ts',
  outputDir: '../../build/test-results/screenshots',
  timeout: 300_000,
  use: {deviceScaleFactor: 2},
});
