import type {
  ClosingEvent,
  ClosingPreview,
  Occurrence,
  Settings,
} from '../../types/api.generated';
import {EARLIEST_DATE, shiftDate} from '../dates';
import {shiftPeriod, type DateRange} from '../periods';
import {isInClosedPeriod} from '../transactions/transactionActions';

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

type ClosingState = Pick<
  Settings,
  'closed_through_date' | 'max_closed_through_date'
>;

/** Returns the first that is open of `chosenDate`, the end of a reopened period and the end of last month. */
export function getClosingDate(
  chosenDate: string | null,
  state: ClosingState,
  today: string,
): string | null {
  const candidates = [
    chosenDate,
    state.max_closed_through_date,
    getEndOfPreviousMonth(today),
  ];
  const isOpen = (date: string | null) =>
    date !== null && !isInClosedPeriod(date, state.closed_through_date);
  return candidates.find(isOpen) ?? null;
}

export interface ClosingReminder {
  reason: 'reopened' | 'month_ended';
  through: string;
}

/** Returns null for a school that is up to date or has never closed its books. */
export function getClosingReminder(
  state: ClosingState,
  today: string,
): ClosingReminder | null {
  const through = getClosingDate(null, state, today);
  if (through === null || state.max_closed_through_date === null) {
    return null;
  }
  const isReopened = through === state.max_closed_through_date;
  return {reason: isReopened ? 'reopened' : 'month_ended', through};
}

export const UNRESOLVED_STATUSES = ['pending', 'rejected', 'draft'] as const;

export type UnresolvedStatus = (typeof UNRESOLVED_STATUSES)[number];

export function filterDueInPeriod(
  occurrences: Occurrence[],
  {from, through}: ClosingPreview,
): Occurrence[] {
  return occurrences.filter(
    ({due_date: date}) => date >= (from ?? EARLIEST_DATE) && date <= through,
  );
}

export function countUnresolved(
  preview: ClosingPreview,
  occurrences: Occurrence[],
): number {
  return (
    preview.pending_count +
    preview.rejected_count +
    preview.draft_count +
    filterDueInPeriod(occurrences, preview).length
  );
}

/** Starts on the first of a month, so that a month is exported whole after a partial reopening. */
export function getExportRange({
  from,
  through,
}: Pick<ClosingPreview, 'from' | 'through'>): DateRange {
  return {from: shiftPeriod('month', from ?? through, 0), to: through};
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
