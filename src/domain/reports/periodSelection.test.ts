import {changePeriodLength, getAdjacentPeriod} from './periodSelection';

const TODAY = '2026-03-18';
const CALENDAR = {today: TODAY, fiscalYearStartMonth: 1};

test('shortening the current period selects today', () => {
  expect(
    changePeriodLength({period: 'year', date: '2026-01-01'}, 'day', CALENDAR),
  ).toEqual({period: 'day', date: TODAY});
});

test('shortening a past period stays inside it', () => {
  expect(
    changePeriodLength({period: 'month', date: '2026-02-01'}, 'day', CALENDAR),
  ).toEqual({period: 'day', date: '2026-02-01'});
});

test('tomorrow is the last reachable day', () => {
  const tomorrow = {period: 'day', date: '2026-03-19'} as const;

  expect(getAdjacentPeriod({period: 'day', date: TODAY}, 1, CALENDAR)).toEqual(
    tomorrow,
  );
  expect(getAdjacentPeriod(tomorrow, 1, CALENDAR)).toBeNull();
});

test('no period before the year 2000 is reachable', () => {
  expect(
    getAdjacentPeriod({period: 'year', date: '2000-06-01'}, -1, CALENDAR),
  ).toBeNull();
});

test('a fiscal year that has not started is unreachable', () => {
  const calendar = {today: TODAY, fiscalYearStartMonth: 9};

  expect(
    getAdjacentPeriod({period: 'year', date: '2025-09-01'}, 1, calendar),
  ).toBeNull();
});
