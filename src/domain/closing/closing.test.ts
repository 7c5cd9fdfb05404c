import {
  classifyClosingEvent,
  getClosableRange,
  getClosingDate,
  getClosingReminder,
  getDateAfterReopening,
  getExportRange,
} from './closing';

function buildState(date: string | null, maxDate = date) {
  return {closed_through_date: date, max_closed_through_date: maxDate};
}

describe('getClosingDate', () => {
  test.each([
    ['2028-03-31', '2028-02-29'],
    ['2027-01-01', '2026-12-31'],
  ])('on %s the default is %s', (today, expectedDate) => {
    expect(getClosingDate(null, buildState(null), today)).toBe(expectedDate);
  });

  test('a chosen date overrides the default', () => {
    expect(getClosingDate('2026-06-30', buildState(null), '2027-01-08')).toBe(
      '2026-06-30',
    );
  });

  test('the default replaces a chosen date that is closed', () => {
    expect(
      getClosingDate('2026-06-30', buildState('2026-06-30'), '2027-01-08'),
    ).toBe('2026-12-31');
  });

  test('there is no default once last month is closed', () => {
    expect(
      getClosingDate(null, buildState('2026-12-31'), '2027-01-08'),
    ).toBeNull();
  });
});

describe('getClosingReminder', () => {
  test('is null for a school that has never closed', () => {
    expect(getClosingReminder(buildState(null), '2027-01-08')).toBeNull();
  });

  test('is null through the last day of the first open month', () => {
    expect(
      getClosingReminder(buildState('2026-11-30'), '2026-12-31'),
    ).toBeNull();
  });

  test('names the month from the day after its end', () => {
    expect(getClosingReminder(buildState('2026-11-30'), '2027-01-01')).toEqual({
      reason: 'month_ended',
      through: '2026-12-31',
    });
  });

  test.each(['2027-01-02', '2026-11-30', null])(
    'restores the previous date after a reopening to %s',
    date => {
      expect(
        getClosingReminder(buildState(date, '2027-01-05'), '2027-01-08'),
      ).toEqual({reason: 'reopened', through: '2027-01-05'});
    },
  );
});

describe('getExportRange', () => {
  test.each([
    ['2026-10-01', '2026-10-01'],
    ['2026-12-14', '2026-12-01'],
    [null, '2026-12-01'],
  ])('a closing from %s is exported from %s', (from, expected) => {
    expect(getExportRange({from, through: '2026-12-31'})).toEqual({
      from: expected,
      to: '2026-12-31',
    });
  });
});

describe('getClosableRange', () => {
  test('spans the first open date to yesterday', () => {
    expect(getClosableRange('2026-12-31', '2027-01-08')).toEqual({
      from: '2027-01-01',
      to: '2027-01-07',
    });
  });

  test('is null when yesterday is closed', () => {
    expect(getClosableRange('2027-01-07', '2027-01-08')).toBeNull();
  });
});

describe('getDateAfterReopening', () => {
  test.each([
    ['2026-12-31', '2026-11-30'],
    ['2027-01-07', '2026-12-31'],
    ['2000-01-31', null],
  ])('reopening the month of %s leaves %s', (closedThroughDate, expected) => {
    expect(getDateAfterReopening(closedThroughDate, 'last_month')).toBe(
      expected,
    );
  });

  test('reopening all dates leaves nothing closed', () => {
    expect(getDateAfterReopening('2026-12-31', 'all')).toBeNull();
  });
});

describe('classifyClosingEvent', () => {
  test.each([
    [null, '2026-11-30', {kind: 'closed', through: '2026-11-30'}],
    ['2026-10-31', '2026-11-30', {kind: 'closed', through: '2026-11-30'}],
    ['2026-12-31', '2026-11-30', {kind: 'reopened', from: '2026-12-01'}],
    ['2026-12-31', null, {kind: 'reopened_all'}],
  ])('a change from %s to %s is %j', (previousDate, date, expected) => {
    const event = {previous_date: previousDate, closed_through_date: date};
    expect(classifyClosingEvent(event)).toEqual(expected);
  });
});
