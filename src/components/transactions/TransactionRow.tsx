import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import type {Category} from '../../types/api.generated';
import {TouchableCard} from '../common/Card';
import {useTransactionSubject} from '../students/studentNames';
import {StatusBadge} from './StatusBadge';
import {TransactionSummary} from './TransactionSummary';

interface TransactionRowProps {
  transaction: TransactionView;
  category: Category | undefined;
  /** The text after the category's name. */
  detail: string | undefined;
  /** Keep its identity stable, so that unchanged rows skip rendering. */
  onPress: (transaction: TransactionView) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  category,
  detail,
  onPress,
}: TransactionRowProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const subject = useTransactionSubject(transaction);
  const hasAttachments = transaction.attachment_count > 0;
  const accessibilityLabel = [
    subject,
    category?.name,
    `${t(`types.${transaction.type}`)} ${formatMoney(transaction.amount_minor, transaction)}`,
    detail,
    hasAttachments &&
      t('common.receiptCount', {count: transaction.attachment_count}),
    t(`statuses.${transaction.display_status}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard
      testID="transaction-row"
      aria-label={accessibilityLabel}
      onPress={() => onPress(transaction)}>
      <TransactionSummary
        transaction={transaction}
        category={category}
        detail={detail}
        hasAttachments={hasAttachments}
        badge={<StatusBadge status={transaction.display_status} />}
      />
    </TouchableCard>
  );
});
