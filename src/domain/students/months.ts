// A month is a `YYYY-MM` string, so string comparison orders months.
import {shiftPeriod} from '../periods';

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getNextMonth(date: string): string {
  return getMonth(shiftPeriod('month', date, 1));
}

/** Counts the months since January of year 0. */
export function getMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

export function listMonthsOfYear(year: number): string[] {
  return Array.from(
    {length: 12},
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );
}
