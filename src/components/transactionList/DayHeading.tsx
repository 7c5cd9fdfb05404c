import {StyleSheet} from 'react-native';
import {shiftDate} from '../../domain/dates';
import {shiftPeriod} from '../../domain/periods';
import {useFormatters} from '../../i18n/formatters';
import {useToday} from '../../i18n/useToday';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';

export function DayHeading({date}: {date: string}) {
  const {formatDate, formatRelativeDate} = useFormatters();
  const today = useToday();
  const isRecent = date >= shiftDate(today, -1);
  const isCurrentYear = date >= shiftPeriod('year', today, 0);
  return (
    <AppText variant="section" role="heading" style={styles.heading}>
      {isRecent
        ? formatRelativeDate(date)
        : formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'full')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 12, paddingBottom: spacing.cardGap},
});
