import {combineReducers} from '@reduxjs/toolkit';
import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {createMigrate, persistReducer} from 'redux-persist';
import type {AppPlatform} from '../platform/platform';
import {reportError} from '../services/errorReporting';
import {CACHE_MIGRATIONS} from '../services/storage/migrations';
import {baseApi} from './baseApi';
import type {AppServices} from './appServices';
import {offlineCacheReducer} from './offlineCacheSlice';
import {deviceReducer} from './deviceSlice';
import {outboxReducer} from './outbox/outboxSlice';
import {todayReducer} from './school/todaySlice';
import {sessionReducer} from './auth/sessionSlice';

export function createRootReducer({keyValueStore, logger}: AppPlatform) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    device: deviceReducer,
    today: todayReducer,
    session: sessionReducer,
    outbox: outboxReducer,
    offlineCache: persistReducer(
      {
        key: 'offline-cache',
        storage: keyValueStore,
        writeFailHandler: error =>
          reportError(logger, 'Writing the offline cache', error),
        version: Object.keys(CACHE_MIGRATIONS).length + 1,
        migrate: createMigrate(CACHE_MIGRATIONS),
        // After its default timeout, redux-persist would overwrite a cache that is slow to load.
        timeout: 0,
      },
      offlineCacheReducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
