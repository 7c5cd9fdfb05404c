import type {Transaction} from '../../types/api.generated';
import type {TransactionValues} from '../transactions/transactionValues';
import {getTransactionKey} from '../transactions/transactionView';
import type {OutboxItem} from './outbox';

export type TransactionState = TransactionValues &
  Pick<Transaction, 'status' | 'money_account_id'>;

/** A figure from the server counts `synced`, and will count `unsent` instead. */
export interface UnsentChange {
  unsent: TransactionState;
  /** Undefined before creation. It has its `money_account_id` only if its row is cached. */
  synced: TransactionState | undefined;
}

/** A row in `cachedRows` also reveals a write that the server applied without a response. */
export function toUnsentChange(
  {transaction, syncedStatus, syncedValues}: OutboxItem,
  cachedRows: Transaction[],
): UnsentChange {
  const key = getTransactionKey(transaction);
  const [newestRow] = cachedRows
    .filter(
      row =>
        getTransactionKey(row) === key && row.version >= transaction.version,
    )
    .sort((left, right) => right.version - left.version);
  const acknowledged =
    syncedStatus && syncedValues
      ? {...syncedValues, status: syncedStatus}
      : undefined;
  return {unsent: transaction, synced: newestRow ?? acknowledged};
}
