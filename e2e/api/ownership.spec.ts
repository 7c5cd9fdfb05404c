import {expect} from '@playwright/test';
import {expectError, test} from './fixtures';

test("another staff member's transaction is not listed", async ({
  staff,
  otherStaff,
}) => {
  await staff.createTransaction({is_draft: true});

  expect(await otherStaff.listTransactions()).toEqual([]);
});

test("another staff member's transaction returns 404", async ({
  otherStaff,
  draft,
}) => {
  const path = `/transactions/${draft.id}`;

  await expectError(otherStaff.get(path), 404, 'not_found');
  await expectError(otherStaff.patch(path, {}), 404, 'not_found');
  await expectError(otherStaff.post(`${path}/submit`), 404, 'not_found');
  await expectError(otherStaff.delete(path), 404, 'not_found');
});

test("an admin cannot change an active user's draft", async ({
  admin,
  draft,
}) => {
  const path = `/transactions/${draft.id}`;

  await expectError(admin.patch(path, {}), 403, 'forbidden');
  await expectError(admin.post(`${path}/submit`), 403, 'forbidden');
  await expectError(admin.delete(path), 403, 'forbidden');
});

test("an admin can delete an inactive user's draft", async ({admin, draft}) => {
  await admin.patch(`/users/${draft.created_by}`, {active: false});

  expect(await admin.delete(`/transactions/${draft.id}`)).toMatchObject({
    status: 'deleted',
  });
});

test('staff cannot review', async ({staff, pending}) => {
  await expectError(staff.approveTransaction(pending.id), 403, 'forbidden');
});

test('a promoted user cannot review their own submission', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.patch(`/users/${staff.user.id}`, {role: 'admin'});

  await expectError(
    staff.approveTransaction(pending.id),
    403,
    'own_transaction',
  );
});

test('a deleted transaction is listed only for an admin who filters by it', async ({
  admin,
  staff,
  draft,
}) => {
  await staff.delete(`/transactions/${draft.id}`);

  expect(await admin.listTransactions({status: 'deleted'})).toHaveLength(1);
  expect(await admin.listTransactions()).toEqual([]);
  expect(await staff.listTransactions({status: 'deleted'})).toEqual([]);
});
