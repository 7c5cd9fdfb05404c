import {findPresetName, moveRangeBound} from './dateRanges';

const FEBRUARY = {from: '2026-02-01', to: '2026-02-28'};

test('on 31 March, last month is the whole of February', () => {
  expect(findPresetName(FEBRUARY, '2026-03-31')).toBe('lastMonth');
});

test('a range loses its preset name once the current date changes', () => {
  expect(findPresetName(FEBRUARY, '2026-04-01')).toBeUndefined();
});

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
