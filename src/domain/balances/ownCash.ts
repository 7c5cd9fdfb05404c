// The server's rule for a transaction's account, repeated so that a user's own cash is right offline.
import type {
  MoneyAccount,
  PaymentMethod,
  Transaction,
} from '../../types/api.generated';
import type {OutboxItem} from '../outbox/outbox';

export type CashTransaction = Pick<
  Transaction,
  | 'status'
  | 'type'
  | 'amount_minor'
  | 'currency'
  | 'date'
  | 'payment_method_id'
  | 'money_account_id'
>;

/** Returns what `transaction` adds to the balance or the pending amount of `account`. */
function getEffectMinor(
  transaction: CashTransaction | undefined,
  account: MoneyAccount,
): number {
  if (
    transaction?.money_account_id !== account.id ||
    !['pending', 'approved'].includes(transaction.status) ||
    transaction.currency !== account.currency ||
    account.opening_date === null ||
    transaction.date < account.opening_date
  ) {
    return 0;
  }
  return transaction.type === 'income'
    ? transaction.amount_minor
    : -transaction.amount_minor;
}

/** Returns whether the server will put `unsent` on `account`, which is its creator's. */
function isAssignedToCreator(
  unsent: CashTransaction,
  synced: CashTransaction | undefined,
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
): boolean {
  if (
    synced?.money_account_id &&
    synced.payment_method_id === unsent.payment_method_id
  ) {
    return synced.money_account_id === account.id;
  }
  const kind = paymentMethods.find(
    ({id}) => id === unsent.payment_method_id,
  )?.kind;
  // Only a submission by staff is pending.
  return (
    kind === 'personal' || (kind === 'cash' && unsent.status === 'pending')
  );
}

export function getUnsentEffectMinor(
  unsent: CashTransaction,
  synced: CashTransaction | undefined,
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
): number {
  const unsentMinor = isAssignedToCreator(
    unsent,
    synced,
    account,
    paymentMethods,
  )
    ? getEffectMinor({...unsent, money_account_id: account.id}, account)
    : 0;
  return unsentMinor - getEffectMinor(synced, account);
}

/**
 * Returns what sending `items` will add to the user's own `account`. A row in `cachedRows` also
 * reveals a write that the server applied although its response was lost.
 */
export function sumQueuedMinor(
  items: OutboxItem[],
  cachedRows: Transaction[],
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
): number {
  return items.reduce((sum, {transaction, syncedStatus, syncedValues}) => {
    const cachedRow = cachedRows.find(
      row =>
        row.created_by === transaction.created_by &&
        row.client_id === transaction.client_id,
    );
    const lastSynced = syncedStatus
      ? {...transaction, ...syncedValues, status: syncedStatus}
      : undefined;
    return (
      sum +
      getUnsentEffectMinor(
        transaction,
        cachedRow ?? lastSynced,
        account,
        paymentMethods,
      )
    );
  }, 0);
}

/** Applies a write's response to `account`, which stays right if the refetch after it fails. */
export function applyWrittenTransaction(
  account: MoneyAccount,
  previous: CashTransaction | undefined,
  written: CashTransaction,
): MoneyAccount {
  const getChangeMinor = (status: Transaction['status']) =>
    (written.status === status ? getEffectMinor(written, account) : 0) -
    (previous?.status === status ? getEffectMinor(previous, account) : 0);
  const approvedChange = getChangeMinor('approved');
  const pendingChange = getChangeMinor('pending');
  return {
    ...account,
    balance_minor: account.balance_minor + approvedChange,
    pending_minor: account.pending_minor + pendingChange,
    settlement_minor: account.settlement_minor + approvedChange + pendingChange,
  };
}
