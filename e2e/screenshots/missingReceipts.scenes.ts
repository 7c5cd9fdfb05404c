import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getButton, getScreenText, openTab} from '../pages/app';
import {exportFile, openExportSheet} from '../pages/exportSheet';
import {signIn} from '../pages/signIn';
import {openTransaction} from '../pages/transactionDetail';
import {createPhotoFile} from '../support/files';
import {deleteReceiptFiles} from '../support/media';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

test('missing receipts', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const {id} = await admin.createTransaction({
    description: 'Stage lights',
    is_draft: true,
  });
  await admin.uploadAttachment(id, createPhotoFile());
  await admin.submitTransaction(id);
  await deleteReceiptFiles(server);
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Transactions');

  await openExportSheet(page);
  await exportFile(page, 'Workbook and receipts');
  await expect(getScreenText(page, /missing for entr/)).toBeVisible();
  await captureScreen(page, 'export/missing-receipts');

  await getButton(page, 'Done').click();
  await openTransaction(page, 'Stage lights');
  await getButton(page, 'Receipt 1').click();
  await expect(getScreenText(page, /file is missing from/)).toBeVisible();
  await captureScreen(page, 'viewer/missing');
});
