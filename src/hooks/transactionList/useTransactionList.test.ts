import {act} from '@testing-library/react-native';
import {createTestServer} from '../../../dev/testing/createTestServer';
import {renderDataHook} from '../../../dev/testing/store/renderDataHook';
import {startSignedInPhone} from '../../../dev/testing/store/startSignedInPhone';
import {
  waitForRetries,
  waitUntilIdle,
} from '../../../dev/testing/store/TestPhone';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {requestNextPage} from '../../store/pagination';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {useTransactionList} from './useTransactionList';

const NO_FILTERS = {};

function startPhoneWithTransactions(dates: string[]) {
  const server = createTestServer();
  dates.forEach(date => server.addTransaction(server.admin, {date}));
  return startSignedInPhone('admin', server);
}

async function startPhoneWithTwoPages() {
  const context = await startPhoneWithTransactions(
    Array<string>(60).fill('2020-01-01'),
  );
  await context.phone.dispatch(
    requestNextPage(transactionsApi.endpoints.listTransactions, NO_FILTERS),
  );
  return context;
}

describe('useTransactionList', () => {
  it('merges a queued transaction into the cached first page by date, offline', async () => {
    const {phone} = await startPhoneWithTransactions([
      '2020-01-01',
      '2020-01-03',
    ]);
    await waitForRetries();
    await phone.setOnline(false);
    await phone.restartApp();
    await phone.saveForm({values: {date: '2020-01-02'}});

    const list = await renderDataHook(phone, () =>
      useTransactionList(NO_FILTERS),
    );

    expect(list.current.data).toMatchObject([
      {date: '2020-01-03'},
      {date: '2020-01-02', display_status: 'queued'},
      {date: '2020-01-01'},
    ]);
  });

  it.each<[TransactionFilters, number]>([
    [{type: 'expense'}, 1],
    [{type: 'income'}, 0],
    [{status: 'approved'}, 0],
  ])(
    "lists an admin's queued expense under %j %i times",
    async (filters, count) => {
      const {phone, network} = await startPhoneWithTransactions([]);
      network.failNextRequest('lose_response', 'POST /transactions');
      await phone.saveForm();

      const list = await renderDataHook(phone, () =>
        useTransactionList(filters),
      );

      expect(list.current.data).toHaveLength(count);
    },
  );

  it('keeps the identity of a row while another is added and the list is refetched', async () => {
    const {phone} = await startPhoneWithTransactions(['2020-01-01']);
    const list = await renderDataHook(phone, () =>
      useTransactionList(NO_FILTERS),
    );
    const row = list.current.data?.[0];

    await act(() => phone.saveForm());

    expect(list.current.data).toHaveLength(2);
    expect(list.current.data?.[1]).toBe(row);
  });

  it('refetches several pages only once it is shown', async () => {
    const {phone, network} = await startPhoneWithTwoPages();
    network.requests.length = 0;

    await phone.simulateBackground(1000);
    expect(network.listRequests('GET /transactions')).toEqual([]);

    await renderDataHook(phone, () => useTransactionList(NO_FILTERS));
    expect(network.listRequests('GET /transactions')).toHaveLength(2);
  });

  it('does not delay the outbox with the refetch of several pages', async () => {
    const {phone, network} = await startPhoneWithTwoPages();
    await renderDataHook(phone, () => useTransactionList(NO_FILTERS));
    network.holdNextResponse('GET /transactions');
    await act(() => phone.simulateBackground(1000));

    await act(() => phone.saveForm());

    expect(phone.unsentViews).toEqual([]);
  });

  it('loads a page that is requested during a refetch', async () => {
    const {phone, network} = await startPhoneWithTransactions(
      Array<string>(120).fill('2020-01-01'),
    );
    const list = await renderDataHook(phone, () =>
      useTransactionList(NO_FILTERS),
    );
    const response = network.holdNextResponse('GET /transactions');
    await act(() => phone.simulateBackground(1000));

    list.current.fetchNextPage();
    response.release();
    await act(waitUntilIdle);

    expect(list.current.data).toHaveLength(100);
  });
});
