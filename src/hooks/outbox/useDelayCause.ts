import {getDelayCause, type DelayCause} from '../../domain/outbox/syncNotice';
import {useAppSelector} from '../useAppStore';
import {useIsOnline} from '../useIsOnline';

/** Returns the reason that changes to the transaction `clientId` cannot be sent now, or null. */
export function useDelayCause(clientId: string): DelayCause | null {
  const isOnline = useIsOnline();
  const code = useAppSelector(state => state.outbox.retryCodes[clientId]);
  if (!isOnline) {
    return 'connection';
  }
  return code ? getDelayCause(code) : null;
}
