import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import {selectDashboardView} from '../transactions/transactionSelectors';
import {
  deleteTransaction,
  saveTransaction,
  submitTransaction,
  withdrawTransaction,
} from './transactionWrites';

const CREATE = 'POST /transactions';
const UPLOAD = 'POST /transactions/{id}/attachments';

describe('saving a new transaction', () => {
  it('creates one transaction for two simultaneous taps', async () => {
    const {server, phone} = await startSignedInPhone();
    const form = phone.buildForm({addedAttachments: [await phone.takePhoto()]});

    await Promise.all([
      phone.dispatch(saveTransaction(form)),
      phone.dispatch(saveTransaction(form)),
    ]);
    await waitUntilIdle();

    expect(server.listTransactions()).toMatchObject([{attachment_count: 1}]);
  });

  it('ignores a second tap that follows the synchronisation', async () => {
    const {phone, network} = await startSignedInPhone();
    const form = phone.buildForm();

    await phone.saveForm(form);
    await phone.saveForm(form);

    expect(network.listRequests(CREATE)).toHaveLength(1);
  });

  it('rejects, showing and sending nothing, when the disk is full', async () => {
    const {server, phone, keyValueStore} = await startSignedInPhone();
    keyValueStore.isDiskFull = true;

    await expect(phone.saveForm()).rejects.toThrow('No space left');
    await waitForRetries();

    expect(phone.unsentViews).toEqual([]);
    expect(server.listTransactions()).toEqual([]);
  });

  it("remembers the type and payment method for that user's next form", async () => {
    const {server, phone} = await startSignedInPhone();
    const paymentMethodId = server.getPaymentMethodId('Card');
    await phone.saveForm({values: {payment_method_id: paymentMethodId}});

    await phone.switchUser(server.admin);
    expect(phone.state.session.formDefaults).toEqual({
      type: null,
      paymentMethodIds: {},
    });

    await phone.switchUser(server.staff);
    expect(phone.state.session.formDefaults).toEqual({
      type: 'expense',
      paymentMethodIds: {expense: paymentMethodId},
    });
  });
});

describe('editing', () => {
  it.each(['staff', 'admin'] as const)(
    'sends only the last values that role %s saved offline',
    async role => {
      const {server, phone} = await startSignedInPhone(role);
      await phone.setOnline(false);
      const reference = await phone.saveForm();

      await phone.saveForm({
        original: phone.getView(reference),
        values: {amount_minor: 9900},
      });
      await phone.setOnline(true);

      expect(server.listTransactions()).toMatchObject([
        {amount_minor: 9900, version: 1},
      ]);
    },
  );

  it.each([
    [true, 'draft'],
    [false, 'pending'],
  ])(
    'applies an edit after a lost create response, with isDraft %s',
    async (isDraft, status) => {
      const {server, phone, network} = await startSignedInPhone();
      network.failNextRequest('lose_response', CREATE);
      const reference = await phone.saveForm({isDraft});

      await phone.saveForm({
        original: phone.getView(reference),
        values: {amount_minor: 9900},
        isDraft,
      });
      await waitForRetries();

      expect(server.listTransactions()).toMatchObject([
        {amount_minor: 9900, status},
      ]);
    },
  );

  it("rejects an edit once an admin's save may have been approved", async () => {
    const {phone, network} = await startSignedInPhone('admin');
    network.failNextRequest('lose_response', CREATE);
    const original = phone.getView(await phone.saveForm());

    await expect(
      phone.saveForm({original, values: {amount_minor: 9900}}),
    ).rejects.toMatchObject({
      code: 'status_conflict',
    });
  });

  it('rejects another currency once the creation may have committed', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_response', CREATE);
    const original = phone.getView(await phone.saveForm());
    const values = {amount_minor: 7000, currency: 'JPY', currency_exponent: 0};

    await expect(phone.saveForm({original, values})).rejects.toMatchObject({
      code: 'status_conflict',
    });
  });

  it("accepts the school's new currency after a rejected creation", async () => {
    const {server, phone} = await startSignedInPhone();
    const values = {amount_minor: 7000, currency: 'JPY', currency_exponent: 0};
    server.requestAs(server.admin, 'PATCH', '/settings', {currency: 'JPY'});
    const original = phone.getView(await phone.saveForm());

    await phone.saveForm({original, values});

    expect(server.listTransactions()).toMatchObject([values]);
  });

  it('applies a form that was opened before its transaction was sent', async () => {
    const {server, phone} = await startSignedInPhone();
    await phone.setOnline(false);
    const photo = await phone.takePhoto();
    const original = phone.getView(
      await phone.saveForm({addedAttachments: [photo]}),
    );
    await phone.setOnline(true);

    await phone.saveForm({
      original,
      values: {amount_minor: 9900},
      removedAttachmentIds: [photo.id],
    });

    expect(server.listTransactions()).toMatchObject([
      {amount_minor: 9900, status: 'pending', attachments: []},
    ]);
  });

  it('removes a receipt whose upload response was lost', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_response', UPLOAD);
    const photo = await phone.takePhoto();
    const reference = await phone.saveForm({addedAttachments: [photo]});

    await phone.saveForm({
      original: phone.getView(reference),
      removedAttachmentIds: [photo.id],
    });
    await waitForRetries();

    expect(server.listTransactions()).toMatchObject([
      {status: 'pending', attachments: []},
    ]);
  });

  it('resubmits a rejected transaction, even unchanged', async () => {
    const {server, phone} = await startSignedInPhone();
    const transaction = server.addTransaction(server.staff);
    server.requestAs(
      server.admin,
      'POST',
      `/transactions/${transaction.id}/reject`,
      {},
    );
    await phone.restartApp();

    await phone.saveForm({original: phone.getView(transaction)});

    expect(server.listTransactions()).toMatchObject([{status: 'pending'}]);
  });
});

