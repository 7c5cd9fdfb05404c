import type {
  BulkReviewResult,
  ErrorCode,
  PendingTransaction,
  TransactionType,
} from '../../types/api.generated';
import type {CurrencyUnit} from '../money';

/** The server's limit for one bulk review. */
export const MAX_SELECTION_SIZE = 200;

/** Transactions by id, each as it was when selected, so a review sends the `version` that was seen. */
export type Selection = ReadonlyMap<string, PendingTransaction>;

export interface SelectionTotal extends CurrencyUnit {
  type: TransactionType;
  amount_minor: number;
}

export interface SkippedTransaction {
  transaction: PendingTransaction;
  code: ErrorCode;
}

/** Adds `transactions` in order, up to `MAX_SELECTION_SIZE`. A selected one keeps its version. */
export function addToSelection(
  selection: Selection,
  transactions: PendingTransaction[],
): Selection {
  const result = new Map(selection);
  for (const transaction of transactions) {
    if (result.size < MAX_SELECTION_SIZE && !result.has(transaction.id)) {
      result.set(transaction.id, transaction);
    }
  }
  return result;
}

export function toggleInSelection(
  selection: Selection,
  transaction: PendingTransaction,
): Selection {
  return selection.has(transaction.id)
    ? new Map([...selection].filter(([id]) => id !== transaction.id))
    : addToSelection(selection, [transaction]);
}

/** The loaded pages of an approval queue, oldest first. */
interface LoadedQueue {
  data: PendingTransaction[] | undefined;
  hasNextPage: boolean;
}

function getSubmissionTime({submitted_at}: PendingTransaction): number {
  return Date.parse(submitted_at ?? '');
}

/** Whether the loaded pages extend past the position of `transaction`. */
export function isWithinLoadedRange(
  transaction: PendingTransaction,
  {data, hasNextPage}: LoadedQueue,
): boolean {
  if (!hasNextPage) {
    return data !== undefined;
  }
  const lastRow = data?.at(-1);
  return (
    lastRow !== undefined &&
    getSubmissionTime(transaction) < getSubmissionTime(lastRow)
  );
}

/** Removes the transactions that have changed or left the queue that `getQueue` returns for them. */
export function removeOutdated(
  selection: Selection,
  getQueue: (transaction: PendingTransaction) => LoadedQueue,
): Selection {
  return new Map(
    [...selection].filter(([id, transaction]) => {
      const queue = getQueue(transaction);
      const row = queue.data?.find(candidate => candidate.id === id);
      return row
        ? row.version <= transaction.version
        : !isWithinLoadedRange(transaction, queue);
    }),
  );
}

export function filterByPaymentMethod(
  selection: Selection,
  paymentMethodId: string,
): Selection {
  return new Map(
    [...selection].filter(
      ([, transaction]) => transaction.payment_method_id === paymentMethodId,
    ),
  );
}

/** Returns one total per currency and type: by currency, with income first. */
export function sumSelection(selection: Selection): SelectionTotal[] {
  const totals = new Map<string, SelectionTotal>();
  for (const {
    currency,
    currency_exponent,
    type,
    amount_minor,
  } of selection.values()) {
    const key = `${currency}/${type}`;
    totals.set(key, {
      currency,
      currency_exponent,
      type,
      amount_minor: amount_minor + (totals.get(key)?.amount_minor ?? 0),
    });
  }
  return [...totals.values()].sort(
    (first, second) =>
      first.currency.localeCompare(second.currency) ||
      (first.type === 'income' ? -1 : 1),
  );
}

export function listSkippedTransactions(
  selection: Selection,
  result: BulkReviewResult,
): SkippedTransaction[] {
  return result.skipped.flatMap(({id, code}) => {
    const transaction = selection.get(id);
    return transaction ? [{transaction, code}] : [];
  });
}
