import {useState} from 'react';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';

/** Keeps the currency that a form opened with. Send it as `expected_currency`. */
export function useFormCurrency(initialUnit: CurrencyUnit) {
  const [currencyUnit] = useState(initialUnit);
  return {currencyUnit, format: useFormatters().getAmountFormat(currencyUnit)};
}
