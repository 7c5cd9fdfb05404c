import {useState, type ComponentType} from 'react';
import {Keyboard} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import {SelectField} from '../forms/SelectField';
import {OptionSheet, type SheetOption} from '../sheets/OptionSheet';

interface PickerFieldProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function OptionField({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps & {options: SheetOption<string>[]}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={selectedOption?.title ?? ''}
        icon={selectedOption?.icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface BoundedDateFieldProps
  extends
    PickerFieldProps,
    Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  DatePicker: ComponentType<DatePickerProps>;
}

export function BoundedDateField({
  value,
  minimumDate,
  maximumDate,
  DatePicker,
  onChange,
  ...fieldProps
}: BoundedDateFieldProps) {
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-blank-outline"
        value={formatDate(value, 'full')}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          date={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
