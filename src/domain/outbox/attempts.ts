import type {Attachment, TransactionDetail} from '../../types/api.generated';
import type {ApiFailure, FailureCode} from '../failure';
import {getAttemptedUpload} from './outbox';
import type {Outbox, OutboxItem, Write} from './outbox';
import {isWriteObsolete, planNextWrite, putEntry} from './writePlanning';

/** An upload answers with the attachment, every other write with the transaction. */
export type WriteResponse = Attachment | TransactionDetail;

// Gateways also answer 400, 403 and 404, so those statuses count only with the API's own codes.
const CONFLICT_CODES: FailureCode[] = ['not_found', 'status_conflict'];
const REFUSAL_CODES: FailureCode[] = [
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
  write: Write,
  {code, status}: ApiFailure,
): 'retryable' | 'refused' | 'conflict' {
  if (CONFLICT_CODES.includes(code)) {
    // Before its creation, the outbox holds the only copy of a transaction.
    return write.kind === 'create' ? 'refused' : 'conflict';
  }
  const isValidationError = status === 422 && code !== 'unexpected_response';
  return isValidationError || REFUSAL_CODES.includes(code)
    ? 'refused'
    : 'retryable';
}

/** Fixes the entry's next write, unless an earlier one is still unanswered. */
export function beginAttempt(
  outbox: Outbox,
  clientId: string,
  idempotencyKey: string,
): Outbox {
  const entry = outbox.entries[clientId];
  if (!entry || entry.attempt || entry.error) {
    return outbox;
  }
  const write = planNextWrite(entry);
  return putEntry(outbox, {
    ...entry,
    attempt: write && {write, idempotencyKey},
  });
}

/**
 * The synced state follows `write`, not the response: a repeated request answers with the
 * current record, and adopting a reviewer's rejection from it would plan a second submission.
 */
function getSyncedChanges(
  entry: OutboxItem,
  write: Write,
  response: {id: string; number?: number},
): Partial<OutboxItem> {
  switch (write.kind) {
    case 'create':
      return {
        transaction: {
          ...entry.transaction,
          id: response.id,
          number: response.number ?? null,
        },
        syncedStatus: write.status,
        syncedValues: write.values,
      };
    case 'update':
      return {syncedStatus: 'draft', syncedValues: write.values};
    case 'upload_attachment': {
      const others = entry.addedAttachments.filter(
        ({id}) => id !== write.attachment.id,
      );
      const wasRemovedDuringUpload =
        others.length === entry.addedAttachments.length;
      return wasRemovedDuringUpload
        ? {removedAttachmentIds: [...entry.removedAttachmentIds, response.id]}
        : {addedAttachments: others};
    }
    case 'remove_attachment':
      return {
        removedAttachmentIds: entry.removedAttachmentIds.filter(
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
  const entry = outbox.entries[clientId];
  if (!entry?.attempt) {
    return outbox;
  }
  const {write} = entry.attempt;
  return putEntry(recordServerId(outbox, write, response), {
    ...entry,
    ...getSyncedChanges(entry, write, response),
    attempt: null,
  });
}

/** Suspends the entry, unless the user has already replaced the refused write. */
export function refuseAttempt(
  outbox: Outbox,
  clientId: string,
  code: FailureCode,
): Outbox {
  const entry = outbox.entries[clientId];
  if (!entry?.attempt) {
    return outbox;
  }
  const attachmentId = getAttemptedUpload(entry)?.id ?? null;
  const error = isWriteObsolete(entry, entry.attempt.write)
    ? null
    : {code, attachmentId};
  return putEntry(outbox, {...entry, attempt: null, error});
}
