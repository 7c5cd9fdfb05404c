import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {Report} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {BarChart} from './BarChart';
import {formatBucketTitle} from './bucketLabels';

const SERIES = [
  {type: 'income', color: 'chartIncome'},
  {type: 'expense', color: 'chartExpense'},
] as const;

/** The chart and the selected bucket's totals. The default is the last non-zero bucket. */
export function ChartCard({report}: {report: Report}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const {buckets, currency, currency_exponent} = report;
  const selectedIndex =
    tappedIndex ??
    buckets
      .map(bucket => bucket.income_minor + bucket.expense_minor > 0)
      .lastIndexOf(true);
  const selectedBucket = buckets[selectedIndex];

  return (
    <Card testID="report-chart" style={styles.card}>
      {selectedBucket && (
        <View
          accessible
          testID="chart-figures"
          style={!isCompact && styles.row}>
          <AppText variant="bodyStrong" style={styles.title}>
            {formatBucketTitle(selectedBucket.date, report.period, formatters)}
          </AppText>
          <View style={styles.row}>
            {SERIES.map(({type}) => {
              const amount_minor = selectedBucket[`${type}_minor`];
              return (
                <AppText
                  key={type}
                  variant="label"
                  color={amount_minor > 0 ? type : 'onSurfaceVariant'}
                  isTabular>
                  {amount_minor === 0
                    ? formatters.formatMoney(0, report)
                    : formatters.formatTransactionAmount({
                        type,
                        amount_minor,
                        currency,
                        currency_exponent,
                      })}
                </AppText>
              );
            })}
          </View>
        </View>
      )}
      <BarChart
        report={report}
        selectedIndex={selectedIndex}
        onSelect={setTappedIndex}
      />
      <View aria-hidden style={[styles.row, styles.legend]}>
        {SERIES.map(({type, color}) => (
          <View key={type} style={styles.legendItem}>
            <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
            <AppText variant="badge" color="onSurfaceVariant">
              {t(`types.${type}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  title: {flexGrow: 1},
  legend: {justifyContent: 'center', columnGap: 16},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 8, height: 8, borderRadius: 2},
});
