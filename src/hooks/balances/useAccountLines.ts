import {useMemo} from 'react';
import {toLineItems} from '../../domain/balances/accountLines';
import {
  balancesApi,
  useListAccountLinesInfiniteQuery,
} from '../../store/balances/balancesApi';
import {requestNextPage} from '../../store/pagination';
import {useAppDispatch} from '../useAppStore';
import {useOfflineQuery} from '../useOfflineQuery';
import {useQueryState} from '../useQueryState';

export function useAccountLines(accountId: string) {
  const dispatch = useAppDispatch();
  const accountsQuery = useOfflineQuery('moneyAccounts');
  const result = useListAccountLinesInfiniteQuery(accountId);
  const {currentData, hasNextPage, isFetchingNextPage} = result;
  const items = useMemo(
    () =>
      currentData && toLineItems(currentData.pages.flatMap(page => page.items)),
    [currentData],
  );
  const linesQuery = useQueryState(result, items);

  function fetchNextPage() {
    if (hasNextPage && !isFetchingNextPage) {
      void dispatch(
        requestNextPage(balancesApi.endpoints.listAccountLines, accountId),
      );
    }
  }

  async function refetch() {
    await Promise.all([linesQuery.refetch(), accountsQuery.refetch()]);
  }

  return {...linesQuery, refetch, hasNextPage, fetchNextPage};
}
