import {act} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {
  startLiveLink,
  takeRequests,
  waitUntilSettled,
} from '../../../dev/testing/store/liveLink';
import {renderDataHook} from '../../../dev/testing/store/renderDataHook';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {useApprovalQueue} from '../../hooks/approvals/useApprovalQueue';
import {useTransactionDetail} from '../../hooks/transactionDetail/useTransactionDetail';
import {useTransactionList} from '../../hooks/transactionList/useTransactionList';
import type {Transaction} from '../../types/api.generated';
import {approvalsApi} from '../approvals/approvalsApi';

const NO_FILTERS = {};
const {reviewTransaction, reviewTransactions} = approvalsApi.endpoints;

/** Renders `useHook` on an admin's phone, with `pendingCount` transactions to review. */
async function renderOnLinkedPhone<Result>(
  pendingCount: number,
  useHook: (oldest: Transaction) => Result,
) {
  // The previous test's fake clock would date these transactions in the future.
  jest.useRealTimers();
  const server = createTestServer();
  const addPending = () => {
    server.advanceClock(1000);
    return server.addTransaction(server.staff, {
      date: '2020-01-01',
      // Equal amounts would be possible duplicates, whose review refetches the queue.
      amount_minor: server.state.transactions.length + 1,
    });
  };
  const oldest = addPending();
  const transactions = [
    oldest,
    ...Array.from({length: pendingCount - 1}, addPending),
  ];
  const {phone, network} = await startSignedInPhone('admin', server);
  const result = await renderDataHook(phone, () => useHook(oldest));
  startLiveLink(server, phone.platform, server.admin);

  const approveOldest = () =>
    phone.dispatch(
      reviewTransaction.initiate({id: oldest.id, decision: 'approve'}),
    );
  const approveInBulk = (count: number) =>
    phone.dispatch(
      reviewTransactions.initiate({
        decision: 'approve',
        items: transactions
          .slice(0, count)
          .map(({id, version}) => ({id, expected_version: version})),
      }),
    );
  return {server, phone, network, result, oldest, approveOldest, approveInBulk};
}

function runUntilSettled(startAction: () => unknown) {
  return act(async () => {
    startAction();
    await waitUntilSettled();
  });
}

const useQueue = () => useApprovalQueue(undefined).query;

describe('an approved transaction stays out of the queue', () => {
  it.each([
    ['refetch', 'single'],
    ['refetch', 'bulk'],
    ['fetchNextPage', 'single'],
  ] as const)(
    'when the response of an earlier %s follows its %s review',
    async (method, reviewKind) => {
      const {network, result, oldest, approveOldest, approveInBulk} =
        await renderOnLinkedPhone(60, useQueue);
      const response = network.holdNextResponse('GET /approvals');
      await runUntilSettled(() => result.current[method]());
      await runUntilSettled(() =>
        reviewKind === 'bulk' ? approveInBulk(1) : approveOldest(),
      );
      // A later refetch would conceal the stale response.
      network.holdNextResponse('GET /approvals');

      await runUntilSettled(response.release);

      expect(result.current.isFetching).toBe(false);
      expect(result.current.data?.map(({id}) => id)).not.toContain(oldest.id);
    },
  );
});

it('an earlier response does not revert the detail of an approved transaction', async () => {
  const {network, result, approveOldest} = await renderOnLinkedPhone(
    1,
    useTransactionDetail,
  );
  const response = network.holdNextResponse('GET /transactions/{id}');
  await runUntilSettled(result.current.refetch);
  await runUntilSettled(approveOldest);

  await runUntilSettled(response.release);

  expect(result.current.data?.status_events.at(-1)?.to_status).toBe('approved');
});

it('the queue loads its next page when every loaded transaction is reviewed', async () => {
  const {result, approveInBulk} = await renderOnLinkedPhone(150, useQueue);

  await runUntilSettled(() => approveInBulk(50));
  await act(waitUntilSettled);

  expect(result.current.data).toHaveLength(50);
});

it('a next page takes one request while others add transactions, and keeps them', async () => {
  const {server, phone, network, result} = await renderOnLinkedPhone(200, () =>
    useTransactionList(NO_FILTERS),
  );
  await runUntilSettled(result.current.fetchNextPage);
  takeRequests(phone.platform);
  const response = network.holdNextResponse('GET /transactions');
  await runUntilSettled(result.current.fetchNextPage);

  await runUntilSettled(() => server.addTransaction(server.staff));
  await runUntilSettled(response.release);
  await runUntilSettled(() => server.addTransaction(server.staff));

  expect(result.current.data).toHaveLength(152);
  expect(network.listRequests('GET /transactions')).toHaveLength(1);
});

it('counts that changed during their request are requested again', async () => {
  const {server, phone, network} = await renderOnLinkedPhone(1, useQueue);
  const response = network.holdNextResponse('GET /dashboard');
  await runUntilSettled(() => server.addTransaction(server.staff));
  await runUntilSettled(() => server.addTransaction(server.staff));

  await runUntilSettled(response.release);

  expect(phone.state.offlineCache.dashboard?.pending_count).toBe(3);
});

it('a new duplicate also flags the transaction that is already in the queue', async () => {
  const {server, result} = await renderOnLinkedPhone(1, useQueue);
  const addStrings = () =>
    server.addTransaction(server.staff, {description: 'Strings'});

  await runUntilSettled(addStrings);
  await runUntilSettled(addStrings);

  expect(
    result.current.data?.map(row => row.possible_duplicate?.number),
  ).toEqual([undefined, 3, 2]);
});

it('a resubmitted transaction moves to the end of the queue', async () => {
  const {server, result, oldest} = await renderOnLinkedPhone(3, useQueue);

  for (const action of ['withdraw', 'submit']) {
    server.advanceClock(1000);
    server.requestAs(
      server.staff,
      'POST',
      `/transactions/${oldest.id}/${action}`,
    );
  }
  await act(waitUntilSettled);

  expect(result.current.data?.map(row => row.number)).toEqual([2, 3, 1]);
});
