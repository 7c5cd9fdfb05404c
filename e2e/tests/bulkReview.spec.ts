import {getButton, getScreenText, openTab} from '../pages/app';
import {
  getApprovalCard,
  getApprovalCards,
  getSelectionSummary,
  selectApprovals,
} from '../pages/approvals';
import {signIn} from '../pages/signIn';
import {confirmReview, getSheetButton} from '../pages/transactionDetail';
import {expect, test} from '../support/fixtures';
import {createFeeSeries} from '../support/transactionSeries';

test('a transaction that changes during the confirmation stays pending and is listed as skipped', async ({
  page,
  admin,
  staff,
}) => {
  const unchanged = await staff.createTransaction({description: 'Hall'});
  const changed = await staff.createTransaction({description: 'Strings'});
  await signIn(page, admin);
  await openTab(page, 'Approvals');
  await selectApprovals(page, ['Hall', 'Strings']);
  await getButton(page, 'Approve selected').click();
  await staff.post(`/transactions/${changed.id}/withdraw`);
  await staff.patch(`/transactions/${changed.id}`, {amount_minor: 99900});
  await staff.submitTransaction(changed.id);
  await expect(getApprovalCard(page, 'Strings')).toContainText('$999.00');

  await getSheetButton(page, 'Approve').click();

  const resultSheet = page.getByRole('dialog', {name: '1 entry approved'});
  await expect(
    resultSheet.getByRole('button', {name: 'Strings'}),
  ).toContainText('Changed after you selected it');
  expect((await admin.getTransaction(changed.id)).status).toBe('pending');
  expect((await admin.getTransaction(unchanged.id)).status).toBe('approved');
});

test("selecting all of one person's transactions includes unloaded pages", async ({
  page,
  server,
  admin,
  staff,
}) => {
  const colleague = await server.addUser('Sam Weiss');
  await colleague.createTransaction({description: 'Hall'});
  await createFeeSeries(staff, 60);
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await getButton(page, 'Select').click();
  await page.getByRole('radio', {name: 'Priya Nair · 60'}).click();
  await getButton(page, 'Select all 60').click();
  await expect(getSelectionSummary(page)).toHaveText(
    /60 selected\s*\+\$600\.00/,
  );
  await getButton(page, 'Approve selected').click();
  await confirmReview(page, 'Approve');

  await expect(getApprovalCards(page)).toHaveText([/Hall/]);
});

test('a longer queue is reviewed 200 at a time, oldest first', async ({
  page,
  admin,
  staff,
}) => {
  await createFeeSeries(staff, 201);
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await getButton(page, 'Select').click();
  await getButton(page, 'Select oldest 200').click();
  await expect(getSelectionSummary(page)).toContainText('200 selected');
  await getButton(page, 'Approve selected').click();
  await confirmReview(page, 'Approve');

  await expect(getApprovalCards(page)).toHaveText([/Fee 201/]);
});

test('a bulk rejection gives each transaction the note', async ({
  page,
  admin,
  staff,
}) => {
  await createFeeSeries(staff, 2);
  await signIn(page, admin);
  await openTab(page, 'Approvals');

  await selectApprovals(page, ['Fee 1', 'Fee 2']);
  await getButton(page, 'Reject selected').click();
  await confirmReview(page, 'Reject', 'Wrong month');

  await expect(getScreenText(page, 'Nothing to review')).toBeVisible();
  const expected = {status: 'rejected', review_note: 'Wrong month'};
  expect(await staff.listTransactions()).toMatchObject([expected, expected]);
});
