import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {waitForRetries} from '../../../dev/testing/store/TestPhone';
import outboxVersion1 from './fixtures/outboxVersion1.json';

const CREATE = 'POST /transactions';
const FIXTURE_USER_ID = '00000000-0000-4000-8000-000000000001';
const FIXTURE_CATEGORY_ID = '00000000-0000-4000-8000-000000000002';
const FIXTURE_PAYMENT_METHOD_ID = '00000000-0000-4000-8000-000000000003';
const FIXTURE_FILE_NAME = '00000000-0000-4000-8000-000000000021.jpg';

describe('a stored outbox', () => {
  it('keeps a photo across termination, a cleared cache and a moved document directory', async () => {
    const {server, phone, fileStore} = await startSignedInPhone();
    const content = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);
    await phone.setOnline(false);
    await phone.saveForm({addedAttachments: [await phone.takePhoto(content)]});

    fileStore.clearCache();
    fileStore.moveDocumentDirectory();
    await phone.restartApp();
    await phone.setOnline(true);

    expect(server.state.mediaFiles.map(file => file.content)).toEqual([
      content,
    ]);
  });

  it('is shown and sent only for its user', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', CREATE);
    await phone.saveForm();

    await phone.switchUser(server.admin);
    await waitForRetries();
    expect(phone.unsentViews).toEqual([]);
    expect(server.listTransactions()).toEqual([]);

    await phone.switchUser(server.staff);
    expect(server.listTransactions()).toMatchObject([
      {created_by: server.staff.id},
    ]);
  });

  it("survives its user's deactivation", async () => {
    const {server, phone} = await startSignedInPhone();
    const userPath = `/users/${server.staff.id}`;
    server.requestAs(server.admin, 'PATCH', userPath, {active: false});
    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});

    server.requestAs(server.admin, 'PATCH', userPath, {active: true});
    await phone.signIn(server.staff);

    expect(server.listTransactions()).toMatchObject([
      {status: 'pending', attachment_count: 1},
    ]);
  });

  it('opens and replays in format version 1', async () => {
    const {server, phone, keyValueStore, fileStore, attachmentPicker} =
      await startSignedInPhone();
    const text = JSON.stringify(outboxVersion1)
      .replaceAll(FIXTURE_USER_ID, server.staff.id)
      .replaceAll(FIXTURE_CATEGORY_ID, server.getCategoryId('Supplies'))
      .replaceAll(FIXTURE_PAYMENT_METHOD_ID, server.getPaymentMethodId('Cash'));
    keyValueStore.items.set(`users/${server.staff.id}/outbox`, text);
    await fileStore.importFile(attachmentPicker.createPickedFile().uri, {
      area: 'documents',
      path: `outbox/${server.staff.id}/${FIXTURE_FILE_NAME}`,
    });

    await phone.restartApp();

    expect(server.listTransactions()).toMatchObject([
      {amount_minor: 100, status: 'pending', attachment_count: 1},
      {amount_minor: 250, status: 'draft'},
    ]);
    expect(phone.unsentViews).toMatchObject([
      {amount_minor: 300, sync_error: 'category_archived'},
    ]);
  });
});

describe('an unreadable outbox', () => {
  it.each([
    ['truncated', '{"version":1,"value":{"entr'],
    ['of another shape', '{"version":1,"value":[]}'],
    ['from a later release', '{"version":99,"value":{"entries":{}}}'],
  ])('is kept with its files when it is %s', async (_description, text) => {
    const {server, phone, keyValueStore, fileStore} =
      await startSignedInPhone();
    await phone.takePhoto();
    keyValueStore.items.set(`users/${server.staff.id}/outbox`, text);

    await phone.restartApp();
    await phone.saveForm();

    expect(
      keyValueStore.items.get(`users/${server.staff.id}/outbox-unreadable`),
    ).toBe(`${text}\n`);
    expect(fileStore.listPaths('documents')).toHaveLength(1);
    expect(phone.state.outbox.isUnreadable).toBe(true);
    expectLoggedError('parseOutbox failed');
  });

  it('is not overwritten after a failed read', async () => {
    const {server, phone, keyValueStore} = await startSignedInPhone();
    await phone.setOnline(false);
    await phone.saveForm();
    jest
      .spyOn(keyValueStore, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));

    await expect(phone.saveForm({values: {amount_minor: 200}})).rejects.toThrow(
      'I/O error',
    );
    await phone.setOnline(true);

    expect(server.listTransactions()).toMatchObject([{amount_minor: 4550}]);
  });
});
