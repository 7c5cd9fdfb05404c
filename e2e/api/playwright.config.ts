import {defineConfig} from '@playwright/test';
import {readVariable} from '../../dev/support/environment';
import type {ServerOptions} from './fixtures';

/** The contract suite: every test must pass on the in-memory server and on the Rust server. */
export default defineConfig<ServerOptions>({
  outputDir: '../../build/test-results/api',
  globalSetup: '../setup/createEmptyTemplate.ts',
  fullyParallel: true,
  forbidOnly: readVariable('CI') !== undefined,
  reporter: 'list',
  timeout: 120_000,
  projects: [
    {name: 'memory', use: {implementation: 'memory'}},
    {name: 'rust', use: {implementation: 'rust'}},
  ],
});
