import type {Locator, Page} from '@playwright/test';
import {getButton} from './app';

export function getBalancesTile(page: Page): Locator {
  return getButton(
    page,
    /^(Cash and bank|Cash you hold|The school owes you), /,
  );
}

/** Matches only the screen that is shown. */
export function getAccountRow(page: Page, name: string): Locator {
  return page.getByRole('button', {name}).and(page.getByTestId('account-row'));
}

export function getAccountLines(page: Page): Locator {
  return page.getByTestId('account-line');
}

export function getAccountHeader(page: Page): Locator {
  return page.getByTestId('account-header');
}

/** Starts on an admin's Dashboard. */
export async function openAccount(page: Page, name: string): Promise<void> {
  await getBalancesTile(page).click();
  await getAccountRow(page, name).click();
}

/** Starts on an admin's Dashboard. */
export async function openSettlement(page: Page, name: string): Promise<void> {
  await getBalancesTile(page).click();
  await getButton(
    page,
    new RegExp(`^(Settle up with|Pay back) ${name}$`),
  ).click();
}
