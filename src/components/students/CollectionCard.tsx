import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import type {StudentSummary} from '../../domain/students/studentLists';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {LargeFigure} from '../common/LargeFigure';
import {RatioBar} from '../common/RatioBar';
import {HeaderCard} from '../layout/HeaderCard';

interface CollectionCardProps {
  summary: StudentSummary;
  currencyUnit: CurrencyUnit;
}

export function CollectionCard({
  summary: {owedMinor, owingCount, studentCount},
  currencyUnit,
}: CollectionCardProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatMoney} = useFormatters();
  const paidCount = studentCount - owingCount;
  return (
    <HeaderCard accessible testID="collection-summary" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="overline" color="onHeader">
          {t('students.toCollect')}
        </AppText>
        <AppText variant="badge" color="onHeader">
          {t('students.paidCount', {paidCount, studentCount})}
        </AppText>
      </View>
      <LargeFigure
        variant="display"
        text={formatMoney(owedMinor, currencyUnit)}
      />
      <RatioBar
        ratio={paidCount / studentCount}
        color={colors.headerPositive}
        trackColor={colors.headerCardOutline}
        style={styles.bar}
      />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: {marginVertical: 6},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bar: {marginTop: 9},
});
