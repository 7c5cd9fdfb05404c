import {getSchoolDay} from './schoolClock';

const HOUR_MS = 3_600_000;
const LOS_ANGELES = {
  offset_seconds: -7 * 3600,
  changes: [
    {at: '2026-11-01T09:00:00Z', offset_seconds: -8 * 3600},
    {at: '2027-03-14T10:00:00Z', offset_seconds: -7 * 3600},
  ],
};

test.each([
  ['2026-11-01T07:00:00Z', '2026-11-01'],
  ['2026-11-02T07:30:00Z', '2026-11-01'],
  ['2027-02-01T07:59:00Z', '2027-01-31'],
  ['2027-02-01T08:00:00Z', '2027-02-01'],
  ['2027-03-15T07:00:00Z', '2027-03-15'],
])('at %s the date in Los Angeles is %s', (timestamp, expectedDate) => {
  expect(getSchoolDay(LOS_ANGELES, Date.parse(timestamp)).today).toBe(
    expectedDate,
  );
});

test.each([
  ['the change of offset', '2027-03-14T08:00:00Z', 2],
  ['midnight', '2027-03-14T10:00:00Z', 21],
])('remainingMs ends at %s', (_description, timestamp, expectedHours) => {
  expect(getSchoolDay(LOS_ANGELES, Date.parse(timestamp)).remainingMs).toBe(
    expectedHours * HOUR_MS,
  );
});

test('a cache without a schedule gives the device’s date', () => {
  const time = new Date(2027, 0, 31, 23, 59).getTime();

  expect(getSchoolDay(undefined, time).today).toBe('2027-01-31');
});
