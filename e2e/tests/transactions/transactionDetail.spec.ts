import {getButton, getScreenText} from '../../pages/app';
import {signIn} from '../../pages/signIn';
import {
  confirmReview,
  getDetailField,
  getDetailHeader,
  getHistoryItems,
  getSheetButton,
  openTransaction,
  selectMenuAction,
} from '../../pages/transactionDetail';
import {
  fillForm,
  getAmountInput,
  pickFormDate,
  startTransaction,
} from '../../pages/transactionForm';
import {expect, test} from '../../support/fixtures';
import {setOffline} from '../../support/network';

test.describe('an approval', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    await staff.createTransaction();
    await signIn(page, admin);
    await expect(page.getByTestId('month-expense')).toContainText('$0.00');
    await openTransaction(page, 'Rent');
    await getButton(page, 'Approve').click();
    await confirmReview(page, 'Approve', 'ok');
    await expect(getDetailHeader(page)).toContainText('Approved');
  });

  test('appears in the history with its note', async ({page}) => {
    await expect(getHistoryItems(page).first()).toHaveText(
      /Approved by Elena Rossi.*ok$/,
    );
  });

  test('increases the month’s expense', async ({page}) => {
    await getButton(page, 'Back').click();

    await expect(page.getByTestId('month-expense')).toContainText('$45.50');
  });
});

test('staff edit and resubmit a transaction that was rejected without a note', async ({
  page,
  openDevice,
  admin,
  staff,
}) => {
  await staff.createTransaction();
  const adminPage = await openDevice();
  await signIn(adminPage, admin);
  await openTransaction(adminPage, 'Rent');
  await getButton(adminPage, 'Reject').click();
  await confirmReview(adminPage, 'Reject');

  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  await expect(getDetailHeader(page)).toContainText('Rejected');
  await getButton(page, 'Edit entry').click();
  await fillForm(page, {amount: '40'});
  await getButton(page, 'Submit').click();

  await expect(getDetailHeader(page)).toHaveText('−$40.00RentPending');
  await expect(getHistoryItems(page).first()).toContainText(
    'Submitted again by Priya Nair',
  );
});

test('staff withdraw a pending transaction to a draft', async ({
  page,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  await getButton(page, 'Withdraw').click();
  await getSheetButton(page, 'Withdraw').click();

  await expect(getDetailHeader(page)).toContainText('Draft');
  expect(await staff.getTransaction(id)).toMatchObject({status: 'draft'});
});

test('an admin deletes an approved transaction with a reason', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await admin.approveTransaction(id);
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  await selectMenuAction(page, 'Delete');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Paid twice');
  await getSheetButton(page, 'Delete').click();

  await expect(page.getByTestId('month-expense')).toContainText('$0.00');
  const {status_events} = await admin.getTransaction(id);
  expect(status_events.at(-1)).toMatchObject({
    to_status: 'deleted',
    note: 'Paid twice',
  });
});

test('a transaction that changes while the review sheet is open stays pending', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  await getButton(page, 'Approve').click();
  await staff.post(`/transactions/${id}/withdraw`);
  await staff.patch(`/transactions/${id}`, {amount_minor: 99900});
  await staff.submitTransaction(id);
  await expect(getDetailHeader(page)).toHaveText('−$999.00RentPending');
  await getSheetButton(page, 'Approve').click();

  await expect(
    getScreenText(page, 'Priya Nair has resubmitted this entry'),
  ).toBeVisible();
  expect(await admin.getTransaction(id)).toMatchObject({status: 'pending'});
});

