import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {parseAmount} from '../../domain/amountText';
import {useFormatters} from '../../i18n/formatters';
import {AmountInput, type AmountInputProps} from './AmountInput';

interface FormAmountInputProps<Values extends FieldValues> extends Omit<
  AmountInputProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  requiredMessage: string;
  /** Whether a form with `values` is valid without the amount. */
  isOptional?: (values: Values) => boolean;
}

/** An `AmountInput` bound to react-hook-form, which it blocks until the amount is valid. */
export function FormAmountInput<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  isOptional,
  ...inputProps
}: FormAmountInputProps<Values>) {
  const format = useFormatters().getAmountFormat(inputProps.currencyUnit);
  const validate = (text: string, values: Values) =>
    parseAmount(text, format, inputProps.range).isValid ||
    isOptional?.(values) ||
    requiredMessage;
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name, rules: {validate}});
  return (
    <AmountInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
