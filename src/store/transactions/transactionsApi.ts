import {createAction, original} from '@reduxjs/toolkit';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {applyToPages} from '../../domain/transactions/transactionLists';
import type {
  TransactionDetail,
  TransactionPage,
  TransactionTemplate,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {CURSOR_PAGINATION, getPageParams} from '../pagination';
import type {Cursor} from '../pagination';
import type {AppThunk} from '../rootReducer';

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

/** Shows a write's response in every cached list, without waiting for a refetch. */
export function cacheWrittenTransaction(
  transaction: TransactionDetail,
): AppThunk<void> {
  return (dispatch, getState) => {
    const {util} = transactionsApi;
    const {categories} = getState().offlineCache;
    dispatch(transactionWritten(transaction));
    for (const filters of util.selectCachedArgsForQuery(
      getState(),
      'listTransactions',
    )) {
      dispatch(
        util.updateQueryData('listTransactions', filters, list => {
          list.pages = applyToPages(
            original(list).pages,
            transaction,
            filters,
            categories,
          );
        }),
      );
    }
  };
}

/** A refetch requests every cached page in sequence, which a hidden list does not justify. */
export function trimToFirstPage(filters: TransactionFilters) {
  return transactionsApi.util.updateQueryData(
    'listTransactions',
    filters,
    list => {
      list.pages.splice(1);
      list.pageParams.splice(1);
    },
  );
}
