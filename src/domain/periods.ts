import {add} from 'date-fns/add';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import type {ReportPeriod} from '../types/api.generated';
import {formatCalendarDate, parseCalendarDate, shiftDate} from './dates';

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

const PERIOD_DEFINITIONS = {
  day: {getStart: startOfDay, unit: 'days'},
  week: {getStart: startOfISOWeek, unit: 'weeks'},
  month: {getStart: startOfMonth, unit: 'months'},
  year: {getStart: startOfYear, unit: 'years'},
} as const;

/** Returns the first day of the period that is `offset` periods from the one containing `date`. */
export function shiftPeriod(
  period: ReportPeriod,
  date: string,
  offset: number,
): string {
  const {getStart, unit} = PERIOD_DEFINITIONS[period];
  const start = getStart(parseCalendarDate(date));
  return formatCalendarDate(add(start, {[unit]: offset}));
}

/** Returns the period containing `date`. Weeks start on Monday. */
export function getPeriodRange(period: ReportPeriod, date: string): DateRange {
  return {
    from: shiftPeriod(period, date, 0),
    to: shiftDate(shiftPeriod(period, date, 1), -1),
  };
}
