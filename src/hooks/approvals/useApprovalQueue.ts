import {useMemo} from 'react';
import {useErrorReporter} from '../useErrorReporter';
import {useOnlineQueryState} from '../useOnlineQueryState';
import {useAppDispatch} from '../useAppStore';
import {
  listUniqueApprovals,
  loadApprovals,
} from '../../store/approvals/approvalPaging';
import {useListApprovalsInfiniteQuery} from '../../store/approvals/approvalsApi';

/** The pending transactions of `creatorId`, or of everyone, oldest first. */
export function useApprovalQueue(creatorId: string | undefined) {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter('loadApprovals');
  const filter = {created_by: creatorId};
  const pagesQuery = useListApprovalsInfiniteQuery(filter);
  const {currentData, hasNextPage} = pagesQuery;
  const transactions = useMemo(() => {
    const rows = currentData && listUniqueApprovals(currentData.pages);
    // Reviewing every loaded row empties the pages until their refetch, but not the queue.
    return rows?.length === 0 && hasNextPage ? undefined : rows;
  }, [currentData, hasNextPage]);
  const queryState = useOnlineQueryState(pagesQuery, transactions);
  // These counts ignore the filter, so the previous filter's `data` is used while this one loads.
  const firstPage =
    queryState.data || queryState.isLoading
      ? pagesQuery.data?.pages[0]
      : undefined;

  const loadOldest = (count: number) => dispatch(loadApprovals(filter, count));

  function fetchNextPage() {
    if (hasNextPage) {
      // The list's footer reports a failure, from the query's state.
      loadOldest((transactions?.length ?? 0) + 1).catch(reportError);
    }
  }

  return {
    query: {...queryState, hasNextPage, fetchNextPage},
    totalCount: firstPage?.total_count,
    creators: firstPage?.creators ?? [],
    loadOldest,
  };
}
