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
import type {AppThunk, RootState} from '../rootReducer';
import {storeOutboxReferences} from './deletedAccounts';
import {appendId} from './deviceRecords';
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
      onRefreshed: ({user, session_id}) => {
        dispatch(userReceived(user));
        // The id is not stored yet if its write failed or the session predates `sessionIds`.
        void services.enqueueSessionTask(async () => {
          if (!apiSession.isClosed) {
            await appendId(services, 'sessionIds', session_id);
          }
        });
      },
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
    await appendId(services, 'userIds', session.userId);
    await dispatch(loadOutbox(session));

    dispatch(cacheOwnerChanged(properties.user));
    dispatch(baseApi.util.resetApiState());
    services.activeSession = session;
    dispatch(sessionOpened({...properties, formDefaults}));
  };
}

type OfflineCache = RootState['offlineCache'];

/** Returns the cache that it cleared. */
function clearSessionState(
  reason: SessionEndReason | null,
): AppThunk<OfflineCache> {
  return (dispatch, getState, services) => {
    const {offlineCache} = getState();
    closeActiveSession(services);
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    return offlineCache;
  };
}

async function eraseStoredSession(
  services: AppServices,
  clearedCache: OfflineCache,
): Promise<void> {
  await logRejections(services.logger, 'eraseStoredSession', [
    deleteStoredSession(services),
    storeOutboxReferences(services, clearedCache),
    services.flushCache(),
    services.platform.fileStore.removePath(DOWNLOAD_DIRECTORY),
  ]);
}

/** Ends the session at once, and resolves when its data is erased. The outbox is kept. */
export function endSession(reason: SessionEndReason | null): AppThunk {
  return (dispatch, _getState, services) => {
    const cache = dispatch(clearSessionState(reason));
    return services.enqueueSessionTask(() =>
      eraseStoredSession(services, cache),
    );
  };
}

/** `endSession` for a running session task, which would deadlock waiting for another. */
export function endSessionInTask(reason: SessionEndReason | null): AppThunk {
  return (dispatch, _getState, services) => {
    const cache = dispatch(clearSessionState(reason));
    return eraseStoredSession(services, cache);
  };
}
