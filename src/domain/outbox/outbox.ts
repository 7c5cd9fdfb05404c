// These types are a stored format: changing one needs a migration (docs/offline.md).
import type {Attachment, TransactionStatus} from '../../types/api.generated';
import type {LocalAttachment} from '../attachments/attachments';
import type {FailureCode} from '../failure';
import type {HistoryAction} from '../transactionDetail/history';
import type {TransactionValues} from '../transactions/transactionValues';
import type {LocalTransaction} from '../transactions/transactionView';

/** One API request. `status` is the status that the request produces. */
export type Write =
  | {kind: 'create'; values: TransactionValues; status: TransactionStatus}
  | {
      kind: 'update';
      values: TransactionValues;
      expectedStatus: TransactionStatus;
    }
  | {kind: 'upload_attachment'; attachment: LocalAttachment}
  | {kind: 'remove_attachment'; attachmentId: string}
  | {kind: 'submit'; status: TransactionStatus}
  | {kind: 'withdraw'}
  | {kind: 'delete'; expectedStatus: TransactionStatus; reason: string | null};

/** A write that the server may have committed. It is repeated unchanged until a response arrives. */
export interface Attempt {
  write: Write;
  idempotencyKey: string;
}

interface SyncError {
  code: FailureCode;
  /** The local attachment whose upload was rejected. */
  attachmentId: string | null;
}

/** The unsent changes to one transaction. */
export interface OutboxItem {
  /** The transaction as the user last saved it, with its target status. */
  transaction: LocalTransaction;
  /** The status that the next write expects on the server; null before creation. */
  syncedStatus: TransactionStatus | null;
  /** The values that the next write expects on the server; null before creation. */
  syncedValues: TransactionValues | null;
  addedAttachments: LocalAttachment[];
  /** Server ids. */
  removedAttachmentIds: string[];
  deletionReason: string | null;
  attempt: Attempt | null;
  /** Suspends the item's writes until the user acts. */
  error: SyncError | null;
}

/** The unsent remainder of an item that met a conflict. It is kept until the user reapplies or discards it. */
export interface DroppedChange {
  /** Also the `formId` of the form that reapplies it. */
  id: string;
  /** The transaction as the user last saved it, with its target status. */
  transaction: LocalTransaction;
  /** The values that the change was based on. */
  originalValues: TransactionValues;
  addedAttachments: LocalAttachment[];
  removedAttachmentIds: string[];
  /** The server's latest change to the transaction; null if it was not found. */
  cause: {action: HistoryAction; actorId: string; actorName: string} | null;
}

/** One user's unsent changes. */
export interface Outbox {
  /** By `client_id`, in the order of their first change. */
  entries: Record<string, OutboxItem>;
  /** Oldest first. */
  droppedChanges: DroppedChange[];
  /** Server ids by `client_id`, for screens that were opened before the creation. */
  createdTransactionIds: Record<string, string>;
  /** Server records by local attachment id, for forms that were opened before the upload. */
  uploadedAttachments: Record<string, Attachment>;
  /** Makes a repeated save of one form a no-op. */
  lastSavedFormId: string | null;
}

export const EMPTY_OUTBOX: Outbox = {
  entries: {},
  droppedChanges: [],
  createdTransactionIds: {},
  uploadedAttachments: {},
  lastSavedFormId: null,
};

export function getAttemptedUpload({
  attempt,
}: OutboxItem): LocalAttachment | null {
  return attempt?.write.kind === 'upload_attachment'
    ? attempt.write.attachment
    : null;
}

/** Returns the attachments whose files `outbox` still needs. */
export function listLocalAttachments(outbox: Outbox): LocalAttachment[] {
  const queued = Object.values(outbox.entries).flatMap(item => {
    const upload = getAttemptedUpload(item);
    const others = item.addedAttachments.filter(({id}) => id !== upload?.id);
    return upload ? [upload, ...others] : others;
  });
  const dropped = outbox.droppedChanges.flatMap(
    change => change.addedAttachments,
  );
  return [...queued, ...dropped];
}

/** Whether the server has approved or deleted the transaction, or may have. */
export function mayBeLocked({syncedStatus, attempt}: OutboxItem): boolean {
  const isApproving =
    attempt !== null &&
    'status' in attempt.write &&
    attempt.write.status === 'approved';
  const isDeleting = attempt?.write.kind === 'delete';
  return isApproving || isDeleting || syncedStatus === 'approved';
}

/** Whether the server has the transaction, or may have. Its currency is then immutable. */
export function mayBeCreated({syncedStatus, attempt}: OutboxItem): boolean {
  return syncedStatus !== null || attempt !== null;
}
