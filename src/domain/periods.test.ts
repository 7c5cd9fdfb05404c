import {getPeriodRange, getYearName, shiftPeriod} from './periods';

describe('getPeriodRange', () => {
  it.each([
    ['day', '2026-03-08', '2026-03-08', '2026-03-08'],
    ['week', '2026-01-01', '2025-12-29', '2026-01-04'],
    ['week', '2026-01-04', '2025-12-29', '2026-01-04'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['year', '2026-07-01', '2026-01-01', '2026-12-31'],
  ] as const)('the %s of %s is %s to %s', (period, date, from, to) => {
    expect(getPeriodRange(period, date)).toEqual({from, to});
  });

  it.each([
    [9, '2026-08-31', '2025-09-01', '2026-08-31'],
    [9, '2026-09-01', '2026-09-01', '2027-08-31'],
    [3, '2024-02-29', '2023-03-01', '2024-02-29'],
  ])(
    'with start month %i, the year of %s is %s to %s',
    (month, date, from, to) => {
      expect(getPeriodRange('year', date, month)).toEqual({from, to});
    },
  );
});

describe('getYearName', () => {
  it.each([
    ['2026-09-01', '2027-08-31', '2026–27'],
    ['2026-01-01', '2026-12-31', '2026'],
    ['2026-04-01', '2027-03-31', null],
    ['2026-09-01', '2027-08-30', null],
  ])('with a September start, %s to %s is named %s', (from, to, expected) => {
    expect(getYearName({from, to}, 9)).toBe(expected);
  });
});

describe('shiftPeriod', () => {
  it('moves from 31 March to the whole of February', () => {
    const date = shiftPeriod('month', '2026-03-31', -1);

    expect(getPeriodRange('month', date)).toEqual({
      from: '2026-02-01',
      to: '2026-02-28',
    });
  });

  it('moves to the next Monday across a year boundary', () => {
    expect(shiftPeriod('week', '2025-12-31', 1)).toBe('2026-01-05');
  });
});
