import {formatCalendarDate, parseCalendarDate, shiftDate} from './dates';

describe('calendar dates', () => {
  it.each([0, 23])('keeps the local date of an instant at hour %i', hour => {
    expect(formatCalendarDate(new Date(2026, 9, 1, hour))).toBe('2026-10-01');
  });

  it('parses a date as local midnight', () => {
    expect(parseCalendarDate('2026-10-01')).toEqual(new Date(2026, 9, 1));
  });

  it('shifts a date across a month boundary', () => {
    expect(shiftDate('2026-10-31', 2)).toBe('2026-11-02');
  });
});
