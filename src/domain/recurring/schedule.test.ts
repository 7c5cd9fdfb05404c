import {countElapsedDueDates, getDueDate} from './schedule';

test('a monthly schedule returns to the 31st after February', () => {
  expect(getDueDate('monthly', '2027-01-31', 1)).toBe('2027-02-28');
  expect(getDueDate('monthly', '2027-01-31', 2)).toBe('2027-03-31');
});

test.each([
  ['2027-01-17', 0],
  ['2027-01-18', 1],
  ['2027-02-01', 2],
])(
  'on %s, a fortnightly schedule from 4 January has %i elapsed due dates',
  (today, expectedCount) => {
    expect(countElapsedDueDates('fortnightly', '2027-01-04', today)).toBe(
      expectedCount,
    );
  },
);
