import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';

export function getFeesTile(page: Page): Locator {
  return getButton(page, /^Fees to collect/);
}

export function getStudentRow(page: Page, name: string): Locator {
  return page.getByTestId('student-row').filter({hasText: name});
}

export function getStudentHeader(page: Page): Locator {
  return page.getByTestId('student-header');
}

export function searchStudents(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox', {name: 'Search students'}).fill(query);
}

export function openStudent(page: Page, name: string): Promise<void> {
  return getStudentRow(page, name).getByRole('button').first().click();
}

/** Presses the first row of the open sheet that contains `text`. */
export async function selectSheetRow(page: Page, text: string): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', {name: text})
    .first()
    .click();
}

export async function selectStudentAction(
  page: Page,
  title: string,
): Promise<void> {
  await getButton(page, 'More actions').click();
  await selectSheetRow(page, title);
}

/** Opens the form from the list, for `name` and `siblingName`. */
export async function startSiblingPayment(
  page: Page,
  name: string,
  siblingName: string,
): Promise<void> {
  await getButton(page, `Collect from ${name}`).click();
  await getButton(page, 'Add a student').click();
  await selectSheetRow(page, siblingName);
}
