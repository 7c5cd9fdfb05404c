import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import {fontFamilies} from '../../styles/typography';
import type {TransactionTotals} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {TextLink} from '../common/TextLink';
import {Notice} from '../feedback/Notice';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {TOTAL_NAMES, type TotalName} from '../reports/ReportTotal';

interface TotalsCardProps {
  query: QueryState<TransactionTotals>;
  onSelectCurrency: (currency: string) => void;
}

/** The totals of a filtered list. Renders nothing if no match is approved or pending. */
export function TotalsCard({query, onSelectCurrency}: TotalsCardProps) {
  const {t} = useTranslation();
  const {data: totals, failure, refetch} = query;
  if (failure) {
    return (
      <Notice
        tone="neutral"
        icon="refresh"
        title={t('transactionList.totals.failed')}
        detail={t(`failures.${failure.code}`)}
        onPress={() => void refetch()}
      />
    );
  }
  if (!totals) {
    return <TotalsSkeleton />;
  }
  if (totals.approved_count + totals.pending_count === 0) {
    return null;
  }
  return (
    <Card testID="list-totals">
      <TotalsFigures totals={totals} />
      {totals.other_currencies.map(currency => (
        <TextLink
          key={currency}
          label={t('transactionList.totals.otherCurrency', {currency})}
          onPress={() => onSelectCurrency(currency)}
          style={styles.currencyLink}
        />
      ))}
    </Card>
  );
}

function TotalsFigures({totals}: {totals: TransactionTotals}) {
  const {t} = useTranslation();
  const {formatMoney, formatTransactionAmount} = useFormatters();

  function formatTotal(name: TotalName, amountMinor: number) {
    return name === 'net' || amountMinor === 0
      ? formatMoney(amountMinor, totals)
      : formatTransactionAmount({
          ...totals,
          type: name,
          amount_minor: amountMinor,
        });
  }

  const pendingAmounts = (['income', 'expense'] as const)
    .filter(type => totals.pending[`${type}_minor`] > 0)
    .map(type => formatTotal(type, totals.pending[`${type}_minor`]));
  const counts = [
    t('transactionList.totals.approved', {count: totals.approved_count}),
    totals.pending_count > 0 &&
      t('transactionList.totals.pending', {
        count: totals.pending_count,
        amounts: pendingAmounts.join(', '),
      }),
  ];
  return (
    <View accessible style={styles.lines}>
      <View style={styles.columns}>
        {TOTAL_NAMES.map(name => (
          <View key={name}>
            <AppText variant="caption" color="onSurfaceVariant">
              {name === 'net' ? t('reports.net') : t(`types.${name}`)}
            </AppText>
            <AppText
              variant="figure"
              color={
                name === 'net' || totals[`${name}_minor`] === 0
                  ? 'onSurface'
                  : name
              }
              maxFontSizeMultiplier={1.6}
              style={styles.amount}>
              {formatTotal(name, totals[`${name}_minor`])}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {counts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

function TotalsSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.lines}>
        <View style={styles.columns}>
          {TOTAL_NAMES.map(name => (
            <SkeletonBlock key={name} width={72} height={42} />
          ))}
        </View>
        <SkeletonBlock width={180} height={18} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 6},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
  },
  amount: {fontFamily: fontFamilies.medium, fontSize: 16},
  currencyLink: {alignSelf: 'flex-start', marginBottom: -10},
});
