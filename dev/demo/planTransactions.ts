import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {getISODay} from 'date-fns/getISODay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {formatCalendarDate} from '../../src/domain/dates';
import {selectTransactions, type DemoTransaction} from './demoTransaction';
import {MONTHLY_ROWS, ONE_TIME_ROWS, WEEKLY_ROWS} from './transactionTables';

const PREVIOUS_MONTH_COUNT = 3;

/** Returns the demo school's transactions up to `today`, oldest first. */
export function planTransactions(today: Date): DemoTransaction[] {
  const start = startOfMonth(subMonths(today, PREVIOUS_MONTH_COUNT));
  return eachDayOfInterval({start, end: today}).flatMap(day => {
    const date = formatCalendarDate(day);
    const ageInDays = differenceInCalendarDays(today, day);
    return [
      ...selectTransactions(MONTHLY_ROWS, day.getDate(), date),
      ...selectTransactions(WEEKLY_ROWS, getISODay(day), date),
      ...selectTransactions(ONE_TIME_ROWS, ageInDays, date),
    ];
  });
}
