import {useState} from 'react';
import {getFirstDate, getMonth} from '../../domain/students/months';
import {useFormatters} from '../../i18n/formatters';
import {Button} from '../common/Button';
import {SelectField} from '../forms/SelectField';
import {BottomSheet} from '../sheets/BottomSheet';
import {MonthGrid} from './MonthGrid';

interface MonthFieldProps {
  label: string;
  value: string | null;
  /** The name of the null value. Without it, the user cannot choose null. */
  emptyLabel?: string;
  hint?: string;
  error?: string;
  onChange: (month: string | null) => void;
}

export function MonthField({
  value,
  emptyLabel = '',
  onChange,
  ...fieldProps
}: MonthFieldProps) {
  const {formatDate, today} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectMonth(month: string | null) {
    setIsOpen(false);
    onChange(month);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-blank-outline"
        value={
          value ? formatDate(getFirstDate(value), 'monthYear') : emptyLabel
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={fieldProps.label}
          footer={
            emptyLabel ? (
              <Button
                label={emptyLabel}
                variant="outlined"
                onPress={() => selectMonth(null)}
              />
            ) : undefined
          }
          onDismiss={() => setIsOpen(false)}>
          <MonthGrid
            role="radio"
            initialMonth={value ?? getMonth(today)}
            selectedMonths={value ? [value] : []}
            onPress={selectMonth}
          />
        </BottomSheet>
      )}
    </>
  );
}
