import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useFormatters} from '../../i18n/formatters';
import type {ClosingPreview, CurrencyTotals} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Section} from '../layout/Section';
import {usePeriodFormatter} from './usePeriodFormatter';

/** The approved totals that a closing locks, for each currency. */
export function ClosingTotals({preview}: {preview: ClosingPreview}) {
  const {t} = useTranslation();
  const formatPeriod = usePeriodFormatter();
  return (
    <Section title={formatPeriod(preview.from, preview.through)}>
      <Card testID="closing-totals" style={styles.lines}>
        <AppText color="onSurfaceVariant">
          {t('closing.approvedCount', {count: preview.approved_count})}
        </AppText>
        {preview.totals.map(totals => (
          <CurrencyLines key={totals.currency} totals={totals} />
        ))}
      </Card>
    </Section>
  );
}

function CurrencyLines({totals}: {totals: CurrencyTotals}) {
  const {t} = useTranslation();
  const {formatMoney, formatTransactionAmount} = useFormatters();
  return (
    <>
      <Divider />
      {(['income', 'expense'] as const).map(type => (
        <View key={type} accessible style={styles.line}>
          <AppText>{t(`types.${type}`)}</AppText>
          <AppText variant="bodyStrong" color={type} isTabular>
            {formatTransactionAmount({
              ...totals,
              type,
              amount_minor: totals[`${type}_minor`],
            })}
          </AppText>
        </View>
      ))}
      <View accessible style={styles.line}>
        <AppText variant="section">{t('closing.net')}</AppText>
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          {formatMoney(totals.net_minor, totals)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 10},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
