import {getButton, getScreenText, openTab} from '../pages/app';
import {exportFile, openExportSheet} from '../pages/exportSheet';
import {signIn} from '../pages/signIn';
import {openTransaction} from '../pages/transactionDetail';
import {createPhotoFile} from '../support/files';
import {expect, test} from '../support/fixtures';
import {deleteReceiptFiles} from '../support/media';

test.beforeEach(async ({page, server, admin}) => {
  const {id} = await admin.createTransaction({is_draft: true});
  await admin.uploadAttachment(id, createPhotoFile());
  await admin.submitTransaction(id);
  await deleteReceiptFiles(server);
  await signIn(page, admin);
});

test('an archive is exported, and the sheet names the transaction', async ({
  page,
}) => {
  await openTab(page, 'Reports');
  await openExportSheet(page);

  await exportFile(page, 'Workbook and receipts');

  await expect(
    getScreenText(page, 'A receipt is missing for entry #1'),
  ).toBeVisible();
});

test('the viewer reports that the file is missing', async ({page}) => {
  await openTransaction(page, 'Rent');

  await getButton(page, 'Receipt 1').click();

  await expect(getScreenText(page, /file is missing from/)).toBeVisible();
});
