import {useTranslation} from 'react-i18next';
import type {UnresolvedStatus} from '../../domain/closing/closing';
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

export const MAX_ROW_COUNT = 5;

interface UnresolvedSectionProps {
  status: UnresolvedStatus;
  count: number;
  query: QueryState<TransactionView[]>;
  categoriesById: RowContext['categoriesById'];
  onOpenTransaction: (transaction: TransactionView) => void;
  onOpenList: () => void;
}

/** The transactions of one status in the period that is about to be closed. */
export function UnresolvedSection({
  status,
  count,
  query,
  categoriesById,
  onOpenTransaction,
  onOpenList,
}: UnresolvedSectionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const listLink = {label: t('closing.seeAll', {count}), onPress: onOpenList};
  return (
    <Section
      title={t(`closing.sections.${status}`)}
      link={count > MAX_ROW_COUNT ? listLink : undefined}>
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
          skeletonRowCount={Math.min(count, MAX_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
