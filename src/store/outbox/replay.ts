import {v4 as generateUuid} from 'uuid';
import type {ApiFailure, FailureCode} from '../../domain/failure';
import {
  beginAttempt,
  classifyFailure,
  completeAttempt,
  isAttachment,
  rejectAttempt,
  suspendItem,
} from '../../domain/outbox/attempts';
import type {WriteResponse} from '../../domain/outbox/attempts';
import {dropItem} from '../../domain/outbox/droppedChanges';
import type {LocalTransaction} from '../../domain/transactions/transactionView';
import {reportError} from '../../services/errorReporting';
import type {TransactionDetail} from '../../types/api.generated';
import {fetchCurrentRecord, sendWrite} from '../../services/outbox/sendWrite';
import {dataChanged} from '../cache/cacheActions';
import {
  cacheWrittenTransaction,
  invalidateTransactions,
} from '../transactions/transactionsApi';
import {requireActiveSession} from '../appServices';
import type {ActiveSession} from '../appServices';
import type {AppThunk, RootState} from '../rootReducer';
import {selectCachedDetail} from '../transactions/transactionSelectors';
import {
  noticeAdded,
  uploadProgressed,
  writeDeferred,
  writeSettled,
} from './outboxSlice';

/** Offline, nothing is attempted, so that a later edit still replaces the queued values. */
export function selectSendableIds({device, outbox}: RootState): string[] {
  return Object.values(outbox.stored.entries)
    .filter(item => device.isOnline === true && item.error === null)
    .map(item => item.transaction.client_id);
}

function applyResponse(
  cached: TransactionDetail | undefined,
  response: WriteResponse,
): TransactionDetail | undefined {
  if (!isAttachment(response)) {
    return cached && cached.version > response.version ? cached : response;
  }
  if (!cached) {
    return undefined;
  }
  const attachments = [
    ...cached.attachments.filter(({id}) => id !== response.id),
    response,
  ];
  return {...cached, attachments, attachment_count: attachments.length};
}

/** The response reaches the stored cache first, so that the transaction is always in one of the two. */
function handleSuccess(
  session: ActiveSession,
  transaction: LocalTransaction,
  response: WriteResponse,
): AppThunk {
  return async (dispatch, getState, {flushCache}) => {
    if (session.apiSession.isClosed) {
      return;
    }
    const detail = applyResponse(
      selectCachedDetail(getState(), transaction.id),
      response,
    );
    if (detail) {
      dispatch(cacheWrittenTransaction(detail));
      await flushCache();
    }
    const {entries} = await session.outboxStorage.updateOutbox(outbox =>
      completeAttempt(outbox, transaction.client_id, response),
    );
    // An upload's response lacks the transaction's new version.
    if (
      isAttachment(response) &&
      transaction.id &&
      !entries[transaction.client_id]
    ) {
      dispatch(invalidateTransactions([transaction.id]));
    }
  };
}

function handleRejection(
  session: ActiveSession,
  transaction: LocalTransaction,
  code: FailureCode,
): AppThunk {
  return async dispatch => {
    const {entries} = await session.outboxStorage.updateOutbox(outbox =>
      rejectAttempt(outbox, transaction.client_id, code),
    );
    if (entries[transaction.client_id]?.error && !session.apiSession.isClosed) {
      dispatch(noticeAdded({kind: 'rejected', code, transaction}));
      // The form accepted these values, so its cached choices may be out of date.
      dispatch(
        dataChanged({topics: ['settings', 'categories', 'payment_methods']}),
      );
    }
  };
}

/** Resolves with the failure of loading the server's record, without which nothing is dropped. */
function handleConflict(
  session: ActiveSession,
  transaction: LocalTransaction,
  code: FailureCode,
): AppThunk<Promise<ApiFailure | null>> {
  return async dispatch => {
    const {data: current, error} = await fetchCurrentRecord(
      session.apiSession,
      transaction,
    );
    if (error) {
      return error;
    }
    if (current) {
      dispatch(cacheWrittenTransaction(current));
    } else {
      dispatch(dataChanged({topics: ['transactions']}));
    }
    const changeId = generateUuid();
    const {droppedChanges} = await session.outboxStorage.updateOutbox(outbox =>
      dropItem(outbox, transaction.client_id, current, changeId),
    );
    if (
      droppedChanges.some(({id}) => id === changeId) &&
      !session.apiSession.isClosed
    ) {
      dispatch(noticeAdded({kind: 'conflict', code, transaction}));
    }
    return null;
  };
}

/** A retry would throw again, so the item waits for the user. */
function handleProgrammingError(
  session: ActiveSession,
  clientId: string,
): AppThunk {
  return async dispatch => {
    const {entries} = await session.outboxStorage.updateOutbox(outbox =>
      suspendItem(outbox, clientId),
    );
    const transaction = entries[clientId]?.transaction;
    if (transaction && !session.apiSession.isClosed) {
      dispatch(
        noticeAdded({kind: 'rejected', code: 'unexpected_error', transaction}),
      );
    }
  };
}

/** Resolves with the failure if the write must be repeated. */
function attemptNextWrite(
  session: ActiveSession,
  clientId: string,
): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, _getState, services) => {
    const {fileStore, connectivityMonitor} = services.platform;
    // The attempt is on disk before its request is sent, so a restart repeats the same request.
    const {entries} = await session.outboxStorage.updateOutbox(outbox =>
      beginAttempt(outbox, clientId, generateUuid()),
    );
    const item = entries[clientId];
    if (!item?.attempt) {
      return null;
    }

    const {transaction, syncedValues, attempt} = item;
    const {data, error} = await sendWrite(attempt, {
      apiSession: session.apiSession,
      fileStore,
      transaction,
      syncedValues,
      onUploadProgress: progress => dispatch(uploadProgressed(progress)),
    }).finally(() => dispatch(uploadProgressed(null)));
    if (!error) {
      await dispatch(handleSuccess(session, transaction, data));
      return null;
    }
    switch (classifyFailure(item, attempt.write, error)) {
      case 'rejected':
        await dispatch(handleRejection(session, transaction, error.code));
        return null;
      case 'conflict':
        return dispatch(handleConflict(session, transaction, error.code));
      case 'retryable':
        await connectivityMonitor.checkConnection();
        return error;
    }
  };
}

/** Sends one write of the item `clientId`. Resolves with false if the write must be repeated. */
export function sendNextWrite(clientId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const session = requireActiveSession(services);
    const failure = await dispatch(attemptNextWrite(session, clientId)).catch(
      (error: unknown) => reportError(services.logger, 'sendNextWrite', error),
    );
    if (failure?.code === 'unexpected_error') {
      await dispatch(handleProgrammingError(session, clientId));
    } else if (failure) {
      dispatch(writeDeferred({clientId, code: failure.code}));
      return false;
    }
    dispatch(writeSettled(clientId));
    return true;
  };
}

/** Checks the connection and sends the outbox without waiting for a backoff. */
export function flushOutbox(): AppThunk {
  return async (_dispatch, _getState, services) => {
    await services.platform.connectivityMonitor.checkConnection();
    await services.activeSession?.replayScheduler.replayWithoutBackoff();
  };
}
