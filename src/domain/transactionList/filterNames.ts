import type {DateRange} from '../periods';
import type {TransactionFilters} from './transactionFilters';

/** A filter whose value is one of a list of options. */
export type OptionFilterName =
  'category' | 'type' | 'status' | 'payment_method' | 'created_by';

/** `dates` covers both `from` and `to`. */
export type FilterName = 'dates' | OptionFilterName | 'currency';

export function getFilterRange({
  from,
  to,
}: TransactionFilters): DateRange | undefined {
  return from && to ? {from, to} : undefined;
}

/** Returns the changes that remove the filter `name`. */
export function getFilterRemoval(name: FilterName): TransactionFilters {
  return name === 'dates'
    ? {from: undefined, to: undefined}
    : {[name]: undefined};
}
