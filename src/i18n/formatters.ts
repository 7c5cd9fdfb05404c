import {t} from 'i18next';
import {createContext, useContext} from 'react';
import type {AmountFormat} from '../domain/amountText';
import {listCurrencySymbols} from '../domain/currencySymbols';
import {formatCalendarDate, getDeviceToday, shiftDate} from '../domain/dates';
import {convertToAsciiDigit, type CurrencyUnit} from '../domain/money';
import {JANUARY} from '../domain/periods';
import type {TransactionType} from '../types/api.generated';

const MINUS_SIGN = '−';

const DATE_STYLES = {
  /** Jan 8 */
  dayMonth: {month: 'short', day: 'numeric'},
  /** Jan 8, 2027 */
  dayMonthYear: {month: 'short', day: 'numeric', year: 'numeric'},
  /** Fri, Jan 8 */
  weekdayDayMonth: {weekday: 'short', month: 'short', day: 'numeric'},
  /** Fri, Jan 8, 2027 */
  full: {weekday: 'short', month: 'short', day: 'numeric', year: 'numeric'},
  /** Fri */
  weekday: {weekday: 'short'},
  /** January */
  month: {month: 'long'},
  /** Jan */
  shortMonth: {month: 'short'},
  /** Jan 2027 */
  shortMonthYear: {month: 'short', year: 'numeric'},
  /** J */
  monthInitial: {month: 'narrow'},
  /** January 2027 */
  monthYear: {month: 'long', year: 'numeric'},
  /** 9:12 AM */
  time: {hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Constructing an `Intl` formatter is slow on Hermes, so each is constructed once. */
function getCached<Value>(
  cache: Map<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

function createMoneyFormatters(locale: string) {
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const zeroDigit = (0).toLocaleString(locale);

  function formatMoney(
    amountMinor: number,
    {currency, currency_exponent: exponent}: CurrencyUnit,
  ): string {
    const numberFormat = getCached(
      numberFormats,
      `${currency}/${exponent}`,
      () =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: exponent,
          maximumFractionDigits: exponent,
        }),
    );
    const sign = amountMinor < 0 ? MINUS_SIGN : '';
    return sign + numberFormat.format(Math.abs(amountMinor) / 10 ** exponent);
  }

  /** Prefixes income with a plus sign and an expense with a minus sign. */
  function formatTransactionAmount(
    transaction: CurrencyUnit & {type: TransactionType; amount_minor: number},
  ): string {
    const sign = transaction.type === 'income' ? '+' : MINUS_SIGN;
    return sign + formatMoney(transaction.amount_minor, transaction);
  }

  /** Removes the digit from a formatted zero, because Hermes on iOS lacks `formatToParts`. */
  function getCurrencySymbol(currency: string): string {
    return formatMoney(0, {currency, currency_exponent: 0})
      .replace(zeroDigit, '')
      .trim();
  }

  return {formatMoney, formatTransactionAmount, getCurrencySymbol};
}

/** English has the symbols that are used internationally, such as CA$ and R$. */
const englishMoneyFormatters = createMoneyFormatters('en-US');

function createAmountFormatters(locale: string) {
  const moneyFormatters = createMoneyFormatters(locale);
  // Hermes on iOS lacks `formatToParts`.
  const [groupSeparator = ',', decimalSeparator = '.'] = Array.from(
    (12_345.6).toLocaleString(locale),
    convertToAsciiDigit,
  ).filter(character => !/\d/.test(character));

  function getAmountFormat({
    currency,
    currency_exponent,
  }: CurrencyUnit): AmountFormat {
    return {
      exponent: currency_exponent,
      decimalSeparator,
      groupSeparator,
      currencySymbols: [
        ...listCurrencySymbols(currency),
        moneyFormatters.getCurrencySymbol(currency),
        englishMoneyFormatters.getCurrencySymbol(currency),
      ],
    };
  }

  return {...moneyFormatters, decimalSeparator, getAmountFormat};
}

function createDateFormatters(locale: string, today: string) {
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInUtc(time: number, style: DateStyle): string {
    return getCached(
      dateFormats,
      style,
      () =>
        new Intl.DateTimeFormat(locale, {
          ...DATE_STYLES[style],
          // Periods are Gregorian, whereas fa-IR and th-TH default to other calendars.
          calendar: 'gregory',
          timeZone: 'UTC',
        }),
    ).format(time);
  }

  /** Parses and formats in the same fixed time zone, so the device's cannot shift the day. */
  function formatDate(date: string, style: DateStyle): string {
    return formatInUtc(Date.parse(`${date}T00:00:00Z`), style);
  }

  function formatTimeAtOffset(time: number, utcOffsetSeconds: number): string {
    return formatInUtc(time + utcOffsetSeconds * 1000, 'time');
  }

  /** Returns "Jan 8", with the year unless it is the current one. */
  function formatShortDate(date: string): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  }

  /** Returns "Today", "Yesterday", "Tomorrow" or the short date. */
  function formatRelativeDate(date: string): string {
    switch (date) {
      case today:
        return t('common.today');
      case shiftDate(today, -1):
        return t('common.yesterday');
      case shiftDate(today, 1):
        return t('common.tomorrow');
      default:
        return formatShortDate(date);
    }
  }

  /** Returns "Jan 6, 9:12 AM", in the device's time zone. */
  function formatTimestamp(timestamp: string): string {
    const instant = new Date(timestamp);
    const time = instant.toLocaleTimeString(locale, DATE_STYLES.time);
    return `${formatShortDate(formatCalendarDate(instant))}, ${time}`;
  }

  return {
    formatDate,
    formatShortDate,
    formatRelativeDate,
    formatTimestamp,
    formatTimeAtOffset,
  };
}

/** `today` is the school's current date, which date labels are relative to. */
export function createFormatters(
  locale: string,
  today: string,
  fiscalYearStartMonth = JANUARY,
) {
  return {
    locale,
    today,
    fiscalYearStartMonth,
    ...createAmountFormatters(locale),
    ...createDateFormatters(locale, today),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const FormattersContext = createContext(
  createFormatters('en-US', getDeviceToday()),
);

/** Formats amounts and dates in the device's locale. */
export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
