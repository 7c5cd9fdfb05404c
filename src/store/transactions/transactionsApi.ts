import {createAction} from '@reduxjs/toolkit';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import type {
  TransactionDetail,
  TransactionPage,
  TransactionTemplate,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import type {ApiThunk} from '../baseApi';
import {dataChanged, recordsReceived} from '../cache/cacheActions';
import {CURSOR_PAGINATION, getPageParams} from '../pagination';
import type {Cursor} from '../pagination';

// Writes to the user's own transactions go through the outbox, so they have no endpoint.
export const transactionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTransactions: build.infiniteQuery<
      TransactionPage,
      TransactionFilters,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        method: 'get',
        url: '/transactions',
        params: {...queryArg, ...getPageParams(pageParam)},
      }),
      // A search also matches the names of categories.
      providesTags: (_list, _error, {q}) =>
        q ? ['transactions', 'categories'] : ['transactions'],
    }),
    getTransaction: build.query<TransactionDetail, string>({
      query: id => ({
        method: 'get',
        url: '/transactions/{id}',
        pathParams: {id},
      }),
      providesTags: ['transactions'],
    }),
    listTemplates: build.query<TransactionTemplate[], void>({
      query: () => ({method: 'get', url: '/transaction-templates'}),
      providesTags: [
        'transactions',
        'settings',
        'categories',
        'payment_methods',
      ],
    }),
  }),
});

export const transactionWritten = createAction<TransactionDetail>(
  'transactions/transactionWritten',
);

/** Shows a write's response in every cached list and in Entry Detail, without a refetch. */
export function cacheWrittenTransaction(
  transaction: TransactionDetail,
): ApiThunk {
  return (dispatch, getState) => {
    const {endpoints, util} = transactionsApi;
    const {id} = transaction;
    dispatch(transactionWritten(transaction));
    dispatch(recordsReceived({topic: 'transactions', records: [transaction]}));
    if (transaction.students) {
      dispatch(
        recordsReceived({topic: 'students', records: transaction.students}),
      );
    }
    if (endpoints.getTransaction.select(id)(getState()).isUninitialized) {
      dispatch(
        util.upsertQueryEntries([
          {endpointName: 'getTransaction', arg: id, value: transaction},
        ]),
      );
    }
  };
}

/** Fetches the transactions `ids` again, after a write that did not return them. */
export function invalidateTransactions(ids: string[]) {
  return dataChanged({
    topics: ['transactions'],
    records: ids.map(id => ({topic: 'transactions', id})),
  });
}
