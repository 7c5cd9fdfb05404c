import {randomUUID} from 'node:crypto';
import type {Student} from '../../src/types/api.generated';
import {getButton, openTab} from '../pages/app';
import {startAmountCorrection, submitReason} from '../pages/corrections';
import {getField} from '../pages/settings';
import {signIn} from '../pages/signIn';
import {
  getDetailHeader,
  getHistoryItems,
  getSheetButton,
  openTransaction,
} from '../pages/transactionDetail';
import {getListRows} from '../pages/transactionList';
import {expect, test} from '../support/fixtures';
import {loseWriteResponses} from '../support/network';

const HALL_HIRE = {description: 'Hall hire'};

test('a correction replaces the transaction on its creator’s phone', async ({
  page,
  admin,
  staff,
  openDevice,
}) => {
  const {id} = await staff.createTransaction(HALL_HIRE);
  await admin.approveTransaction(id);
  const staffPage = await openDevice();
  await signIn(staffPage, staff);
  await openTab(staffPage, 'Transactions');
  await signIn(page, admin);
  await openTransaction(page, 'Hall hire');

  await startAmountCorrection(page, '54.50');
  await submitReason(page, 'Digits swapped');

  await expect(getHistoryItems(page)).toHaveText([
    /Corrected by Elena Rossi.*Digits swapped.*Amount: \$45\.50 → \$54\.50/,
  ]);
  await expect(getListRows(staffPage)).toHaveText([/−\$54\.50/]);
});

test('the replacement and the original link to each other', async ({
  page,
  admin,
}) => {
  await admin.createTransaction(HALL_HIRE);
  await signIn(page, admin);
  await openTransaction(page, 'Hall hire');
  await startAmountCorrection(page, '54.50');
  await submitReason(page, 'Digits swapped');

  await getButton(page, 'Corrects #1').click();
  await getButton(page, /^Elena Rossi replaced this entry with #2/).click();

  await expect(getDetailHeader(page)).toContainText('−$54.50');
});

test('a student’s allocation follows the corrected amount', async ({
  page,
  admin,
}) => {
  const student = await admin.post<Student>('/students', {
    client_id: randomUUID(),
    name: 'Kim Park',
  });
  await admin.createTransaction({
    category: 'Student Fee',
    allocations: [{student_id: student.id, amount_minor: 4550}],
  });
  await signIn(page, admin);
  await openTransaction(page, 'Kim Park');

  await startAmountCorrection(page, '60');
  await submitReason(page, 'Paid for a longer lesson');

  await expect(getButton(page, 'Corrects #1')).toBeVisible();
  expect(await admin.get('/students')).toMatchObject([{balance_minor: -6000}]);
});

test('a correction requires a reason', async ({page, admin}) => {
  await admin.createTransaction(HALL_HIRE);
  await signIn(page, admin);
  await openTransaction(page, 'Hall hire');
  await startAmountCorrection(page, '54.50');

  await submitReason(page, ' ');

  await expect(page.getByRole('alert')).toHaveText(
    'Say why you’re correcting this entry.',
  );
});

test('a correction whose response is lost opens its replacement', async ({
  page,
  admin,
}) => {
  await admin.createTransaction(HALL_HIRE);
  await signIn(page, admin);
  await openTransaction(page, 'Hall hire');
  await startAmountCorrection(page, '54.50');
  await loseWriteResponses(page, '/transactions');

  await submitReason(page, 'Digits swapped');

  await expect(getButton(page, 'Corrects #1')).toBeVisible();
  expect(await admin.listTransactions()).toMatchObject([{number: 2}]);
});

test('another admin’s correction is named, and the typed reason is kept', async ({
  page,
  admin,
  server,
}) => {
  const otherAdmin = await server.addUser('Marcus Bell', 'admin');
  const {id, version} = await admin.createTransaction(HALL_HIRE);
  await signIn(page, admin);
  await openTransaction(page, 'Hall hire');
  await startAmountCorrection(page, '54.50');
  await getField(page, 'Reason').fill('Digits swapped');

  await otherAdmin.post(`/transactions/${id}/correct`, {
    client_id: randomUUID(),
    expected_version: version,
    reason: 'Typo',
    amount_minor: 5540,
  });

  await expect(page.getByRole('dialog')).toContainText(
    'Marcus Bell has already corrected this entry as #2',
  );
  await expect(getSheetButton(page, 'Save')).toBeDisabled();
  await expect(getField(page, 'Reason')).toHaveValue('Digits swapped');
});
