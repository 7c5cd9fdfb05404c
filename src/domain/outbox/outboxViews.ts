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
  item: OutboxItem | undefined;
  detail: TransactionDetail | undefined;
  /** The same transaction in a cached list. */
  row: Transaction | undefined;
  upload: UploadProgress | null;
}

export function toUnsentView(item: OutboxItem): TransactionView {
  return {
    ...item.transaction,
    display_status: item.error ? 'sync_failed' : 'queued',
    sync_error: item.error?.code ?? null,
    may_be_created: mayBeCreated(item),
    may_be_locked: item.attempt !== null && mayBeLocked(item),
  };
}

function mergeAttachments(
  storedAttachments: Attachment[],
  item: OutboxItem,
  upload: UploadProgress | null,
): AttachmentView[] {
  // The server lists a committed upload, last, before the outbox receives its id. The limit hides that copy.
  const storedCount =
    item.transaction.attachment_count - item.addedAttachments.length;
  const stored = storedAttachments
    .filter(({id}) => !item.removedAttachmentIds.includes(id))
    .slice(0, storedCount)
    .map(toAttachmentView);
  const local = item.addedAttachments.map(attachment => ({
    ...toAttachmentView(attachment),
    upload_progress:
      upload?.attachmentId === attachment.id ? upload.fraction : null,
    upload_error:
      item.error?.attachmentId === attachment.id ? item.error.code : null,
  }));
  return [...stored, ...local];
}

/** Merges the outbox item, cached detail and list row of one transaction. */
export function buildDetailView({
  item,
  detail,
  row,
  upload,
}: DetailSources): TransactionDetailView | undefined {
  const newest =
    row && (!detail || row.version > detail.version) ? row : detail;
  const view = item ? toUnsentView(item) : newest && toTransactionView(newest);
  if (!view) {
    return undefined;
  }
  const storedAttachments = detail?.attachments ?? [];
  return {
    ...view,
    attachments: item
      ? mergeAttachments(storedAttachments, item, upload)
      : storedAttachments.map(toAttachmentView),
    status_events: detail?.status_events ?? [],
    possible_duplicate: detail?.possible_duplicate ?? null,
    replaces: detail?.replaces,
    replaced_by: detail?.replaced_by,
    is_complete: detail !== undefined || view.id === null,
  };
}
