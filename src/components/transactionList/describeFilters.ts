import {t} from 'i18next';
import type {DateRange} from '../../domain/periods';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {
  getFilterRange,
  type FilterName,
  type OptionFilterName,
} from '../../domain/transactionList/filterNames';
import {formatDateRange} from '../../i18n/formatDateRange';
import type {Formatters} from '../../i18n/formatters';
import type {FilterOptions} from './filterOptions';

export interface FilterDescription {
  name: FilterName;
  /** Undefined while the filter is not applied. */
  valueLabel: string | undefined;
}

/** Describes a date filter that has one bound. */
function describeDateBound(
  {from, to}: TransactionFilters,
  {formatShortDate}: Formatters,
): string | undefined {
  if (from) {
    return t('dateRanges.since', {date: formatShortDate(from)});
  }
  return to && t('dateRanges.through', {date: formatShortDate(to)});
}

/** Describes every filter except the search, in display order. */
export function describeFilters(
  filters: TransactionFilters,
  options: FilterOptions,
  formatters: Formatters,
  formatRange = (range: DateRange) => formatDateRange(range, formatters),
): FilterDescription[] {
  function describeOption(name: OptionFilterName): FilterDescription {
    const value = filters[name];
    const option = options[name].find(candidate => candidate.value === value);
    // An anonymised user is no longer an option, but their filter must stay removable.
    const label = option?.title ?? t(`filters.names.${name}`);
    return {name, valueLabel: value && label};
  }

  const range = getFilterRange(filters);
  return [
    {
      name: 'dates',
      valueLabel: range
        ? formatRange(range)
        : describeDateBound(filters, formatters),
    },
    describeOption('category'),
    describeOption('type'),
    describeOption('status'),
    describeOption('payment_method'),
    describeOption('created_by'),
    {name: 'currency', valueLabel: filters.currency},
  ];
}
