import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button, Text, useTheme} from 'react-native-paper';
import {IconButton} from '../../../src/components/common/IconButton';
import type {DatePickerProps} from '../../../src/platform/views';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const CELL_SIZE = 44;
const MAX_WEEK_COUNT = 6;

/** A calendar dialog modelled on Android's. Days are labelled like "1 October 2026". */
export function DatePicker(props: DatePickerProps) {
  const {title, date, minimumDate, maximumDate, onSelect, onDismiss} = props;
  const {colors} = useTheme();
  const [monthStart, setMonthStart] = useState(startOfMonth(parseISO(date)));
  const monthEnd = endOfMonth(monthStart);

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.backdrop, {backgroundColor: colors.backdrop}]}>
        <View style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <View style={styles.header}>
            <IconButton
              icon="chevron-left"
              label="Previous month"
              isDisabled={monthStart <= parseISO(minimumDate)}
              onPress={() => setMonthStart(addMonths(monthStart, -1))}
            />
            <Text role="heading" variant="titleMedium">
              {format(monthStart, 'MMMM yyyy')}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next month"
              isDisabled={monthEnd >= parseISO(maximumDate)}
              onPress={() => setMonthStart(addMonths(monthStart, 1))}
            />
          </View>
          <View style={styles.grid}>
            {WEEKDAY_LABELS.map(label => (
              <View key={label} style={styles.cell}>
                <Text style={{color: colors.onSurfaceVariant}}>{label}</Text>
              </View>
            ))}
            <View style={{width: (getISODay(monthStart) - 1) * CELL_SIZE}} />
            {eachDayOfInterval({start: monthStart, end: monthEnd}).map(day => {
              const isoDate = format(day, 'yyyy-MM-dd');
              return (
                <DayButton
                  key={isoDate}
                  day={day}
                  isSelected={isoDate === date}
                  isDisabled={isoDate < minimumDate || isoDate > maximumDate}
                  onPress={() => onSelect(isoDate)}
                />
              );
            })}
          </View>
          <Button style={styles.cancelButton} onPress={onDismiss}>
            Cancel
          </Button>
        </View>
      </View>
    </Modal>
  );
}

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({day, isSelected, isDisabled, onPress}: DayButtonProps) {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={format(day, 'd MMMM yyyy')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && {backgroundColor: colors.primary},
        isDisabled && styles.disabledCell,
      ]}>
      <Text style={isSelected && {color: colors.onPrimary}}>
        {day.getDate()}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {borderRadius: 20, paddingHorizontal: 6, paddingVertical: 12},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    width: CELL_SIZE * WEEKDAY_LABELS.length,
    height: CELL_SIZE * (MAX_WEEK_COUNT + 1),
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: CELL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabledCell: {opacity: 0.3},
  cancelButton: {alignSelf: 'flex-end', marginRight: 6},
});
