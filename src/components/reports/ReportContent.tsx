import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../common/Card';
import {EmptyState} from '../feedback/EmptyState';
import {Notice} from '../feedback/Notice';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Breakdowns, type BreakdownsProps} from './Breakdowns';
import {ChartCard} from './ChartCard';

const SKELETON_BAR_HEIGHTS = [96, 148, 72, 164, 120, 56, 104];

export function ReportContent(props: BreakdownsProps) {
  const {t} = useTranslation();
  const {report, onOpenList} = props;
  const {from, to, currency} = report;
  const pendingNotice = report.pending_count > 0 && (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t('reports.pending', {count: report.pending_count})}
      onPress={() => onOpenList({from, to, status: 'pending'})}
    />
  );

  if (report.categories.length === 0) {
    return (
      <>
        {pendingNotice}
        <EmptyState
          icon="chart-box-outline"
          title={t('reports.emptyTitle')}
          message={
            report.other_currencies.length > 0
              ? t('reports.emptyInCurrency', {currency})
              : t('reports.emptyMessage')
          }
        />
      </>
    );
  }
  return (
    <>
      <ChartCard key={`${from}/${to}/${currency}`} report={report} />
      {pendingNotice}
      <Breakdowns {...props} />
    </>
  );
}

export function ReportContentSkeleton() {
  return (
    <>
      <Skeleton>
        <Card style={styles.skeletonCard}>
          <SkeletonBlock width={110} height={16} />
          <View style={styles.skeletonBars}>
            {SKELETON_BAR_HEIGHTS.map(height => (
              <SkeletonBlock key={height} width={24} height={height} />
            ))}
          </View>
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  skeletonCard: {gap: 28},
  skeletonBars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
});
