import {useEffect, useEffectEvent, useState} from 'react';
import {
  isWithinLoadedRange,
  removeOutdated,
  type Selection,
} from '../../domain/approvals/selection';
import {useApprovalQueue} from './useApprovalQueue';

/** The queue under a creator filter, and the part of `selection` that is still in the queue unchanged. */
export function useFilteredQueue(selection: Selection) {
  const [creatorId, setCreatorId] = useState<string>();
  const queue = useApprovalQueue(creatorId);
  const {query: wholeQuery} = useApprovalQueue(undefined);

  const hasCreatorLeft =
    creatorId !== undefined &&
    queue.totalCount !== undefined &&
    !queue.creators.some(({id}) => id === creatorId);
  if (hasCreatorLeft) {
    setCreatorId(undefined);
  }

  // Only the whole queue can show a change to a selected transaction that the filter hides.
  const needsNextPage =
    !wholeQuery.isFetching &&
    !wholeQuery.failure &&
    [...selection.values()].some(
      transaction =>
        transaction.created_by !== creatorId &&
        !isWithinLoadedRange(transaction, wholeQuery),
    );
  const fetchNextPage = useEffectEvent(wholeQuery.fetchNextPage);
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, wholeQuery.data]);

  const currentSelection = removeOutdated(selection, transaction =>
    transaction.created_by === creatorId ? queue.query : wholeQuery,
  );

  async function refetch() {
    await Promise.all([queue.query.refetch(), wholeQuery.refetch()]);
  }

  return {
    ...queue,
    query: {...queue.query, refetch},
    creatorId,
    setCreatorId,
    currentSelection,
  };
}
