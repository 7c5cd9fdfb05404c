import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Missing labels and contrast. axe's other rules concern web pages, not phone screens. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'svg-img-alt',
];

/** Returns one description per offending element. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // Legacy mode runs in the page itself instead of opening a second one.
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    .withRules(AXE_RULES)
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, any}) => `${id}: ${any[0]?.message ?? ''}: ${html}`),
  );
}
