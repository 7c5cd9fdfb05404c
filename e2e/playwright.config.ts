import {defineConfig} from '@playwright/test';
import {baseConfig} from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'tests',
  outputDir: '../build/test-results/e2e',
});
