import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isWholePeriod} from '../../domain/periods';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';
import type {Report} from '../../types/api.generated';
import {fontFamilies} from '../../styles/typography';
import {AppText} from '../common/AppText';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {HeaderCard} from '../layout/HeaderCard';
import {ReportTotal, TOTAL_NAMES} from './ReportTotal';

/** The mean width of an amount's characters in the `figure` text variant. */
const CHARACTER_WIDTH = 9.8;
/** The width of a column's label, in multiples of `CHARACTER_WIDTH`. */
const MIN_COLUMN_CHARACTERS = 7;
/** The screen's and the card's padding, and the gaps between the columns. */
const HORIZONTAL_INSET = 90;

export function ReportTotals({report}: {report: Report}) {
  const {formatMoney} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  // The previous amount approximates the length of the change.
  const characterCount = TOTAL_NAMES.reduce(
    (count, name) =>
      count +
      Math.max(
        formatMoney(report[`${name}_minor`], report).length,
        formatMoney(report.previous?.[`${name}_minor`] ?? 0, report).length,
        MIN_COLUMN_CHARACTERS,
      ),
    0,
  );
  const isStacked =
    characterCount * CHARACTER_WIDTH * fontScale > width - HORIZONTAL_INSET;

  return (
    <HeaderCard style={styles.card}>
      <View style={isStacked ? styles.stack : styles.columns}>
        {TOTAL_NAMES.map(name => (
          <ReportTotal
            key={name}
            name={name}
            report={report}
            isRow={isStacked}
          />
        ))}
      </View>
      {report.previous && <ComparisonNote report={report} />}
    </HeaderCard>
  );
}

function ComparisonNote({report}: {report: Report}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {period, previous_from: from, previous_to: to} = report;
  return (
    <AppText variant="badge" color="onHeader" style={styles.footnote}>
      {isWholePeriod(period, {from, to}, formatters.fiscalYearStartMonth)
        ? t(`reports.comparison.${period}`)
        : t('reports.partialComparison', {
            dates: formatDateRange({from, to}, formatters),
          })}
    </AppText>
  );
}

export function ReportTotalsSkeleton() {
  return (
    <Skeleton>
      <HeaderCard style={styles.card}>
        <View style={styles.columns}>
          {TOTAL_NAMES.map(name => (
            <View key={name} style={styles.stack}>
              <SkeletonBlock isOnHeader width={52} />
              <SkeletonBlock isOnHeader width={72} height={20} />
              <SkeletonBlock isOnHeader width={60} />
            </View>
          ))}
        </View>
        <SkeletonBlock isOnHeader width={180} height={14} />
      </HeaderCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingHorizontal: 14, paddingVertical: 12},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
  stack: {gap: 8},
  footnote: {fontFamily: fontFamilies.regular},
});
