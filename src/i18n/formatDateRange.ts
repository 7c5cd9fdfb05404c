import {t} from 'i18next';
import {getPeriodRange, type DateRange} from '../domain/periods';
import {isSameRange} from '../domain/transactionList/dateRanges';
import type {ReportPeriod} from '../types/api.generated';
import type {Formatters} from './formatters';

/** Formats a whole day, month or year as one date, and any other `range` as its two bounds. */
export function formatDateRange(
  range: DateRange,
  {formatDate}: Formatters,
): string {
  const {from, to} = range;
  const year = from.slice(0, 4);
  const isWholePeriod = (period: ReportPeriod) =>
    isSameRange(range, getPeriodRange(period, from));

  if (isWholePeriod('day')) {
    return formatDate(from, 'full');
  }
  if (isWholePeriod('month')) {
    return formatDate(from, 'monthYear');
  }
  if (isWholePeriod('year')) {
    return year;
  }
  return t('dateRanges.range', {
    from: formatDate(from, to.startsWith(year) ? 'dayMonth' : 'dayMonthYear'),
    to: formatDate(to, 'dayMonthYear'),
  });
}
