import {loadAccount} from '../../../dev/support/balances';
import type {UserClient} from '../../../dev/support/userClient';
import {getButton, getScreenText} from '../../pages/app';
import {
  getAccountLines,
  getAccountRow,
  getBalancesTile,
  openSettlement,
} from '../../pages/balances';
import {
  completeSheet,
  getField,
  goBack,
  pressSheetButton,
} from '../../pages/settings';
import {signIn} from '../../pages/signIn';
import {startTransaction} from '../../pages/transactionForm';
import {expect, test} from '../../support/fixtures';
import {
  failRequests,
  loseWriteResponses,
  restoreRequests,
  setOffline,
} from '../../support/network';

const CASH_INCOME = {
  type: 'Income',
  category: 'Events',
  paymentMethod: 'Cash',
  amount: '150',
} as const;

function collectCash(staff: UserClient, amountMinor: number) {
  return staff.createTransaction({
    category: 'Events',
    description: 'Recital tickets',
    amount_minor: amountMinor,
  });
}

test.beforeEach(({admin}) =>
  admin.updateSettings({balances_start_date: '2020-01-01'}),
);

test('cash goes from a teacher’s transaction to the bank', async ({
  page,
  openDevice,
  admin,
  staff,
}) => {
  const staffPage = await openDevice();
  await signIn(staffPage, staff);
  await startTransaction(staffPage, CASH_INCOME);
  await getButton(staffPage, 'Submit').click();
  await goBack(staffPage);
  await expect(getBalancesTile(staffPage)).toHaveAccessibleName(
    'Cash you hold, $150.00, $150.00 is waiting',
  );

  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');
  await completeSheet(page, 'Confirm');
  await expect(getBalancesTile(staffPage)).toHaveAccessibleName(
    'Cash you hold, $0.00, Settled up',
  );
  await getBalancesTile(staffPage).click();
  await expect(getAccountLines(staffPage).first()).toContainText(
    /To Cash box.*Elena Rossi.*−\$150\.00/,
  );

  await getButton(page, 'Move money').click();
  await getField(page, 'Amount').fill('100');
  await completeSheet(page, 'Move');
  await expect(getAccountRow(page, 'Bank')).toContainText('$100.00');
  await expect(getAccountRow(page, 'Cash box')).toContainText('$50.00');
  expect(await admin.listTransactions()).toHaveLength(1);
});

test('a teacher’s tile counts a transaction once, queued or sent, without a refetch', async ({
  page,
  staff,
}) => {
  await signIn(page, staff);
  await expect(getBalancesTile(page)).toBeVisible();
  await setOffline(page, true);
  await startTransaction(page, CASH_INCOME);
  await getButton(page, 'Submit').click();
  await goBack(page);
  await expect(getBalancesTile(page)).toHaveAccessibleName(
    /^Cash you hold, \$150\.00/,
  );

  await failRequests(page, '/money-accounts');
  await setOffline(page, false);

  await expect(getScreenText(page, 'Pending')).toBeVisible();
  await expect(getBalancesTile(page)).toHaveAccessibleName(
    /^Cash you hold, \$150\.00/,
  );
});

test('a smaller amount leaves the rest with the teacher', async ({
  page,
  admin,
  staff,
}) => {
  await collectCash(staff, 12000);
  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');

  await getField(page, 'Amount handed over').fill('100');
  await expect(
    getScreenText(page, '$20.00 stays with Priya Nair.'),
  ).toBeVisible();
  await completeSheet(page, 'Confirm');

  await expect(getAccountRow(page, 'Priya Nair')).toContainText('Holds $20.00');
});

test('a repayment comes from the bank by default', async ({
  page,
  admin,
  staff,
}) => {
  await staff.createTransaction({amount_minor: 3850});
  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');

  await completeSheet(page, 'Confirm');

  await expect(getScreenText(page, 'Everyone is settled up')).toBeVisible();
  await expect(getAccountRow(page, 'Bank')).toContainText('−$38.50');
});

test('an amount that changes under the open sheet is announced before it can be saved', async ({
  page,
  admin,
  staff,
}) => {
  await collectCash(staff, 12000);
  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');
  const amountField = getField(page, 'Amount handed over');
  await expect(amountField).toHaveValue('120.00');

  await collectCash(staff, 3000);

  await expect(
    getScreenText(page, 'Priya Nair has changed the amount to settle'),
  ).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();
  await expect(amountField).toHaveValue('120.00');
  await pressSheetButton(page, 'See new amount');
  await expect(amountField).toHaveValue('150.00');
});

test('a retry after a lost response settles once', async ({
  page,
  admin,
  staff,
}) => {
  await collectCash(staff, 12000);
  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');
  await loseWriteResponses(page, '/transfers');
  await pressSheetButton(page, 'Confirm');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await restoreRequests(page);

  await completeSheet(page, 'Confirm');

  expect(await loadAccount(admin, 'Cash box')).toMatchObject({
    balance_minor: 12000,
  });
});

test('the sheet leads to the teacher’s pending transactions', async ({
  page,
  admin,
  staff,
}) => {
  await collectCash(staff, 12000);
  await admin.createTransaction({description: 'Hall'});
  await signIn(page, admin);
  await openSettlement(page, 'Priya Nair');

  await pressSheetButton(page, '1 waiting for approval');

  await expect(getScreenText(page, 'Recital tickets')).toBeVisible();
  await expect(getScreenText(page, 'Hall')).toBeHidden();
});
