import {useCallback, useState} from 'react';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';

/** Holds the list's filters. Each navigation that passes new `routeFilters` replaces them. */
export function useTransactionFilters(
  routeFilters: TransactionFilters | undefined,
) {
  const [filters, setFilters] = useState(routeFilters ?? {});
  const [appliedRouteFilters, setAppliedRouteFilters] = useState(routeFilters);
  const [replacementCount, setReplacementCount] = useState(0);

  function replaceFilters(newFilters: TransactionFilters) {
    setFilters(newFilters);
    setReplacementCount(replacementCount + 1);
  }

  if (routeFilters && routeFilters !== appliedRouteFilters) {
    setAppliedRouteFilters(routeFilters);
    replaceFilters(routeFilters);
  }

  const changeFilters = useCallback(
    (changes: TransactionFilters) =>
      setFilters(currentFilters => ({...currentFilters, ...changes})),
    [],
  );
  return {filters, replacementCount, changeFilters, replaceFilters};
}
