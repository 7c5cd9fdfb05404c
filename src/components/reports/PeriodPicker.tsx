import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getPeriodRange} from '../../domain/periods';
import {
  changePeriodLength,
  getAdjacentPeriod,
  type PeriodSelection,
} from '../../domain/reports/periodSelection';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import {useSchoolCalendar} from '../../i18n/useSchoolCalendar';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {useChangeAnnouncement} from '../feedback/useAnnouncement';
import {SegmentedControl} from '../forms/SegmentedControl';

const PERIODS = ['day', 'week', 'month', 'year'] as const;

export interface PeriodPickerProps {
  selection: PeriodSelection;
  closedThroughDate: string | null;
  onSelectPeriod: (selection: PeriodSelection) => void;
}

export function PeriodLengthPicker({
  selection,
  onSelectPeriod,
}: Omit<PeriodPickerProps, 'closedThroughDate'>) {
  const {t} = useTranslation();
  const calendar = useSchoolCalendar();
  return (
    <SegmentedControl
      label={t('reports.period')}
      options={PERIODS.map(value => ({
        value,
        label: t(`reports.periods.${value}`),
      }))}
      value={selection.period}
      onChange={period =>
        onSelectPeriod(changePeriodLength(selection, period, calendar))
      }
    />
  );
}

/** A full-width header bar with the selected period between arrows. */
export function PeriodPicker({
  selection,
  closedThroughDate,
  onSelectPeriod,
}: PeriodPickerProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatters = useFormatters();
  const calendar = useSchoolCalendar();
  const range = getPeriodRange(
    selection.period,
    selection.date,
    calendar.fiscalYearStartMonth,
  );
  const title = formatDateRange(range, formatters);
  useChangeAnnouncement(title);

  function renderArrow(direction: 'previous' | 'next') {
    const isNext = direction === 'next';
    const target = getAdjacentPeriod(selection, isNext ? 1 : -1, calendar);
    return (
      <IconButton
        icon={isNext ? 'chevron-right' : 'chevron-left'}
        label={t(`reports.${direction}.${selection.period}`)}
        color="onHeader"
        isDisabled={target === null}
        onPress={() => onSelectPeriod(target ?? selection)}
      />
    );
  }

  return (
    <View style={[styles.row, {backgroundColor: colors.header}]}>
      {renderArrow('previous')}
      <View accessible style={styles.titles}>
        <AppText
          testID="report-period"
          variant="bodyStrong"
          color="onHeader"
          isCentered>
          {title}
        </AppText>
        {closedThroughDate !== null &&
          isInClosedPeriod(range.from, closedThroughDate) && (
            <View style={styles.closedIndicator}>
              <Icon
                name="lock-outline"
                color={colors.onHeaderMuted}
                size={13}
              />
              <AppText
                variant="badge"
                color="onHeaderMuted"
                style={styles.closedText}>
                {isInClosedPeriod(range.to, closedThroughDate)
                  ? t('reports.closed')
                  : t('reports.closedThrough', {
                      date: formatters.formatShortDate(closedThroughDate),
                    })}
              </AppText>
            </View>
          )}
      </View>
      {renderArrow('next')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingBottom: 4,
  },
  titles: {flex: 1, alignItems: 'center'},
  closedIndicator: {flexDirection: 'row', alignItems: 'center', gap: 4},
  closedText: {flexShrink: 1},
});
