import {act} from '@testing-library/react-native';
import {
  startLiveLink,
  takeRequests,
  waitUntilSettled,
} from '../../../dev/testing/store/liveLink';
import {renderDataHook} from '../../../dev/testing/store/renderDataHook';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {useApprovalQueue} from '../../hooks/approvals/useApprovalQueue';
import {useTransactionDetail} from '../../hooks/transactionDetail/useTransactionDetail';
import type {Role} from '../../types/api.generated';
import {OFFLINE_QUERIES} from '../offlineQueries';
import {schoolApi} from '../school/schoolApi';

async function startLinkedPhone(role: Role) {
  const {server, phone} = await startSignedInPhone(role);
  const {platform} = phone;
  startLiveLink(server, platform, server[role]);
  takeRequests(platform);
  return {server, phone, platform};
}

describe('a launch', () => {
  it('requests each offline query once', async () => {
    const {phone, platform} = await startLinkedPhone('admin');

    await phone.restartApp();
    await jest.advanceTimersByTimeAsync(600);
    platform.webSockets
      .at(-1)
      ?.deliverMessage({type: 'ready', unchanged_ms: 700});
    await waitUntilSettled();

    expect(takeRequests(platform)).toEqual([
      'GET /categories',
      'GET /dashboard',
      'GET /money-accounts',
      'GET /occurrences',
      'GET /payment-methods',
      'GET /settings',
      'GET /settings/utc-offset',
      'GET /students',
      'GET /transaction-templates',
      'GET /transactions',
      'POST /auth/refresh',
    ]);
  });

  it('shows a change between its responses and the opening of the socket', async () => {
    const {server, phone, webSockets} = await startSignedInPhone('admin');
    await jest.advanceTimersByTimeAsync(400);
    server.addTransaction(server.staff);
    await jest.advanceTimersByTimeAsync(200);

    webSockets[0]?.deliverMessage({type: 'ready', unchanged_ms: 200});
    await waitUntilSettled();

    expect(phone.state.offlineCache.dashboard?.pending_count).toBe(1);
  });

  it.each<[Role, number]>([
    ['admin', 1],
    ['staff', 0],
  ])(
    "as %s requests an admins' offline query %i times",
    async (role, expectedCount) => {
      const property = jest.replaceProperty(
        OFFLINE_QUERIES.templates,
        'role',
        'admin',
      );

      const {network} = await startSignedInPhone(role);
      property.restore();

      expect(network.listRequests('GET /transaction-templates')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe("the user's own write", () => {
  it('of one transaction takes 3 requests, with Entry Detail', async () => {
    const {phone, platform} = await startLinkedPhone('staff');

    const reference = await phone.saveForm();
    const detail = await renderDataHook(phone, () =>
      useTransactionDetail(reference),
    );
    await act(waitUntilSettled);

    expect(detail.current.data?.display_status).toBe('pending');
    expect(takeRequests(platform)).toEqual([
      'GET /dashboard',
      'GET /transaction-templates',
      'POST /transactions',
    ]);
  });

  it('of 20 queued transactions is followed by one refetch of each query', async () => {
    const {phone, platform} = await startLinkedPhone('staff');
    await phone.setOnline(false);
    for (let count = 0; count < 20; count += 1) {
      await phone.saveForm();
    }

    await phone.setOnline(true);
    await waitUntilSettled();

    const paths = platform.network.requests.slice(20).map(({path}) => path);
    expect(platform.network.requests.slice(0, 20)).toEqual(
      platform.network.listRequests('POST /transactions'),
    );
    expect(paths).toEqual([...new Set(paths)]);
    expect(phone.state.offlineCache.dashboard?.pending_count).toBe(20);
  });

  it.each([100, 200])(
    'of a category shares its refetch with a live message after %i ms',
    async delayMs => {
      const {server, phone, platform} = await startLinkedPhone('admin');

      void phone.dispatch(
        schoolApi.endpoints.updateCategory.initiate({
          id: server.getCategoryId('Rent'),
          name: 'Lease',
        }),
      );
      await jest.advanceTimersByTimeAsync(delayMs);
      platform.webSockets[0]?.deliverMessage({
        type: 'changed',
        topics: ['categories'],
        records: [],
      });
      await waitUntilSettled();

      expect(platform.network.listRequests('GET /categories')).toHaveLength(1);
    },
  );

  it("delays other users' changes by seconds at most", async () => {
    const {server, phone, platform} = await startLinkedPhone('admin');
    platform.network.holdNextResponse('POST /transactions');
    await phone.saveForm();

    server.addTransaction(server.staff);
    await waitUntilSettled();

    expect(phone.state.offlineCache.dashboard?.pending_count).toBe(1);
  });
});

describe("an admin's open Approvals screen", () => {
  async function openQueue() {
    const context = await startLinkedPhone('admin');
    const queue = await renderDataHook(context.phone, () =>
      useApprovalQueue(undefined),
    );
    await act(waitUntilSettled);
    takeRequests(context.platform);
    return {...context, queue};
  }

  it('takes 3 requests for one submission', async () => {
    const {server, platform, queue} = await openQueue();

    const {id} = server.addTransaction(server.staff);
    await act(waitUntilSettled);

    expect(queue.current).toMatchObject({totalCount: 1, query: {data: [{id}]}});
    expect(takeRequests(platform)).toEqual([
      'GET /approvals',
      'GET /dashboard',
      'GET /transaction-lookup',
    ]);
  });

  it('takes at most 25 requests for 20 submissions in sequence', async () => {
    const {server, platform, queue} = await openQueue();

    for (let count = 0; count < 20; count += 1) {
      server.addTransaction(server.staff);
      await act(() => jest.advanceTimersByTimeAsync(250));
    }
    await act(waitUntilSettled);

    expect(queue.current.query.data).toHaveLength(20);
    expect(takeRequests(platform).length).toBeLessThanOrEqual(25);
  });

  it('refetches instead of looking up more than 100 records', async () => {
    const {server, platform, queue} = await openQueue();

    for (let count = 0; count < 101; count += 1) {
      server.addTransaction(server.staff);
    }
    await act(waitUntilSettled);

    expect(queue.current.query.data).toHaveLength(50);
    expect(takeRequests(platform)).not.toContain('GET /transaction-lookup');
  });

  it('refetches after a failed lookup', async () => {
    const {server, platform, queue} = await openQueue();
    platform.network.failNextRequest(
      'lose_response',
      'GET /transaction-lookup',
    );

    server.addTransaction(server.staff);
    await act(waitUntilSettled);

    expect(queue.current.query.data).toHaveLength(1);
  });
});
