import fc from 'fast-check';
import {formatAmountInput, MAX_AMOUNT_MINOR, parseAmount} from './money';

describe('parseAmount', () => {
  it.each([
    ['45.50', 4550],
    ['45,50', 4550],
    ['45.5', 4550],
    ['19.99', 1999],
    ['45', 4500],
    ['45.', 4500],
    ['.5', 50],
    [' $45.50 ', 4550],
    ['45,50 €', 4550],
    ['2,450.75', 245075],
    ['2.450,75', 245075],
    ['1,00,000.50', 10000050],
    ['1,000,000', 100000000],
    ['４５．５０', 4550],
  ])('reads %j as %i minor units', (text, amountMinor) => {
    expect(parseAmount(text, 2)).toEqual({isValid: true, amountMinor});
  });

  it.each([
    'fr-FR',
    'de-CH',
    'sv-SE',
    'ar-EG',
    'fa-IR',
    'bn-BD',
    'mr-IN',
    'my',
  ])('reads the grouping and digits of %s', locale => {
    const text = new Intl.NumberFormat(locale).format(2450.75);

    expect(parseAmount(text, 2)).toEqual({isValid: true, amountMinor: 245075});
  });

  it.each([
    ['', 'empty'],
    ['0', 'not_positive'],
    ['0.00', 'not_positive'],
    ['-5', 'not_positive'],
    ['45.505', 'ambiguous_separator'],
    ['1,250', 'ambiguous_separator'],
    ['0.505', 'too_many_decimals'],
    ['1,250.505', 'too_many_decimals'],
    ['1000000.01', 'too_large'],
    ['1e3', 'not_a_number'],
    ['45 50', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1.250.50', 'not_a_number'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseAmount(text, 2)).toEqual({isValid: false, error});
  });

  it('reads whole units for a currency without decimals', () => {
    expect(parseAmount('8000', 0)).toEqual({isValid: true, amountMinor: 8000});
  });

  it('rejects a fraction for a currency without decimals', () => {
    expect(parseAmount('8000.5', 0)).toEqual({
      isValid: false,
      error: 'too_many_decimals',
    });
  });

  it('reads back every amount that formatAmountInput writes', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: MAX_AMOUNT_MINOR}),
        fc.constantFrom(0, 2),
        (amountMinor, exponent) => {
          const text = formatAmountInput(amountMinor, exponent);

          expect(parseAmount(text, exponent)).toEqual({
            isValid: true,
            amountMinor,
          });
        },
      ),
      {seed: 1},
    );
  });
});
