import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {EARLIEST_DATE} from '../../domain/dates';
import {shiftPeriod, type DateRange} from '../../domain/periods';
import {moveRangeBound} from '../../domain/transactionList/dateRanges';
import {useFormatters} from '../../i18n/formatters';
import {useToday} from '../../i18n/useToday';
import type {DatePickerProps} from '../../platform/views';
import {SelectField} from './SelectField';

/** The width, at font scale 1, below which the two fields stack. */
const MIN_FIELD_WIDTH = 160;
/** The current fiscal year may end in the next calendar year. */
const SELECTABLE_YEAR_OFFSET = 2;

interface DateRangeFieldsProps {
  range: DateRange;
  DatePicker: ComponentType<DatePickerProps>;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({
  range,
  DatePicker,
  onChange,
}: DateRangeFieldsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useToday();
  const {fontScale} = useWindowDimensions();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <View>
      <View style={styles.fields}>
        {(['from', 'to'] as const).map(bound => (
          <View
            key={bound}
            style={[styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>
            <SelectField
              label={t(`dateRanges.${bound}`)}
              value={formatDate(range[bound], 'dayMonthYear')}
              onPress={() => setEditedBound(bound)}
            />
          </View>
        ))}
      </View>
      {editedBound && (
        <DatePicker
          title={t(`dateRanges.${editedBound}`)}
          date={range[editedBound]}
          minimumDate={EARLIEST_DATE}
          maximumDate={shiftPeriod('year', today, SELECTABLE_YEAR_OFFSET)}
          onSelect={date => {
            setEditedBound(null);
            onChange(moveRangeBound(range, editedBound, date));
          }}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  field: {flexGrow: 1, flexShrink: 1},
});
