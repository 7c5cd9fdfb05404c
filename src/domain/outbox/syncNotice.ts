import type {FailureCode} from '../failure';
import type {LocalTransaction} from '../transactions/transactionView';

export type SyncNotice =
  /** `conflict`: the changes were dropped. `rejected`: they wait for the user to fix them. */
  | {
      kind: 'conflict' | 'rejected';
      code: FailureCode;
      transaction: LocalTransaction;
    }
  | {kind: 'outbox_unreadable'};
