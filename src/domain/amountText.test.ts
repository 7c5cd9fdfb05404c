import fc from 'fast-check';
import {createFormatters} from '../i18n/formatters';
import {formatAmountInput, isPartialAmount, parseAmount} from './amountText';

function getFormat(locale: string, currency: string) {
  return createFormatters(locale, '2026-10-01').getAmountFormat({
    currency,
    currency_exponent: ['JPY', 'IDR'].includes(currency) ? 0 : 2,
  });
}

const USD_FORMAT = getFormat('en-US', 'USD');
const SIGNED_RANGE = {minimumMinor: -1e12, maximumMinor: 1e12};
// prettier-ignore
const LOCALES = [
  'en-US', 'en-IN', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'ar-EG', 'he-IL', 'fa-IR', 'bn-BD',
  'mr-IN', 'my',
];

describe('parseAmount', () => {
  it.each([
    ['45.50', 4550],
    ['45,50', 4550],
    ['45.5', 4550],
    ['19.99', 1999],
    ['45', 4500],
    ['45.', 4500],
    ['.5', 50],
    ['$.50', 50],
    [' $45.50 ', 4550],
    ['+$45.50', 4550],
    ['US$45.50', 4550],
    ['45.50 usd', 4550],
    ['1,250', 125000],
    ['2,450.75', 245075],
    ['2.450,75', 245075],
    ['1,00,000.50', 10000050],
    ['1,000,000', 100000000],
    ['４５．５０', 4550],
    ['٤٥،٥٠', 4550],
    ['\u200f\u202a45.50\u202c\u200e', 4550],
  ])('reads %j as %i cents', (text, amountMinor) => {
    expect(parseAmount(text, USD_FORMAT)).toMatchObject({amountMinor});
  });

  it.each([
    ['8000', 'en-US', 'JPY', 8000],
    ['8,000', 'en-US', 'JPY', 8000],
    ['8,000', 'de-DE', 'JPY', 8000],
    ['￥8000', 'en-US', 'JPY', 8000],
    ['8,000円', 'ja-JP', 'JPY', 8000],
    ['5,000,000', 'en-US', 'IDR', 5_000_000],
    ['Rp5.000.000,00', 'id-ID', 'IDR', 5_000_000],
    ['25,000', 'en-IN', 'INR', 2_500_000],
    ['Rs.50/-', 'en-IN', 'INR', 5000],
    ['1.200', 'de-DE', 'EUR', 120_000],
    ['45,50 €', 'de-DE', 'EUR', 4550],
    ["CHF 1'250.00", 'en-US', 'CHF', 125_000],
    ['Fr. 45.–', 'de-CH', 'CHF', 4500],
    ['$45.50', 'en-US', 'CAD', 4550],
  ])('reads %j in %s as %s %i', (text, locale, currency, amountMinor) => {
    expect(parseAmount(text, getFormat(locale, currency))).toMatchObject({
      amountMinor,
    });
  });

  it.each(LOCALES)('reads an amount as %s formats it', locale => {
    for (const currency of ['USD', 'EGP', 'SEK', 'INR']) {
      const text = (2450.75).toLocaleString(locale, {
        style: 'currency',
        currency,
      });

      expect(parseAmount(text, getFormat(locale, currency))).toMatchObject({
        amountMinor: 245075,
      });
    }
  });

  it.each([
    ['', 'empty'],
    ['0', 'too_small'],
    ['0.00', 'too_small'],
    ['-5', 'too_small'],
    ['$-5', 'too_small'],
    ['45.505', 'ambiguous_separator'],
    ['0.505', 'too_many_decimals'],
    ['1,250.505', 'too_many_decimals'],
    ['1000000.01', 'too_large'],
    ['1e3', 'not_a_number'],
    ['5k', 'not_a_number'],
    ['(45.50)', 'not_a_number'],
    ['45.50-', 'not_a_number'],
    ['45 50', 'not_a_number'],
    ['..5', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1.250.50', 'not_a_number'],
    ['€45.50', 'other_currency'],
    ['CA$45.50', 'other_currency'],
    ["CHF 1'250.00", 'other_currency'],
    ['￥8000', 'other_currency'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseAmount(text, USD_FORMAT)).toEqual({isValid: false, error});
  });

  it.each(['8000.5', '8,00'])(
    'rejects %j for a currency without decimals',
    text => {
      expect(parseAmount(text, getFormat('en-US', 'JPY'))).toEqual({
        isValid: false,
        error: 'too_many_decimals',
      });
    },
  );

  it.each([
    ['-0', {amountMinor: 0}],
    ['−$1,180.00', {amountMinor: -118_000}],
    ['10,000,000,000.00', {amountMinor: 1e12}],
    ['10,000,000,000.01', {error: 'too_large'}],
  ])('reads %j in a signed range as %j', (text, expectedResult) => {
    expect(parseAmount(text, USD_FORMAT, SIGNED_RANGE)).toMatchObject(
      expectedResult,
    );
  });

  it('reads back every amount that formatAmountInput writes', () => {
    fc.assert(
      fc.property(
        fc.integer({min: -1e12, max: 1e12}),
        fc.constantFrom(...LOCALES),
        fc.constantFrom('USD', 'JPY'),
        (amountMinor, locale, currency) => {
          const format = getFormat(locale, currency);
          const text = formatAmountInput(amountMinor, format);

          expect(parseAmount(text, format, SIGNED_RANGE)).toMatchObject({
            amountMinor,
          });
        },
      ),
      {seed: 1},
    );
  });
});

test.each([
  ['0', 'USD', true],
  ['0.0', 'USD', true],
  ['.', 'USD', true],
  ['8,0', 'JPY', true],
  ['0.00', 'USD', false],
  ['45.505', 'USD', false],
  ['45.50', 'JPY', false],
])('isPartialAmount(%j) in %s is %s', (text, currency, expectedResult) => {
  expect(isPartialAmount(text, getFormat('en-US', currency))).toBe(
    expectedResult,
  );
});
