import {formatDateRange} from './formatDateRange';
import {createFormatters} from './formatters';
import './i18n';

test.each([
  ['2026-01-08', '2026-01-08', 'Thu, Jan 8, 2026'],
  ['2026-02-01', '2026-02-28', 'February 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-01-05', '2026-01-11', 'Jan 5 – Jan 11, 2026'],
  ['2025-12-29', '2026-01-04', 'Dec 29, 2025 – Jan 4, 2026'],
])('%s to %s is formatted as "%s"', (from, to, expected) => {
  expect(
    formatDateRange({from, to}, createFormatters('en-US', '2026-10-01')),
  ).toBe(expected);
});
