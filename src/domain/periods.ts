import {add} from 'date-fns/add';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {ReportPeriod} from '../types/api.generated';
import {formatCalendarDate, parseCalendarDate, shiftDate} from './dates';

export const JANUARY = 1;

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export interface SchoolCalendar {
  today: string;
  /** From 1 (January) to 12. */
  fiscalYearStartMonth: number;
}

function getPeriodStart(
  period: ReportPeriod,
  date: Date,
  yearStartMonth: number,
): Date {
  switch (period) {
    case 'day':
      return startOfDay(date);
    case 'week':
      return startOfISOWeek(date);
    case 'month':
      return startOfMonth(date);
    case 'year': {
      const month = date.getMonth() + 1;
      const elapsedMonths = (month + 12 - yearStartMonth) % 12;
      return add(startOfMonth(date), {months: -elapsedMonths});
    }
  }
}

/** Returns the first day of the period that is `offset` periods from the one containing `date`. */
export function shiftPeriod(
  period: ReportPeriod,
  date: string,
  offset: number,
  yearStartMonth = JANUARY,
): string {
  const start = getPeriodStart(period, parseCalendarDate(date), yearStartMonth);
  return formatCalendarDate(add(start, {[`${period}s`]: offset}));
}

/** Returns the period containing `date`. Weeks start on Monday. */
export function getPeriodRange(
  period: ReportPeriod,
  date: string,
  yearStartMonth = JANUARY,
): DateRange {
  return {
    from: shiftPeriod(period, date, 0, yearStartMonth),
    to: shiftDate(shiftPeriod(period, date, 1, yearStartMonth), -1),
  };
}

export function isWholePeriod(
  period: ReportPeriod,
  range: DateRange,
  yearStartMonth = JANUARY,
): boolean {
  const {from, to} = getPeriodRange(period, range.from, yearStartMonth);
  return range.from === from && range.to === to;
}

/** Returns "2026" for a calendar year, "2026–27" for a fiscal year, and null for any other `range`. */
export function getYearName(
  range: DateRange,
  fiscalYearStartMonth: number,
): string | null {
  const firstYear = range.from.slice(0, 4);
  if (isWholePeriod('year', range)) {
    return firstYear;
  }
  return isWholePeriod('year', range, fiscalYearStartMonth)
    ? `${firstYear}–${range.to.slice(2, 4)}`
    : null;
}
