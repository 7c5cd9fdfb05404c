import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {applyWrittenTransaction} from '../domain/balances/ownCash';
import {toApiFailure} from '../domain/failure';
import {hasNewerVersion} from '../domain/transactions/transactionLists';
import type {TransactionDetail, User} from '../types/api.generated';
import {recordsReceived} from './cache/cacheActions';
import type {RecordBatch} from './cache/cacheActions';
import {applyRecords} from './cache/recordTypes';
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

function patchOfflineData(
  cache: OfflineCache,
  batch: RecordBatch,
): OfflineCache {
  const context = {userId: cache.owner?.id, searchedRecords: cache};
  const entries = OFFLINE_QUERY_NAMES.filter(name => cache[name]).map(name => {
    const {endpointName, patchData} = OFFLINE_QUERIES[name];
    const patchedData = patchData(cache[name], (data, argument) =>
      applyRecords(data, batch, {...context, endpointName, argument}),
    );
    return [name, patchedData] as const;
  });
  return {...cache, ...Object.fromEntries(entries)};
}

/** The accounts are refetched together with both lists, so a list's row is the version that they count. */
function patchMoneyAccounts(
  {moneyAccounts, firstPage, dashboard, details}: OfflineCache,
  written: TransactionDetail,
) {
  const previous = [
    ...(firstPage?.items ?? []),
    ...(dashboard?.recent_transactions ?? []),
    ...details,
  ].find(({id}) => id === written.id);
  return previous || written.version === 1
    ? copyWithStructuralSharing(
        moneyAccounts,
        moneyAccounts?.map(account =>
          applyWrittenTransaction(account, previous, written),
        ),
      )
    : moneyAccounts;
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
      .addCase(transactionWritten, (state, {payload}) => {
        const {details} = original(state);
        if (!hasNewerVersion(details, payload)) {
          state.moneyAccounts = patchMoneyAccounts(original(state), payload);
          state.details = addDetail(details, payload);
        }
      })
      .addCase(recordsReceived, (state, {payload}) =>
        patchOfflineData(original(state), payload),
      )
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
