import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportButton} from '../../components/exports/ExportButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {
  FilterBar,
  type FilterBarProps,
} from '../../components/transactionList/FilterBar';
import type {PagedQueryState} from '../../components/layout/PagingFooter';
import {SearchField} from '../../components/forms/SearchField';
import {TransactionDayList} from '../../components/transactionList/TransactionDayList';
import type {RowContext} from '../../domain/transactions/rowContext';
import {
  isUnfiltered,
  normalizeFilters,
} from '../../domain/transactionList/transactionFilters';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';

interface TransactionListScreenProps extends FilterBarProps {
  query: PagedQueryState<TransactionView>;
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
  const isCompact = useIsCompactLayout();
  const isFiltered = !isUnfiltered(filters);
  const applySearch = useCallback(
    (q: string) => onChangeFilters({q}),
    [onChangeFilters],
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('transactionList.noMatchesTitle')}
      message={t('transactionList.noMatchesMessage')}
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
  return (
    <Screen>
      <TabHeader
        title={t('tabs.Transactions')}
        action={<ExportButton onPress={onExport} />}>
        <SearchField
          key={searchFieldKey}
          label={t('transactionList.search')}
          placeholder={isCompact ? t('transactionList.searchShort') : undefined}
          query={filters.q ?? ''}
          onSearch={applySearch}
        />
      </TabHeader>
      <FilterBar {...filterBarProps} />
      <TransactionDayList
        // The key resets the scroll offset when `filters` changes.
        key={JSON.stringify(normalizeFilters(filters))}
        query={query}
        rowContext={rowContext}
        emptyState={emptyState}
        offlineMessage={
          isFiltered
            ? t('transactionList.offlineFiltered')
            : t('transactionList.offline')
        }
        onOpenTransaction={onOpenTransaction}
      />
    </Screen>
  );
}
