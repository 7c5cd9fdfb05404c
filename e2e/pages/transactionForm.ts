import type {Locator, Page} from '@playwright/test';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {parseCalendarDate} from '../../src/domain/dates';
import {getButton} from './app';

interface FormValues {
  type?: 'Income' | 'Expense';
  amount?: string;
  category?: string;
  paymentMethod?: string;
  description?: string;
}

export function getAddButton(page: Page): Locator {
  return getButton(page, 'Add entry');
}

export function getAmountInput(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Amount'});
}

export function getDescriptionInput(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Description'});
}

/** Returns a type, a category or a payment method. */
export function getChoice(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

export async function openTemplateSheet(page: Page): Promise<void> {
  await getAddButton(page).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await page.mouse.move(0, 0);
}

export async function fillForm(
  page: Page,
  {type, amount, category, paymentMethod, description}: FormValues,
): Promise<void> {
  if (amount !== undefined) {
    await getAmountInput(page).fill(amount);
  }
  for (const name of [type, category, paymentMethod]) {
    if (name !== undefined) {
      await getChoice(page, name).click();
    }
  }
  if (description !== undefined) {
    await getDescriptionInput(page).fill(description);
  }
}

/** Opens a blank form and enters an expense of 45.50 under Rent, unless `values` overrides them. */
export async function startTransaction(
  page: Page,
  values?: FormValues,
): Promise<void> {
  await getAddButton(page).click();
  await fillForm(page, {amount: '45.50', category: 'Rent', ...values});
}

export async function pickFormDate(page: Page, date: string): Promise<void> {
  await getButton(page, /^Date: /).click();
  const day = parseCalendarDate(date);
  const monthName = await page
    .getByRole('heading', {name: /^\w+ \d{4}$/})
    .innerText();
  const monthOffset = differenceInCalendarMonths(
    day,
    parse(monthName, 'MMMM yyyy', day),
  );
  for (let step = 0; step < Math.abs(monthOffset); step++) {
    await getButton(
      page,
      monthOffset < 0 ? 'Previous month' : 'Next month',
    ).click();
  }
  await getButton(page, format(day, 'd MMMM yyyy')).click();
}

/** `attachmentNumber` starts at 1. */
export async function removeAttachment(
  page: Page,
  attachmentNumber: number,
): Promise<void> {
  await getButton(page, `Remove receipt ${attachmentNumber}`).click();
  await getButton(page, 'Remove').click();
}
