import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';
import type {ColorName} from '../../styles/colors';
import type {ImportPreview} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface AmountLineProps {
  label: string;
  amount: string;
  color?: ColorName;
}

function AmountLine({label, amount, color}: AmountLineProps) {
  return (
    <View accessible style={styles.line}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="bodyStrong" color={color} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

/** The sums of the entries or students that `preview` adds. */
export function PreviewTotals({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {income, expense, net} = useTotalTexts(preview, preview);
  const {roster} = preview;
  return (
    <Card testID="import-totals" style={styles.card}>
      {roster ? (
        <>
          <AmountLine
            label={t('importReview.monthlyFees')}
            amount={formatMoney(roster.fee_minor, preview)}
          />
          <Divider />
          <AmountLine
            label={t('importReview.owedToday')}
            amount={formatMoney(roster.owed_minor, preview)}
          />
        </>
      ) : (
        <>
          <AmountLine
            label={t('types.income')}
            amount={income}
            color="income"
          />
          <Divider />
          <AmountLine
            label={t('types.expense')}
            amount={expense}
            color="expense"
          />
          <Divider />
          <AmountLine label={t('importReview.net')} amount={net} />
        </>
      )}
    </Card>
  );
}

export function useTotalTexts(
  totals: {income_minor: number; expense_minor: number},
  currencyUnit: CurrencyUnit,
) {
  const {formatMoney, formatTransactionAmount} = useFormatters();
  const formatTotal = (type: 'income' | 'expense') =>
    formatTransactionAmount({
      ...currencyUnit,
      type,
      amount_minor: totals[`${type}_minor`],
    });
  return {
    income: formatTotal('income'),
    expense: formatTotal('expense'),
    net: formatMoney(totals.income_minor - totals.expense_minor, currencyUnit),
  };
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 10,
  },
});
