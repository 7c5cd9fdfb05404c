import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';
import type {ImportMonth, ImportPreview} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../sheets/BottomSheet';
import {useTotalTexts} from './PreviewTotals';

export function MonthSheet({
  preview,
  onDismiss,
}: {
  preview: ImportPreview;
  onDismiss: () => void;
}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('importReview.months')} onDismiss={onDismiss}>
      {preview.entries?.months.map(month => (
        <MonthRow key={month.month} month={month} currencyUnit={preview} />
      ))}
    </BottomSheet>
  );
}

function MonthRow({
  month,
  currencyUnit,
}: {
  month: ImportMonth;
  currencyUnit: CurrencyUnit;
}) {
  const {t} = useTranslation();
  const {locale, formatDate} = useFormatters();
  const {income, expense, net} = useTotalTexts(month, currencyUnit);
  return (
    <>
      <Divider />
      <View accessible testID="import-month">
        <View style={styles.line}>
          <AppText variant="bodyStrong" style={styles.label}>
            {formatDate(`${month.month}-01`, 'monthYear')}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {net}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.label}>
            {t('imports.transactions.count', {count: month.row_count, locale})}
          </AppText>
          <AppText variant="caption" color="income" isTabular>
            {income}
          </AppText>
          <AppText variant="caption" color="expense" isTabular>
            {expense}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  label: {flexGrow: 1},
});
