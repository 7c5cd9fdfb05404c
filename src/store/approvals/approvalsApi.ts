import type {
  ApprovalPage,
  BulkReviewRequest,
  BulkReviewResult,
  ReviewDecision,
  ReviewRequest,
  TransactionDetail,
  TransactionStatus,
} from '../../types/api.generated';
import {baseApi} from '../baseApi';
import type {ApiThunk} from '../baseApi';
import {CURSOR_PAGINATION, getPageParams} from '../pagination';
import type {Cursor} from '../pagination';
import {cacheWrittenTransaction} from '../transactions/transactionsApi';

interface Review extends ReviewRequest {
  id: string;
  decision: ReviewDecision;
}

interface Deletion {
  id: string;
  expected_status: TransactionStatus;
  reason?: string;
}

// Each mutation's caller reports its failure, so `onQueryStarted` handles only success.
export const approvalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listApprovals: build.infiniteQuery<
      ApprovalPage,
      {created_by?: string},
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        method: 'get',
        url: '/approvals',
        params: {...queryArg, ...getPageParams(pageParam)},
      }),
      providesTags: ['transactions'],
    }),
    reviewTransaction: build.mutation<TransactionDetail, Review>({
      query: ({id, decision, ...data}) => ({
        method: 'post',
        url: `/transactions/{id}/${decision}`,
        pathParams: {id},
        data,
      }),
      async onQueryStarted({id}, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheWrittenTransaction(result.data));
          dispatch(removeFromApprovals([id]));
        }
      },
      invalidatesTags: ['transactions'],
    }),
    reviewTransactions: build.mutation<BulkReviewResult, BulkReviewRequest>({
      query: data => ({method: 'post', url: '/approvals/review', data}),
      async onQueryStarted(_request, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(removeFromApprovals(result.data.reviewed_ids));
        }
      },
      invalidatesTags: ['transactions'],
    }),
    deleteOtherUsersTransaction: build.mutation<TransactionDetail, Deletion>({
      query: ({id, expected_status, reason}) => ({
        method: 'delete',
        url: '/transactions/{id}',
        pathParams: {id},
        params: {expected_status},
        data: {reason},
      }),
      async onQueryStarted(_deletion, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheWrittenTransaction(result.data));
        }
      },
      invalidatesTags: ['transactions'],
    }),
  }),
});

function removeFromApprovals(reviewedIds: string[]): ApiThunk {
  return (dispatch, getState) => {
    const {util} = approvalsApi;
    for (const filter of util.selectCachedArgsForQuery(
      getState(),
      'listApprovals',
    )) {
      dispatch(
        util.updateQueryData('listApprovals', filter, ({pages}) => {
          for (const page of pages) {
            page.items = page.items.filter(({id}) => !reviewedIds.includes(id));
          }
        }),
      );
    }
  };
}

export const {
  useListApprovalsInfiniteQuery,
  useReviewTransactionMutation,
  useReviewTransactionsMutation,
} = approvalsApi;
