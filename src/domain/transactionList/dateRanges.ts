import {getPeriodRange, shiftPeriod, type DateRange} from '../periods';

const PRESET_PERIODS = [
  {name: 'today', period: 'day', offset: 0},
  {name: 'thisWeek', period: 'week', offset: 0},
  {name: 'thisMonth', period: 'month', offset: 0},
  {name: 'lastMonth', period: 'month', offset: -1},
  {name: 'thisYear', period: 'year', offset: 0},
  {name: 'lastYear', period: 'year', offset: -1},
] as const;

export function listDatePresets(today: string) {
  return PRESET_PERIODS.map(({name, period, offset}) => ({
    name,
    period,
    range: getPeriodRange(period, shiftPeriod(period, today, offset)),
  }));
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function findPresetName(range: DateRange, today: string) {
  return listDatePresets(today).find(preset => isSameRange(preset.range, range))
    ?.name;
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
