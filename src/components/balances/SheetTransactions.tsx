import {StyleSheet} from 'react-native';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import type {Transaction} from '../../types/api.generated';
import {Touchable} from '../common/Touchable';
import {StatusBadge} from '../transactions/StatusBadge';
import {TransactionSummary} from '../transactions/TransactionSummary';

export interface TransactionLinkProps {
  categoriesById: RowContext['categoriesById'];
  onOpenTransaction: (transaction: TransactionReference) => void;
}

export function SheetTransactions({
  transactions,
  categoriesById,
  onOpenTransaction,
}: TransactionLinkProps & {transactions: Transaction[]}) {
  const {formatShortDate} = useFormatters();
  return transactions.map(transaction => (
    <Touchable
      key={transaction.id}
      onPress={() => onOpenTransaction(transaction)}
      style={styles.row}>
      <TransactionSummary
        transaction={transaction}
        category={categoriesById.get(transaction.category_id)}
        detail={formatShortDate(transaction.date)}
        badge={<StatusBadge status={transaction.status} />}
      />
    </Touchable>
  ));
}

const styles = StyleSheet.create({row: {paddingVertical: 2}});
