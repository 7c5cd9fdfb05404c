import type {UnknownAction} from '@reduxjs/toolkit';
import type {SessionEndReason} from '../../domain/auth/session';
import {ApiSession} from '../../services/apiSession';
import {logRejections, reportError} from '../../services/errorReporting';
import {createOutboxStorage} from '../../services/outbox/outboxStorage';
import {createReplayScheduler} from '../../services/outbox/replayScheduler';
import {DOWNLOAD_DIRECTORY} from '../../services/storage/fileLocations';
import {baseApi} from '../baseApi';
import type {ActiveSession, AppServices} from '../appServices';
import {cacheOwnerChanged} from '../offlineCacheSlice';
import {loadOutbox} from '../outbox/loadOutbox';
import {
  outboxReadFailed,
  outboxStored,
  replayStatusChanged,
} from '../outbox/outboxSlice';
import {selectSendableIds, sendNextWrite} from '../outbox/replay';
import type {AppThunk} from '../rootReducer';
import {deleteStoredSession} from './rememberedSession';
import {sessionEnded, sessionOpened, userReceived} from './sessionSlice';
import type {SessionProperties} from './sessionSlice';

interface Tokens {
  refreshToken: string;
  accessToken: string | null;
}

function createActiveSession(
  userId: string,
  tokens: Tokens,
): AppThunk<ActiveSession> {
  return (dispatch, getState, services) => {
    const apiSession = new ApiSession({
      ...tokens,
      sendPublicRequest: services.sendPublicRequest,
      onUserReceived: user => dispatch(userReceived(user)),
      onRejected: reason => void dispatch(endSession(reason)),
    });

    /** A storage task can finish after the next user has signed in. */
    function dispatchWhileOpen(action: UnknownAction) {
      if (!apiSession.isClosed) {
        dispatch(action);
      }
    }

    return {
      userId,
      apiSession,
      userStorage: services.deviceStorage.getUserStorage(userId),
      outboxStorage: createOutboxStorage({
        platform: services.platform,
        userId,
        enqueueTask: services.enqueueStorageTask,
        onStored: outbox => dispatchWhileOpen(outboxStored(outbox)),
        onUnreadable: () => dispatchWhileOpen(outboxReadFailed()),
      }),
      replayScheduler: createReplayScheduler({
        listSendableIds: () => selectSendableIds(getState()),
        sendNextWrite: clientId => dispatch(sendNextWrite(clientId)),
        onStatusChanged: status => dispatch(replayStatusChanged(status)),
        onError: error => reportError(services.logger, 'Replay', error),
      }),
      openForm: null,
    };
  };
}

/** Stops the session's requests. Its stored values are unchanged. */
export function closeActiveSession(services: AppServices): void {
  services.activeSession?.apiSession.close();
  services.activeSession?.replayScheduler.stop();
  services.activeSession = null;
}

/** Signs `properties.user` in without a request. Must run as a session task. */
export function openSession(
  properties: SessionProperties,
  tokens: Tokens,
): AppThunk {
  return async (dispatch, _getState, services) => {
    closeActiveSession(services);
    const session = dispatch(createActiveSession(properties.user.id, tokens));
    const formDefaults = await session.userStorage.formDefaults.read();
    await dispatch(loadOutbox(session));

    dispatch(cacheOwnerChanged(properties.user));
    dispatch(baseApi.util.resetApiState());
    services.activeSession = session;
    dispatch(sessionOpened({...properties, formDefaults}));
  };
}

function clearSessionState(reason: SessionEndReason | null): AppThunk<void> {
  return (dispatch, _getState, services) => {
    closeActiveSession(services);
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
  };
}

async function eraseStoredSession(services: AppServices): Promise<void> {
  await logRejections(services.logger, 'eraseStoredSession', [
    deleteStoredSession(services),
    services.flushCache(),
    services.platform.fileStore.removePath(DOWNLOAD_DIRECTORY),
  ]);
}

/** Ends the session at once, and resolves when its data is erased. The outbox is kept. */
export function endSession(reason: SessionEndReason | null): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(clearSessionState(reason));
    return services.enqueueSessionTask(() => eraseStoredSession(services));
  };
}

/** `endSession` for a running session task, which would deadlock waiting for another. */
export function endSessionInTask(reason: SessionEndReason | null): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(clearSessionState(reason));
    return eraseStoredSession(services);
  };
}
