import {getPeriodRange, shiftPeriod} from './periods';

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
