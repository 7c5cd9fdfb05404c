import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';

type PickerLabel = 'Currency' | 'Time zone';

export function getPickerField(page: Page, label: PickerLabel): Locator {
  return getButton(page, new RegExp(`^${label}: `));
}

export function getPickerSearchField(page: Page): Locator {
  return page.getByRole('searchbox');
}

/** Opens a picker, searches for `optionTitle` and selects it. */
export async function pickOption(
  page: Page,
  label: PickerLabel,
  optionTitle: string,
): Promise<void> {
  await getPickerField(page, label).click();
  await getPickerSearchField(page).fill(optionTitle);
  await page
    .getByRole('radio')
    .filter({has: page.getByText(optionTitle, {exact: true})})
    .click();
}

/** The unarchived categories or payment methods, in order. */
export function getEditableRows(page: Page): Locator {
  return getButton(page, /^Edit /);
}
