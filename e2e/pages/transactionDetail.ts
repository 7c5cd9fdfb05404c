import {expect, type Locator, type Page} from '@playwright/test';
import {getButton} from './app';

/** Returns the element that contains the amount, the description and the badges. */
export function getDetailHeader(page: Page): Locator {
  return page.getByTestId('transaction-header').last();
}

export function getDetailField(page: Page, label: string): Locator {
  return page.getByTestId('transaction-field').filter({hasText: label}).last();
}

/** Returns the status events, newest first. */
export function getHistoryItems(page: Page): Locator {
  return page.getByRole('listitem');
}

export function getSheetButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog').getByRole('button', {name, exact: true});
}

/** Opens the first row of the current list whose label contains `text`. */
export async function openTransaction(page: Page, text: string): Promise<void> {
  await page.getByRole('button', {name: text}).first().click();
  await expect(getDetailHeader(page)).toBeVisible();
}

export async function selectMenuAction(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, 'More actions').click();
  await getSheetButton(page, name).click();
}

/** Completes the review sheet, which must be open. */
export async function confirmReview(
  page: Page,
  decision: 'Approve' | 'Reject',
  note = '',
): Promise<void> {
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await getSheetButton(page, decision).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
