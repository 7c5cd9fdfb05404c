import {ApiError, toApiFailure} from '../../domain/failure';
import type {ApprovalPage, PendingTransaction} from '../../types/api.generated';
import {approvalsApi} from './approvalsApi';
import type {ApiThunk} from '../baseApi';
import {requestNextPage} from '../pagination';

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
    const {endpoints} = approvalsApi;
    const {data, hasNextPage} =
      endpoints.listApprovals.select(filter)(getState());
    const transactions = listUniqueApprovals(data?.pages ?? []);
    if (!hasNextPage || transactions.length >= minimumCount) {
      return transactions;
    }
    const {error} = await dispatch(
      requestNextPage(endpoints.listApprovals, filter),
    );
    if (error) {
      throw new ApiError(toApiFailure(error));
    }
    return dispatch(loadApprovals(filter, minimumCount));
  };
}
