import {expect} from '@playwright/test';
import type {HttpMethod} from '../../dev/support/apiClient';
import type {UserClient} from '../../dev/support/userClient';
import type {Attachment} from '../../src/types/api.generated';
import {test} from './fixtures';
import {buildPdfUpload} from './uploads';

/** Sends the same `Idempotency-Key` on every call, and resolves with the body of any status. */
async function sendWithKey(
  user: UserClient,
  method: HttpMethod,
  path: string,
  body?: unknown,
): Promise<unknown> {
  const headers = {'Idempotency-Key': 'write-1'};
  return (await user.sendRequest(method, path, {body, headers})).json();
}

test('a repeated creation returns the existing transaction without validation', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.patch(`/categories/${pending.category_id}`, {archived: true});

  expect(
    await staff.createTransaction({
      client_id: pending.client_id,
      amount_minor: 1,
    }),
  ).toEqual(pending);
});

test('a repeated creation does not restore a deleted draft', async ({
  staff,
  draft,
}) => {
  await staff.delete(`/transactions/${draft.id}`);

  expect(
    await staff.createTransaction({client_id: draft.client_id}),
  ).toMatchObject({id: draft.id, status: 'deleted'});
});

test('a client_id is unique per creator', async ({otherStaff, pending}) => {
  const {id} = await otherStaff.createTransaction({
    client_id: pending.client_id,
  });

  expect(id).not.toBe(pending.id);
});

test('a repeated submission returns the current record', async ({
  admin,
  staff,
  draft,
}) => {
  const path = `/transactions/${draft.id}/submit`;
  await sendWithKey(staff, 'POST', path);
  await admin.approveTransaction(draft.id);

  expect(await sendWithKey(staff, 'POST', path)).toMatchObject({
    status: 'approved',
    version: 3,
  });
});

test('a repeated edit does not undo a later one', async ({staff, draft}) => {
  const path = `/transactions/${draft.id}`;
  await sendWithKey(staff, 'PATCH', path, {amount_minor: 100});
  await staff.patch(path, {amount_minor: 200});

  expect(
    await sendWithKey(staff, 'PATCH', path, {amount_minor: 100}),
  ).toMatchObject({amount_minor: 200});
});

test('a repeated deletion succeeds', async ({staff, draft}) => {
  const path = `/transactions/${draft.id}?expected_status=draft`;
  await sendWithKey(staff, 'DELETE', path);

  expect(await sendWithKey(staff, 'DELETE', path)).toMatchObject({
    status: 'deleted',
    version: 2,
  });
});

test('a repeated upload returns the one attachment, also after submission', async ({
  staff,
  draft,
}) => {
  const path = `/transactions/${draft.id}/attachments`;
  await sendWithKey(staff, 'POST', path, buildPdfUpload());
  await staff.submitTransaction(draft.id);

  const attachment = await sendWithKey(staff, 'POST', path, buildPdfUpload());

  expect((await staff.getTransaction(draft.id)).attachments).toEqual([
    attachment,
  ]);
});

test('a repeated attachment removal succeeds', async ({staff, draft}) => {
  const path = `/transactions/${draft.id}/attachments`;
  const {id} = await staff.post<Attachment>(path, buildPdfUpload());
  await sendWithKey(staff, 'DELETE', `${path}/${id}`);

  expect(await sendWithKey(staff, 'DELETE', `${path}/${id}`)).toMatchObject({
    attachments: [],
    version: 3,
  });
});

test('a failed write does not consume its key', async ({staff, draft}) => {
  const path = `/transactions/${draft.id}`;
  await sendWithKey(staff, 'PATCH', path, {amount_minor: 0});

  expect(
    await sendWithKey(staff, 'PATCH', path, {amount_minor: 100}),
  ).toMatchObject({amount_minor: 100});
});

test('a key cannot be reused for another transaction', async ({
  staff,
  draft,
  pending,
}) => {
  await sendWithKey(staff, 'POST', `/transactions/${draft.id}/submit`);

  expect(
    await sendWithKey(staff, 'POST', `/transactions/${pending.id}/withdraw`),
  ).toMatchObject({
    code: 'invalid_value',
    field: 'Idempotency-Key',
  });
});

test("a key does not replay another user's write", async ({
  staff,
  otherStaff,
  draft,
}) => {
  const path = `/transactions/${draft.id}/submit`;
  await sendWithKey(staff, 'POST', path);

  expect(await sendWithKey(otherStaff, 'POST', path)).toMatchObject({
    code: 'not_found',
  });
});
