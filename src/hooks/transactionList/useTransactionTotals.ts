import {
  isUnfiltered,
  normalizeFilters,
  type TransactionFilters,
} from '../../domain/transactionList/transactionFilters';
import {useGetTransactionTotalsQuery} from '../../store/transactionList/transactionTotalsApi';
import {useQueryState} from '../useQueryState';
import {useRefetchWhileFocused} from '../useRefetchWhileFocused';

/**
 * Returns undefined for an unfiltered list. If nothing matches in the school's currency, the totals
 * cover the first currency that has a match.
 */
export function useTransactionTotals(filters: TransactionFilters) {
  const skip = isUnfiltered(filters);
  const {currentData: defaultTotals} = useRefetchWhileFocused(
    useGetTransactionTotalsQuery(normalizeFilters(filters), {skip}),
  );
  const fallbackCurrency =
    defaultTotals?.approved_count === 0 && defaultTotals.pending_count === 0
      ? defaultTotals.other_currencies[0]
      : undefined;
  const query = useGetTransactionTotalsQuery(
    normalizeFilters({
      ...filters,
      currency: filters.currency ?? fallbackCurrency,
    }),
    {skip},
  );
  const state = useQueryState(query, query.currentData);
  return skip ? undefined : state;
}
