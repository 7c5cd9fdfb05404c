import {useState, type ComponentType} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  EARLIEST_DATE,
  getLatestTransactionDate,
  shiftDate,
} from '../../domain/dates';
import {useFormatters} from '../../i18n/formatters';
import {useToday} from '../../i18n/useToday';
import type {DatePickerProps} from '../../platform/views';
import {SelectField} from '../forms/SelectField';
import {ClosedPeriodNotice} from '../transactionDetail/ClosedPeriodNotice';
import type {FormControl} from './formControl';

interface DateFieldProps {
  control: FormControl;
  closedThroughDate: string | null;
  /** Tells the user what to do about a date in the closed period. */
  closedPeriodText: string;
  DatePicker: ComponentType<DatePickerProps>;
}

export function DateField({
  control,
  closedThroughDate,
  closedPeriodText,
  DatePicker,
}: DateFieldProps) {
  const {t} = useTranslation();
  const {formatDate, formatRelativeDate, formatShortDate} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: {value: date, onChange},
  } = useController({control, name: 'fields.date'});
  const today = useToday();
  const hasRelativeName =
    date >= shiftDate(today, -1) && date <= shiftDate(today, 1);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(selectedDate: string) {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <SelectField
        label={t('transactionForm.date')}
        isLabelHidden
        icon="calendar-blank-outline"
        value={
          hasRelativeName
            ? `${formatRelativeDate(date)}, ${formatShortDate(date)}`
            : formatDate(date, 'full')
        }
        onPress={openPicker}
      />
      <ClosedPeriodNotice
        date={date}
        closedThroughDate={closedThroughDate}
        helperText={closedPeriodText}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('transactionForm.date')}
          date={date}
          minimumDate={EARLIEST_DATE}
          maximumDate={getLatestTransactionDate(today)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
