import type {Category, Student} from '../../types/api.generated';
import {convertToAsciiDigit} from '../money';
import {isAllocatedTo} from '../students/studentRecords';
import {removeCaseAndAccents} from '../text';
import type {LocalTransaction} from '../transactions/transactionView';

/** The records whose names a search matches. Each list is undefined until it has loaded. */
export interface SearchedRecords {
  categories?: Category[];
  students?: Student[];
}

const TRANSACTION_NUMBER = /^[#＃]\s*(\d+)$/;
/** Whitespace, signs and currency symbols before or after an amount. */
const AMOUNT_AFFIXES = /^[\s+\-−$€£¥￥₹₩₪₫₦₱₴₺₽฿]+|[\s+\-−$€£¥￥₹₩₪₫₦₱₴₺₽฿]+$/g;
/**
 * Captures the integer part and the fraction. A fraction has at most two
 * digits, so a separator before three digits is a group separator.
 */
const AMOUNT = /^(\d*|(?:\d*[.,٬'’ \u00a0\u202f])+\d{3})(?:[.,٫](\d{0,2}))?$/;

function convertToAsciiDigits(text: string): string {
  return Array.from(text, convertToAsciiDigit).join('');
}

export function matchesNumber(
  {number}: LocalTransaction,
  query: string,
): boolean {
  const match = TRANSACTION_NUMBER.exec(convertToAsciiDigits(query));
  return match !== null && Number(match[1]) === number;
}

/** Whether each word of `query` is part of one of `texts`. */
export function matchesWords(texts: string[], query: string): boolean {
  const normalizedTexts = texts.map(removeCaseAndAccents);
  const words = query.split(/\s+/).map(removeCaseAndAccents).filter(Boolean);
  return (
    words.length > 0 &&
    words.every(word => normalizedTexts.some(text => text.includes(word)))
  );
}

/** Compares hundredths of the major unit, so `45.00` matches both 45.00 USD and 45 JPY. */
function matchesAmount(transaction: LocalTransaction, query: string): boolean {
  const match = AMOUNT.exec(
    convertToAsciiDigits(query).replace(AMOUNT_AFFIXES, ''),
  );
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
  {categories, students = []}: SearchedRecords,
): boolean {
  const category = categories?.find(({id}) => id === transaction.category_id);
  const studentNames = students
    .filter(({id}) => isAllocatedTo(transaction, id))
    .map(({name}) => name);
  return (
    matchesWords(
      [transaction.description ?? '', category?.name ?? '', ...studentNames],
      query,
    ) ||
    matchesAmount(transaction, query) ||
    matchesNumber(transaction, query)
  );
}
