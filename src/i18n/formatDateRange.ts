import {t} from 'i18next';
import {getYearName, isWholePeriod, type DateRange} from '../domain/periods';
import type {Formatters} from './formatters';

/** Formats a whole day, month or year by its name, and any other `range` as its two bounds. */
export function formatDateRange(
  range: DateRange,
  {formatDate, fiscalYearStartMonth}: Formatters,
): string {
  const {from, to} = range;
  if (isWholePeriod('day', range)) {
    return formatDate(from, 'full');
  }
  if (isWholePeriod('month', range)) {
    return formatDate(from, 'monthYear');
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return (
    getYearName(range, fiscalYearStartMonth) ??
    t('dateRanges.range', {
      from: formatDate(from, isSameYear ? 'dayMonth' : 'dayMonthYear'),
      to: formatDate(to, 'dayMonthYear'),
    })
  );
}
