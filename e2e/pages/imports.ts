import type {Locator, Page} from '@playwright/test';
import type {FilePayload} from '../../dev/support/userClient';
import {getButton} from './app';

/** Starts on the Import screen. */
export async function chooseImportFile(
  page: Page,
  kind: 'entries' | 'students',
  file: FilePayload | string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, `Choose a file of ${kind}`).click();
  await (await fileChooser).setFiles(file);
}

export function chooseOption(page: Page, text: string): Promise<void> {
  return page
    .getByRole('radio')
    .filter({has: page.getByText(text, {exact: true})})
    .click();
}

/** Changes the column of a field, or what a name is imported as. */
export async function changeChoice(
  page: Page,
  rowTitle: string,
  optionTitle: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${rowTitle}: `)).click();
  await chooseOption(page, optionTitle);
}

export async function answerCashBookQuestions(page: Page): Promise<void> {
  await chooseOption(page, 'Day first');
  await chooseOption(page, 'Cash');
}

export function getImportTotals(page: Page): Locator {
  return page.getByTestId('import-totals');
}

/** Starts on the review and ends on the Import screen. */
export async function commitImport(
  page: Page,
  countText: string,
): Promise<void> {
  await getButton(page, `Import ${countText}`).click();
  await getButton(page, 'Done').click();
}
