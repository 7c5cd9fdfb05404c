import type {ReportPeriod} from '../../types/api.generated';
import {EARLIEST_DATE, getLatestTransactionDate} from '../dates';
import {getPeriodRange, shiftPeriod, type SchoolCalendar} from '../periods';

export interface PeriodSelection {
  period: ReportPeriod;
  /** Any date in the period. */
  date: string;
}

/** Selects `today` if the selected period contains it; otherwise keeps the selected date. */
export function changePeriodLength(
  selection: PeriodSelection,
  period: ReportPeriod,
  {today, fiscalYearStartMonth}: SchoolCalendar,
): PeriodSelection {
  const {from, to} = getPeriodRange(
    selection.period,
    selection.date,
    fiscalYearStartMonth,
  );
  return {period, date: from <= today && today <= to ? today : selection.date};
}

/** Returns null if no transaction can be dated in the adjacent period. */
export function getAdjacentPeriod(
  {period, date}: PeriodSelection,
  offset: -1 | 1,
  {today, fiscalYearStartMonth}: SchoolCalendar,
): PeriodSelection | null {
  const from = shiftPeriod(period, date, offset, fiscalYearStartMonth);
  const {to} = getPeriodRange(period, from, fiscalYearStartMonth);
  return to < EARLIEST_DATE || from > getLatestTransactionDate(today)
    ? null
    : {period, date: from};
}
