import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {getISODay} from 'date-fns/getISODay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {formatCalendarDate} from '../../src/domain/dates';
import {selectTransactions, type DemoTransaction} from './demoTransaction';
import {omitDueOccurrences} from './seedRoutine';
import {selectFeePayments} from './students';
import {MONTHLY_ROWS, ONE_TIME_ROWS, WEEKLY_ROWS} from './transactionTables';

const PREVIOUS_MONTH_COUNT = 14;
/** Earlier months have no attachments and no weekly rows, which keeps seeding fast. */
const DETAILED_MONTH_COUNT = 3;

function removeAttachment({
  receiptVendor,
  invoiceVendor,
  ...transaction
}: DemoTransaction): DemoTransaction {
  return transaction;
}

/** Returns the demo school's transactions up to `today`, oldest first. */
export function planTransactions(today: Date): DemoTransaction[] {
  const start = startOfMonth(subMonths(today, PREVIOUS_MONTH_COUNT));
  const plan = eachDayOfInterval({start, end: today}).flatMap(day => {
    const date = formatCalendarDate(day);
    const ageInDays = differenceInCalendarDays(today, day);
    const monthAge = differenceInCalendarMonths(today, day);
    const monthlyTransactions = [
      ...selectFeePayments(date, monthAge, formatCalendarDate(today)),
      ...selectTransactions(MONTHLY_ROWS, day.getDate(), date),
    ];
    if (monthAge > DETAILED_MONTH_COUNT) {
      return monthlyTransactions.map(removeAttachment);
    }
    return [
      ...monthlyTransactions,
      ...selectTransactions(WEEKLY_ROWS, getISODay(day), date),
      ...selectTransactions(ONE_TIME_ROWS, ageInDays, date),
    ];
  });
  return omitDueOccurrences(plan);
}
