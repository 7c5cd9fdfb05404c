import type {Page} from '@playwright/test';
import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import {getButton, getScreenText, openTab} from '../pages/app';
import {signIn} from '../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  openTransaction,
  selectMenuAction,
} from '../pages/transactionDetail';
import {fillForm, startTransaction} from '../pages/transactionForm';
import {pickFiles} from '../support/device';
import {createPdfFile, createPhotoFile} from '../support/files';
import {
  failRequests,
  rejectUploads,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

async function openLoadedTransaction(page: Page, text: string) {
  await openTransaction(page, text);
  await expect(getScreenText(page, 'History')).toBeVisible();
}

/** Makes the upload of a photo take about 20 seconds. */
async function throttleUploads(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: createPhotoFile().buffer.length / 20,
  });
}

test('transaction detail for staff', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openLoadedTransaction(page, 'Grade 3 books');
  await captureScreen(page, 'detail/rejected');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'detail/menu');
  await getSheetButton(page, 'Delete').click();
  await captureScreen(page, 'detail/delete');
  await getSheetButton(page, 'Delete').click();

  await openLoadedTransaction(page, 'Piano, Mia Chen');
  await expect(getScreenText(page, 'Entry deleted')).toBeHidden();
  await captureScreen(page, 'detail/pending');
  await getButton(page, 'Withdraw').click();
  await captureScreen(page, 'detail/withdraw');
  await getSheetButton(page, 'Withdraw').click();
  await expect(getDetailHeader(page)).toContainText('Draft');
  await captureScreen(page, 'detail/draft');
});

test('transaction detail for a reviewer', async ({page}) => {
  await signIn(page, DEMO_USERS.elena);
  await openTab(page, 'Approvals');
  await openLoadedTransaction(page, 'Open day flyers');
  await captureScreen(page, 'detail/review');

  await setOffline(page, true);
  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'detail/review-offline');
  await setOffline(page, false);

  await getButton(page, 'Reject').click();
  await captureScreen(page, 'detail/reject');
  await getSheetButton(page, 'Cancel').click();
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'detail/approve');
  await getSheetButton(page, 'Approve').click();
  await expect(getDetailHeader(page)).toContainText('Approved');
  await captureScreen(page, 'detail/approved');

  await selectMenuAction(page, 'Delete');
  await captureScreen(page, 'detail/admin-delete');
});

test('transaction detail of a duplicate in a closed period', async ({
  page,
  server,
}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const staff = await UserClient.signIn(server.url, DEMO_USERS.sam);
  const fields = {
    date: shiftDate(getDeviceToday(), -40),
    description: 'Recital hall',
  };
  await admin.createTransaction(fields);
  await staff.createTransaction(fields);
  await admin.updateSettings({closed_through_date: fields.date});
  await signIn(page, DEMO_USERS.elena);
  await openLoadedTransaction(page, 'Recital hall');
  await captureScreen(page, 'detail/duplicate-and-closed-period');
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'detail/reopen-period');
});

test('transaction detail of an unsent transaction', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await startTransaction(page, {description: 'Rehearsal hall, 2 hours'});
  await rejectUploads(page);
  await pickFiles(getButton(page, 'PDF'), createPdfFile());
  await pickFiles(getButton(page, 'Camera'), createPhotoFile());
  await expect(getButton(page, 'Receipt 2')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await expect(getScreenText(page, 'Saved on this phone')).toBeVisible();
  await captureScreen(page, 'detail/queued');

  await setOffline(page, false);
  await expect(getDetailHeader(page)).toContainText('Needs attention');
  await expect(getScreenText(page, /entry needs attention/)).toBeHidden();
  await captureScreen(page, 'detail/needs-attention');

  await getButton(page, 'Edit entry').click();
  await getButton(page, 'Remove receipt 1').click();
  await getSheetButton(page, 'Remove').click();
  await restoreRequests(page);
  await throttleUploads(page);
  await getButton(page, 'Submit').click();
  await expect(
    page.getByRole('progressbar', {name: 'Sending receipt 1'}),
  ).toBeVisible();
  await captureScreen(page, 'detail/uploading');
});

