import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
  ParsedValues,
> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, ParsedValues>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** A `TextField` bound to react-hook-form, so that a keystroke re-renders only this field. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
  ParsedValues,
>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Name, ParsedValues>) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name, rules});
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
