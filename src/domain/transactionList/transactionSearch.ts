import {convertToAsciiDigit} from '../money';
import {removeCaseAndAccents} from '../text';
import type {LocalTransaction} from '../transactions/transactionView';

const TRANSACTION_NUMBER = /^[#＃]\s*(\d+)$/;
/** Whitespace, signs and currency symbols before or after an amount. */
const AMOUNT_AFFIXES = /^[\s+\-−$€£¥￥₹₩₪₫₦₱₴₺₽฿]+|[\s+\-−$€£¥￥₹₩₪₫₦₱₴₺₽฿]+$/g;
/**
 * Captures the integer part and the fraction. A fraction has at most two
 * digits, so a separator before three digits is a group separator.
 */
const AMOUNT = /^(\d*|(?:\d*[.,٬'’ \u00a0\u202f])+\d{3})(?:[.,٫](\d{0,2}))?$/;

function matchesNumber({number}: LocalTransaction, query: string): boolean {
  const match = TRANSACTION_NUMBER.exec(query);
  return match !== null && Number(match[1]) === number;
}

/** Compares hundredths of the major unit, so `45.00` matches both 45.00 USD and 45 JPY. */
function matchesAmount(transaction: LocalTransaction, query: string): boolean {
  const match = AMOUNT.exec(query.replace(AMOUNT_AFFIXES, ''));
  if (match === null) {
    return false;
  }
  const [, integer = '', fraction = ''] = match;
  return (
    Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0')) ===
    transaction.amount_minor * 10 ** (2 - transaction.currency_exponent)
  );
}

/** Implements the API's `q` parameter. e2e/api/search.spec.ts checks that it agrees with the server. */
export function matchesSearch(
  transaction: LocalTransaction,
  query: string,
): boolean {
  const description = removeCaseAndAccents(transaction.description ?? '');
  const text = removeCaseAndAccents(query);
  const asciiDigitQuery = Array.from(query, convertToAsciiDigit).join('');
  return (
    (text !== '' && description.includes(text)) ||
    matchesAmount(transaction, asciiDigitQuery) ||
    matchesNumber(transaction, asciiDigitQuery)
  );
}
