import type {Page} from '@playwright/test';
import {getButton} from './app';
import {getField, pressSheetButton} from './settings';
import {selectMenuAction} from './transactionDetail';

/** Starts on Entry Detail, and leaves the reason sheet open. */
export async function startAmountCorrection(
  page: Page,
  amount: string,
): Promise<void> {
  await selectMenuAction(page, 'Correct');
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Continue').click();
}

export async function submitReason(page: Page, reason: string): Promise<void> {
  await getField(page, 'Reason').fill(reason);
  await pressSheetButton(page, 'Save');
}
