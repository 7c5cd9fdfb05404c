import type {
  TransactionStatus,
  TransactionType,
} from '../../types/api.generated';
import {isAllocatedTo} from '../students/studentRecords';
import type {LocalTransaction} from '../transactions/transactionView';
import {matchesNumber, matchesSearch} from './transactionSearch';
import type {SearchedRecords} from './transactionSearch';

export interface TransactionFilters {
  q?: string;
  from?: string;
  to?: string;
  category?: string;
  type?: TransactionType;
  status?: TransactionStatus;
  payment_method?: string;
  created_by?: string;
  student?: string;
  currency?: string;
}

/** Drops empty values, so that equivalent filters share a cache entry. */
export function normalizeFilters(
  filters: TransactionFilters,
): TransactionFilters {
  const entries = Object.entries({...filters, q: filters.q?.trim()});
  return Object.fromEntries(entries.filter(([, value]) => Boolean(value)));
}

export function isUnfiltered(filters: TransactionFilters): boolean {
  return Object.keys(normalizeFilters(filters)).length === 0;
}

function matchesValue(value: string, filter: string | undefined): boolean {
  return filter === undefined || filter === value;
}

/** Without a `status`, only a search for its number matches a deleted transaction. */
function matchesStatus(
  transaction: LocalTransaction,
  {status, q = ''}: TransactionFilters,
): boolean {
  return status
    ? transaction.status === status
    : transaction.status !== 'deleted' || matchesNumber(transaction, q);
}

/** Implements the server's list filter. */
export function matchesFilters(
  transaction: LocalTransaction,
  filters: TransactionFilters,
  searchedRecords: SearchedRecords,
): boolean {
  const {date} = transaction;
  return (
    matchesStatus(transaction, filters) &&
    (filters.from === undefined || date >= filters.from) &&
    (filters.to === undefined || date <= filters.to) &&
    matchesValue(transaction.category_id, filters.category) &&
    matchesValue(transaction.type, filters.type) &&
    matchesValue(transaction.payment_method_id, filters.payment_method) &&
    matchesValue(transaction.created_by, filters.created_by) &&
    matchesValue(transaction.currency, filters.currency) &&
    (!filters.student || isAllocatedTo(transaction, filters.student)) &&
    (!filters.q || matchesSearch(transaction, filters.q, searchedRecords))
  );
}
