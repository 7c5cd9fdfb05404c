import {expect} from '@playwright/test';
import type {UserClient} from '../../dev/support/userClient';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../src/domain/attachments/attachments';
import type {Attachment, Transaction} from '../../src/types/api.generated';
import {expectError, test} from './fixtures';
import {buildPdfUpload, buildUpload} from './uploads';

function uploadFile(
  user: UserClient,
  {id}: Transaction,
  body = buildPdfUpload(),
) {
  return user.post<Attachment>(`/transactions/${id}/attachments`, body);
}

test("an upload's MIME type and size come from its content", async ({
  staff,
  draft,
}) => {
  await uploadFile(staff, draft, buildPdfUpload(100));

  expect(await staff.getTransaction(draft.id)).toMatchObject({
    attachments: [{mime: 'application/pdf', bytes: 100}],
  });
});

test('an upload increments version and attachment_count', async ({
  staff,
  draft,
}) => {
  await uploadFile(staff, draft);

  expect(await staff.getTransaction(draft.id)).toMatchObject({
    version: 2,
    attachment_count: 1,
  });
});

test('an admin downloads the uploaded bytes', async ({admin, staff, draft}) => {
  const content = '%PDF-1.7 invoice';
  const {media_public_id} = await uploadFile(
    staff,
    draft,
    buildUpload(content),
  );

  const response = await admin.sendRequest('GET', `/media/${media_public_id}`);

  expect(await response.text()).toBe(content);
});

test("another staff member's media returns 404", async ({
  staff,
  otherStaff,
  draft,
}) => {
  const {media_public_id} = await uploadFile(staff, draft);

  await expectError(
    otherStaff.get(`/media/${media_public_id}`),
    404,
    'not_found',
  );
});

test('an unsupported MIME type returns 415', async ({staff, draft}) => {
  await expectError(
    uploadFile(staff, draft, buildUpload('GIF89a')),
    415,
    'unsupported_media_type',
  );
});

test('the size limit equals MAX_ATTACHMENT_BYTES', async ({staff, draft}) => {
  await uploadFile(staff, draft, buildPdfUpload(MAX_ATTACHMENT_BYTES));

  await expectError(
    uploadFile(staff, draft, buildPdfUpload(MAX_ATTACHMENT_BYTES + 1)),
    413,
    'file_too_large',
  );
});

test('the count limit equals MAX_ATTACHMENT_COUNT', async ({staff, draft}) => {
  for (let count = 0; count < MAX_ATTACHMENT_COUNT; count++) {
    await uploadFile(staff, draft);
  }

  await expectError(uploadFile(staff, draft), 422, 'too_many_attachments');
});

test('an upload to a pending transaction returns 409', async ({
  staff,
  pending,
}) => {
  await expectError(uploadFile(staff, pending), 409, 'status_conflict');
});

test('an upload makes a rejected transaction a draft', async ({
  admin,
  staff,
  pending,
}) => {
  await admin.rejectTransaction(pending.id);

  await uploadFile(staff, pending);

  expect(await staff.getTransaction(pending.id)).toMatchObject({
    status: 'draft',
  });
});

test('a removed attachment returns 404', async ({staff, draft}) => {
  const {id, media_public_id} = await uploadFile(staff, draft);
  const path = `/transactions/${draft.id}/attachments/${id}`;

  expect(await staff.delete(path)).toMatchObject({
    attachment_count: 0,
    attachments: [],
  });

  await expectError(staff.get(`/media/${media_public_id}`), 404, 'not_found');
});

test('a repeated removal succeeds and changes nothing', async ({
  staff,
  draft,
}) => {
  const {id} = await uploadFile(staff, draft);
  const path = `/transactions/${draft.id}/attachments/${id}`;
  const first = await staff.delete(path);

  expect(await staff.delete(path)).toEqual(first);
});
