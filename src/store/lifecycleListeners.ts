import {AppState} from 'react-native';
import {startLiveUpdates} from '../services/liveUpdates';
import {DOWNLOAD_DIRECTORY} from '../services/storage/fileLocations';
import {authApi} from './auth/authApi';
import {ALL_TAGS, baseApi} from './baseApi';
import {schoolApi} from './school/schoolApi';
import {transactionsApi} from './transactions/transactionsApi';
import type {ActiveSession, AppServices} from './appServices';
import type {AppStore} from './createAppStore';
import {detectBiometryType, deviceChanged} from './deviceSlice';
import {cacheOwnerChanged} from './offlineCacheSlice';
import type {AppDispatch} from './rootReducer';
import {endSessionIfExpired} from './auth/launch';
import {updateRememberedUser} from './auth/rememberedSession';
import {relockTimeoutElapsed} from './auth/sessionSlice';

const RELOCK_TIMEOUT_MS = 5 * 60_000;

type Stop = () => void;

/** Calls `onChange` after each action that changes the result of `getValue`. */
function observeValue<Value>(
  store: AppStore,
  getValue: () => Value,
  onChange: (value: Value) => void,
): Stop {
  let value = getValue();
  return store.subscribe(() => {
    const previousValue = value;
    value = getValue();
    if (value !== previousValue) {
      onChange(value);
    }
  });
}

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

/** Keeps the profile and the offline cache current on every screen, until `resetApiState`. */
function subscribeToSessionQueries(dispatch: AppDispatch) {
  void dispatch(transactionsApi.endpoints.getDashboard.initiate());
  void dispatch(schoolApi.endpoints.getSettings.initiate());
  void dispatch(schoolApi.endpoints.listCategories.initiate());
  void dispatch(schoolApi.endpoints.listPaymentMethods.initiate());
  void dispatch(authApi.endpoints.getProfile.initiate());
  void dispatch(transactionsApi.endpoints.listTemplates.initiate());
  void dispatch(transactionsApi.endpoints.listTransactions.initiate({}));
}

/** Reacts to the session, the connection and the app's lifecycle. Returns the stop function. */
export function startLifecycleListeners(
  store: AppStore,
  services: AppServices,
): Stop {
  const {dispatch} = store;
  const {platform} = services;
  let stopLiveUpdates: Stop | null = null;

  /** The previous socket may have disconnected without a close event, so it is always replaced. */
  function resumeSync() {
    const session = services.activeSession;
    stopLiveUpdates?.();
    stopLiveUpdates =
      session &&
      startLiveUpdates(platform, session.apiSession, topics =>
        dispatch(baseApi.util.invalidateTags(topics)),
      );
    dispatch(baseApi.util.invalidateTags([...ALL_TAGS]));
    void session?.replayScheduler.replayWithoutBackoff();
  }

  function handleSessionChange(session: ActiveSession | null) {
    resumeSync();
    if (session) {
      subscribeToSessionQueries(dispatch);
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
      subscribeToSessionQueries(dispatch);
      void Promise.allSettled([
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
    void dispatch(endSessionIfExpired());
    void dispatch(detectBiometryType());
    void platform.connectivityMonitor.checkConnection();
    resumeSync();
  }

  const stopFunctions = [
    observeValue(store, () => services.activeSession, handleSessionChange),
    observeValue(store, () => store.getState().session.user, handleUserChange),
    platform.connectivityMonitor.subscribe(handleConnectivityReport),
    observeReturnToForeground(handleReturnToForeground),
  ];
  return () => {
    stopFunctions.forEach(stop => stop());
    stopLiveUpdates?.();
  };
}
