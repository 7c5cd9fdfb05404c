import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitUntilIdle} from '../../../dev/testing/store/TestPhone';
import {requestAccountDeletion, signOut} from './authentication';
import {removeDeletedAccount} from './deletedAccounts';

/** Returns a signed-out phone, offline, that holds one unsent transaction with a receipt. */
async function signOutWithUnsentTransaction() {
  const context = await startSignedInPhone();
  const {phone} = context;
  await phone.setOnline(false);
  await phone.saveForm({addedAttachments: [await phone.takePhoto()]});
  await phone.dispatch(signOut());
  return context;
}

describe('a deletion request', () => {
  it('first sends the outbox', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', 'POST /transactions');
    await phone.saveForm();

    await phone.dispatch(requestAccountDeletion());

    expect(server.listTransactions()).toHaveLength(1);
  });

  it('succeeds although a transaction cannot be sent', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest({errorCode: 'period_closed'}, 'POST /transactions');
    await phone.saveForm();

    await phone.dispatch(requestAccountDeletion());

    expect(server.state.deletionRequests).toHaveLength(1);
  });

  it('is reported as sent after a lost response and a retry', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_response', 'POST /deletion-requests');
    await expect(phone.dispatch(requestAccountDeletion())).rejects.toThrow();

    await phone.dispatch(requestAccountDeletion());
    await waitUntilIdle();

    expect(phone.state.session.endReason).toBe('deletion_requested');
  });
});

describe('the phone of an erased user', () => {
  it('keeps their receipt until they confirm its removal', async () => {
    const {server, phone, fileStore} = await signOutWithUnsentTransaction();
    server.eraseUser(server.staff);
    await phone.setOnline(true);

    await phone.restartApp();

    expect(phone.state.session.deletedAccount?.unsentChanges).toHaveLength(1);
    expect(fileStore.listPaths('documents')).toHaveLength(1);
  });

  it('stores nothing of them after the removal', async () => {
    const {server, phone, fileStore, keyValueStore} =
      await signOutWithUnsentTransaction();

    await phone.dispatch(removeDeletedAccount(server.staff.id));

    expect(fileStore.listPaths('documents')).toEqual([]);
    expect(JSON.stringify([...keyValueStore.items])).not.toContain(
      server.staff.id,
    );
  });

  it('does not tell a later user if nothing was unsent', async () => {
    const {server, phone} = await startSignedInPhone();
    await phone.switchUser(server.admin);
    server.eraseUser(server.staff);

    await phone.dispatch(signOut());
    await waitUntilIdle();

    expect(phone.state.session.deletedAccount).toBeNull();
  });
});
