import {
  getPeriodRange,
  JANUARY,
  shiftPeriod,
  type DateRange,
  type SchoolCalendar,
} from '../periods';

const SHORT_PRESETS = [
  {name: 'today', period: 'day', offset: 0},
  {name: 'thisWeek', period: 'week', offset: 0},
  {name: 'thisMonth', period: 'month', offset: 0},
  {name: 'lastMonth', period: 'month', offset: -1},
] as const;
const CALENDAR_YEAR_PRESETS = [
  {name: 'thisYear', period: 'year', offset: 0},
  {name: 'lastYear', period: 'year', offset: -1},
] as const;
const FISCAL_YEAR_PRESETS = [
  {name: 'thisFiscalYear', period: 'year', offset: 0},
  {name: 'lastFiscalYear', period: 'year', offset: -1},
] as const;

export function listDatePresets({
  today,
  fiscalYearStartMonth: startMonth,
}: SchoolCalendar) {
  const yearPresets =
    startMonth === JANUARY ? CALENDAR_YEAR_PRESETS : FISCAL_YEAR_PRESETS;
  return [...SHORT_PRESETS, ...yearPresets].map(({name, period, offset}) => {
    const from = shiftPeriod(period, today, offset, startMonth);
    return {name, period, range: getPeriodRange(period, from, startMonth)};
  });
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function findPresetName(range: DateRange, calendar: SchoolCalendar) {
  return listDatePresets(calendar).find(preset =>
    isSameRange(preset.range, range),
  )?.name;
}

/** Sets `bound` to `date`, and the other bound too if the range would otherwise be reversed. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: string,
): DateRange {
  const movedRange = {...range, [bound]: date};
  return movedRange.from <= movedRange.to ? movedRange : {from: date, to: date};
}
