import {defineConfig} from '@playwright/test';
import which from 'which';
import {readVariable, resolveProjectPath} from '../../dev/support/environment';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** A new school's time zone. The tests and the browser share it, so all agree on today's date. */
const TIME_ZONE = 'UTC';

const IS_CI = readVariable('CI') !== undefined;

process.env.TZ = TIME_ZONE;

function findChromium(): string {
  const path =
    readVariable('CHROMIUM_PATH') ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return path;
}

/** Shared by every suite that drives the preview. */
export const baseConfig = defineConfig({
  globalSetup: resolveProjectPath('e2e/support/globalSetup.ts'),
  fullyParallel: true,
  forbidOnly: IS_CI,
  // A test that passes only on its retry is reported as flaky.
  retries: IS_CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
