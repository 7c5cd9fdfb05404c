import type {
  ApprovalPage,
  PendingTransaction,
} from '../../services/apiTypes.generated';
import {approvalsApi} from './approvalsApi';
import type {ApiThunk} from './baseApi';

interface ApprovalFilter {
  created_by?: string;
}

/** A transaction that was resubmitted between two page requests is in both pages. */
export function listUniqueApprovals(
  pages: ApprovalPage[],
): PendingTransaction[] {
  const rows = pages.flatMap(page => page.items);
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

/**
 * Fetches pages until `minimumCount` transactions are cached or the queue ends,
 * and returns the cached transactions. Rejects if a page fails.
 */
export function loadApprovals(
  filter: ApprovalFilter,
  minimumCount: number,
): ApiThunk<Promise<PendingTransaction[]>> {
  return async (dispatch, getState) => {
    const {util, endpoints} = approvalsApi;
    // RTK Query ignores a page request during a refetch.
    await dispatch(util.getRunningQueryThunk('listApprovals', filter));
    const {data, hasNextPage} =
      endpoints.listApprovals.select(filter)(getState());
    const transactions = listUniqueApprovals(data?.pages ?? []);
    if (!hasNextPage || transactions.length >= minimumCount) {
      return transactions;
    }
    await dispatch(
      endpoints.listApprovals.initiate(filter, {
        direction: 'forward',
        subscribe: false,
      }),
    ).unwrap();
    return dispatch(loadApprovals(filter, minimumCount));
  };
}
