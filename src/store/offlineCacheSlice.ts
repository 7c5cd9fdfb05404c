import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {toApiFailure} from '../domain/failure';
import {
  applyToDashboard,
  applyToPages,
} from '../domain/transactions/transactionLists';
import type {TransactionDetail, User} from '../types/api.generated';
import {OFFLINE_QUERIES, OFFLINE_QUERY_NAMES} from './offlineQueries';
import type {OfflineData} from './offlineQueries';
import {
  transactionsApi,
  transactionWritten,
} from './transactions/transactionsApi';
import {sessionEnded} from './auth/sessionSlice';

export const MAX_CACHED_DETAILS = 50;

/**
 * The last responses that the app needs offline. RTK Query's cache is unsuitable, because an
 * invalidation removes the entries that have no subscriber.
 */
interface OfflineCache extends OfflineData {
  owner?: Pick<User, 'id' | 'role'>;
  /** Most recently received first. */
  details: TransactionDetail[];
}

const initialState: OfflineCache = {details: []};

function addDetail(
  details: TransactionDetail[],
  detail: TransactionDetail,
): TransactionDetail[] {
  return [detail, ...details.filter(({id}) => id !== detail.id)].slice(
    0,
    MAX_CACHED_DETAILS,
  );
}

const {getTransaction} = transactionsApi.endpoints;

const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    /** Drops whatever was fetched by another user or with another role's permissions. */
    cacheOwnerChanged(state, {payload: {id, role}}: PayloadAction<User>) {
      const owner = {id, role};
      if (state.owner?.id !== id) {
        return {...initialState, owner};
      }
      if (state.owner.role === role) {
        return state;
      }
      const keptData = OFFLINE_QUERY_NAMES.filter(
        name => !OFFLINE_QUERIES[name].dependsOnRole,
      ).map(name => [name, state[name]] as const);
      return {...initialState, ...Object.fromEntries(keptData), owner};
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(transactionWritten, (draft, {payload}) => {
        const cache = original(draft);
        return {
          ...cache,
          details: addDetail(cache.details, payload),
          dashboard:
            cache.dashboard && applyToDashboard(cache.dashboard, payload),
          firstPage:
            cache.firstPage &&
            applyToPages([cache.firstPage], payload, {}, cache.categories)[0],
        };
      })
      .addMatcher(getTransaction.matchFulfilled, (state, {payload}) => {
        state.details = addDetail(original(state).details, payload);
      })
      .addMatcher(getTransaction.matchRejected, (state, {payload, meta}) => {
        if (toApiFailure(payload).code === 'not_found') {
          state.details = state.details.filter(
            ({id}) => id !== meta.arg.originalArgs,
          );
        }
      });
    for (const name of OFFLINE_QUERY_NAMES) {
      const {getData} = OFFLINE_QUERIES[name];
      builder.addMatcher(
        action => getData(action) !== undefined,
        (draft, action) => {
          // Unchanged objects keep their identity, so a refetch neither re-renders nor rewrites them.
          const cache = original(draft);
          return copyWithStructuralSharing(cache, {
            ...cache,
            [name]: getData(action),
          });
        },
      );
    }
  },
});

export const offlineCacheReducer = offlineCacheSlice.reducer;
export const {cacheOwnerChanged} = offlineCacheSlice.actions;
