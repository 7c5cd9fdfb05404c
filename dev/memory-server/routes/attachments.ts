import {v4 as generateUuid} from 'uuid';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../../src/domain/attachments/attachments';
import {
  detectMime,
  UNKNOWN_MIME,
} from '../../../src/domain/attachments/pickedFiles';
import type {Attachment, Transaction} from '../../../src/types/api.generated';
import {ApiError, findById, type ApiResponse} from '../http';
import {makeIdempotent} from '../idempotency';
import {
  compilePattern,
  defineUserRoute,
  type PublicContext,
  type Route,
  type UserContext,
} from '../route';
import {authenticateRequest} from '../sessions';
import {
  buildDetail,
  findOwnTransaction,
  listStatusEvents,
  listVisibleTransactions,
  recordChange,
  recordEdit,
} from '../transactions';
import {assertPreconditions} from './transactionWrites';

function requireSupportedMime(content: Uint8Array): string {
  const mime = detectMime(content);
  if (mime === UNKNOWN_MIME) {
    throw new ApiError('unsupported_media_type');
  }
  return mime;
}

function addAttachment(context: UserContext): Attachment {
  const transaction = findOwnTransaction(context, 'canEdit');
  assertPreconditions(context, transaction);
  const content = context.request.file;
  if (!content) {
    throw new ApiError('invalid_value', 'file');
  }
  if (content.length > MAX_ATTACHMENT_BYTES) {
    throw new ApiError('file_too_large');
  }
  if (transaction.attachment_count >= MAX_ATTACHMENT_COUNT) {
    throw new ApiError('too_many_attachments', 'file');
  }
  const attachment = {
    id: generateUuid(),
    media_public_id: generateUuid(),
    mime: requireSupportedMime(content),
    bytes: content.length,
  };
  context.state.mediaFiles.push({
    transactionId: transaction.id,
    attachment,
    content,
  });
  transaction.attachment_count += 1;
  recordChange(context, transaction, 'draft');
  const hasBeenSubmitted = listStatusEvents(context.state, transaction).some(
    event => event.to_status !== 'draft',
  );
  if (context.request.query.is_edit === 'true' || hasBeenSubmitted) {
    recordEdit(context, transaction, [
      {field: 'attachment', from: null, to: attachment.id},
    ]);
  }
  return attachment;
}

function removeAttachment(context: UserContext): Transaction {
  const {state, params} = context;
  const transaction = findOwnTransaction(context, 'canEdit');
  assertPreconditions(context, transaction);
  const index = state.mediaFiles.findIndex(
    ({transactionId, attachment}) =>
      transactionId === transaction.id && attachment.id === params.attachmentId,
  );
  if (index === -1) {
    return transaction;
  }
  state.mediaFiles.splice(index, 1);
  transaction.attachment_count -= 1;
  recordChange(context, transaction, 'draft');
  recordEdit(context, transaction, [
    {field: 'attachment', from: params.attachmentId, to: null},
  ]);
  return transaction;
}

function downloadMedia({state, request, params}: PublicContext): ApiResponse {
  const user = authenticateRequest(state, request);
  const file = state.mediaFiles.find(
    ({attachment}) => attachment.media_public_id === params.id,
  );
  if (!file) {
    throw new ApiError('not_found');
  }
  findById(listVisibleTransactions({state, user}), file.transactionId);
  const headers = {'content-type': file.attachment.mime};
  return {status: 200, headers, body: file.content};
}

export const attachmentRoutes: Route[] = [
  defineUserRoute(
    'POST /transactions/{id}/attachments',
    makeIdempotent(addAttachment, (_context, attachment) => attachment),
  ),
  defineUserRoute(
    'DELETE /transactions/{id}/attachments/{attachmentId}',
    makeIdempotent(removeAttachment, buildDetail),
  ),
  {pattern: compilePattern('GET /media/{id}'), respond: downloadMedia},
];
