import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportButton} from '../../components/exports/ExportButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {
  FilterBar,
  type FilterBarProps,
} from '../../components/transactionList/FilterBar';
import type {PagedQueryState} from '../../components/layout/PagingFooter';
import {SearchField} from '../../components/forms/SearchField';
import {TotalsCard} from '../../components/transactionList/TotalsCard';
import {TransactionDayList} from '../../components/transactionList/TransactionDayList';
import type {RowContext} from '../../domain/transactions/rowContext';
import {
  isUnfiltered,
  normalizeFilters,
} from '../../domain/transactionList/transactionFilters';
import type {TransactionView} from '../../domain/transactions/transactionView';
import type {QueryState} from '../../hooks/useQueryState';
import type {TransactionTotals} from '../../types/api.generated';

interface TransactionListScreenProps extends FilterBarProps {
  query: PagedQueryState<TransactionView>;
  /** Undefined for an unfiltered list. */
  totalsQuery: QueryState<TransactionTotals> | undefined;
  /** Replaces the rows of `query` while the server is unreachable. */
  offlineMatches: TransactionView[] | undefined;
  addButton: ReactNode;
  rowContext: RowContext;
  /** A new value discards the text in the search field. */
  searchFieldKey: number;
  onClearFilters: () => void;
  onOpenTransaction: (transaction: TransactionView) => void;
  onAddTransaction: () => void;
  onExport: () => void;
}

export function TransactionListScreen({
  query,
  totalsQuery,
  offlineMatches,
  addButton,
  rowContext,
  searchFieldKey,
  onClearFilters,
  onOpenTransaction,
  onAddTransaction,
  onExport,
  ...filterBarProps
}: TransactionListScreenProps) {
  const {t} = useTranslation();
  const {filters, onChangeFilters} = filterBarProps;
  const isFiltered = !isUnfiltered(filters);
  const applySearch = useCallback(
    (q: string) => onChangeFilters({q}),
    [onChangeFilters],
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t(
        offlineMatches
          ? 'transactionList.noOfflineMatches'
          : 'transactionList.noMatchesTitle',
      )}
      message={t(
        offlineMatches
          ? 'transactionList.offlineMatchesDetail'
          : 'transactionList.noMatchesMessage',
      )}
      action={{
        label: t('transactionList.clearFilters'),
        onPress: onClearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon="swap-vertical"
      title={t('transactionList.emptyTitle')}
      message={t('transactionList.emptyMessage')}
      action={{label: t('transactionList.addFirst'), onPress: onAddTransaction}}
    />
  );
  const listHeader = offlineMatches ? (
    <Notice
      tone="info"
      icon="cellphone"
      title={t('transactionList.offlineMatches')}
      detail={t('transactionList.offlineMatchesDetail')}
    />
  ) : (
    totalsQuery && (
      <TotalsCard
        query={totalsQuery}
        onSelectCurrency={currency => onChangeFilters({currency})}
      />
    )
  );
  return (
    <Screen>
      <TabHeader
        title={t('tabs.Transactions')}
        action={<ExportButton onPress={onExport} />}>
        <SearchField
          key={searchFieldKey}
          label={t('transactionList.search')}
          query={filters.q ?? ''}
          onSearch={applySearch}
        />
      </TabHeader>
      <FilterBar {...filterBarProps} />
      <TransactionDayList
        // The key resets the scroll offset when `filters` changes.
        key={JSON.stringify(normalizeFilters(filters))}
        query={
          offlineMatches
            ? {...query, data: offlineMatches, failure: null}
            : query
        }
        header={listHeader}
        rowContext={rowContext}
        emptyState={emptyState}
        offlineMessage={t('transactionList.offline')}
        onOpenTransaction={onOpenTransaction}
      />
      {addButton}
    </Screen>
  );
}
