import type {Transaction} from '../../types/api.generated';
import {matchesFilters, type TransactionFilters} from './transactionFilters';
import type {SearchedRecords} from './transactionSearch';

/** Applies `filters` to the newest version of each of `cachedRows`, and returns the matches in list order. */
export function listCachedMatches(
  cachedRows: Transaction[],
  filters: TransactionFilters,
  searchedRecords: SearchedRecords,
): Transaction[] {
  const newestRowsById = new Map(
    [...cachedRows]
      .sort((left, right) => left.version - right.version)
      .map(row => [row.id, row]),
  );
  return [...newestRowsById.values()]
    .filter(row => matchesFilters(row, filters, searchedRecords))
    .sort(
      (left, right) =>
        right.date.localeCompare(left.date) || right.number - left.number,
    );
}
