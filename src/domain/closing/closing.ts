import type {ClosingEvent} from '../../types/api.generated';
import {EARLIEST_DATE, shiftDate} from '../dates';
import {shiftPeriod, type DateRange} from '../periods';

function getEndOfPreviousMonth(date: string): string {
  return shiftDate(shiftPeriod('month', date, 0), -1);
}

/** Returns the open dates before `today`, or null if there are none. */
export function getClosableRange(
  closedThroughDate: string | null,
  today: string,
): DateRange | null {
  const from = closedThroughDate
    ? shiftDate(closedThroughDate, 1)
    : EARLIEST_DATE;
  return from < today ? {from, to: shiftDate(today, -1)} : null;
}

/** Returns the first of `chosenDate` and the end of last month that is still open, or null. */
export function getClosingDate(
  chosenDate: string | null,
  closedThroughDate: string | null,
  today: string,
): string | null {
  const isOpen = (date: string | null) =>
    date !== null && (closedThroughDate === null || date > closedThroughDate);
  return [chosenDate, getEndOfPreviousMonth(today)].find(isOpen) ?? null;
}

export type ReopenScope = 'last_month' | 'all';

/** Returns the `closed_through_date` that reopens `scope`. */
export function getDateAfterReopening(
  closedThroughDate: string,
  scope: ReopenScope,
): string | null {
  const date = getEndOfPreviousMonth(closedThroughDate);
  return scope === 'all' || date < EARLIEST_DATE ? null : date;
}

type ClosingChange =
  | {kind: 'closed'; through: string}
  | {kind: 'reopened'; from: string}
  | {kind: 'reopened_all'};

export function classifyClosingEvent({
  previous_date: previousDate,
  closed_through_date: date,
}: Pick<ClosingEvent, 'previous_date' | 'closed_through_date'>): ClosingChange {
  if (date === null) {
    return {kind: 'reopened_all'};
  }
  return previousDate !== null && date < previousDate
    ? {kind: 'reopened', from: shiftDate(date, 1)}
    : {kind: 'closed', through: date};
}
