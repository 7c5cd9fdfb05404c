import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/common/Button';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {formatCalendarDate, parseCalendarDate} from '../../../domain/dates';
import {useAppTheme} from '../../../styles/theme';
import type {DatePickerProps} from '../../views';

/** The calendar also reports a change while its month wheel turns, so a button confirms the date. */
export function IosDatePicker(props: DatePickerProps) {
  const {t} = useTranslation();
  const theme = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(props.date);

  return (
    <BottomSheet
      title={props.title}
      onDismiss={props.onDismiss}
      footer={
        <Button
          label={t('datePicker.confirm')}
          onPress={() => props.onSelect(selectedDate)}
        />
      }>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(selectedDate)}
        minimumDate={parseCalendarDate(props.minimumDate)}
        maximumDate={parseCalendarDate(props.maximumDate)}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, value) =>
          setSelectedDate(formatCalendarDate(value))
        }
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
