import type {Attachment, TransactionDetail} from '../../types/api.generated';
import type {ApiFailure, FailureCode} from '../failure';
import {getAttemptedUpload} from './outbox';
import type {Outbox, OutboxItem, Write} from './outbox';
import {isWriteObsolete, planNextWrite, putItem} from './writePlanning';

/** An upload returns the attachment; every other write returns the transaction. */
export type WriteResponse = Attachment | TransactionDetail;

// Gateways also return 400, 403 and 404, so those statuses count only with the API's own codes.
const CONFLICT_CODES: FailureCode[] = [
  'not_found',
  'status_conflict',
  'version_conflict',
];
const REJECTION_CODES: FailureCode[] = [
  'malformed_request',
  'forbidden',
  'body_too_large',
  'file_too_large',
  'unsupported_media_type',
  'file_missing',
];

export function isAttachment(response: WriteResponse): response is Attachment {
  return 'media_public_id' in response;
}

export function classifyFailure(
  item: OutboxItem,
  write: Write,
  {code, status}: ApiFailure,
): 'retryable' | 'rejected' | 'conflict' {
  if (CONFLICT_CODES.includes(code)) {
    // Before its creation, the outbox holds the only copy of a transaction.
    return write.kind === 'create' ? 'rejected' : 'conflict';
  }
  // The server did not store the file, so a receipt that the user has removed needs no retry.
  if (code === 'storage_unavailable' && isWriteObsolete(item, write)) {
    return 'rejected';
  }
  const isValidationError = status === 422 && code !== 'unexpected_response';
  return isValidationError || REJECTION_CODES.includes(code)
    ? 'rejected'
    : 'retryable';
}

/** Records the item's next write as its attempt, unless an earlier attempt has no response yet. */
export function beginAttempt(
  outbox: Outbox,
  clientId: string,
  idempotencyKey: string,
): Outbox {
  const item = outbox.entries[clientId];
  if (!item || item.attempt || item.error) {
    return outbox;
  }
  const write = planNextWrite(item);
  return putItem(outbox, {
    ...item,
    attempt: write && {write, idempotencyKey},
  });
}

/**
 * The synced state follows `write`, not the response: a repeated request returns the
 * current record, and adopting a reviewer's rejection from it would plan a second submission.
 */
function getSyncedChanges(
  item: OutboxItem,
  write: Write,
  response: {id: string; number?: number},
): Partial<OutboxItem> {
  switch (write.kind) {
    case 'create':
      return {
        transaction: {
          ...item.transaction,
          id: response.id,
          number: response.number ?? null,
        },
        syncedStatus: write.status,
        syncedValues: write.values,
      };
    case 'update':
      return {syncedStatus: 'draft', syncedValues: write.values};
    case 'upload_attachment': {
      const others = item.addedAttachments.filter(
        ({id}) => id !== write.attachment.id,
      );
      const wasRemovedDuringUpload =
        others.length === item.addedAttachments.length;
      return wasRemovedDuringUpload
        ? {removedAttachmentIds: [...item.removedAttachmentIds, response.id]}
        : {addedAttachments: others};
    }
    case 'remove_attachment':
      return {
        removedAttachmentIds: item.removedAttachmentIds.filter(
          id => id !== write.attachmentId,
        ),
      };
    case 'submit':
      return {syncedStatus: write.status};
    case 'withdraw':
      return {syncedStatus: 'draft'};
    case 'delete':
      return {syncedStatus: 'deleted'};
  }
}

function recordServerId(
  outbox: Outbox,
  write: Write,
  response: WriteResponse,
): Outbox {
  if (write.kind === 'create' && !isAttachment(response)) {
    return {
      ...outbox,
      createdTransactionIds: {
        ...outbox.createdTransactionIds,
        [response.client_id]: response.id,
      },
    };
  }
  if (write.kind === 'upload_attachment' && isAttachment(response)) {
    return {
      ...outbox,
      uploadedAttachments: {
        ...outbox.uploadedAttachments,
        [write.attachment.id]: response,
      },
    };
  }
  return outbox;
}

export function completeAttempt(
  outbox: Outbox,
  clientId: string,
  response: WriteResponse,
): Outbox {
  const item = outbox.entries[clientId];
  if (!item?.attempt) {
    return outbox;
  }
  const {write} = item.attempt;
  return putItem(recordServerId(outbox, write, response), {
    ...item,
    ...getSyncedChanges(item, write, response),
    attempt: null,
  });
}

/** Suspends the item, unless the user has already replaced the rejected write. */
export function rejectAttempt(
  outbox: Outbox,
  clientId: string,
  code: FailureCode,
): Outbox {
  const item = outbox.entries[clientId];
  if (!item?.attempt) {
    return outbox;
  }
  const attachmentId = getAttemptedUpload(item)?.id ?? null;
  const error = isWriteObsolete(item, item.attempt.write)
    ? null
    : {code, attachmentId};
  return putItem(outbox, {...item, attempt: null, error});
}

/** Suspends the item after a programming error. Its attempt is kept, since it may have committed. */
export function suspendItem(outbox: Outbox, clientId: string): Outbox {
  const item = outbox.entries[clientId];
  const error = {code: 'unexpected_error', attachmentId: null} as const;
  return item ? putItem(outbox, {...item, error}) : outbox;
}
