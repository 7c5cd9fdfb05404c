import {useCallback} from 'react';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useDashboard} from '../../hooks/dashboard/useDashboard';
import {useSettings} from '../../hooks/school/useSchoolData';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {TabRouteProps} from '../../navigation/routes';
import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {AddButtonContainer} from '../transactions/AddButtonContainer';
import {useOpenTransaction} from '../transactions/useOpenTransaction';

export function DashboardContainer({navigation}: TabRouteProps<'Dashboard'>) {
  const query = useDashboard();
  const settings = useSettings();
  const rowContext = useRowContext();
  const openTransaction = useOpenTransaction();

  const openList = useCallback(
    (filters: TransactionFilters) =>
      navigation.navigate('Transactions', {filters}),
    [navigation],
  );

  const openPendingTransactions = useCallback(() => {
    if (rowContext.viewerRole === 'admin') {
      navigation.navigate('Approvals');
    } else {
      openList({status: 'pending'});
    }
  }, [navigation, openList, rowContext.viewerRole]);

  return (
    <DashboardScreen
      query={query}
      schoolName={settings.data?.school_name}
      rowContext={rowContext}
      addButton={<AddButtonContainer />}
      onOpenTransaction={openTransaction}
      onOpenList={openList}
      onOpenPending={openPendingTransactions}
    />
  );
}
