import {useCallback} from 'react';
import {flushOutbox} from '../../store/outbox/replay';
import {selectUnsentViews} from '../../store/transactions/transactionSelectors';
import {useAppDispatch, useAppSelector} from '../useAppStore';
import {useIsOnline} from '../useIsOnline';

export function useSyncStatus() {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(state => state.outbox.replayStatus),
    isOnline: useIsOnline(),
    /** Includes the transactions that need attention. */
    unsentCount: useAppSelector(state => selectUnsentViews(state).length),
    droppedCount: useAppSelector(
      state => state.outbox.stored.droppedChanges.length,
    ),
    flushOutbox: useCallback(() => dispatch(flushOutbox()), [dispatch]),
  };
}
