import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistStore, REHYDRATE} from 'redux-persist';
import type {Persistor} from 'redux-persist';
import type {AppPlatform} from '../platform/platform';
import {wrapDeviceAdapters} from '../services/deviceErrors';
import {logRejections, reportError} from '../services/errorReporting';
import {baseApi} from './baseApi';
import {createAppServices} from './appServices';
import type {AppServices} from './appServices';
import {createCacheMiddleware} from './cache/cacheMiddleware';
import {startErrorListeners} from './errorListeners';
import {startLifecycleListeners} from './lifecycleListeners';
import {createRootReducer} from './rootReducer';
import {closeActiveSession} from './auth/activeSession';
import {launchApp} from './auth/launch';
import {startTodayListeners} from './school/todayListeners';
import type {RootState} from './rootReducer';

function createReduxStore(
  services: AppServices,
  listenerMiddleware: Middleware,
) {
  return configureStore({
    reducer: createRootReducer(services.platform),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks would traverse every cached row on each action.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      })
        .prepend(listenerMiddleware)
        .concat(createCacheMiddleware(services), baseApi.middleware),
    // The default delays each notification until an animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}

export type AppStore = ReturnType<typeof createReduxStore>;

export function createAppStore(platform: AppPlatform) {
  const {logger} = platform;
  let persistor: Persistor;
  const services = createAppServices(wrapDeviceAdapters(platform), () =>
    persistor.flush(),
  );
  const {middleware, startListening} = createListenerMiddleware<RootState>({
    onError: error => reportError(logger, 'A store listener', error),
  });
  startErrorListeners(startListening, logger);
  const store = createReduxStore(services, middleware);
  const cacheLoaded = new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  /** Restores the session and starts the lifecycle listeners. Returns the stop function. */
  function startApp(): () => void {
    const stopTodayListeners = startTodayListeners(store, startListening);
    const stopLifecycleListeners = startLifecycleListeners(
      store,
      services,
      startListening,
    );
    void services.enqueueSessionTask(async () => {
      await cacheLoaded;
      await logRejections(logger, 'launchApp', [store.dispatch(launchApp())]);
    });
    return () => {
      stopTodayListeners();
      stopLifecycleListeners();
      closeActiveSession(services);
      // Cancels the timers that expire unused query results.
      store.dispatch(baseApi.util.resetApiState());
      // A launch or sign-in that is still running opens its session later.
      void services.enqueueSessionTask(() => closeActiveSession(services));
    };
  }

  return {store, startApp};
}
