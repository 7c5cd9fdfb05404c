import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {Report, ReportBucket} from '../../types/api.generated';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {formatBucketTick, formatBucketTitle} from './bucketLabels';
import {PLOT_HEIGHT} from './ChartBars';

const TICK_WIDTH = 48;

interface ChartColumnProps {
  report: Report;
  bucket: ReportBucket;
  isHighlighted: boolean;
}

/** The area behind a bucket's bars. Its accessible name contains the bucket's totals. */
export const ChartColumn = memo(function ChartColumn({
  report,
  bucket,
  isHighlighted,
}: ChartColumnProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const tick = formatBucketTick(bucket.date, report.period, formatters);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.bucket', {
        date: formatBucketTitle(bucket.date, report.period, formatters),
        income: formatters.formatMoney(bucket.income_minor, report),
        expense: formatters.formatMoney(bucket.expense_minor, report),
      })}
      style={styles.column}>
      <View style={[styles.plotArea, isHighlighted && styles.highlight]} />
      {tick !== null && (
        <View style={styles.tick}>
          <AppText
            variant="tab"
            color={isHighlighted ? 'primary' : 'onSurfaceVariant'}
            allowFontScaling={false}
            isCentered>
            {tick}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({tints}) => ({
  column: {flex: 1, alignItems: 'center', gap: 6},
  plotArea: {alignSelf: 'stretch', height: PLOT_HEIGHT},
  highlight: {
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: tints.indigo.background,
  },
  tick: {width: TICK_WIDTH, pointerEvents: 'none'},
}));
