import type {Balances} from '../../domain/balances/accountViews';
import {selectBalances} from '../../store/balances/balanceSelectors';
import {useAppSelector} from '../useAppStore';
import {useOfflineQuery} from '../useOfflineQuery';
import type {QueryState} from '../useQueryState';

export function useBalances(): QueryState<Balances> {
  const queries = [
    useOfflineQuery('moneyAccounts'),
    useOfflineQuery('settings'),
    useOfflineQuery('paymentMethods'),
  ];
  return {
    data: useAppSelector(selectBalances),
    failure: queries.find(query => query.failure)?.failure ?? null,
    isLoading: queries.some(query => query.isLoading),
    isFetching: queries.some(query => query.isFetching),
    refetch: async () => {
      await Promise.all(queries.map(query => query.refetch()));
    },
  };
}

/** Returns the stored balances, or undefined unless the school has set them up. */
export function useActiveBalances(): Balances | undefined {
  const balances = useAppSelector(selectBalances);
  return balances?.settings.balances_start_date ? balances : undefined;
}
