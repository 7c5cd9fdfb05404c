import {expect} from '@playwright/test';
import {expectError, test} from './fixtures';

test("an admin's transaction is approved without a review", async ({admin}) => {
  expect(await admin.createTransaction()).toMatchObject({
    status: 'approved',
    version: 1,
    reviewed_by: null,
    status_events: [{from_status: null, to_status: 'approved'}],
  });
});

test("submitting an admin's draft approves it", async ({admin}) => {
  const {id} = await admin.createTransaction({is_draft: true});

  expect(await admin.submitTransaction(id)).toMatchObject({status: 'approved'});
});

test.describe('after an edit, a submission and a withdrawal', () => {
  test.beforeEach(async ({staff, draft}) => {
    await staff.patch(`/transactions/${draft.id}`, {amount_minor: 100});
    await staff.submitTransaction(draft.id);
  });

  test('the version counts every change', async ({staff, draft}) => {
    expect(
      await staff.post(`/transactions/${draft.id}/withdraw`),
    ).toMatchObject({version: 4});
  });

  test('only the status changes are logged', async ({staff, draft}) => {
    expect(
      await staff.post(`/transactions/${draft.id}/withdraw`),
    ).toMatchObject({
      status_events: [
        {from_status: null, to_status: 'draft'},
        {from_status: 'draft', to_status: 'pending'},
        {from_status: 'pending', to_status: 'draft'},
      ],
    });
  });
});

test('an approval records the reviewer and the note', async ({
  admin,
  pending,
}) => {
  expect(await admin.approveTransaction(pending.id, ' ok ')).toMatchObject({
    status: 'approved',
    reviewed_by: admin.user.id,
    review_note: 'ok',
  });
});

test('editing a rejected transaction makes it an unreviewed draft', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.rejectTransaction(pending.id, 'Wrong amount');

  expect(await staff.patch(`/transactions/${pending.id}`, {})).toMatchObject({
    status: 'draft',
    submitted_at: null,
    reviewed_by: null,
    review_note: null,
  });
});

test('a rejected transaction cannot be submitted before an edit', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.rejectTransaction(pending.id);

  await expectError(
    staff.submitTransaction(pending.id),
    409,
    'status_conflict',
  );
});

test.describe('a pending transaction', () => {
  test('cannot be edited', async ({staff, pending}) => {
    await expectError(
      staff.patch(`/transactions/${pending.id}`, {amount_minor: 1}),
      409,
      'status_conflict',
    );
  });

  test('cannot be deleted', async ({staff, pending}) => {
    await expectError(
      staff.delete(`/transactions/${pending.id}`),
      409,
      'status_conflict',
    );
  });
});

test.describe('an approved transaction', () => {
  test.beforeEach(async ({admin, pending}) => {
    await admin.approveTransaction(pending.id);
  });

  test('cannot be edited', async ({staff, pending}) => {
    await expectError(
      staff.patch(`/transactions/${pending.id}`, {amount_minor: 1}),
      409,
      'status_conflict',
    );
  });

  test('cannot be withdrawn', async ({staff, pending}) => {
    await expectError(
      staff.post(`/transactions/${pending.id}/withdraw`),
      409,
      'status_conflict',
    );
  });

  test('cannot be rejected', async ({admin, pending}) => {
    await expectError(
      admin.rejectTransaction(pending.id),
      409,
      'status_conflict',
    );
  });

  test('cannot be deleted by staff', async ({staff, pending}) => {
    await expectError(
      staff.delete(`/transactions/${pending.id}`),
      403,
      'forbidden',
    );
  });
});

test.describe('a different expected_status', () => {
  test('makes an edit return 409', async ({staff, draft}) => {
    await expectError(
      staff.patch(`/transactions/${draft.id}`, {expected_status: 'rejected'}),
      409,
      'status_conflict',
    );
  });

  test('makes a deletion return 409', async ({staff, draft}) => {
    await expectError(
      staff.delete(`/transactions/${draft.id}?expected_status=rejected`),
      409,
      'status_conflict',
    );
  });
});

test('a review of an earlier version conflicts', async ({
  admin,
  staff,
  pending,
}) => {
  const path = `/transactions/${pending.id}`;
  await staff.post(`${path}/withdraw`);
  await staff.submitTransaction(pending.id);

  await expectError(
    admin.post(`${path}/approve`, {expected_version: pending.version}),
    409,
    'version_conflict',
  );
});

test("an admin's deletion is logged with its reason", async ({admin}) => {
  const {id} = await admin.createTransaction();

  expect(
    await admin.delete(`/transactions/${id}`, {reason: 'Duplicate'}),
  ).toMatchObject({
    status: 'deleted',
    status_events: [
      {to_status: 'approved'},
      {to_status: 'deleted', note: 'Duplicate'},
    ],
  });
});

test.describe('a deleted draft', () => {
  test.beforeEach(async ({staff, draft}) => {
    await staff.delete(`/transactions/${draft.id}`);
  });

  test('is readable by its creator', async ({staff, draft}) => {
    expect(await staff.getTransaction(draft.id)).toMatchObject({
      status: 'deleted',
    });
  });

  test('cannot be submitted', async ({staff, draft}) => {
    await expectError(
      staff.submitTransaction(draft.id),
      409,
      'status_conflict',
    );
  });
});
