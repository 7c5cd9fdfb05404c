import {isAsyncThunkAction} from '@reduxjs/toolkit';
import type {Middleware} from '@reduxjs/toolkit';
import {QueryStatus} from '@reduxjs/toolkit/query/react';
import type {AppServices} from '../appServices';
import {baseApi} from '../baseApi';
import type {AppDispatch, RootState} from '../rootReducer';
import {
  dataChanged,
  liveChangeReceived,
  queryHidden,
  queryShown,
  recordsReceived,
  writeSettled,
} from './cacheActions';
import {createCacheUpdater} from './cacheUpdater';

type Next = (action: unknown) => unknown;

/** The start or the end of a query's request. */
interface QueryAction {
  payload: unknown;
  meta: {
    requestId: string;
    requestStatus: 'pending' | 'fulfilled' | 'rejected';
    arg: {queryCacheKey: string; direction?: string};
  };
}

function isQueryAction(action: unknown): action is QueryAction {
  return (
    isAsyncThunkAction(action) &&
    action.type.startsWith(`${baseApi.reducerPath}/executeQuery/`)
  );
}

function selectIsWriting({api, outbox}: RootState): boolean {
  return (
    outbox.replayStatus.isSyncing ||
    Object.values(api.mutations).some(
      mutation => mutation?.status === QueryStatus.pending,
    )
  );
}

/** Connects the cache updater to the store. See "Keeping data current" in docs/architecture.md. */
export function createCacheMiddleware(
  services: AppServices,
): Middleware<object, RootState, AppDispatch> {
  return store => {
    const screenCounts = new Map<string, number>();
    const getScreenCount = (queryId: string) => screenCounts.get(queryId) ?? 0;
    const createUpdater = () =>
      createCacheUpdater({
        dispatch: store.dispatch,
        getState: () => store.getState(),
        services,
        isQueryShown: queryId => getScreenCount(queryId) > 0,
      });
    let updater = createUpdater();

    function handleQueryAction(action: QueryAction, next: Next) {
      const {tracker} = updater;
      const {payload, meta} = action;
      const key = meta.arg.queryCacheKey;
      if (meta.requestStatus === 'pending') {
        tracker.startRequest(meta.requestId);
        // A next page does not refresh the earlier ones.
        if (!meta.arg.direction) {
          tracker.staleKeys.delete(key);
        }
        return next(action);
      }
      const response = meta.requestStatus === 'fulfilled' ? payload : undefined;
      const result = next({
        ...action,
        payload:
          tracker.patchResponse(meta.requestId, key, response) ?? payload,
      });
      tracker.finishRequest(meta.requestId, key, response);
      if (!selectIsWriting(store.getState())) {
        updater.refetchIfStale(key);
      }
      return result;
    }

    function handleAction(action: unknown, next: Next) {
      if (isQueryAction(action)) {
        return handleQueryAction(action, next);
      }
      if (recordsReceived.match(action)) {
        return next(recordsReceived(updater.receiveRecords(action.payload)));
      }
      if (liveChangeReceived.match(action)) {
        updater.queue.addLiveChange(action.payload);
      } else if (writeSettled.match(action)) {
        updater.queue.addWrittenChange(action.payload);
      } else if (dataChanged.match(action)) {
        updater.queue.addChange(action.payload);
      } else if (queryShown.match(action)) {
        screenCounts.set(action.payload, getScreenCount(action.payload) + 1);
        updater.refetchShownQuery(action.payload);
      } else if (queryHidden.match(action)) {
        screenCounts.set(action.payload, getScreenCount(action.payload) - 1);
      } else {
        return next(action);
      }
      // No reducer handles these actions, so the store's subscribers need no notification.
      return action;
    }

    return next => action => {
      if (baseApi.util.resetApiState.match(action)) {
        updater.stopUpdates();
        updater = createUpdater();
      }
      const result = handleAction(action, next);
      updater.queue.setWriting(selectIsWriting(store.getState()));
      return result;
    };
  };
}
