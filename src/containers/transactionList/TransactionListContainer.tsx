import {useState} from 'react';
import {useTransactionList} from '../../hooks/transactionList/useTransactionList';
import {usePlatform} from '../../hooks/usePlatform';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {TabRouteProps} from '../../navigation/routes';
import {TransactionListScreen} from '../../screens/transactionList/TransactionListScreen';
import {ExportSheetContainer} from '../exports/ExportSheetContainer';
import {AddButtonContainer} from '../transactions/AddButtonContainer';
import {useOfflineMatches} from '../../hooks/transactionList/useOfflineMatches';
import {useTransactionTotals} from '../../hooks/transactionList/useTransactionTotals';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useFilterOptions} from '../../hooks/transactionList/useFilterOptions';
import {useTransactionFilters} from '../../hooks/transactionList/useTransactionFilters';

export function TransactionListContainer({
  navigation,
  route,
}: TabRouteProps<'Transactions'>) {
  const {DatePicker} = usePlatform();
  const {filters, replacementCount, changeFilters, replaceFilters} =
    useTransactionFilters(route.params?.filters);
  const query = useTransactionList(filters);
  const totalsQuery = useTransactionTotals(filters);
  const offlineMatches = useOfflineMatches(filters, query);
  const rowContext = useRowContext();
  const filterOptions = useFilterOptions();
  const openTransaction = useOpenTransaction();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <>
      <TransactionListScreen
        query={query}
        totalsQuery={totalsQuery}
        offlineMatches={offlineMatches}
        addButton={<AddButtonContainer />}
        rowContext={rowContext}
        filters={filters}
        filterOptions={filterOptions}
        searchFieldKey={replacementCount}
        DatePicker={DatePicker}
        onChangeFilters={changeFilters}
        onClearFilters={() => replaceFilters({})}
        onOpenTransaction={openTransaction}
        onAddTransaction={() => navigation.navigate('TransactionForm')}
        onExport={() => setIsExportOpen(true)}
      />
      {isExportOpen && (
        <ExportSheetContainer
          fixedFilters={filters}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
