import type {Role} from '../../types/api.generated';
import {getYearName, type SchoolCalendar} from '../periods';
import {
  isUnfiltered,
  type TransactionFilters,
} from '../transactionList/transactionFilters';

function describeDates(
  {from, to}: TransactionFilters,
  {today, fiscalYearStartMonth}: SchoolCalendar,
): string {
  if (from && to) {
    return getYearName({from, to}, fiscalYearStartMonth) ?? `${from}-to-${to}`;
  }
  if (from) {
    return `from-${from}`;
  }
  return to ? `through-${to}` : `exported-${today}`;
}

/** Returns a file name without an extension. It holds no user text, which could become a path. */
export function getExportBaseName(
  filters: TransactionFilters,
  role: Role,
  calendar: SchoolCalendar,
): string {
  const {from, to, status = 'approved', ...otherFilters} = filters;
  // Staff export only their own transactions.
  const isComplete =
    role === 'admin' && status === 'approved' && isUnfiltered(otherFilters);
  const name = `ledgerline-${describeDates({from, to}, calendar)}`;
  return isComplete ? name : `${name}-filtered`;
}
