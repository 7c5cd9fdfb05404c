import type {Submission} from '../../services/apiRequest';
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
import {recordsReceived, writeSettled} from '../cache/cacheActions';
import {CURSOR_PAGINATION, getPageParams} from '../pagination';
import type {Cursor} from '../pagination';
import {
  cacheWrittenTransaction,
  invalidateTransactions,
} from '../transactions/transactionsApi';

interface Review extends ReviewRequest {
  id: string;
  decision: ReviewDecision;
}

interface Deletion {
  id: string;
  expected_status: TransactionStatus;
  reason?: string;
}

/** The mutation's caller reports a failure, after which the transaction's state is unknown. */
async function cacheOutcome(
  {id}: {id: string},
  {
    dispatch,
    queryFulfilled,
  }: {
    dispatch: Parameters<ApiThunk>[0];
    queryFulfilled: Promise<{data: TransactionDetail}>;
  },
) {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(cacheWrittenTransaction(result.data));
  } else {
    dispatch(invalidateTransactions([id]));
  }
}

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
    // Separate from the pages, so that a change refetches only the counts.
    getApprovalCounts: build.query<
      Pick<ApprovalPage, 'total_count' | 'creators'>,
      void
    >({
      query: () => ({method: 'get', url: '/approvals', params: {limit: 1}}),
      providesTags: ['transactions'],
    }),
    reviewTransaction: build.mutation<TransactionDetail, Submission<Review>>({
      query: ({id, decision, submissionId, ...data}) => ({
        method: 'post',
        url: `/transactions/{id}/${decision}`,
        pathParams: {id},
        data,
        submissionId,
      }),
      onQueryStarted: cacheOutcome,
    }),
    reviewTransactions: build.mutation<
      BulkReviewResult,
      Submission<BulkReviewRequest>
    >({
      query: ({submissionId, ...data}) => ({
        method: 'post',
        url: '/approvals/review',
        data,
        // The key ignores `data`, so that a retry with an edited note still gets the first result.
        headers: submissionId ? {'Idempotency-Key': submissionId} : undefined,
      }),
      async onQueryStarted(request, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheBulkReview(request, result.data));
        }
        dispatch(
          writeSettled({
            topics: ['transactions'],
            records: request.items.map(({id}) => ({topic: 'transactions', id})),
          }),
        );
      },
    }),
    deleteOtherUsersTransaction: build.mutation<TransactionDetail, Deletion>({
      query: ({id, expected_status, reason}) => ({
        method: 'delete',
        url: '/transactions/{id}',
        pathParams: {id},
        params: {expected_status},
        data: {reason},
        // A transaction is deleted at most once, so every later attempt is a retry.
        headers: {'Idempotency-Key': `delete-${id}`},
      }),
      onQueryStarted: cacheOutcome,
    }),
  }),
});

/** The response has only ids, so the queue's rows get their new status until they are fetched. */
function cacheBulkReview(
  {decision, items}: BulkReviewRequest,
  {reviewed_ids}: BulkReviewResult,
): ApiThunk {
  return (dispatch, getState) => {
    const {endpoints, util} = approvalsApi;
    const state = getState();
    const status: TransactionStatus =
      decision === 'approve' ? 'approved' : 'rejected';
    const rows = util
      .selectCachedArgsForQuery(state, 'listApprovals')
      .flatMap(
        filter =>
          endpoints.listApprovals.select(filter)(state).data?.pages ?? [],
      )
      .flatMap(page => page.items);
    const records = items
      .filter(({id}) => reviewed_ids.includes(id))
      .flatMap(({id, expected_version}) => {
        const row = rows.find(candidate => candidate.id === id);
        return row ? [{...row, status, version: expected_version + 1}] : [];
      });
    dispatch(recordsReceived({topic: 'transactions', records}));
  };
}

export const {
  useGetApprovalCountsQuery,
  useListApprovalsInfiniteQuery,
  useReviewTransactionMutation,
  useReviewTransactionsMutation,
} = approvalsApi;
