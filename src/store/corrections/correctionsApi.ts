import type {
  CorrectTransactionRequest,
  TransactionDetail,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import {
  cacheWrittenTransaction,
  invalidateTransactions,
} from '../transactions/transactionsApi';

const correctionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    correctTransaction: build.mutation<
      TransactionDetail,
      CorrectTransactionRequest & {id: string}
    >({
      query: ({id, ...data}) => ({
        method: 'post',
        url: '/transactions/{id}/correct',
        pathParams: {id},
        data,
      }),
      async onQueryStarted({id}, {dispatch, queryFulfilled}) {
        // The caller reports a failure, after which the original may be deleted too.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheWrittenTransaction(result.data));
        }
        dispatch(invalidateTransactions([id]));
      },
    }),
  }),
});

export const {useCorrectTransactionMutation} = correctionsApi;
