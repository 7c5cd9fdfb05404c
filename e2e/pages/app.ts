import type {Locator, Page} from '@playwright/test';
import type {TabParams} from '../../src/navigation/routes';

/** Covered screens stay in the DOM. `getByRole` skips them, but `getByText` does not. */
export function getScreenText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *, [inert] *)'));
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getTab(page: Page, name: keyof TabParams): Locator {
  return page.getByRole('tab', {name});
}

export function openTab(page: Page, name: keyof TabParams): Promise<void> {
  return getTab(page, name).click();
}
