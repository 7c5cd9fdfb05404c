import {useEffect, useMemo} from 'react';
import {useErrorReporter} from '../useErrorReporter';
import {useOnlineQueryState} from '../useOnlineQueryState';
import {useAppDispatch} from '../useAppStore';
import {
  listUniqueApprovals,
  loadApprovals,
} from '../../store/approvals/approvalPaging';
import {
  useGetApprovalCountsQuery,
  useListApprovalsInfiniteQuery,
} from '../../store/approvals/approvalsApi';

/** The pending transactions of `creatorId`, or of everyone, oldest first. */
export function useApprovalQueue(creatorId: string | undefined) {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter('loadApprovals');
  const filter = {created_by: creatorId};
  const pagesQuery = useListApprovalsInfiniteQuery(filter);
  const {currentData, hasNextPage} = pagesQuery;
  const transactions = useMemo(() => {
    const rows = currentData && listUniqueApprovals(currentData.pages);
    // Reviewing every loaded row empties the pages, but not the queue.
    return rows?.length === 0 && hasNextPage ? undefined : rows;
  }, [currentData, hasNextPage]);
  const queryState = useOnlineQueryState(pagesQuery, transactions);
  const {fetchNextPage: requestPage} = pagesQuery;
  const needsNextPage =
    !!currentData &&
    !transactions &&
    !pagesQuery.isFetching &&
    !pagesQuery.isError;
  useEffect(() => {
    if (needsNextPage) {
      void requestPage();
    }
  }, [needsNextPage, requestPage]);

  const countsQuery = useGetApprovalCountsQuery();
  const counts = useOnlineQueryState(countsQuery, countsQuery.data);

  async function refetch() {
    await Promise.all([queryState.refetch(), counts.refetch()]);
  }

  const loadOldest = (count: number) => dispatch(loadApprovals(filter, count));

  function fetchNextPage() {
    if (hasNextPage) {
      // The list's footer reports a failure, from the query's state.
      loadOldest((transactions?.length ?? 0) + 1).catch(reportError);
    }
  }

  return {
    query: {...queryState, refetch, hasNextPage, fetchNextPage},
    totalCount: counts.data?.total_count,
    creators: counts.data?.creators ?? [],
    loadOldest,
  };
}
