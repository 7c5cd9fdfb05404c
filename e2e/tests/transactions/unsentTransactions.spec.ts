import type {Page} from '@playwright/test';
import {getButton, getScreenText} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  selectMenuAction,
} from '../../pages/transactionDetail';
import {
  fillForm,
  getChoice,
  removeAttachment,
  startTransaction,
} from '../../pages/transactionForm';
import {pickFiles} from '../../support/device';
import {createPdfFile, createPhotoFile} from '../../support/files';
import {expect, test} from '../../support/fixtures';
import {rejectUploads, setOffline} from '../../support/network';

const EMPTY_DASHBOARD_TEXT = 'No entries yet — tap + to add one';

async function submitOffline(page: Page) {
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await expect(getDetailHeader(page)).toContainText('Queued');
}

test.beforeEach(async ({page, staff}) => {
  await signIn(page, staff);
  await startTransaction(page);
});

test('a transaction with a photo that is submitted offline is created exactly once', async ({
  page,
  staff,
}) => {
  await pickFiles(getButton(page, 'Camera'), createPhotoFile());
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await submitOffline(page);
  await setOffline(page, false);

  await expect(getDetailHeader(page)).toContainText('Pending');
  expect(await staff.listTransactions()).toMatchObject([
    {status: 'pending', attachment_count: 1},
  ]);
});

test('a queued transaction is sent with its edited amount', async ({
  page,
  staff,
}) => {
  await submitOffline(page);
  await selectMenuAction(page, 'Edit');
  await fillForm(page, {amount: '50'});
  await getButton(page, 'Submit').click();
  await expect(getDetailHeader(page)).toHaveText('−$50.00RentQueued');
  await setOffline(page, false);

  await expect(getDetailHeader(page)).toContainText('Pending');
  expect(await staff.listTransactions()).toMatchObject([{amount_minor: 5000}]);
});

test('a queued transaction that is discarded is not sent', async ({
  page,
  staff,
}) => {
  await submitOffline(page);
  await selectMenuAction(page, 'Discard');
  await getSheetButton(page, 'Discard').click();
  await setOffline(page, false);
  await startTransaction(page, {amount: '10'});
  await getButton(page, 'Submit').click();

  await expect(getDetailHeader(page)).toContainText('Pending');
  await expect
    .poll(() => staff.listTransactions())
    .toMatchObject([{amount_minor: 1000}]);
});

test('a rejected upload shows its error and delays the submission until it is removed', async ({
  page,
  staff,
}) => {
  await rejectUploads(page);
  await pickFiles(getButton(page, 'PDF'), createPdfFile());
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await getButton(page, 'Submit').click();
  await expect(
    getScreenText(page, 'Receipt 1: A receipt must be a JPEG, PNG or PDF.'),
  ).toBeVisible();
  expect(await staff.listTransactions()).toMatchObject([{status: 'draft'}]);

  await getButton(page, 'Edit entry').click();
  await removeAttachment(page, 1);
  await getButton(page, 'Submit').click();
  await expect(getDetailHeader(page)).toContainText('Pending');
});

test.describe('a queued transaction whose category was archived', () => {
  test.beforeEach(async ({page, admin}) => {
    await submitOffline(page);
    const {category_id} = await admin.createTransaction({category: 'Rent'});
    await admin.patch(`/categories/${category_id}`, {archived: true});
    await setOffline(page, false);
    await expect(getDetailHeader(page)).toContainText('Needs attention');
  });

  test('is sent after another category is chosen', async ({page, staff}) => {
    await getButton(page, 'Edit entry').click();
    await fillForm(page, {category: 'Other'});
    await expect(getChoice(page, 'Rent')).toBeHidden();
    await getButton(page, 'Submit').click();

    await expect(getDetailHeader(page)).toHaveText('−$45.50OtherPending');
    expect(await staff.listTransactions()).toHaveLength(1);
  });

  test('can be discarded', async ({page}) => {
    await getButton(page, 'Discard').click();
    await getSheetButton(page, 'Discard').click();

    await expect(getScreenText(page, EMPTY_DASHBOARD_TEXT)).toBeVisible();
  });
});
