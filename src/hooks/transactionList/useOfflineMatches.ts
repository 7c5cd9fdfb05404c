import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {listCachedMatches} from '../../domain/transactionList/cachedMatches';
import {
  isUnfiltered,
  normalizeFilters,
  type TransactionFilters,
} from '../../domain/transactionList/transactionFilters';
import {mergeUnsentIntoList} from '../../domain/transactions/transactionLists';
import {
  toTransactionView,
  type TransactionView,
} from '../../domain/transactions/transactionView';
import {
  listCachedRows,
  selectSearchedRecords,
  selectUnsentViews,
} from '../../store/transactions/transactionSelectors';
import {useAppSelector} from '../useAppStore';
import {useIsOnline} from '../useIsOnline';
import type {QueryState} from '../useQueryState';

/** Applies `filters` to the rows on the phone if `query` cannot reach the server. Otherwise returns undefined. */
export function useOfflineMatches(
  filters: TransactionFilters,
  query: QueryState<unknown>,
): TransactionView[] | undefined {
  const isOnline = useIsOnline();
  const isUnreachable = !isOnline || query.failure?.code === 'network_error';
  const isEnabled =
    isUnreachable && query.data === undefined && !isUnfiltered(filters);
  const cachedRows = useAppSelector(
    state => (isEnabled ? listCachedRows(state) : undefined),
    shallowEqual,
  );
  const searchedRecords = useAppSelector(selectSearchedRecords);
  const unsentViews = useAppSelector(selectUnsentViews);

  return useMemo(() => {
    if (!cachedRows) {
      return undefined;
    }
    const queryFilters = normalizeFilters(filters);
    const views = listCachedMatches(
      cachedRows,
      queryFilters,
      searchedRecords,
    ).map(row => toTransactionView(row));
    return mergeUnsentIntoList(
      views,
      unsentViews,
      queryFilters,
      searchedRecords,
    );
  }, [cachedRows, filters, searchedRecords, unsentViews]);
}
