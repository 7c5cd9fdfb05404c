// A calendar date is a `YYYY-MM-DD` string, so string comparison orders dates.
import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

export const EARLIEST_DATE = '2000-01-01';

/** Returns the calendar date of `instant` in the device's time zone. */
export function formatCalendarDate(instant: Date): string {
  return formatISO(instant, {representation: 'date'});
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function getDeviceToday(): string {
  return formatCalendarDate(new Date());
}

export function shiftDate(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** A transaction may be dated at most one day ahead. */
export function getLatestTransactionDate(today: string): string {
  return shiftDate(today, 1);
}
