import {useCallback, useMemo, useState} from 'react';
import {
  isUnfiltered,
  normalizeFilters,
} from '../../domain/transactionList/transactionFilters';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {mergeUnsentIntoList} from '../../domain/transactions/transactionLists';
import {requestNextPage} from '../../store/pagination';
import {transactionsApi} from '../../store/transactions/transactionsApi';
import {
  createViewConverter,
  selectSearchedRecords,
  selectUnsentViews,
} from '../../store/transactions/transactionSelectors';
import {useAppDispatch, useAppSelector} from '../useAppStore';
import {useQueryState} from '../useQueryState';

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
  const searchedRecords = useAppSelector(selectSearchedRecords);

  const [convertToViews] = useState(createViewConverter);
  const syncedViews = useMemo(() => {
    const rows =
      currentData?.pages.flatMap(page => page.items) ?? offlinePage?.items;
    return rows && convertToViews(rows);
  }, [convertToViews, currentData, offlinePage]);
  const views = useMemo(
    () =>
      syncedViews &&
      mergeUnsentIntoList(
        syncedViews,
        unsentViews,
        queryFilters,
        searchedRecords,
      ),
    [syncedViews, unsentViews, queryFilters, searchedRecords],
  );

  const dispatch = useAppDispatch();
  const fetchNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) {
      void dispatch(
        requestNextPage(
          transactionsApi.endpoints.listTransactions,
          queryFilters,
        ),
      );
    }
  }, [dispatch, hasNextPage, isFetchingNextPage, queryFilters]);

  return {
    ...useQueryState(query, views),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
