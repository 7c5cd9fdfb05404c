import {defineConfig} from '@playwright/test';
import which from 'which';
import {readVariable} from '../../dev/support/environment';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // Chromium renders these address bar popups for each context, even when headless.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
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

/** The configuration of every suite that drives the preview. */
export const baseConfig = defineConfig({
  // React's production build logs no warnings.
  metadata: {buildMode: 'development'},
  fullyParallel: true,
  forbidOnly: IS_CI,
  // The retry only distinguishes a flaky test from a failing one. Both fail the run.
  retries: IS_CI ? 1 : 0,
  failOnFlakyTests: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`],
    },
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
