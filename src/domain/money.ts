export const MAX_AMOUNT_MINOR = 100_000_000;

/** Satisfied by every API record that holds amounts. */
export interface CurrencyUnit {
  currency: string;
  currency_exponent: number;
}

export type AmountError =
  | 'empty'
  | 'not_a_number'
  | 'not_positive'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'too_large';

export type ParsedAmount =
  {isValid: true; amountMinor: number} | {isValid: false; error: AmountError};

/** Zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai, Tibetan, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0xff10,
];
const SURROUNDING_CURRENCY_SYMBOL = /^[$£¥\u20a0-\u20c0]|[$£¥\u20a0-\u20c0]$/g;
/** `1,250` is 1250 in one locale and 1.25 in another. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
/**
 * Captures the integer part, the group separator, the decimal separator and
 * the fraction. Inner groups of two digits are Indian grouping.
 */
const AMOUNT = /^(\d*|[1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;

export function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Reduces every locale's digits and separators to ASCII digits, `.`, `,` and space. */
function normalizeAmountText(text: string): string {
  return Array.from(text.trim(), convertToAsciiDigit)
    .join('')
    .replace(SURROUNDING_CURRENCY_SYMBOL, '')
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[\s'’٬]/g, ' ')
    .trim();
}

function rejectAmount(error: AmountError): ParsedAmount {
  return {isValid: false, error};
}

/** Converts typed text to minor units without floating-point arithmetic, in any locale. */
export function parseAmount(text: string, exponent: number): ParsedAmount {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') {
    return rejectAmount('empty');
  }
  if (/^[-−]/.test(normalizedText)) {
    return rejectAmount('not_positive');
  }
  if (AMBIGUOUS_AMOUNT.test(normalizedText)) {
    return rejectAmount('ambiguous_separator');
  }

  const match = AMOUNT.exec(normalizedText);
  if (!match) {
    return rejectAmount('not_a_number');
  }
  const [, integer = '', groupSeparator, decimalSeparator, fraction = ''] =
    match;
  if (groupSeparator && groupSeparator === decimalSeparator) {
    return rejectAmount('not_a_number');
  }
  if (fraction.length > exponent) {
    return rejectAmount('too_many_decimals');
  }

  const amountMinor = Number(
    integer.replace(/\D/g, '') + fraction.padEnd(exponent, '0'),
  );
  if (amountMinor === 0) {
    return rejectAmount('not_positive');
  }
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return rejectAmount('too_large');
  }
  return {isValid: true, amountMinor};
}

/** Returns the text that `parseAmount` reads back as `amountMinor`. */
export function formatAmountInput(
  amountMinor: number,
  exponent: number,
): string {
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return exponent === 0
    ? digits
    : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}
