import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {ListGroup} from '../layout/ListGroup';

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
  const {categoriesById, paymentMethodsById} = rowContext;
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
        value={categoriesById.get(transaction.category_id)?.name}
      />
      <FieldRow
        label={t('transactionForm.date')}
        value={formatDate(transaction.date, 'full')}
      />
      <FieldRow
        label={t('transactionForm.paymentMethod')}
        value={paymentMethodsById.get(transaction.payment_method_id)?.name}
      />
      <FieldRow
        label={t('transactionDetail.addedBy')}
        value={transaction.created_by_name}
      />
      <FieldRow
        label={t('transactionDetail.number')}
        value={
          transaction.number === null
            ? t('transactionDetail.noNumber')
            : `#${transaction.number}`
        }
      />
    </ListGroup>
  );
}

/** `value` wraps to the next line if it does not fit beside `label`. */
function FieldRow({label, value}: {label: string; value: string | undefined}) {
  return (
    <View accessible testID="transaction-field" style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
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
  value: {flexShrink: 1},
});
