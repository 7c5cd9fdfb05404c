import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  filterByPaymentMethod,
  sumSelection,
  type Selection,
} from '../../../domain/approvals/selection';
import {useFormatters} from '../../../i18n/formatters';
import {createThemedStyles, useAppTheme} from '../../../styles/theme';
import type {PaymentMethod} from '../../../types/api.generated';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {getPaymentMethodIcon} from '../../transactions/paymentMethodIcon';

interface PaymentMethodSubtotalsProps {
  selection: Selection;
  paymentMethods: PaymentMethod[];
}

/** Lets an admin compare a selection with the cash handed in, or with a bank statement. */
export function PaymentMethodSubtotals({
  selection,
  paymentMethods,
}: PaymentMethodSubtotalsProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {formatTransactionAmount} = useFormatters();
  const groups = paymentMethods
    .map(({id, name}) => ({
      id,
      name,
      transactions: filterByPaymentMethod(selection, id),
    }))
    .filter(({transactions}) => transactions.size > 0);

  return (
    <View style={styles.rows}>
      {groups.map(({id, name, transactions}) => (
        <View
          key={id}
          accessible
          testID="payment-method-subtotal"
          style={styles.row}>
          <View style={styles.label}>
            <Icon
              name={getPaymentMethodIcon(name)}
              color={colors.onSurfaceVariant}
              size={16}
            />
            <AppText
              variant="label"
              color="onSurfaceVariant"
              style={styles.name}>
              {t('bulkReview.nameWithCount', {name, count: transactions.size})}
            </AppText>
          </View>
          <View style={styles.amounts}>
            {sumSelection(transactions).map(total => (
              <AppText
                key={`${total.currency}/${total.type}`}
                variant="label"
                isTabular>
                {formatTransactionAmount(total)}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  rows: {
    gap: 8,
    marginVertical: 4,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 12,
  },
  label: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
  amounts: {flexGrow: 1, alignItems: 'flex-end'},
}));
