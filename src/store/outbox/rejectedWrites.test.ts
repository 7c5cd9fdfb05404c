import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import type {TestServer} from '../../../dev/testing/createTestServer';
import {
  deleteTransaction,
  discardChanges,
  retryTransaction,
} from './transactionWrites';

const CREATE = 'POST /transactions';
const UPLOAD = 'POST /transactions/{id}/attachments';

function setCategoryArchived(
  server: TestServer,
  name: string,
  archived: boolean,
) {
  server.requestAs(
    server.admin,
    'PATCH',
    `/categories/${server.getCategoryId(name)}`,
    {archived},
  );
}

async function saveRejectedTransaction() {
  const context = await startSignedInPhone();
  const {server, phone} = context;
  setCategoryArchived(server, 'Rent', true);
  const reference = await phone.saveForm({
    addedAttachments: [await phone.takePhoto()],
  });
  return {...context, reference};
}

describe('a validation error', () => {
  it('is reported once and not retried', async () => {
    const {phone, network} = await saveRejectedTransaction();

    await waitForRetries();

    expect(network.listRequests(CREATE)).toHaveLength(1);
    expect(phone.state.outbox.notices).toMatchObject([
      {kind: 'rejected', code: 'category_archived'},
    ]);
  });

  it('keeps the transaction and its receipt across a restart', async () => {
    const {phone, fileStore, reference} = await saveRejectedTransaction();

    await phone.restartApp();

    expect(phone.getView(reference)).toMatchObject({
      display_status: 'sync_failed',
      sync_error: 'category_archived',
    });
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('is fixed by an edit', async () => {
    const {server, phone, reference} = await saveRejectedTransaction();
    const category_id = server.getCategoryId('Supplies');

    await phone.saveForm({
      original: phone.getView(reference),
      values: {category_id},
    });

    expect(server.listTransactions()).toMatchObject([
      {category_id, status: 'pending', attachment_count: 1},
    ]);
  });

  it('is fixed by a retry once its cause is removed', async () => {
    const {server, phone, reference} = await saveRejectedTransaction();
    setCategoryArchived(server, 'Rent', false);

    await phone.dispatch(retryTransaction(phone.getView(reference)));
    await waitUntilIdle();

    expect(server.listTransactions()).toMatchObject([{status: 'pending'}]);
  });

  it('suspends the submission that follows a rejected edit', async () => {
    const {server, phone} = await startSignedInPhone();
    const reference = await phone.saveForm({isDraft: true});

    await phone.saveForm({
      original: phone.getView(reference),
      values: {date: '1999-12-31'},
    });
    await waitForRetries();

    expect(server.listTransactions()).toMatchObject([{status: 'draft'}]);
  });

  it("returns to the server's record when the changes are discarded", async () => {
    const {server, phone} = await startSignedInPhone();
    const reference = await phone.saveForm({isDraft: true});
    await phone.saveForm({
      original: phone.getView(reference),
      values: {date: '1999-12-31'},
    });

    await phone.dispatch(discardChanges(phone.getView(reference)));

    expect(phone.getView(reference)).toMatchObject({
      display_status: 'draft',
      date: server.getToday(),
    });
  });

  it('is not reported for a transaction that the user has discarded meanwhile', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', CREATE);
    const reference = await phone.saveForm({values: {date: '1999-12-31'}});

    await phone.dispatch(deleteTransaction(phone.getView(reference)));
    await waitForRetries();

    expect(phone.unsentViews).toEqual([]);
    expect(phone.state.outbox.notices).toEqual([]);
  });
});

describe('a rejected receipt', () => {
  it.each(['file_too_large', 'unsupported_media_type'] as const)(
    'carries the error %s, and suspends the submission',
    async errorCode => {
      const {server, phone, network} = await startSignedInPhone();
      network.failNextRequest({errorCode}, UPLOAD);

      const reference = await phone.saveForm({
        addedAttachments: [await phone.takePhoto(), await phone.takePhoto()],
      });
      await waitForRetries();

      expect(phone.getView(reference).attachments).toMatchObject([
        {upload_error: errorCode},
        {upload_error: null},
      ]);
      expect(server.listTransactions()).toMatchObject([{status: 'draft'}]);
    },
  );

  it('has the code file_missing if its file is missing', async () => {
    const {phone, fileStore} = await startSignedInPhone();
    const photo = await phone.takePhoto();
    await fileStore.removePath({area: 'documents', path: 'outbox'});

    const reference = await phone.saveForm({addedAttachments: [photo]});

    expect(phone.getView(reference).attachments).toMatchObject([
      {upload_error: 'file_missing'},
    ]);
  });

  it('can be replaced', async () => {
    const {server, phone} = await startSignedInPhone();
    const corruptPhoto = await phone.takePhoto(Uint8Array.of(0));
    const reference = await phone.saveForm({addedAttachments: [corruptPhoto]});

    await phone.saveForm({
      original: phone.getView(reference),
      removedAttachmentIds: [corruptPhoto.id],
      addedAttachments: [await phone.takePhoto()],
    });

    expect(server.listTransactions()).toMatchObject([
      {status: 'pending', attachment_count: 1},
    ]);
  });
});

describe('a conflict', () => {
  it("drops the queued changes, notifies the user and shows the server's record", async () => {
    const {server, phone, fileStore} = await startSignedInPhone();
    const draft = server.addTransaction(server.staff, {is_draft: true});
    await phone.restartApp();
    server.requestAs(server.staff, 'POST', `/transactions/${draft.id}/submit`);

    await phone.saveForm({
      original: phone.getView(draft),
      values: {amount_minor: 9900},
      addedAttachments: [await phone.takePhoto()],
    });

    expect(phone.state.outbox.notices).toMatchObject([
      {kind: 'conflict', code: 'status_conflict'},
    ]);
    expect(phone.getView(draft)).toMatchObject({
      display_status: 'pending',
      amount_minor: 4550,
    });
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('never drops a transaction that the server does not have', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest({errorCode: 'not_found'}, CREATE);

    const reference = await phone.saveForm();

    expect(phone.getView(reference).display_status).toBe('sync_failed');
  });
});
