import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useClosingReminder} from '../../hooks/closing/useClosingReminder';
import {useDashboard} from '../../hooks/dashboard/useDashboard';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {TabRouteProps} from '../../navigation/routes';
import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {BalancesTileContainer} from '../balances/BalancesTileContainer';
import {GettingStartedContainer} from '../gettingStarted/GettingStartedContainer';
import {OutboxNoticesContainer} from '../outbox/OutboxNoticesContainer';
import {DueNoticeContainer} from '../recurring/DueNoticeContainer';
import {FeesTileContainer} from '../students/FeesTileContainer';
import {AddButtonContainer} from '../transactions/AddButtonContainer';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';

export function DashboardContainer({navigation}: TabRouteProps<'Dashboard'>) {
  const query = useDashboard();
  const user = useCurrentUser();
  const settings = useOfflineQuery('settings');
  const closingReminder = useClosingReminder();
  const rowContext = useRowContext();
  const openTransaction = useOpenTransaction();

  function openList(filters: TransactionFilters) {
    navigation.navigate('Transactions', {filters});
  }

  function openPendingTransactions() {
    if (rowContext.viewerRole === 'admin') {
      navigation.navigate('Approvals');
    } else {
      openList({status: 'pending'});
    }
  }

  function openRejectedTransactions() {
    openList({
      status: 'rejected',
      created_by: user.role === 'admin' ? user.id : undefined,
    });
  }

  return (
    <DashboardScreen
      query={query}
      schoolName={settings.data?.school_name}
      closingReminder={closingReminder}
      rowContext={rowContext}
      tiles={
        <>
          <FeesTileContainer />
          <BalancesTileContainer />
        </>
      }
      dueNotice={<DueNoticeContainer />}
      outboxNotices={<OutboxNoticesContainer />}
      checklist={user.role === 'admin' && <GettingStartedContainer />}
      addButton={<AddButtonContainer />}
      onOpenTransaction={openTransaction}
      onOpenList={openList}
      onOpenPending={openPendingTransactions}
      onOpenRejected={openRejectedTransactions}
    />
  );
}
