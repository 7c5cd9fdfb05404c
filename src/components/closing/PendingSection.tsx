import {useTranslation} from 'react-i18next';
import type {RowContext} from '../../domain/transactions/rowContext';
import {
  getTransactionKey,
  type TransactionView,
} from '../../domain/transactions/transactionView';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import {Section} from '../layout/Section';
import {QueryPlaceholder} from '../feedback/QueryPlaceholder';
import {TransactionRow} from '../transactions/TransactionRow';
import {PendingNotice} from './PendingNotice';

const MAX_ROW_COUNT = 5;

interface PendingSectionProps {
  pendingCount: number;
  query: QueryState<TransactionView[]>;
  categoriesById: RowContext['categoriesById'];
  onOpenTransaction: (transaction: TransactionView) => void;
  onOpenList: () => void;
}

/** The pending transactions of the period that is about to be closed. */
export function PendingSection({
  pendingCount,
  query,
  categoriesById,
  onOpenTransaction,
  onOpenList,
}: PendingSectionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const listLink = {label: t('closing.seeAllPending'), onPress: onOpenList};
  return (
    <Section
      title={t('closing.pendingSection')}
      link={pendingCount > MAX_ROW_COUNT ? listLink : undefined}>
      <PendingNotice count={pendingCount} />
      {query.data?.slice(0, MAX_ROW_COUNT).map(transaction => (
        <TransactionRow
          key={getTransactionKey(transaction)}
          transaction={transaction}
          category={categoriesById.get(transaction.category_id)}
          detail={formatDate(transaction.date, 'dayMonth')}
          onPress={onOpenTransaction}
        />
      ))}
      {!query.data && (
        <QueryPlaceholder
          query={query}
          offlineMessage={t('closing.offline')}
          skeletonRowCount={Math.min(pendingCount, MAX_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
