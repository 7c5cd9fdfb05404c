import {add} from 'date-fns/add';
import type {Frequency, RecurringTransaction} from '../../types/api.generated';
import {formatCalendarDate, parseCalendarDate} from '../dates';

const INTERVALS = {
  weekly: {unit: 'weeks', length: 1},
  fortnightly: {unit: 'weeks', length: 2},
  monthly: {unit: 'months', length: 1},
  quarterly: {unit: 'months', length: 3},
  yearly: {unit: 'months', length: 12},
} as const satisfies Record<Frequency, unknown>;

export const FREQUENCIES = Object.keys(INTERVALS) as Frequency[];

export const LATEST_SCHEDULE_DATE = '2999-12-31';

/** The part of a recurring transaction's form that a transaction's form lacks. */
export interface ScheduleInputs {
  frequency: Frequency;
  nextDate: string;
  endDate: string | null;
}

/** Index 0 is `startDate`. */
export function getDueDate(
  frequency: Frequency,
  startDate: string,
  index: number,
): string {
  const {unit, length} = INTERVALS[frequency];
  return formatCalendarDate(
    add(parseCalendarDate(startDate), {[unit]: length * index}),
  );
}

/** Counts the due dates after `startDate`, up to and including `today`. */
export function countElapsedDueDates(
  frequency: Frequency,
  startDate: string,
  today: string,
): number {
  let count = 0;
  while (getDueDate(frequency, startDate, count + 1) <= today) {
    count++;
  }
  return count;
}

export function isEndBeforeNextDate({nextDate, endDate}: ScheduleInputs) {
  return endDate !== null && endDate < nextDate;
}

/** Whether saving `current` must end the recurring transaction and start another. */
export function isRescheduled(
  initial: ScheduleInputs,
  current: ScheduleInputs,
): boolean {
  return (
    current.frequency !== initial.frequency ||
    current.nextDate !== initial.nextDate
  );
}

/** A new recurring transaction is monthly from `today`. */
export function getInitialSchedule(
  record: RecurringTransaction | undefined,
  today: string,
): ScheduleInputs {
  return {
    frequency: record?.frequency ?? 'monthly',
    nextDate: record?.next_due_date ?? today,
    endDate: record?.end_date ?? null,
  };
}
