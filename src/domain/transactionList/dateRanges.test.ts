import {findPresetName, moveRangeBound} from './dateRanges';

const FEBRUARY = {from: '2026-02-01', to: '2026-02-28'};

test('on 31 March, last month is the whole of February', () => {
  expect(
    findPresetName(FEBRUARY, {today: '2026-03-31', fiscalYearStartMonth: 1}),
  ).toBe('lastMonth');
});

test('a range loses its preset name once the current date changes', () => {
  expect(
    findPresetName(FEBRUARY, {today: '2026-04-01', fiscalYearStartMonth: 1}),
  ).toBeUndefined();
});

test.each([
  ['thisFiscalYear', '2026-09-01', '2027-08-31'],
  ['lastFiscalYear', '2025-09-01', '2026-08-31'],
])(
  'with a September start, %s in January 2027 is %s to %s',
  (name, from, to) => {
    const calendar = {today: '2027-01-09', fiscalYearStartMonth: 9};

    expect(findPresetName({from, to}, calendar)).toBe(name);
  },
);

test('moving one bound keeps the other', () => {
  expect(moveRangeBound(FEBRUARY, 'from', '2026-01-15')).toEqual({
    from: '2026-01-15',
    to: '2026-02-28',
  });
});

test.each([
  ['from', '2026-03-05'],
  ['to', '2026-01-05'],
] as const)('moving `%s` past the other bound moves both', (bound, date) => {
  expect(moveRangeBound(FEBRUARY, bound, date)).toEqual({from: date, to: date});
});
