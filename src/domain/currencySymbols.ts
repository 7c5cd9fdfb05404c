import getLocalSymbol from 'currency-symbol-map';

/** Common spellings that neither `Intl` nor currency-symbol-map has. */
const INFORMAL_SYMBOLS: Partial<Record<string, string[]>> = {
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  INR: ['Rs'],
  JPY: ['円'],
  KRW: ['원'],
};

/** Returns the ways to write `currency` that depend on no locale: USD, $, US$ and USD$. */
export function listCurrencySymbols(currency: string): string[] {
  const symbol = getLocalSymbol(currency) ?? currency;
  return [
    currency,
    symbol,
    currency.slice(0, 2) + symbol,
    currency + symbol,
    ...(INFORMAL_SYMBOLS[currency] ?? []),
  ];
}
