import {DEMO_USERS} from '../../dev/demo/users';
import {getButton} from '../pages/app';
import {signIn} from '../pages/signIn';
import {startTransaction} from '../pages/transactionForm';
import {pickFiles} from '../support/device';
import {createNamedPdfFile, createTransparentPngFile} from '../support/files';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await startTransaction(page);
});

test('receipts that are not added', async ({page}) => {
  async function captureMessage(message: RegExp, name: string) {
    await expect(page.getByText(message)).toBeVisible();
    await getButton(page, 'PDF').scrollIntoViewIfNeeded();
    await captureScreen(page, name);
  }

  await pickFiles(getButton(page, 'PDF'), createNamedPdfFile(''));
  await captureMessage(/it’s empty/, 'receipts/empty-pdf');

  await pickFiles(getButton(page, 'PDF'), createNamedPdfFile('Notes'));
  await captureMessage(/isn’t really a PDF/, 'receipts/renamed-pdf');

  await pickFiles(
    getButton(page, 'Photos'),
    createTransparentPngFile(800, 6000),
  );
  await captureMessage(/in parts/, 'receipts/too-long');

  await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Camera').click(),
  ]);
  await page.reload();
  await expect(page.getByRole('dialog')).toContainText('closed Ledgerline');
  await captureScreen(page, 'receipts/interrupted');
});

test('transparent and unreadable receipts', async ({page}) => {
  await pickFiles(
    getButton(page, 'Photos'),
    createTransparentPngFile(600, 800),
  );
  await getButton(page, 'Receipt 1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'receipts/transparent');

  await pickFiles(
    getButton(page, 'PDF'),
    createNamedPdfFile('%PDF-1.7 trailer << /Encrypt 1 0 R >> %%EOF'),
    createNamedPdfFile('%PDF-1.7'),
  );
  await expect(getButton(page, 'Receipt 3')).toBeVisible();
  await getButton(page, 'Receipt 1').click();
  await expect(page.getByRole('img', {name: 'Receipt 1'})).toBeVisible();
  await captureScreen(page, 'viewer/transparent');

  await getButton(page, 'Next receipt').click();
  await expect(page.getByText(/protected by a password/)).toBeInViewport();
  await captureScreen(page, 'viewer/protected');

  await getButton(page, 'Next receipt').click();
  await expect(page.getByText(/is damaged/)).toBeInViewport();
  await captureScreen(page, 'viewer/damaged');
});
