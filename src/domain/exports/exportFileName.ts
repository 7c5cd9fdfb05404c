import type {TransactionFilters} from '../transactionList/transactionFilters';
import {getFilterRange} from '../transactionList/filterNames';

/** Returns a file name without an extension. It holds only dates, so no user text becomes a path. */
export function getExportBaseName(
  filters: TransactionFilters,
  today: string,
): string {
  const range = getFilterRange(filters);
  return range
    ? `ledgerline-${range.from}-to-${range.to}`
    : `ledgerline-exported-${today}`;
}
