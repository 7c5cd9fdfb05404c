import {useTranslation} from 'react-i18next';
import {
  TRANSACTION_AMOUNT_RANGE,
  type AmountRange,
} from '../../domain/amountText';
import type {CurrencyUnit} from '../../domain/money';
import {TextField, type TextFieldProps} from './TextField';
import {useAmountInput} from './useAmountInput';

const MINUS_SIGN = /^\s*[-−]/;

export interface AmountInputProps extends Omit<
  TextFieldProps,
  'prefix' | 'button' | 'onFocus' | 'onBlur'
> {
  value: string;
  onChangeText: (text: string) => void;
  currencyUnit: CurrencyUnit;
  /** A negative minimum adds a button for the sign, which the decimal keypad lacks. */
  range?: AmountRange;
}

/** A boxed amount field. Its own message about `value` takes precedence over `error` and `hint`. */
export function AmountInput({
  currencyUnit,
  range = TRANSACTION_AMOUNT_RANGE,
  ...fieldProps
}: AmountInputProps) {
  const {t} = useTranslation();
  const {value, onChangeText} = fieldProps;
  const {prefix, error, hint, inputProps} = useAmountInput(
    value,
    currencyUnit,
    range,
  );
  const signButton = {
    icon: 'plus-minus-variant',
    label: t('amountInput.changeSign', {label: fieldProps.label}),
    onPress: () =>
      onChangeText(
        MINUS_SIGN.test(value) ? value.replace(MINUS_SIGN, '') : `-${value}`,
      ),
  } as const;

  return (
    <TextField
      selectTextOnFocus
      {...inputProps}
      {...fieldProps}
      prefix={prefix}
      button={range.minimumMinor < 0 ? signButton : undefined}
      error={error ?? fieldProps.error}
      hint={hint ?? fieldProps.hint}
    />
  );
}
