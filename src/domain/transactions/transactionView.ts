import type {
  CorrectionLinks,
  PossibleDuplicate,
  StatusEvent,
  Transaction,
  TransactionStatus,
} from '../../types/api.generated';
import type {AttachmentView} from '../attachments/attachments';
import type {FailureCode} from '../failure';

/** Identifies a transaction. `id` is null until the server has it. */
export interface TransactionReference {
  id: string | null;
  client_id: string;
}

export type DisplayStatus = TransactionStatus | 'queued' | 'sync_failed';

/** A transaction that the server may not have yet. */
export interface LocalTransaction extends Omit<Transaction, 'id' | 'number'> {
  id: string | null;
  number: number | null;
}

/** A transaction with its unsent changes applied, to `status` too. */
export interface TransactionView extends LocalTransaction {
  /** Equals `status` unless there are unsent changes. */
  display_status: DisplayStatus;
  /** Set when `display_status` is `sync_failed`. */
  sync_error: FailureCode | null;
  /** The creation was sent, so the currency is immutable even while `id` is null. */
  may_be_created?: boolean;
  /** A deletion or an admin's save was sent without a response, so the server may have locked the record. */
  may_be_locked?: boolean;
}

export interface TransactionDetailView
  extends TransactionView, CorrectionLinks {
  attachments: AttachmentView[];
  status_events: StatusEvent[];
  possible_duplicate: PossibleDuplicate | null;
  /** False while only a list row is known, which lacks the stored attachments and the history. */
  is_complete: boolean;
}

export function toTransactionView(transaction: Transaction): TransactionView {
  return {...transaction, display_status: transaction.status, sync_error: null};
}

/** Returns a list key that survives synchronisation. `client_id` is unique only per creator. */
export function getTransactionKey(
  transaction: Pick<Transaction, 'created_by' | 'client_id'>,
): string {
  return `${transaction.created_by}/${transaction.client_id}`;
}
