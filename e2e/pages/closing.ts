import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';
import {completeSheet, getRow, goBack, openSettingsRow} from './settings';

export function openCloseBooks(page: Page): Promise<void> {
  return openSettingsRow(page, 'Close the books');
}

export function getClosingStatus(page: Page): Locator {
  return page.getByTestId('closing-status');
}

export function getClosingTotals(page: Page): Locator {
  return page.getByTestId('closing-totals');
}

export function getClosingEvents(page: Page): Locator {
  return page.getByTestId('closing-event');
}

/** Closes the books through the date that the open screen shows. */
export async function confirmClosing(page: Page): Promise<void> {
  await getButton(page, /^Close through /).click();
  await completeSheet(page, 'Close the books');
}

/** Starts on any tab and ends on the Settings tab. */
export async function closeLastMonth(page: Page): Promise<void> {
  await openCloseBooks(page);
  await confirmClosing(page);
  await goBack(page);
}

export async function reopenBooks(
  page: Page,
  extent: 'The last closed month' | 'All dates',
): Promise<void> {
  await getRow(page, 'Reopen the books').click();
  await page.getByRole('radio', {name: extent}).click();
  await completeSheet(page, 'Reopen');
}
