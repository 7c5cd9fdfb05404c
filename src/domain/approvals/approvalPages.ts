import type {ApprovalPage, PendingTransaction} from '../../types/api.generated';
import {hasNewerVersion} from '../transactions/transactionLists';

interface QueueFilter {
  reviewerId: string | undefined;
  creatorId: string | undefined;
}

function isInQueue(
  {status, created_by}: PendingTransaction,
  {reviewerId, creatorId}: QueueFilter,
): boolean {
  return (
    status === 'pending' &&
    created_by !== reviewerId &&
    (creatorId === undefined || created_by === creatorId)
  );
}

function getSubmissionTime(row: PendingTransaction): number {
  return Date.parse(row.submitted_at ?? row.created_at);
}

/** Applies a changed transaction to the queue's cached pages. A row beyond them arrives with a later page. */
export function applyToApprovalPages(
  pages: ApprovalPage[],
  transaction: PendingTransaction,
  filter: QueueFilter,
): ApprovalPage[] {
  if (pages.some(({items}) => hasNewerVersion(items, transaction))) {
    return pages;
  }
  const submissionTime = getSubmissionTime(transaction);
  const targetPage = pages.find(
    ({items, next_cursor}) =>
      next_cursor === null ||
      items.some(row => getSubmissionTime(row) >= submissionTime),
  );
  return pages.map(page => {
    const rowsById = new Map(page.items.map(row => [row.id, row]));
    if (page === targetPage && isInQueue(transaction, filter)) {
      rowsById.set(transaction.id, transaction);
    } else if (!rowsById.delete(transaction.id)) {
      return page;
    }
    const items = [...rowsById.values()].sort(
      (left, right) => getSubmissionTime(left) - getSubmissionTime(right),
    );
    return {...page, items};
  });
}

/** Whether a change to `other` may add, alter or remove the duplicate warning of `row`. */
export function changesDuplicateWarning(
  row: PendingTransaction,
  other: PendingTransaction,
): boolean {
  return row.possible_duplicate
    ? row.possible_duplicate.id === other.id
    : other.possible_duplicate?.id === row.id;
}
