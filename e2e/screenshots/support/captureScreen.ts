import {expect, type CDPSession, type Page} from '@playwright/test';
import {
  readVariable,
  resolveProjectPath,
} from '../../../dev/support/environment';
import {findAccessibilityViolations} from './accessibility';
import {writeOverviewImage, type Screenshot} from './overviewImage';

const OUTPUT_DIRECTORY = resolveProjectPath('build/screenshots');

/** The safe-area library detects new insets at the end of a CSS transition. */
const LAYOUT_DELAY_MS = 300;

const LARGE_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const VARIANTS = [
  {name: '390x844-light', ...LARGE_PHONE, colorScheme: 'light'},
  {name: '390x844-dark', ...LARGE_PHONE, colorScheme: 'dark'},
  {name: '320x568-dark', ...SMALL_PHONE, colorScheme: 'dark'},
  {name: '320x568-light', ...SMALL_PHONE, colorScheme: 'light'},
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, session: CDPSession, variant: Variant) {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: variant.insets,
  });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** A phone has no hover state. A pressed mouse button means a gesture is in progress, so the pointer is not moved. */
async function clearHoverState(page: Page) {
  if ((await page.locator('html:active').count()) === 0) {
    await page.mouse.move(0, 0);
  }
}

/**
 * Writes the current screen to build/screenshots: each variant to `name/`, and
 * all of them to `name.png`. An accessibility violation fails the scene at its end.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variantFilter = readVariable('SCREENSHOT_VARIANT') ?? '';
  const variants = VARIANTS.filter(variant =>
    variant.name.includes(variantFilter),
  );
  const session = await page.context().newCDPSession(page);
  const screenshots: Screenshot[] = [];

  await clearHoverState(page);
  for (const variant of variants) {
    await applyVariant(page, session, variant);
    const png = await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}/${variant.name}.png`,
    });
    screenshots.push({png, ...variant.viewport});
    // Labels and colours do not depend on the screen size.
    if (variant.viewport === LARGE_PHONE.viewport) {
      expect
        .soft(
          await findAccessibilityViolations(page),
          `${name}, ${variant.name}`,
        )
        .toEqual([]);
    }
  }

  await applyVariant(page, session, VARIANTS[0]);
  await writeOverviewImage(`${OUTPUT_DIRECTORY}/${name}.png`, screenshots);
}
