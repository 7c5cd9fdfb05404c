import {useCallback, useMemo} from 'react';
import {isUnfiltered, normalizeFilters} from '../../domain/transactionFilters';
import type {TransactionFilters} from '../../domain/transactionFilters';
import {mergeUnsentIntoList} from '../../domain/transactionLists';
import type {
  Transaction,
  TransactionPage,
} from '../../services/apiTypes.generated';
import {
  fetchNextTransactionPage,
  transactionsApi,
} from '../../store/api/transactionsApi';
import {
  getSyncedViews,
  selectUnsentViews,
} from '../../store/transactionSelectors';
import {useAppDispatch, useAppSelector} from '../useAppStore';
import {useQueryState} from './queryState';

/** A transaction that was redated between two page requests is in both pages. */
function listUniqueRows(pages: TransactionPage[]): Transaction[] {
  const rows = pages.flatMap(page => page.items);
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

/** Pass memoised `filters` to keep the identity of `data`. */
export function useTransactionList(filters: TransactionFilters) {
  const queryFilters = useMemo(() => normalizeFilters(filters), [filters]);
  const query = transactionsApi.useListTransactionsInfiniteQuery(queryFilters);
  const {currentData, hasNextPage, isFetchingNextPage} = query;
  const offlinePage = useAppSelector(state =>
    !currentData && isUnfiltered(queryFilters)
      ? state.offlineCache.firstPage
      : undefined,
  );
  const unsentViews = useAppSelector(selectUnsentViews);

  const views = useMemo(() => {
    const rows = currentData
      ? listUniqueRows(currentData.pages)
      : offlinePage?.items;
    return (
      rows &&
      mergeUnsentIntoList(getSyncedViews(rows), unsentViews, queryFilters)
    );
  }, [currentData, offlinePage, unsentViews, queryFilters]);

  const dispatch = useAppDispatch();
  const fetchNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) {
      void dispatch(fetchNextTransactionPage(queryFilters));
    }
  }, [dispatch, hasNextPage, isFetchingNextPage, queryFilters]);

  return {
    ...useQueryState(query, views),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
