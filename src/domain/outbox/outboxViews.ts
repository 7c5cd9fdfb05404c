import type {
  Attachment,
  Transaction,
  TransactionDetail,
} from '../../types/api.generated';
import {toAttachmentView} from '../attachments/attachments';
import type {AttachmentView} from '../attachments/attachments';
import {toTransactionView} from '../transactions/transactionView';
import type {
  TransactionDetailView,
  TransactionView,
} from '../transactions/transactionView';
import {mayBeCreated, mayBeLocked} from './outbox';
import type {OutboxItem} from './outbox';

export interface UploadProgress {
  attachmentId: string;
  fraction: number;
}

interface DetailSources {
  entry: OutboxItem | undefined;
  detail: TransactionDetail | undefined;
  /** The same transaction in a cached list. */
  row: Transaction | undefined;
  upload: UploadProgress | null;
}

export function toUnsentView(entry: OutboxItem): TransactionView {
  return {
    ...entry.transaction,
    display_status: entry.error ? 'sync_failed' : 'queued',
    sync_error: entry.error?.code ?? null,
    may_be_created: mayBeCreated(entry),
    may_be_locked: mayBeLocked(entry),
  };
}

function mergeAttachments(
  storedAttachments: Attachment[],
  entry: OutboxItem,
  upload: UploadProgress | null,
): AttachmentView[] {
  // The server lists a committed upload, last, before the outbox receives its id. The limit hides that copy.
  const storedCount =
    entry.transaction.attachment_count - entry.addedAttachments.length;
  const stored = storedAttachments
    .filter(({id}) => !entry.removedAttachmentIds.includes(id))
    .slice(0, storedCount)
    .map(toAttachmentView);
  const local = entry.addedAttachments.map(attachment => ({
    ...toAttachmentView(attachment),
    upload_progress:
      upload?.attachmentId === attachment.id ? upload.fraction : null,
    upload_error:
      entry.error?.attachmentId === attachment.id ? entry.error.code : null,
  }));
  return [...stored, ...local];
}

/** Combines everything that is known about one transaction. */
export function buildDetailView({
  entry,
  detail,
  row,
  upload,
}: DetailSources): TransactionDetailView | undefined {
  const newest =
    row && (!detail || row.version > detail.version) ? row : detail;
  const view = entry
    ? toUnsentView(entry)
    : newest && toTransactionView(newest);
  if (!view) {
    return undefined;
  }
  const storedAttachments = detail?.attachments ?? [];
  return {
    ...view,
    attachments: entry
      ? mergeAttachments(storedAttachments, entry, upload)
      : storedAttachments.map(toAttachmentView),
    status_events: detail?.status_events ?? [],
    possible_duplicate: detail?.possible_duplicate ?? null,
    is_complete: detail !== undefined || view.id === null,
  };
}
