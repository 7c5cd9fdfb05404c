import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {formatCalendarDate, parseCalendarDate} from '../../../domain/dates';
import type {DatePickerProps} from '../../views';
import {logger} from '../logger';

/** Opens the dialog imperatively: the library's component resets the selection whenever a callback changes. */
export function AndroidDatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(date),
      minimumDate: parseCalendarDate(minimumDate),
      maximumDate: parseCalendarDate(maximumDate),
      onValueChange: (_event, value) => handleSelect(formatCalendarDate(value)),
      onDismiss: () => handleDismiss(),
      onError: error => {
        logger.logError('DateTimePickerAndroid.open failed', error);
        handleDismiss();
      },
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date, minimumDate, maximumDate]);

  return null;
}
