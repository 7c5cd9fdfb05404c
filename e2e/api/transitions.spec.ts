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

test('every change increments the version, and only status changes are logged', async ({
  staff,
  draft,
}) => {
  await staff.patch(`/transactions/${draft.id}`, {amount_minor: 100});
  await staff.submitTransaction(draft.id);

  expect(await staff.post(`/transactions/${draft.id}/withdraw`)).toMatchObject({
    version: 4,
    status_events: [
      {from_status: null, to_status: 'draft'},
      {from_status: 'draft', to_status: 'pending'},
      {from_status: 'pending', to_status: 'draft'},
    ],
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

test('a pending transaction cannot be edited or deleted', async ({
  staff,
  pending,
}) => {
  const path = `/transactions/${pending.id}`;

  await expectError(
    staff.patch(path, {amount_minor: 1}),
    409,
    'status_conflict',
  );
  await expectError(staff.delete(path), 409, 'status_conflict');
});

test('an approved transaction is locked', async ({admin, staff, pending}) => {
  const path = `/transactions/${pending.id}`;
  await admin.approveTransaction(pending.id);

  await expectError(
    staff.patch(path, {amount_minor: 1}),
    409,
    'status_conflict',
  );
  await expectError(staff.post(`${path}/withdraw`), 409, 'status_conflict');
  await expectError(
    admin.rejectTransaction(pending.id),
    409,
    'status_conflict',
  );
  await expectError(staff.delete(path), 403, 'forbidden');
});

test('a write with another expected_status conflicts', async ({
  staff,
  draft,
}) => {
  const path = `/transactions/${draft.id}`;

  await expectError(
    staff.patch(path, {expected_status: 'rejected'}),
    409,
    'status_conflict',
  );
  await expectError(
    staff.delete(`${path}?expected_status=rejected`),
    409,
    'status_conflict',
  );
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

test('a deleted draft stays readable to its creator and refuses writes', async ({
  staff,
  draft,
}) => {
  await staff.delete(`/transactions/${draft.id}`);

  expect(await staff.getTransaction(draft.id)).toMatchObject({
    status: 'deleted',
  });
  await expectError(staff.submitTransaction(draft.id), 409, 'status_conflict');
});

test('a closed period accepts a submission but no change to its totals', async ({
  admin,
  staff,
}) => {
  const date = '2020-01-15';
  const approved = await admin.createTransaction({date});
  await admin.updateSettings({closed_through_date: '2020-01-31'});

  const submitted = await staff.createTransaction({date});

  await expectError(
    admin.approveTransaction(submitted.id),
    422,
    'period_closed',
  );
  await expectError(admin.createTransaction({date}), 422, 'period_closed');
  await expectError(
    admin.delete(`/transactions/${approved.id}`),
    422,
    'period_closed',
  );
});
