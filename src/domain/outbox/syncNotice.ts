import type {FailureCode} from '../failure';
import type {LocalTransaction} from '../transactions/transactionView';

export type SyncNotice =
  /** `conflict`: the changes were dropped. `refused`: they wait for the user to fix them. */
  | {
      kind: 'conflict' | 'refused';
      code: FailureCode;
      transaction: LocalTransaction;
    }
  | {kind: 'outbox_unreadable'};
