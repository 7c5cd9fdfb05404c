import type {Locator, Page} from '@playwright/test';
import {
  buildTransactionRequest,
  type TransactionFields,
  type UserClient,
} from '../../dev/support/userClient';
import type {RecurringTransaction} from '../../src/types/api.generated';
import {getButton} from './app';

/** Creates a monthly recurring transaction that starts on `fields.date`, or else today. */
export async function createRecurring(
  admin: UserClient,
  fields: TransactionFields,
): Promise<RecurringTransaction> {
  const values = buildTransactionRequest(await admin.getSchoolData(), fields);
  return admin.post('/recurring-transactions', {
    ...values,
    frequency: 'monthly',
    start_date: values.date,
  });
}

export function getDueNotice(page: Page): Locator {
  return getButton(page, /^\d+ repeating entr(y is|ies are) due$/);
}

export function getOccurrence(page: Page, title: string): Locator {
  return page.getByRole('checkbox', {name: title});
}

export function getOccurrenceAmount(page: Page, title: string): Locator {
  return page.getByRole('textbox', {name: `Amount for ${title}`});
}

export async function skipOccurrence(page: Page, title: string): Promise<void> {
  await getOccurrence(page, title).click();
  await page.getByRole('button', {name: `Skip this time: ${title}`}).click();
}
