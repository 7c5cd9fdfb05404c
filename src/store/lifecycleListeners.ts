import {isAnyOf, type TypedStartListening} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {logRejections} from '../services/errorReporting';
import {LIVE_TOPICS, startLiveUpdates} from '../services/liveUpdates';
import {DOWNLOAD_DIRECTORY} from '../services/storage/fileLocations';
import {baseApi, LOCAL_TAGS} from './baseApi';
import type {AppServices} from './appServices';
import type {AppStore} from './createAppStore';
import {detectBiometryType, deviceChanged} from './deviceSlice';
import {cacheOwnerChanged} from './offlineCacheSlice';
import type {RootState} from './rootReducer';
import {checkDeletionStates} from './auth/deletedAccounts';
import {revokeEndedSessions} from './auth/deviceRecords';
import {endSessionIfExpired} from './auth/launch';
import {updateRememberedUser} from './auth/rememberedSession';
import {
  relockTimeoutElapsed,
  sessionEnded,
  sessionOpened,
} from './auth/sessionSlice';
import {dataChanged, liveChangeReceived} from './cache/cacheActions';
import {subscribeToSessionQueries} from './cache/sessionQueries';

const RELOCK_TIMEOUT_MS = 5 * 60_000;

type Stop = () => void;

/** iOS is `inactive` during a system prompt, which is not time in the background. */
function observeReturnToForeground(
  onReturn: (elapsedMs: number) => void,
): Stop {
  let backgroundStartTime: number | null = null;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      backgroundStartTime ??= Date.now();
    } else if (state === 'active' && backgroundStartTime !== null) {
      onReturn(Date.now() - backgroundStartTime);
      backgroundStartTime = null;
    }
  });
  return () => subscription.remove();
}

/** Reacts to the session, the connection and the app's lifecycle. Returns the stop function. */
export function startLifecycleListeners(
  store: AppStore,
  services: AppServices,
  startListening: TypedStartListening<RootState>,
): Stop {
  const {dispatch} = store;
  const {platform, logger} = services;
  let stopLiveUpdates: Stop | null = null;

  /** The previous socket may have disconnected without a close event, so it is always replaced. */
  function reconnectSession() {
    const session = services.activeSession;
    stopLiveUpdates?.();
    stopLiveUpdates =
      session &&
      startLiveUpdates(platform, session.apiSession, change =>
        dispatch(liveChangeReceived(change)),
      );
    void session?.replayScheduler.replayWithoutBackoff();
    void logRejections(logger, 'reconnectSession', [
      dispatch(revokeEndedSessions()),
      dispatch(checkDeletionStates()),
    ]);
  }

  function resumeSync() {
    reconnectSession();
    dispatch(dataChanged({topics: LIVE_TOPICS}));
    dispatch(baseApi.util.invalidateTags([...LOCAL_TAGS]));
  }

  function handleSessionChange() {
    reconnectSession();
    if (services.activeSession) {
      dispatch(subscribeToSessionQueries());
    }
  }

  function handleUserChange() {
    const {session, offlineCache} = store.getState();
    if (session.user === null || services.activeSession === null) {
      return;
    }
    if (session.user.role !== offlineCache.owner?.role) {
      dispatch(cacheOwnerChanged(session.user));
      dispatch(baseApi.util.resetApiState());
      dispatch(subscribeToSessionQueries());
      void logRejections(logger, 'Removing the downloads', [
        platform.fileStore.removePath(DOWNLOAD_DIRECTORY),
      ]);
    }
    void dispatch(updateRememberedUser());
  }

  function handleConnectivityReport(isOnline: boolean) {
    const wasOnline = store.getState().device.isOnline;
    if (isOnline === wasOnline) {
      return;
    }
    dispatch(deviceChanged({isOnline}));
    if (wasOnline === null) {
      // Only the outbox waits for the first report.
      void services.activeSession?.replayScheduler.replayDueItems();
    } else if (isOnline) {
      resumeSync();
    }
  }

  function handleReturnToForeground(elapsedMs: number) {
    // A negative duration means that the clock was set back.
    if (elapsedMs >= RELOCK_TIMEOUT_MS || elapsedMs < 0) {
      dispatch(relockTimeoutElapsed());
    }
    void logRejections(logger, 'handleReturnToForeground', [
      dispatch(endSessionIfExpired()),
      dispatch(detectBiometryType()),
      platform.connectivityMonitor.checkConnection(),
    ]);
    resumeSync();
  }

  const stopFunctions = [
    startListening({
      matcher: isAnyOf(sessionOpened, sessionEnded),
      effect: handleSessionChange,
    }),
    startListening({
      predicate: (_action, state, previousState) =>
        state.session.user !== previousState.session.user,
      effect: handleUserChange,
    }),
    platform.connectivityMonitor.subscribe(handleConnectivityReport),
    observeReturnToForeground(handleReturnToForeground),
  ];
  return () => {
    stopFunctions.forEach(stop => stop());
    stopLiveUpdates?.();
  };
}
