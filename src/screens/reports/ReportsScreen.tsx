import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ExportButton} from '../../components/exports/ExportButton';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {Notice} from '../../components/feedback/Notice';
import {ChipRow, RadioChip} from '../../components/forms/Chip';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {TabHeader} from '../../components/layout/TabHeader';
import {
  PeriodLengthPicker,
  PeriodPicker,
  type PeriodPickerProps,
} from '../../components/reports/PeriodPicker';
import {
  ReportContent,
  ReportContentSkeleton,
} from '../../components/reports/ReportContent';
import {
  ReportTotals,
  ReportTotalsSkeleton,
} from '../../components/reports/ReportTotals';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import type {QueryState} from '../../hooks/useQueryState';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import type {Report} from '../../types/api.generated';

interface ReportsScreenProps extends PeriodPickerProps {
  query: QueryState<Report>;
  rowContext: RowContext;
  currencies: string[];
  selectedCurrency: string | undefined;
  monthEndNotice: ReactNode;
  onSelectCurrency: (currency: string) => void;
  onOpenList: (filters: TransactionFilters) => void;
  onExport: () => void;
}

export function ReportsScreen({
  query,
  rowContext,
  currencies,
  selectedCurrency,
  monthEndNotice,
  onSelectCurrency,
  onOpenList,
  onExport,
  ...periodPickerProps
}: ReportsScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data: report, failure, isLoading, isFetching, refetch} = query;
  const header = (
    <TabHeader
      title={t('tabs.Reports')}
      subtitle={
        rowContext.viewerRole === 'staff' ? t('reports.ownEntries') : undefined
      }
      action={<ExportButton onPress={onExport} />}>
      <PeriodLengthPicker {...periodPickerProps} />
    </TabHeader>
  );

  return (
    <Screen>
      <ScrollContent
        header={<View style={styles.header}>{header}</View>}
        stickyHeader={<PeriodPicker {...periodPickerProps} />}
        onRefresh={refetch}>
        <View style={styles.totals}>
          {isLoading && <ReportTotalsSkeleton />}
          {report && <ReportTotals report={report} />}
        </View>
        {(report || isLoading) && monthEndNotice}
        {currencies.length > 1 && (
          <View style={styles.currencies}>
            <ChipRow role="radiogroup" aria-label={t('reports.currency')}>
              {currencies.map(currency => (
                <RadioChip
                  key={currency}
                  label={currency}
                  isSelected={currency === selectedCurrency}
                  onPress={() => onSelectCurrency(currency)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        {isLoading && <ReportContentSkeleton />}
        {report && failure && !isFetching && (
          <Notice
            tone="danger"
            icon="refresh"
            title={t('reports.stale')}
            detail={t(`failures.${failure.code}`)}
            onPress={() => void refetch()}
          />
        )}
        {report && (
          <ReportContent
            report={report}
            rowContext={rowContext}
            onOpenList={onOpenList}
          />
        )}
        {!report && failure && (
          <LoadFailure
            failure={failure}
            offlineMessage={t('reports.offline')}
            onRetry={refetch}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {marginBottom: -12},
  // Cancels the content's padding, so that the header continues below the sticky bar.
  totals: {
    marginTop: -16,
    marginHorizontal: -spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: 18,
    backgroundColor: colors.header,
  },
  currencies: {marginVertical: -6},
}));
