// The server's rule for a transaction's account, repeated so that a user's own cash is right offline.
import type {
  MoneyAccount,
  PaymentMethod,
  Transaction,
} from '../../types/api.generated';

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

/** Returns whether the server puts `transaction` on `account`, which is its creator's. */
function isAssignedToCreator(
  transaction: CashTransaction,
  synced: CashTransaction | undefined,
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
): boolean {
  if (
    synced?.money_account_id &&
    synced.payment_method_id === transaction.payment_method_id
  ) {
    return synced.money_account_id === account.id;
  }
  const kind = paymentMethods.find(
    ({id}) => id === transaction.payment_method_id,
  )?.kind;
  // Only a submission by staff is pending.
  return (
    kind === 'personal' || (kind === 'cash' && transaction.status === 'pending')
  );
}

/** Returns what replacing `synced` with `unsent` will add to the user's own `account`. */
export function getUnsentEffectMinor(
  unsent: CashTransaction,
  synced: CashTransaction | undefined,
  account: MoneyAccount,
  paymentMethods: PaymentMethod[],
): number {
  const getAssignedMinor = (transaction: CashTransaction) =>
    isAssignedToCreator(transaction, synced, account, paymentMethods)
      ? getEffectMinor({...transaction, money_account_id: account.id}, account)
      : 0;
  return getAssignedMinor(unsent) - (synced ? getAssignedMinor(synced) : 0);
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
