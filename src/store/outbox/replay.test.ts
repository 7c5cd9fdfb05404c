import {expectLoggedError} from '../../../dev/testing/loggedErrors';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import type {NetworkFault} from '../../../dev/testing/fakes/network';
import {selectDashboardView} from '../transactions/transactionSelectors';
import {flushOutbox} from './replay';

const CREATE = 'POST /transactions';
const UPLOAD = 'POST /transactions/{id}/attachments';
const SUBMIT = 'POST /transactions/{id}/submit';

describe('sending', () => {
  it.each([
    ['staff', 'pending'],
    ['admin', 'approved'],
  ] as const)(
    'creates a transaction of role %s as %s with one event',
    async (role, status) => {
      const {server, phone} = await startSignedInPhone(role);

      await phone.saveForm();

      expect(server.listTransactions()).toMatchObject([
        {amount_minor: 4550, status, status_events: [{to_status: status}]},
      ]);
    },
  );

  it('keeps a transaction a draft until its receipt has arrived', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', UPLOAD);

    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});

    expect(server.listTransactions()).toMatchObject([{status: 'draft'}]);
  });

  it('shows the number of a created transaction whose receipt is unsent', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', UPLOAD);

    const reference = await phone.saveForm({
      addedAttachments: [await phone.takePhoto()],
    });

    expect(phone.getView(reference)).toMatchObject({
      number: 1,
      display_status: 'queued',
    });
  });

  it('creates no duplicate records when each first response is lost', async () => {
    const {server, phone, network} = await startSignedInPhone();
    [CREATE, UPLOAD, SUBMIT].forEach(signature =>
      network.failNextRequest('lose_response', signature),
    );

    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});
    await waitForRetries();

    expect(server.listTransactions()).toMatchObject([
      {
        attachment_count: 1,
        status_events: [{to_status: 'draft'}, {to_status: 'pending'}],
      },
    ]);
    expect(phone.state.outbox.notices).toEqual([]);
  });

  it('does not resubmit a transaction that was rejected while its response was lost', async () => {
    const {server, phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_response', CREATE);
    const reference = await phone.saveForm();

    server.requestAs(
      server.admin,
      'POST',
      `/transactions/${server.listTransactions()[0]?.id ?? ''}/reject`,
      {},
    );
    await waitForRetries();

    expect(phone.getView(reference).display_status).toBe('rejected');
  });

  it('sends queued transactions in order after a reconnect', async () => {
    const {server, phone} = await startSignedInPhone();
    await phone.setOnline(false);
    await phone.saveForm({
      values: {amount_minor: 100},
      addedAttachments: [await phone.takePhoto()],
    });
    await phone.saveForm({values: {amount_minor: 200}});

    await phone.setOnline(true);

    expect(server.listTransactions()).toMatchObject([
      {amount_minor: 100, status: 'pending'},
      {amount_minor: 200, status: 'pending'},
    ]);
  });
});

describe('retrying', () => {
  it.each<NetworkFault>([
    'lose_request',
    'captive_portal',
    {errorCode: 'request_timeout'},
    {errorCode: 'rate_limited'},
    {errorCode: 'internal_error'},
    {errorCode: 'service_unavailable'},
  ])('keeps a write queued after %j and repeats it', async fault => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest(fault, CREATE);

    const reference = await phone.saveForm();
    expect(phone.getView(reference).display_status).toBe('queued');

    await waitForRetries();
    expect(phone.getView(reference).display_status).toBe('pending');
  });

  it.each([
    [200, '{"success":true}'],
    [204, ''],
    [403, '<h1>Blocked</h1>'],
    [403, '{"code":"AccessDenied","message":"Blocked"}'],
    [404, '<h1>Not Found</h1>'],
    [404, '{"code":"NoSuchRoute","message":"Unknown host"}'],
  ])(
    'keeps a write queued after a foreign %i reply with body %j',
    async (status, body) => {
      const {server, phone} = await startSignedInPhone();
      const reference = await phone.saveForm({isDraft: true});
      jest
        .spyOn(server, 'handleRequest')
        .mockReturnValueOnce({status, headers: {}, body});

      await phone.saveForm({original: phone.getView(reference)});

      expect(phone.getView(reference).display_status).toBe('queued');
    },
  );

  it('increases the backoff after each failure', async () => {
    const {phone, network} = await startSignedInPhone();
    network.selectFault = () => ({errorCode: 'internal_error'});

    await phone.saveForm();
    await jest.advanceTimersByTimeAsync(30_000);

    // The delays are 1, 2, 4, 8 and 16 seconds, each shortened by up to half.
    expect([5, 6]).toContain(network.listRequests(CREATE).length);
  });

  it('sends other transactions while one keeps failing', async () => {
    const {phone, network} = await startSignedInPhone();
    network.selectFault = ({file}) =>
      file && {errorCode: 'storage_unavailable'};
    await phone.saveForm({addedAttachments: [await phone.takePhoto()]});

    const reference = await phone.saveForm();

    expect(phone.getView(reference).display_status).toBe('pending');
    expect(phone.state.outbox.replayStatus).toEqual({
      isSyncing: false,
      isRetrying: true,
    });
  });

  it('skips the backoff on Try now', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', CREATE);
    await phone.saveForm();

    await phone.dispatch(flushOutbox());

    expect(phone.unsentViews).toEqual([]);
  });

  it('skips the backoff on return to the foreground', async () => {
    const {phone, network} = await startSignedInPhone();
    network.failNextRequest('lose_request', CREATE);
    await phone.saveForm();

    await phone.simulateBackground(100);

    expect(phone.unsentViews).toEqual([]);
  });

  it('repeats a write whose success could not be stored', async () => {
    const {server, phone, network, keyValueStore} = await startSignedInPhone();
    const response = network.holdNextResponse(CREATE);
    await phone.saveForm();

    keyValueStore.isDiskFull = true;
    response.release();
    await waitUntilIdle();

    keyValueStore.isDiskFull = false;
    await waitForRetries();

    expect(phone.unsentViews).toEqual([]);
    expect(server.listTransactions()).toHaveLength(1);
    expectLoggedError('No space left');
  });
});

describe('caching a sent transaction', () => {
  it('lists a transaction exactly once in every state from save to refetch', async () => {
    const {phone, network} = await startSignedInPhone();
    await phone.setOnline(false);
    const reference = await phone.saveForm({
      addedAttachments: [await phone.takePhoto()],
    });
    const observedCounts = new Set<number | undefined>();
    phone.store.subscribe(() => {
      observedCounts.add(
        selectDashboardView(phone.state)?.recent_transactions.length,
      );
      observedCounts.add(phone.findView(reference)?.attachments.length);
    });
    const staleDashboard = network.holdNextResponse('GET /dashboard');

    await phone.setOnline(true);
    staleDashboard.release();
    await waitUntilIdle();

    expect(phone.unsentViews).toEqual([]);
    expect([...observedCounts]).toEqual([1]);
  });

  it('shows a sent transaction after an offline restart, without a refetch', async () => {
    const {phone, network} = await startSignedInPhone();
    network.selectFault = ({method}) =>
      method === 'GET' ? 'lose_request' : undefined;
    await phone.saveForm();

    await phone.restartApp();

    expect(selectDashboardView(phone.state)).toMatchObject({
      today_count: 1,
      recent_transactions: [{display_status: 'pending'}],
    });
  });
});
