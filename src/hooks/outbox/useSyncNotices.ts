import {useEffect, useEffectEvent} from 'react';
import type {SyncNotice} from '../../domain/outbox/syncNotice';
import {noticesShown} from '../../store/outbox/outboxSlice';
import {useAppDispatch, useAppSelector} from '../useAppStore';

/** Calls `onNotice` once for each notice. Notices wait while the app is locked. */
export function useSyncNotices(onNotice: (notice: SyncNotice) => void): void {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(state => state.outbox.notices);
  const isUnlocked = useAppSelector(
    state => state.session.status === 'signed_in',
  );
  const showNotice = useEffectEvent(onNotice);

  useEffect(() => {
    if (isUnlocked && notices.length > 0) {
      notices.forEach(notice => showNotice(notice));
      dispatch(noticesShown(notices.length));
    }
  }, [dispatch, isUnlocked, notices]);
}