test('transaction detail after a dropped change', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const staff = await UserClient.signIn(server.url, DEMO_USERS.priya);
  const {id} = await staff.createTransaction({
    amount_minor: 6000,
    category: 'Supplies',
    description: 'Theory books',
  });

  async function dropOfflineChange(
    amount: string,
    sendReview: () => Promise<unknown>,
  ) {
    await setOffline(page, true);
    await getButton(page, 'Withdraw').click();
    await getSheetButton(page, 'Withdraw').click();
    await getButton(page, 'Edit').click();
    await fillForm(page, {amount});
    await pickFiles(getButton(page, 'Camera'), createPhotoFile());
    await getButton(page, 'Submit').click();
    await expect(getButton(page, 'Done')).toBeVisible();
    await sendReview();
    await setOffline(page, false);
    await expect(getButton(page, 'Discard')).toBeVisible();
    await expect(getScreenText(page, '1 change wasn’t saved')).toBeHidden();
  }

  await signIn(page, DEMO_USERS.priya);
  await openLoadedTransaction(page, 'Theory books');
  await dropOfflineChange('62', () =>
    admin.post(`/transactions/${id}/reject`, {
      note: 'Please attach the receipt.',
    }),
  );
  await captureScreen(page, 'detail/dropped-change');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'dashboard/dropped-change');

  await getButton(page, /Your change wasn’t saved/).click();
  await getButton(page, 'Use my changes').click();
  await getButton(page, 'Submit').click();
  await expect(getDetailHeader(page)).toContainText('Pending');
  await captureScreen(page, 'detail/just-saved');
  await getScreenText(page, 'Submitted by Priya Nair').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail/edit-history');

  await dropOfflineChange('64', async () => {
    await admin.approveTransaction(id);
    await admin.delete(`/transactions/${id}`, {reason: 'Paid twice'});
  });
  await getButton(page, 'Save photo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail/dropped-change-locked');
});

test('transaction detail that cannot be loaded', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await stallRequests(page, '/transactions/');
  await openTransaction(page, 'Piano, Mia Chen');
  await captureScreen(page, 'detail/loading');
  await getButton(page, 'Back').click();

  await failRequests(page, '/transactions/');
  await openTransaction(page, 'Grade 3 books');
  await expect(getButton(page, /Couldn’t load/)).toBeVisible();
  await captureScreen(page, 'detail/error');

  await page.route('**/transactions/*', route =>
    route.fulfill({
      status: 404,
      json: {code: 'not_found', message: 'Simulated missing transaction'},
    }),
  );
  await getButton(page, /Couldn’t load/).click();
  await expect(getScreenText(page, 'This entry is gone')).toBeVisible();
  await captureScreen(page, 'detail/gone');
});

test('attachment viewer', async ({page, server}) => {
  const staff = await UserClient.signIn(server.url, DEMO_USERS.priya);
  const draft = await staff.createTransaction({
    description: 'Recital hall',
    is_draft: true,
  });
  await staff.uploadAttachment(draft.id, createPhotoFile());
  await staff.uploadAttachment(draft.id, createPdfFile());
  await signIn(page, DEMO_USERS.priya);
  await failRequests(page, '/media/');
  await openLoadedTransaction(page, 'Recital hall');
  await getButton(page, 'Receipt 1').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer/error');

  await restoreRequests(page);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('img', {name: 'Receipt 1'})).toBeVisible();
  await captureScreen(page, 'viewer/photo');

  await getButton(page, 'Next receipt').click();
  await getButton(page, 'Try again').click();
  await expect(page.getByTitle('PDF')).toBeVisible();
  await captureScreen(page, 'viewer/pdf');
});
