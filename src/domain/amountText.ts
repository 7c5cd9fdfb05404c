import {convertToAsciiDigit, MAX_AMOUNT_MINOR} from './money';

/** How amounts in one currency are written on this device. */
export interface AmountFormat {
  exponent: number;
  decimalSeparator: string;
  groupSeparator: string;
  /** The symbols and codes that denote the currency. */
  currencySymbols: string[];
}

/** Both bounds are inclusive. A `minimumMinor` of 0 allows zero, and a negative one a minus sign. */
export interface AmountRange {
  minimumMinor: number;
  maximumMinor: number;
}

export const TRANSACTION_AMOUNT_RANGE: AmountRange = {
  minimumMinor: 1,
  maximumMinor: MAX_AMOUNT_MINOR,
};

export type AmountError =
  | 'empty'
  | 'not_a_number'
  | 'other_currency'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'too_small'
  | 'too_large';

export type ParsedAmount =
  | {
      isValid: true;
      amountMinor: number;
      /** Whether a single separator before three digits was read as grouping. */
      isGroupingInferred: boolean;
    }
  | {isValid: false; error: AmountError};

/** Direction marks and zero-width characters, which copied amounts contain. */
const INVISIBLE_CHARACTERS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** The dash in `45.–` and `500/-`, which stands for a zero fraction. */
const ZERO_FRACTION_DASH = /(\d)[.,/]-+(?!\d)/;
/**
 * Captures the text before the number, the number and the text after it. A period after a letter
 * ends an abbreviation, so `Rs.50` is 50 and `$.50` is 0.50.
 */
const AFFIXED_NUMBER =
  /^(\D*[^\d $£¥\u20a0-\u20c0.,+-]\.|\D*?)([.,]*\d(?:[\d., ]*\d)?[.,]*)(\D*)$/;
/** An affix that is a typing error rather than a currency: punctuation or one lower-case letter. */
const STRAY_AFFIX = /^(?:[a-z]|[!-#%-@]+)$/;
/** `1,250` is 1250 in one locale and 1.25 in another. */
const SINGLE_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;
/**
 * Captures the integer part, the group separator, the decimal separator and
 * the fraction. Inner groups of two digits are Indian grouping.
 */
const NUMBER = /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3}|\d*)(?:([.,])(\d*))?$/;
/** One of these makes a partly typed amount valid: `0.0` or `8,0`. */
const COMPLETIONS = ['1', '11', '111'];

/** Reduces every locale's digits, separators and minus signs to ASCII. */
function normalizeText(text: string): string {
  return Array.from(text.normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/[\s'’٬]/g, ' ')
    .trim();
}

/** Returns null unless `text` contains exactly one number. */
function splitAmountText(text: string) {
  const match = AFFIXED_NUMBER.exec(
    normalizeText(text).replace(ZERO_FRACTION_DASH, '$1'),
  );
  if (!match) {
    return null;
  }
  const [, prefix = '', numberText = '', suffix = ''] = match;
  return {
    numberText,
    isNegative: prefix.includes('-'),
    affixes: [prefix.replace(/[+-]/, '').trim(), suffix.trim()].filter(Boolean),
  };
}

/** Returns the text on either side of the number, such as a currency symbol. */
export function listAmountAffixes(text: string): string[] {
  return splitAmountText(text)?.affixes ?? [];
}

/** Returns the first affix of `text` that does not denote the currency of `format`. */
export function findUnknownAffix(
  text: string,
  {currencySymbols}: AmountFormat,
): string | undefined {
  const toKey = (symbol: string) =>
    normalizeText(symbol).replace(/[. ]/g, '').toUpperCase();
  const knownKeys = currencySymbols.map(toKey);
  return listAmountAffixes(text).find(
    affix => !knownKeys.includes(toKey(affix)),
  );
}

function rejectAmount(error: AmountError): ParsedAmount {
  return {isValid: false, error};
}

function parseUnsignedNumber(
  numberText: string,
  format: AmountFormat,
): ParsedAmount {
  const {exponent} = format;
  const singleSeparator = SINGLE_SEPARATOR.exec(numberText)?.[1];
  if (
    singleSeparator &&
    exponent > 0 &&
    singleSeparator !== normalizeText(format.groupSeparator)
  ) {
    return rejectAmount('ambiguous_separator');
  }

  const match = NUMBER.exec(numberText);
  if (!match) {
    return rejectAmount('not_a_number');
  }
  const [, integer = '', groupSeparator, decimalSeparator, fraction = ''] =
    match;
  if (groupSeparator && groupSeparator === decimalSeparator) {
    return rejectAmount('not_a_number');
  }
  // Banks write `Rp5.000.000,00` although the currency has no decimals. `8,00` may be a typo.
  const decimals = groupSeparator && fraction === '00' ? '' : fraction;
  if (decimals.length > exponent) {
    return rejectAmount('too_many_decimals');
  }
  return {
    isValid: true,
    amountMinor: Number(
      integer.replace(/\D/g, '') + decimals.padEnd(exponent, '0'),
    ),
    isGroupingInferred: singleSeparator !== undefined,
  };
}

/** Converts typed or pasted text to minor units without floating-point arithmetic. */
export function parseAmount(
  text: string,
  format: AmountFormat,
  range = TRANSACTION_AMOUNT_RANGE,
): ParsedAmount {
  const parts = splitAmountText(text);
  if (!parts) {
    return rejectAmount(normalizeText(text) === '' ? 'empty' : 'not_a_number');
  }
  const unknownAffix = findUnknownAffix(text, format);
  if (unknownAffix !== undefined) {
    return rejectAmount(
      STRAY_AFFIX.test(unknownAffix) ? 'not_a_number' : 'other_currency',
    );
  }
  const magnitude = parseUnsignedNumber(parts.numberText, format);
  if (!magnitude.isValid) {
    return magnitude;
  }

  // Subtraction, unlike negation, never gives -0.
  const amountMinor = parts.isNegative
    ? 0 - magnitude.amountMinor
    : magnitude.amountMinor;
  if (amountMinor < range.minimumMinor) {
    return rejectAmount('too_small');
  }
  if (amountMinor > range.maximumMinor) {
    return rejectAmount('too_large');
  }
  return {...magnitude, amountMinor};
}

/** Like `parseAmount`, for text that a form has already validated. */
export function requireAmountMinor(
  text: string,
  format: AmountFormat,
  range = TRANSACTION_AMOUNT_RANGE,
): number {
  const amount = parseAmount(text, format, range);
  if (!amount.isValid) {
    throw new Error(`text "${text}" is not a valid amount: ${amount.error}`);
  }
  return amount.amountMinor;
}

/** Whether more digits would make `text` valid, as with the first `0` of `0.50`. */
export function isPartialAmount(
  text: string,
  format: AmountFormat,
  range = TRANSACTION_AMOUNT_RANGE,
): boolean {
  // `45.50` yen is more likely a fraction than the start of `45.500`.
  const isUnsupportedFraction =
    format.exponent === 0 && text.includes(format.decimalSeparator);
  return (
    !isUnsupportedFraction &&
    COMPLETIONS.some(
      digits => parseAmount(text + digits, format, range).isValid,
    )
  );
}

/** Returns the text that `parseAmount` reads back as `amountMinor`. */
export function formatAmountInput(
  amountMinor: number,
  {
    exponent,
    decimalSeparator,
  }: Pick<AmountFormat, 'exponent' | 'decimalSeparator'>,
): string {
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  return exponent === 0
    ? sign + digits
    : sign +
        digits.slice(0, -exponent) +
        decimalSeparator +
        digits.slice(-exponent);
}