describe('changing the status', () => {
  it.each([
    {isDraft: true, changeStatus: submitTransaction, status: 'pending'},
    {isDraft: false, changeStatus: withdrawTransaction, status: 'draft'},
    {isDraft: true, changeStatus: deleteTransaction, status: 'deleted'},
  ])(
    'moves a sent transaction to $status',
    async ({isDraft, changeStatus, status}) => {
      const {server, phone} = await startSignedInPhone();
      const reference = await phone.saveForm({isDraft});

      await phone.dispatch(changeStatus(phone.getView(reference)));
      await waitUntilIdle();

      expect(server.listTransactions()).toMatchObject([{status}]);
    },
  );

  it('discards an unattempted transaction and its file without a request', async () => {
    const {server, phone, fileStore} = await startSignedInPhone();
    await phone.setOnline(false);
    const reference = await phone.saveForm({
      addedAttachments: [await phone.takePhoto()],
    });

    await phone.dispatch(deleteTransaction(phone.getView(reference)));
    await phone.setOnline(true);

    expect(server.listTransactions()).toEqual([]);
    expect(fileStore.listPaths('documents')).toEqual([]);
  });

  it.each([
    ['staff', true],
    ['staff', false],
    ['admin', false],
  ] as const)(
    'deletes what role %s discards after a lost create response, with isDraft %s',
    async (role, isDraft) => {
      const {server, phone, network} = await startSignedInPhone(role);
      network.failNextRequest('lose_response', CREATE);
      const reference = await phone.saveForm({isDraft});

      await phone.dispatch(deleteTransaction(phone.getView(reference)));
      await waitForRetries();

      expect(server.listTransactions()).toMatchObject([{status: 'deleted'}]);
    },
  );

  it('hides a transaction whose deletion is queued', async () => {
    const {phone} = await startSignedInPhone();
    const reference = await phone.saveForm({isDraft: true});
    await phone.setOnline(false);

    await phone.dispatch(deleteTransaction(phone.getView(reference)));

    expect(selectDashboardView(phone.state)).toMatchObject({
      today_count: 0,
      recent_transactions: [],
    });
  });

  it("never queues the deletion of another user's transaction", async () => {
    const {server, phone} = await startSignedInPhone('admin');
    const transaction = server.addTransaction(
      server.addTestUser('Bo Lee', 'admin'),
    );
    await phone.restartApp();
    await phone.setOnline(false);

    await expect(
      phone.dispatch(deleteTransaction(phone.getView(transaction))),
    ).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(phone.unsentViews).toEqual([]);
  });
});
