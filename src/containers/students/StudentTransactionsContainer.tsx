import {TransactionRow} from '../../components/transactions/TransactionRow';
import {
  getTransactionKey,
  type TransactionView,
} from '../../domain/transactions/transactionView';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useFormatters} from '../../i18n/formatters';

export function StudentTransactionsContainer({
  transactions,
}: {
  transactions: TransactionView[];
}) {
  const {categoriesById} = useRowContext();
  const {formatRelativeDate} = useFormatters();
  const openTransaction = useOpenTransaction();
  return transactions.map(transaction => (
    <TransactionRow
      key={getTransactionKey(transaction)}
      transaction={transaction}
      category={categoriesById.get(transaction.category_id)}
      detail={formatRelativeDate(transaction.date)}
      onPress={openTransaction}
    />
  ));
}
