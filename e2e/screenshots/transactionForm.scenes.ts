import {DEMO_USERS} from '../../dev/demo/users';
import {UserClient} from '../../dev/support/userClient';
import {getDeviceToday, shiftDate} from '../../src/domain/dates';
import {getButton, getScreenText} from '../pages/app';
import {signIn} from '../pages/signIn';
import {
  getDetailHeader,
  getSheetButton,
  openTransaction,
} from '../pages/transactionDetail';
import {
  fillForm,
  getAddButton,
  getAmountInput,
  openTemplateSheet,
  pickFormDate,
  startTransaction,
} from '../pages/transactionForm';
import {pickFiles, setDeviceSetting} from '../support/device';
import {createPdfFile, createPhotoFile} from '../support/files';
import {
  failRequests,
  restoreRequests,
  setOffline,
  stallRequests,
} from '../support/network';
import {captureScreen} from './support/captureScreen';
import {expect, test} from './support/fixtures';

const LONGEST_NAME = 'Orchestral percussion hire and transport';

test('transaction form', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await getAddButton(page).click();
  await expect(getAmountInput(page)).toBeFocused();
  await captureScreen(page, 'form/empty');

  await fillForm(page, {amount: '45.505'});
  await captureScreen(page, 'form/amount-error');

  await fillForm(page, {amount: '45.50'});
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'form/category-error');

  await fillForm(page, {
    category: 'Rent',
    description: 'Rehearsal hall, 2 hours',
  });
  await pickFiles(getButton(page, 'Camera'), createPhotoFile());
  await expect(getButton(page, 'Receipt 1')).toBeVisible();
  await captureScreen(page, 'form/filled');

  await getButton(page, 'Remove receipt 1').click();
  await captureScreen(page, 'form/remove-receipt');
  await getSheetButton(page, 'Cancel').click();

  await setDeviceSetting(page, 'camera', 'denied');
  await getButton(page, 'Camera').click();
  await expect(getScreenText(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page, 'form/camera-denied');
  await getSheetButton(page, 'Open Settings').click();

  await setOffline(page, true);
  await expect(getButton(page, 'Try now')).toBeVisible();
  await captureScreen(page, 'form/offline');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'form/discard');
});

test('transaction form during a currency change', async ({page, server}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  await signIn(page, DEMO_USERS.priya);
  await startTransaction(page, {amount: '€45.50'});
  await captureScreen(page, 'form/other-currency');

  await fillForm(page, {amount: '1,250'});
  await captureScreen(page, 'form/grouped-amount');

  await fillForm(page, {amount: '31'});
  await admin.updateSettings({currency: 'JPY'});
  await expect(getButton(page, 'This amount is in JPY')).toBeVisible();
  await captureScreen(page, 'form/currency-changed');
});

test('transaction form of a rejected transaction', async ({page}) => {
  await signIn(page, DEMO_USERS.priya);
  await openTransaction(page, 'Grade 3 books');
  await expect(getScreenText(page, 'History')).toBeVisible();
  await getButton(page, 'Edit entry').click();
  await captureScreen(page, 'form/rejected');
});

test('transaction form and detail with the longest content', async ({
  page,
  server,
}) => {
  const admin = await UserClient.signIn(server.url, DEMO_USERS.elena);
  const yesterday = shiftDate(getDeviceToday(), -1);
  await admin.post('/categories', {name: LONGEST_NAME, type: 'expense'});
  await admin.updateSettings({closed_through_date: yesterday});
  await signIn(page, DEMO_USERS.elena);
  await startTransaction(page, {
    amount: '1,000,000.00',
    category: LONGEST_NAME,
  });
  await captureScreen(page, 'form/longest');

  await fillForm(page, {
    description: 'Timpani and marimba for the spring concert. '.repeat(12),
  });
  await pickFiles(
    getButton(page, 'Photos'),
    createPhotoFile(),
    createPhotoFile(),
    createPhotoFile(),
  );
  await pickFiles(getButton(page, 'PDF'), createPdfFile(), {
    ...createPdfFile(),
    buffer: Buffer.alloc(11_000_000),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await pickFormDate(page, yesterday);
  await getButton(page, 'PDF').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form/closed-period-and-file-error');

  await pickFormDate(page, getDeviceToday());
  await getButton(page, 'Save').click();
  await expect(getDetailHeader(page)).toContainText('Approved');
  await captureScreen(page, 'detail/longest');
});

test('transaction form without cached categories', async ({page}) => {
  await stallRequests(page, '/categories');
  await signIn(page, DEMO_USERS.priya);
  await getAddButton(page).click();
  await captureScreen(page, 'form/loading');

  await failRequests(page, '/categories');
  await page.reload();
  await getAddButton(page).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'form/error');
});

test('template sheet', async ({page}) => {
  await stallRequests(page, '/transaction-templates');
  await signIn(page, DEMO_USERS.priya);
  await openTemplateSheet(page);
  await captureScreen(page, 'template-sheet/loading');

  await failRequests(page, '/transaction-templates');
  await page.reload();
  await openTemplateSheet(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'template-sheet/error');

  await restoreRequests(page);
  await getButton(page, 'Try again').click();
  await expect(getSheetButton(page, /Trial lesson/)).toBeVisible();
  await captureScreen(page, 'template-sheet/filled');
});

test('template sheet without frequent transactions', async ({page}) => {
  await signIn(page, DEMO_USERS.lucas);
  await openTemplateSheet(page);
  await expect(getScreenText(page, 'No frequent entries yet')).toBeVisible();
  await captureScreen(page, 'template-sheet/empty');
});