test('a review is unavailable offline', async ({page, admin, staff}) => {
  await staff.createTransaction();
  await signIn(page, admin);
  await openTransaction(page, 'Rent');
  await setOffline(page, true);

  await expect(getScreenText(page, 'Needs connection')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('a possible duplicate links to the other transaction', async ({
  page,
  admin,
  staff,
}) => {
  await admin.createTransaction({description: 'Hall'});
  await staff.createTransaction({description: 'hall'});
  await signIn(page, admin);
  await openTransaction(page, 'Pending');
  await getButton(page, /Possible duplicate/).click();

  await expect(getDetailField(page, 'Added by')).toContainText('Elena Rossi');
});

test('a draft that is deleted on another device has no Submit button', async ({
  page,
  staff,
}) => {
  const {id} = await staff.createTransaction({is_draft: true});
  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  await staff.delete(`/transactions/${id}`);

  await expect(getDetailHeader(page)).toContainText('Deleted');
  await expect(getButton(page, 'Submit')).toBeHidden();
});

test.describe('approving a transaction in a closed period', () => {
  test.beforeEach(async ({page, admin, staff}) => {
    await admin.updateSettings({closed_through_date: '2020-03-31'});
    await staff.createTransaction({date: '2020-03-15'});
    await signIn(page, admin);
    await openTransaction(page, 'Rent');
    await expect(getDetailHeader(page)).toContainText('Closed period');
    await getButton(page, 'Approve').click();
  });

  test('succeeds after reopening the books from its date', async ({
    page,
    admin,
  }) => {
    await getSheetButton(page, 'Reopen from Mar 15, 2020').click();
    await confirmReview(page, 'Approve');

    await expect(getDetailHeader(page)).toContainText('Approved');
    expect(await admin.get('/settings')).toMatchObject({
      closed_through_date: '2020-03-14',
    });
  });

  test('is followed by an offer to close again', async ({page}) => {
    await getSheetButton(page, 'Reopen from Mar 15, 2020').click();
    await confirmReview(page, 'Approve');

    await expect(getButton(page, /The books are reopened/)).toBeVisible();
  });

  test('can become a rejection that asks for a new date', async ({page}) => {
    await getSheetButton(page, 'Reject for a new date').click();
    await getSheetButton(page, 'Reject').click();

    await expect(getHistoryItems(page).first()).toHaveText(
      /Rejected by Elena Rossi.*change the date/,
    );
  });
});

test('staff see who deleted their transaction, and why', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.createTransaction();
  await admin.approveTransaction(id);
  await signIn(page, staff);
  await openTransaction(page, 'Rent');
  await admin.delete(`/transactions/${id}`, {reason: 'Paid twice'});

  await expect(page.getByRole('alert')).toHaveText(
    /Elena Rossi deleted this entry.*Paid twice/,
  );
});

test.describe('straight after a save', () => {
  test.beforeEach(async ({page, staff}) => {
    await staff.createTransaction({description: 'Hall'});
    await signIn(page, staff);
  });

  test('"Add another" opens a blank form with the same date', async ({
    page,
  }) => {
    await startTransaction(page);
    await pickFormDate(page, '2026-10-01');
    await getButton(page, 'Submit').click();
    await getButton(page, 'Add another').click();

    await expect(getButton(page, /^Date: .*Oct 1/)).toBeVisible();
    await expect(getAmountInput(page)).toHaveValue('');
  });

  test('"Add another" and Done share a row on a 320 pt screen', async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await startTransaction(page);
    await getButton(page, 'Submit').click();

    const getTop = (name: string) =>
      getButton(page, name).evaluate(
        button => button.getBoundingClientRect().top,
      );
    await expect
      .poll(async () => (await getTop('Done')) - (await getTop('Add another')))
      .toBe(0);
  });

  test('Done returns to the screen that opened the first form', async ({
    page,
  }) => {
    await openTransaction(page, 'Hall');
    await selectMenuAction(page, 'Add again');
    await getButton(page, 'Submit').click();
    await getButton(page, 'Add another').click();
    await fillForm(page, {amount: '10', category: 'Rent'});
    await getButton(page, 'Submit').click();
    await getButton(page, 'Done').click();

    await expect(page.getByRole('heading', {name: 'Expense #1'})).toBeVisible();
  });
});
