import type {LocalAttachment} from '../../domain/attachments/attachments';
import {createLocalFailure} from '../../domain/failure';
import type {ApiResult} from '../../domain/failure';
import type {WriteResponse} from '../../domain/outbox/attempts';
import type {Attempt, Write} from '../../domain/outbox/outbox';
import type {UploadProgress} from '../../domain/outbox/outboxViews';
import {
  toCreateRequest,
  toEditableValues,
} from '../../domain/transactions/transactionValues';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import type {LocalTransaction} from '../../domain/transactions/transactionView';
import type {FileStore} from '../../platform/storage';
import type {TransactionDetail} from '../../types/api.generated';
import type {ApiRequest} from '../apiRequest';
import type {ApiSession} from '../apiSession';
import {getOutboxFileLocation} from '../storage/fileLocations';

interface WriteContext {
  apiSession: ApiSession;
  fileStore: FileStore;
  transaction: LocalTransaction;
  syncedValues: TransactionValues | null;
  onUploadProgress: (progress: UploadProgress) => void;
}

/** Returns null if the file is missing, which Android would report as a network error. */
async function buildUploadRequest(
  id: string,
  attachment: LocalAttachment,
  {fileStore, transaction, onUploadProgress}: WriteContext,
): Promise<ApiRequest | null> {
  const location = getOutboxFileLocation(transaction.created_by, attachment);
  if ((await fileStore.findFileUri(location)) === null) {
    return null;
  }
  return {
    method: 'post',
    url: '/transactions/{id}/attachments',
    pathParams: {id},
    // Version 0 means that the attachment was saved with the new transaction.
    params: {expected_status: 'draft', is_edit: transaction.version > 0},
    data: await fileStore.createUploadBody(location, attachment.mime),
    headers: {'Content-Type': 'multipart/form-data'},
    onUploadProgress: ({progress = 0}) =>
      onUploadProgress({attachmentId: attachment.id, fraction: progress}),
  };
}

async function buildRequest(
  write: Write,
  context: WriteContext,
): Promise<ApiRequest | null> {
  const {id, client_id} = context.transaction;
  if (write.kind === 'create') {
    return {
      method: 'post',
      url: '/transactions',
      data: toCreateRequest(write.values, client_id, write.status),
    };
  }
  if (id === null || context.syncedValues === null) {
    throw new Error(
      `Write ${write.kind} needs the id and syncedValues of client_id ${client_id}`,
    );
  }
  const expected_values = toEditableValues(context.syncedValues);
  switch (write.kind) {
    case 'update':
      return {
        method: 'patch',
        url: '/transactions/{id}',
        pathParams: {id},
        data: {
          ...toEditableValues(write.values),
          expected_status: write.expectedStatus,
          expected_values,
        },
      };
    case 'upload_attachment':
      return buildUploadRequest(id, write.attachment, context);
    case 'remove_attachment':
      return {
        method: 'delete',
        url: '/transactions/{id}/attachments/{attachment_id}',
        pathParams: {id, attachment_id: write.attachmentId},
        params: {expected_status: 'draft'},
      };
    case 'submit':
      return {
        method: 'post',
        url: '/transactions/{id}/submit',
        pathParams: {id},
        data: {expected_values},
      };
    case 'withdraw':
      return {
        method: 'post',
        url: '/transactions/{id}/withdraw',
        pathParams: {id},
        data: {expected_values},
      };
    case 'delete':
      return {
        method: 'delete',
        url: '/transactions/{id}',
        pathParams: {id},
        params: {expected_status: write.expectedStatus},
        data: {reason: write.reason ?? undefined, expected_values},
      };
  }
}

function isObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function isTransaction(
  body: unknown,
  clientId: string,
): body is TransactionDetail {
  return isObject(body) && 'client_id' in body && body.client_id === clientId;
}

/** A non-API 2xx response must not dequeue a write, so the body has to be the expected record. */
function isExpectedResponse(
  write: Write,
  clientId: string,
  body: unknown,
): body is WriteResponse {
  return write.kind === 'upload_attachment'
    ? isObject(body) && 'media_public_id' in body
    : isTransaction(body, clientId);
}

/** Loads the server's record after a conflict. The data is null if the server has none. */
export async function fetchCurrentRecord(
  apiSession: ApiSession,
  {id, client_id}: LocalTransaction,
): Promise<ApiResult<TransactionDetail | null>> {
  if (id === null) {
    return {data: null};
  }
  const {data, error} = await apiSession.sendRequest<unknown>({
    method: 'get',
    url: '/transactions/{id}',
    pathParams: {id},
  });
  if (error) {
    return error.code === 'not_found' ? {data: null} : {error};
  }
  return isTransaction(data, client_id)
    ? {data}
    : {error: createLocalFailure('unexpected_response')};
}

export async function sendWrite(
  {write, idempotencyKey}: Attempt,
  context: WriteContext,
): Promise<ApiResult<WriteResponse>> {
  const request = await buildRequest(write, context);
  if (request === null) {
    return {error: createLocalFailure('file_missing')};
  }
  // A create is identified by its client_id.
  if (write.kind !== 'create') {
    request.headers = {...request.headers, 'Idempotency-Key': idempotencyKey};
  }
  const {data, error} = await context.apiSession.sendRequest<unknown>(request);
  if (error) {
    return {error};
  }
  return isExpectedResponse(write, context.transaction.client_id, data)
    ? {data}
    : {error: createLocalFailure('unexpected_response')};
}
