import {FILE_SIGNATURES} from '../../domain/attachments/pickedFiles';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitForRetries} from '../../../dev/testing/store/TestPhone';
import type {TestPhone} from '../../../dev/testing/store/TestPhone';
import type {TransactionDetailView} from '../../domain/transactions/transactionView';
import {discardOpenForm} from '../transactionForm/openForm';
import {
  deleteTransaction,
  submitTransaction,
  withdrawTransaction,
} from './transactionWrites';

function listDroppedChanges(phone: TestPhone) {
  return phone.state.outbox.stored.droppedChanges;
}

/** The phone is offline and shows a draft of 10.00 with one receipt. */
async function openDraftOffline() {
  const context = await startSignedInPhone();
  const {phone} = context;
  const reference = await phone.saveForm({
    isDraft: true,
    values: {amount_minor: 1000},
    addedAttachments: [await phone.takePhoto()],
  });
  await phone.setOnline(false);
  const view = phone.getView(reference);
  return {...context, view, path: `/transactions/${view.id}`};
}

/** Queues 62.00 and a photo for a pending 60.00, which an admin then rejects. */
async function queueChangeBeforeRejection() {
  const context = await startSignedInPhone();
  const {server, phone} = context;
  const reference = await phone.saveForm({values: {amount_minor: 6000}});
  const view = phone.getView(reference);
  await phone.setOnline(false);
  await phone.dispatch(withdrawTransaction(view));
  await phone.saveForm({
    original: phone.getView(view),
    values: {amount_minor: 6200},
    addedAttachments: [await phone.takePhoto()],
  });
  server.requestAs(server.admin, 'POST', `/transactions/${view.id}/reject`);
  return {...context, view};
}

describe('a review that precedes a queued change', () => {
  it('is kept, and shown on the phone', async () => {
    const {server, phone, view} = await queueChangeBeforeRejection();

    await phone.setOnline(true);

    const expected = {status: 'rejected', amount_minor: 6000};
    expect(server.listTransactions()).toMatchObject([expected]);
    expect(phone.getView(view)).toMatchObject(expected);
  });

  it('leaves the values, the photo and the reviewer on the phone across a restart', async () => {
    const {phone, fileStore} = await queueChangeBeforeRejection();
    await phone.setOnline(true);

    await phone.restartApp();

    expect(listDroppedChanges(phone)).toMatchObject([
      {
        transaction: {amount_minor: 6200},
        cause: {action: 'rejected', actorName: 'Ada Admin'},
      },
    ]);
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('keeps the photo when a form is discarded', async () => {
    const {phone, fileStore} = await queueChangeBeforeRejection();
    await phone.setOnline(true);

    await phone.dispatch(discardOpenForm());

    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('names the reviewer after a failed request for the record', async () => {
    const {phone, network} = await queueChangeBeforeRejection();
    network.failNextRequest('captive_portal', 'GET /transactions/{id}');

    await phone.setOnline(true);
    await waitForRetries();

    expect(listDroppedChanges(phone)).toMatchObject([
      {cause: {actorName: 'Ada Admin'}},
    ]);
  });
});

describe('a draft that another phone has changed', () => {
  const ACTIONS = {
    submission: (phone: TestPhone, view: TransactionDetailView) =>
      phone.dispatch(submitTransaction(view)),
    edit: (phone: TestPhone, view: TransactionDetailView) =>
      phone.saveForm({original: view, values: {description: 'Rosin'}}),
    deletion: (phone: TestPhone, view: TransactionDetailView) =>
      phone.dispatch(deleteTransaction(view)),
  };

  it.each(Object.entries(ACTIONS))(
    'is unchanged by a stale %s',
    async (_name, performAction) => {
      const {server, phone, view, path} = await openDraftOffline();
      server.requestAs(server.staff, 'PATCH', path, {amount_minor: 77700});

      await performAction(phone, view);
      await phone.setOnline(true);

      expect(server.listTransactions()).toMatchObject([
        {status: 'draft', amount_minor: 77700},
      ]);
      expect(listDroppedChanges(phone)).toMatchObject([
        {cause: {action: 'edited'}},
      ]);
    },
  );

  it('keeps a rejection that precedes a queued upload', async () => {
    const {server, phone, view, path} = await openDraftOffline();
    await phone.saveForm({
      original: view,
      addedAttachments: [await phone.takePhoto()],
    });
    server.requestAs(server.staff, 'POST', `${path}/submit`);
    server.requestAs(server.admin, 'POST', `${path}/reject`);

    await phone.setOnline(true);

    expect(server.listTransactions()).toMatchObject([{status: 'rejected'}]);
  });

  it('accepts the removal of a receipt that is already removed', async () => {
    const {server, phone, view, path} = await openDraftOffline();
    const removedAttachmentIds = view.attachments.map(({id}) => id);
    const content = Uint8Array.of(...FILE_SIGNATURES['image/jpeg'], 1, 2, 3, 4);
    await phone.saveForm({
      original: view,
      removedAttachmentIds,
      addedAttachments: [await phone.takePhoto(content)],
    });
    server.requestAs(
      server.staff,
      'DELETE',
      `${path}/attachments/${removedAttachmentIds[0]}`,
    );

    await phone.setOnline(true);

    expect(server.listTransactions()).toMatchObject([
      {status: 'pending', attachments: [{bytes: content.length}]},
    ]);
  });

  it('causes no notice if both phones made the same change', async () => {
    const {server, phone, view, path} = await openDraftOffline();
    await phone.dispatch(submitTransaction(view));
    server.requestAs(server.staff, 'POST', `${path}/submit`);

    await phone.setOnline(true);

    expect(phone.unsentViews).toEqual([]);
    expect(listDroppedChanges(phone)).toEqual([]);
    expect(phone.state.outbox.notices).toEqual([]);
  });
});

it('keeps the photo of a transaction that the server no longer has', async () => {
  const {server, phone, fileStore} = await queueChangeBeforeRejection();
  server.state.transactions.length = 0;

  await phone.setOnline(true);

  expect(listDroppedChanges(phone)).toMatchObject([{cause: null}]);
  expect(fileStore.listPaths('documents')).toHaveLength(1);
});
