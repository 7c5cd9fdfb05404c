import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {EARLIEST_DATE, shiftDate} from '../../domain/dates';
import {
  FREQUENCIES,
  isEndBeforeNextDate,
  LATEST_SCHEDULE_DATE,
  type ScheduleInputs,
} from '../../domain/recurring/schedule';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import {TextLink} from '../common/TextLink';
import {SelectField} from '../forms/SelectField';
import {OptionSheet} from '../sheets/OptionSheet';
import {FREQUENCY_ICONS} from './frequencyIcons';

interface ScheduleFieldsProps {
  schedule: ScheduleInputs;
  /** Only a new schedule can start on or before today. */
  isNew: boolean;
  DatePicker: ComponentType<DatePickerProps>;
  onChange: (schedule: ScheduleInputs) => void;
}

export function ScheduleFields({
  schedule,
  isNew,
  DatePicker,
  onChange,
}: ScheduleFieldsProps) {
  const {t} = useTranslation();
  const {formatDate, formatShortDate, today} = useFormatters();
  const [openField, setOpenField] = useState<keyof ScheduleInputs | null>(null);
  const {frequency, nextDate, endDate} = schedule;
  const nextDateLabel = isNew
    ? t('recurringForm.firstDate')
    : t('recurringForm.nextDate');
  const isEndTooEarly = isEndBeforeNextDate(schedule);
  const closePicker = () => setOpenField(null);

  function openPicker(field: keyof ScheduleInputs) {
    Keyboard.dismiss();
    setOpenField(field);
  }

  function changeSchedule(changes: Partial<ScheduleInputs>) {
    closePicker();
    onChange({...schedule, ...changes});
  }

  return (
    <>
      <SelectField
        label={t('recurringForm.frequency')}
        icon="calendar-sync-outline"
        value={t(`frequencies.${frequency}`)}
        onPress={() => openPicker('frequency')}
      />
      <SelectField
        label={nextDateLabel}
        icon="calendar-start-outline"
        value={formatDate(nextDate, 'full')}
        onPress={() => openPicker('nextDate')}
      />
      <SelectField
        label={t('recurringForm.endDate')}
        icon="calendar-end-outline"
        value={
          endDate ? formatDate(endDate, 'full') : t('recurringForm.noEndDate')
        }
        error={
          isEndTooEarly
            ? t('recurringForm.endTooEarly', {date: formatShortDate(nextDate)})
            : undefined
        }
        onPress={() => openPicker('endDate')}
      />
      {endDate !== null && (
        <TextLink
          label={t('recurringForm.removeEndDate')}
          onPress={() => changeSchedule({endDate: null})}
          style={styles.link}
        />
      )}
      {openField === 'frequency' && (
        <OptionSheet
          title={t('recurringForm.frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            title: t(`frequencies.${value}`),
            icon: FREQUENCY_ICONS[value],
          }))}
          selectedValue={frequency}
          onSelect={value => changeSchedule({frequency: value})}
          onDismiss={closePicker}
        />
      )}
      {openField === 'nextDate' && (
        <DatePicker
          title={nextDateLabel}
          date={nextDate}
          minimumDate={isNew ? EARLIEST_DATE : shiftDate(today, 1)}
          maximumDate={LATEST_SCHEDULE_DATE}
          onSelect={date => changeSchedule({nextDate: date})}
          onDismiss={closePicker}
        />
      )}
      {openField === 'endDate' && (
        <DatePicker
          title={t('recurringForm.endDate')}
          date={endDate === null || isEndTooEarly ? nextDate : endDate}
          minimumDate={nextDate}
          maximumDate={LATEST_SCHEDULE_DATE}
          onSelect={date => changeSchedule({endDate: date})}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', marginVertical: -10},
});
