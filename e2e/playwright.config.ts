import {defineConfig} from '@playwright/test';
import {baseConfig} from './support/baseConfig';

export default defineConfig(baseConfig, {
  globalSetup: ['./setup/servePreview.ts', './setup/createEmptyTemplate.ts'],
  testDir: 'tests',
  outputDir: '../build/test-results/e2e',
});
