import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import type {TransactionTotals} from '../../types/api.generated';
import {baseApi} from '../baseApi';

const transactionTotalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTransactionTotals: build.query<TransactionTotals, TransactionFilters>({
      query: params => ({method: 'get', url: '/transaction-totals', params}),
      providesTags: ['transactions', 'settings', 'categories'],
    }),
  }),
});

export const {useGetTransactionTotalsQuery} = transactionTotalsApi;
