import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {ListGroup} from '../layout/ListGroup';
import {CATEGORY_ICONS} from '../transactions/CategoryAvatar';
import {getPaymentMethodIcon} from '../transactions/paymentMethodIcon';

interface DetailFieldsProps {
  transaction: TransactionView;
  rowContext: RowContext;
  showsDescription: boolean;
}

export function DetailFields({
  transaction,
  rowContext,
  showsDescription,
}: DetailFieldsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {colors, tints} = useAppTheme();
  const category = rowContext.categoriesById.get(transaction.category_id);
  const paymentMethod = rowContext.paymentMethodsById.get(
    transaction.payment_method_id,
  );
  return (
    <ListGroup dividerInset={spacing.cardPadding}>
      {showsDescription && (
        <View accessible style={styles.row}>
          <AppText color="onSurfaceVariant">
            {t('transactionForm.description')}
          </AppText>
          <AppText selectable style={styles.value}>
            {transaction.description}
          </AppText>
        </View>
      )}
      <FieldRow
        label={t('transactionForm.category')}
        value={category?.name}
        icon={
          category && {
            name: CATEGORY_ICONS[category.icon],
            color: tints[category.color].foreground,
          }
        }
      />
      <FieldRow
        label={t('transactionForm.date')}
        value={formatDate(transaction.date, 'full')}
      />
      <FieldRow
        label={t('transactionForm.paymentMethod')}
        value={paymentMethod?.name}
        icon={
          paymentMethod && {
            name: getPaymentMethodIcon(paymentMethod.name),
            color: colors.primary,
          }
        }
      />
      <FieldRow
        label={t('transactionDetail.addedBy')}
        value={transaction.created_by_name}
      />
    </ListGroup>
  );
}

interface FieldRowProps {
  label: string;
  value: string | undefined;
  icon?: {name: IconName; color: string};
}

/** `value` wraps to the next line if it does not fit beside `label`. */
function FieldRow({label, value, icon}: FieldRowProps) {
  return (
    <View accessible testID="transaction-field" style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <View style={styles.valueRow}>
        {icon && <Icon {...icon} size={18} />}
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 11,
  },
  valueRow: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  value: {flexShrink: 1},
});
