import {useWatch} from 'react-hook-form';
import {parseAmount} from '../../domain/amountText';
import type {CurrencyUnit} from '../../domain/money';
import {hasCurrencyChanged} from '../../domain/transactionForm/formFields';
import {useFormatters} from '../../i18n/formatters';
import type {FormControl} from './formControl';

export function useIsAmountValid(
  control: FormControl,
  currencyUnit: CurrencyUnit,
): boolean {
  const {getAmountFormat} = useFormatters();
  const fields = useWatch({control, name: 'fields'});
  return (
    parseAmount(fields.amountText, getAmountFormat(currencyUnit)).isValid &&
    !hasCurrencyChanged(fields, currencyUnit.currency)
  );
}
