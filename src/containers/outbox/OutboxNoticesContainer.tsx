import {OutboxNotices} from '../../components/outbox/OutboxNotices';
import {useSyncStatus} from '../../hooks/outbox/useSyncStatus';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectUnsentViews} from '../../store/transactions/transactionSelectors';

export function OutboxNoticesContainer() {
  const droppedChanges = useAppSelector(
    state => state.outbox.stored.droppedChanges,
  );
  const isOutboxUnreadable = useAppSelector(state => state.outbox.isUnreadable);
  const unsentViews = useAppSelector(selectUnsentViews);
  const {isOnline, isRetrying} = useSyncStatus();
  const openTransaction = useOpenTransaction();
  const isDelayed = !isOnline || isRetrying;
  return (
    <OutboxNotices
      droppedChanges={droppedChanges}
      failedViews={unsentViews.filter(view => view.sync_error)}
      delayedDeletions={unsentViews.filter(
        view => isDelayed && view.status === 'deleted' && !view.sync_error,
      )}
      isOutboxUnreadable={isOutboxUnreadable}
      onOpen={openTransaction}
    />
  );
}
