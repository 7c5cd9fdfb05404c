import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import type {
  CategoryColor,
  StatementLine,
  StatementLineKind,
} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {LIST_ROW_ICON_SIZE, ListRow} from '../layout/ListRow';
import {StatusBadge} from '../transactions/StatusBadge';
import {joinDetails, useStudentTexts} from './studentTexts';

const APPEARANCES: Record<
  StatementLineKind,
  {icon: IconName; color: CategoryColor}
> = {
  fee: {icon: 'calendar-month-outline', color: 'gray'},
  adjustment: {icon: 'tag-outline', color: 'violet'},
  payment: {icon: 'arrow-bottom-left', color: 'green'},
  refund: {icon: 'arrow-top-right', color: 'orange'},
  refund_discount: {icon: 'tag-outline', color: 'violet'},
};

/** These have their own wording. Any other method's name is inserted as it is. */
const SEEDED_METHOD_NAMES = [
  'Cash',
  'Card',
  'Bank transfer',
  'Mobile payment',
] as const;

interface StatementRowProps {
  line: StatementLine;
  currencyUnit: CurrencyUnit;
  paymentMethodName: string | undefined;
  onPress: (() => void) | undefined;
}

export function StatementRow({
  line,
  currencyUnit,
  paymentMethodName,
  onPress,
}: StatementRowProps) {
  const {t} = useTranslation();
  const {tints} = useAppTheme();
  const isCompact = useIsCompactLayout();
  const {formatDate, formatShortDate, formatMoney} = useFormatters();
  const {formatStatus} = useStudentTexts();
  const {icon, color} = APPEARANCES[line.kind];
  const methodKey =
    SEEDED_METHOD_NAMES.find(name => name === paymentMethodName) ?? 'other';
  const titles: Record<StatementLineKind, string> = {
    fee: t('statement.fee', {month: formatDate(line.date, 'month')}),
    adjustment: line.description ?? '',
    payment: t(`statement.paidBy.${methodKey}`, {method: paymentMethodName}),
    refund: t('student.refund'),
    refund_discount: t('statement.refundDiscount'),
  };
  const adjustmentKind = line.amount_minor > 0 ? 'charge' : 'discount';

  return (
    <ListRow
      title={titles[line.kind]}
      subtitle={joinDetails([
        formatShortDate(line.date),
        line.kind === 'adjustment'
          ? t(`adjustments.kinds.${adjustmentKind}`)
          : line.description,
        line.number !== null && `#${line.number}`,
        line.created_by_name,
      ])}
      leading={
        !isCompact && (
          <IconCircle
            icon={icon}
            tint={tints[color]}
            size={LIST_ROW_ICON_SIZE}
          />
        )
      }
      trailing={
        <View style={styles.figures}>
          <AppText
            variant="bodyStrong"
            color={line.kind === 'payment' ? 'income' : 'onSurface'}
            isTabular>
            {formatMoney(line.amount_minor, currencyUnit)}
          </AppText>
          {line.is_pending ? (
            <StatusBadge status="pending" />
          ) : (
            <AppText variant="caption" color="onSurfaceVariant">
              {formatStatus(
                line.balance_minor,
                line.balance_minor,
                currencyUnit,
              )}
            </AppText>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: {flexShrink: 1, alignItems: 'flex-end'},
});
