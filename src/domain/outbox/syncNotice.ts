import type {FailureCode} from '../failure';
import type {LocalTransaction} from '../transactions/transactionView';

export interface SyncNotice {
  /** `conflict`: the changes were dropped. `rejected`: they wait for the user to fix them. */
  kind: 'conflict' | 'rejected';
  code: FailureCode;
  transaction: LocalTransaction;
}

/** The reason that a queued write is not being sent. */
export type DelayCause = 'connection' | 'server' | 'server_storage' | 'device';

const DELAY_CAUSES: Partial<Record<FailureCode, DelayCause>> = {
  network_error: 'connection',
  request_timeout: 'connection',
  storage_unavailable: 'server_storage',
  device_error: 'device',
};

export function getDelayCause(code: FailureCode): DelayCause {
  return DELAY_CAUSES[code] ?? 'server';
}
