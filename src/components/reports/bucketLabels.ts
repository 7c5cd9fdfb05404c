import type {Formatters} from '../../i18n/formatters';
import type {ReportPeriod} from '../../types/api.generated';

const DAYS_BETWEEN_MONTH_TICKS = 7;

export function formatBucketTitle(
  date: string,
  period: ReportPeriod,
  {formatDate}: Formatters,
): string {
  return formatDate(date, period === 'year' ? 'monthYear' : 'weekdayDayMonth');
}

/** Returns null for the days between a month's ticks. */
export function formatBucketTick(
  date: string,
  period: ReportPeriod,
  {formatDate}: Formatters,
): string | null {
  if (period !== 'month') {
    return formatDate(date, period === 'year' ? 'monthInitial' : 'weekday');
  }
  const day = Number(date.slice(-2));
  return day % DAYS_BETWEEN_MONTH_TICKS === 1 ? String(day) : null;
}
