import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';
import type {Totals} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {LargeFigure} from '../common/LargeFigure';
import {RatioBar} from '../common/RatioBar';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {HeaderCard} from '../layout/HeaderCard';

interface MonthSummaryCardProps {
  totals: Totals & CurrencyUnit & {other_currencies: string[]};
}

export function MonthSummaryCard({totals}: MonthSummaryCardProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatMoney} = useFormatters();
  const isOverspent = totals.net_minor < 0;
  const hasIncome = totals.income_minor > 0;
  const netRatio = hasIncome ? totals.net_minor / totals.income_minor : 0;

  return (
    <HeaderCard accessible testID="month-summary">
      <View style={styles.row}>
        <AppText variant="overline" color="onHeader">
          {t('dashboard.net')}
        </AppText>
        {(hasIncome || isOverspent) && (
          <AppText variant="badge" color="onHeader">
            {isOverspent
              ? t('dashboard.overspent')
              : t('dashboard.shareOfIncome', {
                  percentage: Math.round(netRatio * 100),
                })}
          </AppText>
        )}
      </View>
      <LargeFigure
        variant="display"
        text={formatMoney(totals.net_minor, totals)}
      />
      <RatioBar
        ratio={isOverspent ? 1 : netRatio}
        color={isOverspent ? colors.headerNegative : colors.headerPositive}
        trackColor={colors.headerCardOutline}
        style={styles.bar}
      />
      <View style={styles.row}>
        {(['income', 'expense'] as const).map(type => (
          <View
            key={type}
            testID={`month-${type}`}
            style={type === 'expense' && styles.endAligned}>
            <AppText variant="overline" color="onHeader">
              {t(`types.${type}`)}
            </AppText>
            <AppText
              variant="figure"
              color="onHeader"
              maxFontSizeMultiplier={1.6}>
              {formatMoney(totals[`${type}_minor`], totals)}
            </AppText>
          </View>
        ))}
      </View>
      {totals.other_currencies.length > 0 && (
        <AppText variant="caption" color="onHeader" style={styles.footnote}>
          {t('dashboard.otherCurrencies', {
            currencies: totals.other_currencies.join(', '),
          })}
        </AppText>
      )}
    </HeaderCard>
  );
}

export function MonthSummarySkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <HeaderCard style={styles.skeleton}>
        <SkeletonBlock isOnHeader width={110} />
        <SkeletonBlock isOnHeader width={170} height={36} />
        <SkeletonBlock isOnHeader height={6} />
        <View style={styles.row}>
          <SkeletonBlock isOnHeader width={90} height={40} />
          <SkeletonBlock isOnHeader width={90} height={40} />
        </View>
      </HeaderCard>
      <HeaderCard>
        <SkeletonBlock isOnHeader width={160} />
      </HeaderCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bar: {marginTop: 9, marginBottom: 13},
  endAligned: {flexGrow: 1, alignItems: 'flex-end'},
  footnote: {marginTop: 10},
  skeleton: {gap: 12},
});
