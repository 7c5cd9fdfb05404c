import {useTranslation} from 'react-i18next';
import {
  getRowDetail,
  type RowContext,
} from '../../domain/transactions/rowContext';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import type {DashboardView} from '../../domain/transactions/transactionLists';
import {
  getTransactionKey,
  type TransactionView,
} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {EmptyState} from '../feedback/EmptyState';
import {Section} from '../layout/Section';
import {TransactionRow} from '../transactions/TransactionRow';

export interface DashboardListsProps {
  dashboard: DashboardView;
  rowContext: RowContext;
  onOpenTransaction: (transaction: TransactionView) => void;
  onOpenList: (filters: TransactionFilters) => void;
}

export function DashboardLists({
  dashboard,
  rowContext,
  onOpenTransaction,
  onOpenList,
}: DashboardListsProps) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormatters();
  const {
    today,
    today_count: todayCount,
    today_transactions: todayTransactions,
    recent_transactions: recentTransactions,
  } = dashboard;

  if (recentTransactions.length === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyMessage')}
      />
    );
  }

  function renderRow(transaction: TransactionView, detail: string | undefined) {
    return (
      <TransactionRow
        key={getTransactionKey(transaction)}
        transaction={transaction}
        category={rowContext.categoriesById.get(transaction.category_id)}
        detail={detail}
        onPress={onOpenTransaction}
      />
    );
  }

  // A recent transaction that is dated today is listed once, under Today.
  const todayKeys = new Set(todayTransactions.map(getTransactionKey));
  const otherTransactions = recentTransactions.filter(
    transaction => !todayKeys.has(getTransactionKey(transaction)),
  );
  const allTodayLink = {
    label: t('dashboard.seeAllToday', {count: todayCount}),
    onPress: () => onOpenList({from: today, to: today}),
  };
  return (
    <>
      <Section
        title={formatRelativeDate(today)}
        link={todayCount > todayTransactions.length ? allTodayLink : undefined}>
        {todayTransactions.map(transaction =>
          renderRow(transaction, getRowDetail(transaction, rowContext)),
        )}
        {todayTransactions.length === 0 && (
          <Card>
            <AppText color="onSurfaceVariant">
              {t('dashboard.emptyToday')}
            </AppText>
          </Card>
        )}
      </Section>
      {otherTransactions.length > 0 && (
        <Section
          title={t('dashboard.recent')}
          link={{label: t('dashboard.seeAll'), onPress: () => onOpenList({})}}>
          {otherTransactions.map(transaction =>
            renderRow(transaction, formatRelativeDate(transaction.date)),
          )}
        </Section>
      )}
    </>
  );
}
