import {SheetSummary} from '../../components/sheets/SheetSummary';
import {TransactionSummary} from '../../components/transactions/TransactionSummary';
import type {LocalTransaction} from '../../domain/transactions/transactionView';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useFormatters} from '../../i18n/formatters';

/** Identifies the transaction that an admin is about to review or delete. */
export function SheetSummaryContainer({
  transaction,
}: {
  transaction: LocalTransaction;
}) {
  const {categoriesById} = useRowContext();
  const {formatShortDate} = useFormatters();
  return (
    <SheetSummary>
      <TransactionSummary
        transaction={transaction}
        category={categoriesById.get(transaction.category_id)}
        detail={`${transaction.created_by_name} · ${formatShortDate(transaction.date)}`}
      />
    </SheetSummary>
  );
}
