import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {getButton} from './app';

export function openExportSheet(page: Page): Promise<void> {
  return getButton(page, 'Export entries').click();
}

export function startExport(page: Page): Promise<void> {
  return getButton(page, 'Export and share').click();
}

/** Exports from the open sheet and returns the shared file. */
export async function exportFile(
  page: Page,
  format: 'Excel workbook' | 'CSV file' | 'Workbook and receipts',
): Promise<{name: string; content: string}> {
  await page.getByRole('radio', {name: format}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startExport(page),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
