import {createFormatters} from './formatters';
import './i18n';

const USD = {currency: 'USD', currency_exponent: 2};
const TODAY = '2026-01-02';
const formatters = createFormatters('en-US', TODAY);

describe('money', () => {
  it('groups digits and keeps both decimals', () => {
    expect(formatters.formatMoney(100_000_000, USD)).toBe('$1,000,000.00');
  });

  it('omits decimals for a currency without minor units', () => {
    expect(
      formatters.formatMoney(8000, {currency: 'JPY', currency_exponent: 0}),
    ).toBe('¥8,000');
  });

  it('prefixes a negative amount with a minus sign', () => {
    expect(formatters.formatMoney(-4550, USD)).toBe('−$45.50');
  });

  it('extracts a trailing currency symbol', () => {
    expect(createFormatters('de-DE', TODAY).getCurrencySymbol('EUR')).toBe('€');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2026-01-02', 'Today'],
    ['2026-01-01', 'Yesterday'],
    ['2026-01-03', 'Tomorrow'],
    ['2026-10-01', 'Oct 1'],
    ['2025-12-31', 'Dec 31, 2025'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatters.formatRelativeDate(date)).toBe(expectedText);
  });
});

test.each([
  ['fa-IR', /ژانویه.*۲۰۲۷/],
  ['th-TH', /มกราคม.*2027/],
  ['ar-SA', /يناير/],
])('a month is Gregorian in %s', (locale, expectedPattern) => {
  expect(
    createFormatters(locale, TODAY).formatDate('2027-01-01', 'monthYear'),
  ).toMatch(expectedPattern);
});
